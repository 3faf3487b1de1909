"""Request and response schemas of groups, brackets and matches."""
