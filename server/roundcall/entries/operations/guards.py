"""Preconditions that several operations share."""

from uuid import UUID

from roundcall.core.database import db
from roundcall.core.errors import ConflictError
from roundcall.entries.models import Entry
from roundcall.events.guards import require_active_event
from roundcall.events.locking import lock_event
from roundcall.events.models import Event


def lock_entry(entry_id: UUID) -> tuple[Event, Entry]:
    """Lock the entry's event. The entry is reloaded when it is next read."""
    entry = db.session.get_one(Entry, entry_id)
    return lock_event(entry.event_id), entry


def require_open_applications(event: Event) -> None:
    require_active_event(event)
    if event.generated_at:
        raise ConflictError("applications_closed", "Applications closed at match generation.")
