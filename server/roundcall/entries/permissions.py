"""Who may see and change an entry or a team."""

from uuid import UUID

from sqlalchemy import exists, select

from roundcall.accounts.permissions import get_current_user_id
from roundcall.core.database import db
from roundcall.core.errors import ForbiddenError, NotFoundError
from roundcall.entries.models import Entry, Team
from roundcall.events.permissions import EventAccess, get_event_access


def is_event_organizer(event_id: UUID) -> bool:
    return get_event_access(event_id, get_current_user_id()) >= EventAccess.ORGANIZER


def get_entry_roles(entry_id: UUID) -> tuple[bool, bool]:
    """Return `(is_owner, is_organizer)` of the current user, or answer 404 if neither holds."""
    user_id = get_current_user_id()
    entry = db.session.get(Entry, entry_id)
    access = get_event_access(entry.event_id, user_id) if entry else EventAccess.NONE
    is_owner = entry is not None and entry.user_id == user_id and access != EventAccess.NONE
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
    is_captain = db.session.scalar(
        select(
            exists().where(
                Entry.team_id == team_id, Entry.user_id == get_current_user_id(), Entry.is_captain
            )
        )
    )
    team = db.session.get(Team, team_id)
    if team is None or not (is_captain or is_event_organizer(team.event_id)):
        raise NotFoundError("Team")
