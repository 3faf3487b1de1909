"""Who may see a user's games and statistics."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, exists, select
from sqlalchemy.orm import aliased

from roundcall.accounts.models import ProfileVisibility, User
from roundcall.accounts.permissions import get_current_user_id
from roundcall.core.database import db
from roundcall.core.errors import ForbiddenError, NotFoundError
from roundcall.entries.models import Entry, EntryStatus
from roundcall.events.permissions import build_organizer_condition


def build_approved_condition(event_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Return the condition that the parameter `viewer_id` is approved for the event."""
    entry = aliased(Entry)
    return exists().where(
        entry.event_id == event_id,
        entry.user_id == bindparam("viewer_id"),
        entry.status == EntryStatus.APPROVED,
    )


IS_BOTH_APPROVED = (Entry.status == EntryStatus.APPROVED) & build_approved_condition(Entry.event_id)
SHARED_ENTRY_QUERY = select(
    exists().where(
        Entry.user_id == bindparam("user_id"),
        IS_BOTH_APPROVED | build_organizer_condition(Entry.event_id, bindparam("viewer_id")),
    )
)


def is_fellow_participant(viewer_id: UUID, user_id: UUID) -> bool:
    """True when both are approved for one event, or `user_id` applied to the viewer's event."""
    return bool(db.session.scalar(SHARED_ENTRY_QUERY, {"viewer_id": viewer_id, "user_id": user_id}))


def can_view_field(viewer_id: UUID, user: User, visibility: ProfileVisibility) -> bool:
    if user.is_deleted:
        return False
    if viewer_id == user.id or visibility == ProfileVisibility.PUBLIC:
        return True
    return visibility == ProfileVisibility.PARTICIPANTS and is_fellow_participant(
        viewer_id, user.id
    )


def get_user(user_id: UUID) -> User:
    user = db.session.get(User, user_id)
    if user is None:
        raise NotFoundError("User")
    return user


def require_stats_viewer(user_id: UUID) -> None:
    viewer_id = get_current_user_id()
    user = get_user(user_id)
    if not can_view_field(viewer_id, user, user.stats_visibility):
        raise ForbiddenError("stats_hidden", "This user's statistics are hidden from the caller.")
