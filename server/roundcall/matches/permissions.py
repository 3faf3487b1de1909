"""Access rules of the routes that name a match, and of the bracket read."""

from uuid import UUID

from sqlalchemy import bindparam, func, select

from roundcall.accounts.permissions import SessionRow, authenticate_request
from roundcall.events.models import Event
from roundcall.events.permissions import (
    REQUEST_ACCESS_QUERY,
    EventAccess,
    build_access_query,
    require_row_access,
)
from roundcall.matches.models import Bracket, Match

MATCH_ACCESS_QUERY = build_access_query(
    select(Match.event_id).where(Match.id == bindparam("match_id")).scalar_subquery()
).add_columns(Event.id.label("event_id"))
EVENT_BRACKETS = select().where(Bracket.event_id == Event.id).order_by(Bracket.index)
# The bracket is the most frequent read. With its revisions here, a cached one takes one query.
BRACKET_ACCESS_QUERY = REQUEST_ACCESS_QUERY.add_columns(
    func.array(EVENT_BRACKETS.add_columns(Bracket.id).scalar_subquery()).label("bracket_ids"),
    func.array(EVENT_BRACKETS.add_columns(Bracket.revision).scalar_subquery()).label("revisions"),
)


def get_match_access_row(match_id: UUID) -> SessionRow:
    return authenticate_request(MATCH_ACCESS_QUERY, match_id=match_id)


def require_match_viewer(match_id: UUID) -> None:
    require_row_access(get_match_access_row(match_id), EventAccess.VIEWER, "Match")


def require_match_organizer(match_id: UUID) -> None:
    require_row_access(get_match_access_row(match_id), EventAccess.ORGANIZER, "Match")


def require_bracket_viewer(event_id: UUID) -> None:
    row = authenticate_request(BRACKET_ACCESS_QUERY, event_id=event_id)
    require_row_access(row, EventAccess.VIEWER, "Event")


def get_authorized_revisions(event_id: UUID) -> dict[UUID, int]:
    """Return the revisions by bracket ID that `require_bracket_viewer` read."""
    row = authenticate_request(BRACKET_ACCESS_QUERY, event_id=event_id)
    return dict(zip(row.bracket_ids, row.revisions, strict=True))
