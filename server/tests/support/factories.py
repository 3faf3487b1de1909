"""Inserts rows directly, for tests whose subject is not how those rows are created."""

from datetime import timedelta

from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.entries.models import Entry, EntryStatus
from roundcall.events.models import Event, EventOrganizer, EventStatus


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def create_event(owner, *, co_organizers=(), **columns):
    """Create a published, public, single-elimination event that starts in 3 days."""
    start_at = columns.get("start_at") or get_current_time() + timedelta(days=3)
    defaults = {
        "title": "Friday Night Fights",
        "game_title": "Street Fighter 6",
        "status": EventStatus.PUBLISHED,
        "start_at": start_at,
        "end_at": start_at + timedelta(hours=4),
        "max_participants": 512,
    }
    organizers = [EventOrganizer(user_id=user.id) for user in (owner, *co_organizers)]
    return save_row(Event(owner_id=owner.id, organizers=organizers, **(defaults | columns)))


def build_entry(event, *, status=EntryStatus.APPROVED, **columns):
    if status == EntryStatus.APPROVED:
        event.approved_count += 1
    return Entry(event_id=event.id, status=status, **columns)


def create_entry(event, user, **columns):
    """Create an entry for `user`, approved unless `status` is given."""
    return save_row(build_entry(event, user_id=user.id, **columns))


def create_guest_entries(event, guest_count, **columns):
    """Create entries named "Guest 1" and so on, in that registration order."""
    first_created_at = get_current_time() - timedelta(microseconds=guest_count)
    entries = [
        build_entry(
            event,
            guest_name=f"Guest {index + 1}",
            created_at=first_created_at + timedelta(microseconds=index),
            **columns,
        )
        for index in range(guest_count)
    ]
    db.session.add_all(entries)
    db.session.commit()
    return entries
