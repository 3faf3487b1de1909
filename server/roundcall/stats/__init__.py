"""Statistics, achievements, analytics and the profiles that show them."""
