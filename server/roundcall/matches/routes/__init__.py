"""Routes of groups, brackets and matches."""
