"""Approved entries as the units that are grouped and seeded: players or teams."""

import random
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, func, select

from roundcall.accounts.models import User, build_avatar_url
from roundcall.core.database import db
from roundcall.entries.models import Entry, EntryStatus, Team
from roundcall.events.models import Event
from roundcall.matches.models import GroupMember

APPROVED_ENTRY_QUERY = (
    select(
        *(Entry.id, Entry.user_id, Entry.team_id, Entry.is_captain, Entry.checked_in_at),
        func.coalesce(Team.name, User.display_name, Entry.guest_name).label("display_name"),
        *(User.avatar_filename, User.is_deleted, GroupMember.group_id, GroupMember.position),
    )
    .outerjoin(User, User.id == Entry.user_id)
    .outerjoin(Team, Team.id == Entry.team_id)
    .outerjoin(GroupMember, GroupMember.entry_id == Entry.id)
    .where(Entry.event_id == bindparam("event_id"), Entry.status == EntryStatus.APPROVED)
    .order_by(Entry.created_at, Entry.id)
)


@dataclass
class Unit:
    """`entries` are rows of APPROVED_ENTRY_QUERY. The first is the captain's."""

    entries: list[Row[*tuple[Any, ...]]]

    def __post_init__(self) -> None:
        self.entries.sort(key=lambda entry: not entry.is_captain)
        captain = self.entries[0]
        self.entry_id: UUID = captain.id
        self.team_id: UUID | None = captain.team_id
        self.group_id: UUID | None = captain.group_id
        self.position: int = captain.position or 0
        self.display_name: str = captain.display_name
        self.avatar_url = None if self.team_id else build_avatar_url(captain.avatar_filename)
        self.is_deleted: bool = not self.team_id and bool(captain.is_deleted)

    @property
    def user_ids(self) -> list[UUID]:
        return [entry.user_id for entry in self.entries if entry.user_id]

    @property
    def is_checked_in(self) -> bool:
        return all(entry.checked_in_at for entry in self.entries)


def list_units(event: Event, is_checked_in_only: bool = False) -> list[Unit]:
    """Return the units in registration order. A team event omits entries without a team."""
    entries_by_unit: dict[UUID, list[Row[*tuple[Any, ...]]]] = {}
    for entry in db.session.execute(APPROVED_ENTRY_QUERY, {"event_id": event.id}):
        if entry.team_id or event.team_size == 1:
            entries_by_unit.setdefault(entry.team_id or entry.id, []).append(entry)
    units = [Unit(entries) for entries in entries_by_unit.values()]
    return [unit for unit in units if unit.is_checked_in or not is_checked_in_only]


def order_units(
    units: Sequence[Unit], seed_order: str, leading_entry_ids: Sequence[UUID] = ()
) -> list[Unit]:
    """Return `units` in seed order. With "manual", `leading_entry_ids` precede the others."""
    if seed_order == "random":
        return random.sample(units, len(units))
    if seed_order == "manual":
        indexes = {entry_id: index for index, entry_id in enumerate(leading_entry_ids)}
        return sorted(units, key=lambda unit: indexes.get(unit.entry_id, len(leading_entry_ids)))
    return list(units)


def select_group_units(units: Sequence[Unit], group_id: UUID | None) -> list[Unit]:
    """Return the items of `units` in group `group_id` (None: in no group), in seed order."""
    return sorted(
        (unit for unit in units if unit.group_id == group_id), key=lambda unit: unit.position
    )
