"""The socket messages about groups and matches."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from roundcall.core.database import db, is_in_array
from roundcall.core.realtime import publish_message
from roundcall.formats.types import ELIMINATION_FORMATS
from roundcall.matches.competitors import Payload
from roundcall.matches.models import Bracket, CompetitorMember

MEMBER_USER_QUERY = select(CompetitorMember.user_id).where(
    is_in_array(CompetitorMember.competitor_id, "competitor_ids"),
    ~CompetitorMember.has_left,
)


def list_member_user_ids(competitor_ids: Iterable[int]) -> list[UUID]:
    """Return the users who still play for the competitors."""
    user_ids = db.session.scalars(MEMBER_USER_QUERY, {"competitor_ids": list(competitor_ids)})
    return [user_id for user_id in user_ids if user_id]


def publish_bracket_update(bracket: Bracket, update: Payload) -> None:
    room = f"event:{bracket.event_id}"
    publish_message(room, "match:updated", update)
    if update["standings"] and bracket.format not in ELIMINATION_FORMATS:
        keys = ("eventId", "groupId", "revision", "standings")
        publish_message(room, "standings:updated", {key: update[key] for key in keys})


def publish_bracket_reset(event_id: UUID, bracket_id: UUID | None = None) -> None:
    """Tell clients to refetch one bracket, or all of the event's."""
    payload = {"eventId": str(event_id), "groupId": bracket_id and str(bracket_id)}
    publish_message(f"event:{event_id}", "bracket:reset", payload)


def publish_groups_update(event_id: UUID) -> None:
    publish_message(f"event:{event_id}", "groups:updated", {"eventId": str(event_id)})


def publish_schedule_update(event_id: UUID, competitor_ids: Iterable[int]) -> None:
    """Tell the members of the competitors to refetch their next match."""
    rooms = [f"user:{user_id}" for user_id in list_member_user_ids(competitor_ids)]
    publish_message(rooms, "schedule:updated", {"eventId": str(event_id)})
