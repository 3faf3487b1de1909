"""The inbox, notification email and reminders."""
