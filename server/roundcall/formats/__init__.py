"""Tournament rules as pure functions, with no dependency on Flask or the database."""
