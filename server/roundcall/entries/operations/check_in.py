from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import contains_eager

from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from roundcall.core.pagination import MAX_PAGE_SIZE
from roundcall.core.transactions import open_transaction
from roundcall.entries.models import Entry, EntryStatus
from roundcall.entries.operations.guards import lock_entry
from roundcall.entries.operations.updates import entry_schema, publish_entry_updates
from roundcall.events.guards import require_active_event
from roundcall.events.locking import lock_event
from roundcall.events.models import Event, EventStatus

LATE_CHECK_IN_DURATION = timedelta(minutes=30)
TICKET_RETENTION_DURATION = timedelta(days=1)
TICKET_ENTRY_QUERY = select(Entry).where(Entry.check_in_token == bindparam("token"))


def get_check_in_window(event: Event) -> tuple[datetime, datetime]:
    """Both ends are inclusive."""
    if event.effective_check_in_opens_at is None or event.start_at is None:
        raise ConflictError("event_not_open", "The event has no startAt.")
    return event.effective_check_in_opens_at, event.start_at + LATE_CHECK_IN_DURATION


def mark_checked_in(event: Event, entry: Entry) -> None:
    """Each refusal carries the entry, so that the organizer sees whose ticket it is."""

    def create_refusal(code: str, message: str, **details: str) -> ConflictError:
        return ConflictError(code, message, entry=entry_schema.dump(entry), **details)

    if entry.status != EntryStatus.APPROVED:
        raise create_refusal("not_approved", f"The entry's status is {entry.status}.")
    if entry.checked_in:
        raise create_refusal("already_checked_in", "The entry is already checked in.")
    opens_at, closes_at = get_check_in_window(event)
    current_time = get_current_time()
    if current_time < opens_at:
        raise create_refusal(
            "check_in_too_early", f"Check-in opens at {opens_at}.", opensAt=opens_at.isoformat()
        )
    if current_time > closes_at:
        raise create_refusal(
            "check_in_too_late", f"Check-in closed at {closes_at}.", closedAt=closes_at.isoformat()
        )
    require_active_event(event)
    entry.checked_in_at = current_time
    publish_entry_updates(event, [entry])


def get_ticket_entry(event: Event, token: str) -> Entry:
    entry = db.session.scalar(TICKET_ENTRY_QUERY, {"token": token})
    if entry is None:
        raise InvalidInputError.from_field("token", "unknown_ticket", "No entry has this token.")
    if entry.event_id != event.id:
        raise InvalidInputError.from_field(
            "token", "other_event_ticket", "The token belongs to another event."
        )
    return entry


@open_transaction()
def check_in_entrant(
    event_id: UUID, *, token: str | None = None, entry_id: UUID | None = None
) -> Entry:
    event = lock_event(event_id)
    entry = get_ticket_entry(event, token) if token else db.session.get(Entry, entry_id)
    if entry is None or entry.event_id != event_id:
        raise NotFoundError("Entry")
    mark_checked_in(event, entry)
    return entry


@open_transaction()
def check_in_online(entry_id: UUID) -> Entry:
    event, entry = lock_entry(entry_id)
    if event.is_onsite:
        raise ForbiddenError("onsite_check_in_only", "An organizer checks in on-site entrants.")
    mark_checked_in(event, entry)
    return entry


@open_transaction()
def undo_check_in(entry_id: UUID) -> Entry:
    event, entry = lock_entry(entry_id)
    require_active_event(event)
    entry.checked_in_at = None
    publish_entry_updates(event, [entry])
    return entry


def describe_ticket(entry: Entry) -> dict[str, Any]:
    opens_at, closes_at = get_check_in_window(entry.event)
    return {
        "entry": entry,
        "event": entry.event,
        "check_in_opens_at": opens_at,
        "check_in_closes_at": closes_at,
    }


def list_tickets(user_id: UUID) -> list[dict[str, Any]]:
    """Return the user's tickets for current and future events, nearest first."""
    entries = db.session.scalars(
        select(Entry)
        .join(Entry.event)
        .options(contains_eager(Entry.event))
        .where(
            Entry.user_id == user_id,
            Entry.status == EntryStatus.APPROVED,
            Event.status != EventStatus.CANCELLED,
            Event.end_at > get_current_time() - TICKET_RETENTION_DURATION,
            ~Event.is_deleted,
        )
        .order_by(Event.start_at, Event.id)
        .limit(MAX_PAGE_SIZE)
    )
    return [describe_ticket(entry) for entry in entries]
