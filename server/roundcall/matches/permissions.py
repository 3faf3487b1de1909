"""Access rules of the routes that name a match."""

from uuid import UUID

from sqlalchemy import bindparam, select

from roundcall.accounts.permissions import SessionRow, authenticate_request
from roundcall.events.models import Event
from roundcall.events.permissions import EventAccess, build_access_query, require_row_access
from roundcall.matches.models import Match

MATCH_ACCESS_QUERY = build_access_query(
    select(Match.event_id).where(Match.id == bindparam("match_id")).scalar_subquery()
).add_columns(Event.id.label("event_id"))


def get_match_access_row(match_id: UUID) -> SessionRow:
    return authenticate_request(MATCH_ACCESS_QUERY, match_id=match_id)


def require_match_viewer(match_id: UUID) -> None:
    require_row_access(get_match_access_row(match_id), EventAccess.VIEWER, "Match")


def require_match_organizer(match_id: UUID) -> None:
    require_row_access(get_match_access_row(match_id), EventAccess.ORGANIZER, "Match")
