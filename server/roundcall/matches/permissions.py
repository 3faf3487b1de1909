"""Access rules of the routes that name a match."""

from uuid import UUID

from sqlalchemy import Row, bindparam, select

from roundcall.core.database import db
from roundcall.core.errors import NotFoundError
from roundcall.events.permissions import require_event_organizer, require_event_viewer
from roundcall.matches.models import Match

MATCH_LOCATION_QUERY = select(Match.event_id, Match.bracket_id, Match.number).where(
    Match.id == bindparam("match_id")
)


def get_match_location(match_id: UUID) -> Row[UUID, UUID, int]:
    """Return the match's `event_id`, `bracket_id` and `number`, which never change."""
    location = db.session.execute(MATCH_LOCATION_QUERY, {"match_id": match_id}).first()
    if location is None:
        raise NotFoundError("Match")
    return location


def require_match_viewer(match_id: UUID) -> None:
    require_event_viewer(get_match_location(match_id).event_id)


def require_match_organizer(match_id: UUID) -> None:
    require_event_organizer(get_match_location(match_id).event_id)
