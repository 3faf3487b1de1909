"""Completion of an event by its organizer."""

from roundcall.events.models import Event
from roundcall.matches.operations.event_edit import EventEdit


def void_unplayed_matches(event: Event) -> None:
    """Void every match without a result. No placings are stored, so there is no champion."""
    event_edit = EventEdit(event)
    event_edit.open_all_brackets()
    event_edit.derive_changes(is_stopped=True)
    event_edit.save_brackets()
