"""Entries, teams, block lists and check-in."""
