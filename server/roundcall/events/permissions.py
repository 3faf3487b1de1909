"""Who may see and manage an event."""

from enum import IntEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Exists, Row, SQLColumnExpression, bindparam, exists, select

from roundcall.accounts.models import UserSession
from roundcall.accounts.permissions import (
    SESSION_QUERY,
    SessionQuery,
    SessionRow,
    authenticate_request,
)
from roundcall.core.database import db, inline_enum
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


def build_organizer_condition(
    event_id: SQLColumnExpression[UUID], user_id: SQLColumnExpression[UUID]
) -> Exists:
    return exists().where(EventOrganizer.event_id == event_id, EventOrganizer.user_id == user_id)


def list_access_columns(user_id: SQLColumnExpression[UUID]) -> list[SQLColumnExpression[Any]]:
    """Return the columns that `resolve_row_access` reads."""
    # With `in_(values)`, SQLAlchemy would render the statement again for every request.
    open_statuses = list(map(inline_enum, OPEN_ENTRY_STATUSES))
    has_open_entry = exists().where(
        Entry.event_id == Event.id, Entry.user_id == user_id, Entry.status.in_(open_statuses)
    )
    return [
        *(Event.owner_id, Event.status, Event.visibility),
        build_organizer_condition(Event.id, user_id).label("is_organizer"),
        has_open_entry.label("has_open_entry"),
    ]


def build_access_query(event_id: SQLColumnExpression[UUID]) -> SessionQuery:
    """Extend SESSION_QUERY with the access columns, which are null without a live event."""
    return SESSION_QUERY.add_columns(*list_access_columns(UserSession.user_id)).outerjoin_from(
        UserSession, Event, (Event.id == event_id) & ~Event.is_deleted
    )


USER_ACCESS_QUERY = select(*list_access_columns(bindparam("user_id"))).where(
    Event.id == bindparam("event_id"), ~Event.is_deleted
)
REQUEST_ACCESS_QUERY = build_access_query(bindparam("event_id"))


def resolve_event_access(
    event: Event | Row[*tuple[Any, ...]], user_id: UUID, *, is_organizer: bool, has_open_entry: bool
) -> EventAccess:
    """`event` is an Event or a row with its access columns."""
    if event.owner_id == user_id:
        return EventAccess.OWNER
    if is_organizer:
        return EventAccess.ORGANIZER
    if event.status == EventStatus.DRAFT:
        return EventAccess.NONE
    if event.visibility == EventVisibility.INVITE and not has_open_entry:
        return EventAccess.PREVIEW
    return EventAccess.VIEWER


def resolve_row_access(row: Row[*tuple[Any, ...]] | None, user_id: UUID) -> EventAccess:
    if row is None or row.owner_id is None:
        return EventAccess.NONE
    return resolve_event_access(
        row, user_id, is_organizer=row.is_organizer, has_open_entry=row.has_open_entry
    )


def get_event_access(event_id: UUID, user_id: UUID) -> EventAccess:
    parameters = {"event_id": event_id, "user_id": user_id}
    row = db.session.connection().execute(USER_ACCESS_QUERY, parameters).first()
    return resolve_row_access(row, user_id)


def get_request_access(event_id: UUID) -> EventAccess:
    """Return the current user's access, as it was when this request first asked for it."""
    row = authenticate_request(REQUEST_ACCESS_QUERY, event_id=event_id)
    return resolve_row_access(row, row.user_id)


def require_row_access(row: SessionRow, minimum_access: EventAccess, resource: str) -> EventAccess:
    """Answer 404 to a user who may not know of the event, and 403 to one who may."""
    access = resolve_row_access(row, row.user_id)
    if access == EventAccess.NONE:
        raise NotFoundError(resource)
    if access < minimum_access:
        raise ForbiddenError(
            "forbidden", f"This needs {minimum_access.name.lower()} access to the event."
        )
    return access


def require_event_access(event_id: UUID, minimum_access: EventAccess) -> EventAccess:
    row = authenticate_request(REQUEST_ACCESS_QUERY, event_id=event_id)
    return require_row_access(row, minimum_access, "Event")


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
