"""Everything here is derived from matches and entries, so a correction cannot count twice."""
