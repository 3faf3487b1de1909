"""A user's team room and group room in one event."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from roundcall.core.database import db
from roundcall.entries.models import Entry
from roundcall.matches.models import GroupMember
from roundcall.messages.operations.threads import (
    ThreadSummary,
    get_or_create_thread,
    summarize_threads,
)
from roundcall.messages.permissions import IS_GROUPED_ENTRY, IS_OPEN_ENTRY


@dataclass
class Room:
    thread: ThreadSummary
    members: Sequence[Entry]
    group_id: UUID | None = None


def fetch_members(statement: Select[Entry]) -> Sequence[Entry]:
    return db.session.scalars(
        statement.options(joinedload(Entry.team)).order_by(
            Entry.team_id, Entry.is_captain.desc(), Entry.created_at, Entry.id
        )
    ).all()


def build_team_room(event_id: UUID, team_id: UUID, user_id: UUID) -> Room:
    thread = get_or_create_thread(event_id=event_id, team_id=team_id)
    return Room(
        thread=summarize_threads([thread], user_id)[0],
        members=fetch_members(select(Entry).where(Entry.team_id == team_id, IS_OPEN_ENTRY)),
    )


def build_group_room(event_id: UUID, group_id: UUID, user_id: UUID) -> Room:
    thread = get_or_create_thread(event_id=event_id, group_id=group_id)
    return Room(
        thread=summarize_threads([thread], user_id)[0],
        members=fetch_members(
            select(Entry).where(IS_GROUPED_ENTRY, GroupMember.group_id == group_id)
        ),
        group_id=group_id,
    )


def list_rooms(event_id: UUID, user_id: UUID) -> list[Room]:
    team_id, group_id = db.session.execute(
        select(Entry.team_id, GroupMember.group_id)
        .outerjoin(GroupMember, IS_GROUPED_ENTRY)
        .where(Entry.event_id == event_id, Entry.user_id == user_id, IS_OPEN_ENTRY)
    ).first() or (None, None)
    rooms = []
    if team_id:
        rooms.append(build_team_room(event_id, team_id, user_id))
    if group_id:
        rooms.append(build_group_room(event_id, group_id, user_id))
    return rooms
