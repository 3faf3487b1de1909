"""Events, their organizers, templates and series."""
