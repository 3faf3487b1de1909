"""Groups, brackets, matches and their results."""
