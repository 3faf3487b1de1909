"""Reports of misconduct, their evidence and their review."""
