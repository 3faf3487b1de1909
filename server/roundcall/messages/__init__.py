"""Direct threads, team rooms and group rooms."""
