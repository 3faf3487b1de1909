"""Who may see and change an entry or a team."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select

from roundcall.accounts.models import UserSession
from roundcall.accounts.permissions import authenticate_request
from roundcall.core.errors import ForbiddenError, NotFoundError
from roundcall.entries.models import Entry, Team
from roundcall.events.permissions import (
    EventAccess,
    build_access_query,
    get_request_access,
    resolve_row_access,
)

IS_OWN_ENTRY = Entry.user_id == UserSession.user_id
ENTRY_ACCESS_QUERY = build_access_query(
    select(Entry.event_id).where(Entry.id == bindparam("entry_id")).scalar_subquery()
).add_columns(exists().where(Entry.id == bindparam("entry_id"), IS_OWN_ENTRY).label("is_owner"))
TEAM_ACCESS_QUERY = build_access_query(
    select(Team.event_id).where(Team.id == bindparam("team_id")).scalar_subquery()
).add_columns(
    exists()
    .where(Entry.team_id == bindparam("team_id"), IS_OWN_ENTRY, Entry.is_captain)
    .label("is_captain")
)


def is_event_organizer(event_id: UUID) -> bool:
    return get_request_access(event_id) >= EventAccess.ORGANIZER


def get_entry_roles(entry_id: UUID) -> tuple[bool, bool]:
    """Return `(is_owner, is_organizer)` of the current user, or answer 404 if neither holds."""
    row = authenticate_request(ENTRY_ACCESS_QUERY, entry_id=entry_id)
    access = resolve_row_access(row, row.user_id)
    is_owner = row.is_owner and access != EventAccess.NONE
    is_organizer = access >= EventAccess.ORGANIZER
    if not (is_owner or is_organizer):
        raise NotFoundError("Entry")
    return is_owner, is_organizer


def require_entry_owner_or_organizer(entry_id: UUID) -> None:
    get_entry_roles(entry_id)


def require_entry_owner(entry_id: UUID) -> None:
    is_owner, _ = get_entry_roles(entry_id)
    if not is_owner:
        raise ForbiddenError("forbidden", "Only the entry's owner may do this.")


def require_entry_organizer(entry_id: UUID) -> None:
    _, is_organizer = get_entry_roles(entry_id)
    if not is_organizer:
        raise ForbiddenError("forbidden", "This needs organizer access to the event.")


def require_team_captain_or_organizer(team_id: UUID) -> None:
    row = authenticate_request(TEAM_ACCESS_QUERY, team_id=team_id)
    if not (row.is_captain or resolve_row_access(row, row.user_id) >= EventAccess.ORGANIZER):
        raise NotFoundError("Team")
