"""Who may see and manage an event."""

from enum import IntEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, exists, literal_column, select

from roundcall.accounts.permissions import get_current_user_id
from roundcall.core.database import db
from roundcall.core.errors import ForbiddenError, NotFoundError
from roundcall.entries.models import OPEN_ENTRY_STATUSES, Entry
from roundcall.events.models import Event, EventOrganizer, EventStatus, EventVisibility


class EventAccess(IntEnum):
    """Each level includes the levels below it."""

    NONE = 0
    # Title, game, dates and organizer of an invite-only event.
    PREVIEW = 1
    VIEWER = 2
    ORGANIZER = 3
    OWNER = 4


EVENT_ACCESS_QUERY = select(
    Event.owner_id,
    Event.status,
    Event.visibility,
    exists()
    .where(EventOrganizer.event_id == Event.id, EventOrganizer.user_id == bindparam("user_id"))
    .label("is_organizer"),
    exists()
    .where(
        Entry.event_id == Event.id,
        Entry.user_id == bindparam("user_id"),
        # With `in_(values)`, SQLAlchemy would render the statement again for every request.
        Entry.status.in_([literal_column(f"'{status}'") for status in OPEN_ENTRY_STATUSES]),
    )
    .label("has_open_entry"),
).where(Event.id == bindparam("event_id"), ~Event.is_deleted)


def resolve_event_access(
    event: Event | Row[*tuple[Any, ...]], user_id: UUID, *, is_organizer: bool, has_open_entry: bool
) -> EventAccess:
    """`event` is an Event or a row of EVENT_ACCESS_QUERY."""
    if event.owner_id == user_id:
        return EventAccess.OWNER
    if is_organizer:
        return EventAccess.ORGANIZER
    if event.status == EventStatus.DRAFT:
        return EventAccess.NONE
    if event.visibility == EventVisibility.INVITE and not has_open_entry:
        return EventAccess.PREVIEW
    return EventAccess.VIEWER


def get_event_access(event_id: UUID, user_id: UUID) -> EventAccess:
    parameters = {"event_id": event_id, "user_id": user_id}
    row = db.session.connection().execute(EVENT_ACCESS_QUERY, parameters).first()
    if row is None:
        return EventAccess.NONE
    return resolve_event_access(
        row, user_id, is_organizer=row.is_organizer, has_open_entry=row.has_open_entry
    )


def require_event_access(event_id: UUID, minimum_access: EventAccess) -> EventAccess:
    """Answer 404 to a user who may not know of the event, and 403 to one who may."""
    access = get_event_access(event_id, get_current_user_id())
    if access == EventAccess.NONE:
        raise NotFoundError("Event")
    if access < minimum_access:
        raise ForbiddenError(
            "forbidden", f"This needs {minimum_access.name.lower()} access to the event."
        )
    return access


def require_event_preview(event_id: UUID, **path_parameters: object) -> None:
    require_event_access(event_id, EventAccess.PREVIEW)


def require_event_viewer(event_id: UUID, **path_parameters: object) -> None:
    require_event_access(event_id, EventAccess.VIEWER)


def require_event_organizer(event_id: UUID, **path_parameters: object) -> None:
    require_event_access(event_id, EventAccess.ORGANIZER)


def require_event_owner(event_id: UUID, **path_parameters: object) -> None:
    require_event_access(event_id, EventAccess.OWNER)


def can_join_event_room(event_id: UUID, user_id: UUID) -> bool:
    return get_event_access(event_id, user_id) >= EventAccess.VIEWER
