"""A user's team room and group room in one event."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, func, select

from roundcall.accounts.models import User
from roundcall.accounts.summaries import UserSummaryBundle
from roundcall.core.database import cast_to_text, db
from roundcall.entries.models import REGISTRATION_ORDER, Entry, Team
from roundcall.matches.models import GroupMember
from roundcall.messages.operations.summaries import ThreadSummary
from roundcall.messages.operations.threads import get_or_create_thread
from roundcall.messages.permissions import IS_GROUPED_ENTRY, IS_OPEN_ENTRY

TEAM_AND_GROUP_QUERY = (
    select(Entry.team_id, GroupMember.group_id)
    .outerjoin(GroupMember, IS_GROUPED_ENTRY)
    .where(
        Entry.event_id == bindparam("event_id"),
        Entry.user_id == bindparam("user_id"),
        IS_OPEN_ENTRY,
    )
)
MEMBERS = (
    select(
        cast_to_text(Entry.id),
        func.coalesce(User.display_name, Entry.guest_name).label("display_name"),
        UserSummaryBundle("user"),
        Team.name.label("team_name"),
        Entry.is_captain,
    )
    .outerjoin_from(Entry, User, User.id == Entry.user_id)
    .outerjoin(Team, Team.id == Entry.team_id)
    .order_by(Entry.team_id, Entry.is_captain.desc(), *REGISTRATION_ORDER)
)
TEAM_MEMBERS_QUERY = MEMBERS.where(Entry.team_id == bindparam("team_id"), IS_OPEN_ENTRY)
GROUP_MEMBERS_QUERY = MEMBERS.join(GroupMember, IS_GROUPED_ENTRY).where(
    GroupMember.group_id == bindparam("group_id")
)


@dataclass
class Room:
    thread: ThreadSummary
    members: Sequence[Row[*tuple[Any, ...]]]
    group_id: UUID | None = None


def build_team_room(event_id: UUID, team_id: UUID, user_id: UUID) -> Room:
    return Room(
        thread=get_or_create_thread(user_id, event_id=event_id, team_id=team_id),
        members=db.session.execute(TEAM_MEMBERS_QUERY, {"team_id": team_id}).all(),
    )


def build_group_room(event_id: UUID, group_id: UUID, user_id: UUID) -> Room:
    return Room(
        thread=get_or_create_thread(user_id, event_id=event_id, group_id=group_id),
        members=db.session.execute(GROUP_MEMBERS_QUERY, {"group_id": group_id}).all(),
        group_id=group_id,
    )


def list_rooms(event_id: UUID, user_id: UUID) -> list[Room]:
    team_id, group_id = db.session.execute(
        TEAM_AND_GROUP_QUERY, {"event_id": event_id, "user_id": user_id}
    ).first() or (None, None)
    rooms = []
    if team_id:
        rooms.append(build_team_room(event_id, team_id, user_id))
    if group_id:
        rooms.append(build_group_room(event_id, group_id, user_id))
    return rooms
