"""A user's joined events by date, and iCalendar files."""
