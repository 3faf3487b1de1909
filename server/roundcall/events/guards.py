"""Preconditions on an event's status. Check them after `lock_event`."""

from roundcall.core.errors import ConflictError
from roundcall.events.models import Event, EventStatus


def require_active_event(event: Event) -> None:
    if not event.is_active:
        raise ConflictError(
            "event_not_open", f"The event is {event.current_status}, not published or ongoing."
        )


def require_uncancelled_event(event: Event) -> None:
    if event.status == EventStatus.CANCELLED:
        raise ConflictError("event_cancelled", "The event is cancelled.")
