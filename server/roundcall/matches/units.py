"""Approved entries as the units that are grouped and seeded: players or teams."""

import random
from collections.abc import Sequence
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, select

from roundcall.accounts.models import User, build_avatar_url
from roundcall.core.database import cast_to_text, db
from roundcall.entries.models import Entry, EntryStatus, Team
from roundcall.events.models import Event
from roundcall.matches.models import GroupMember

APPROVED_ENTRY_QUERY = (
    select(
        *map(cast_to_text, (Entry.id, Entry.user_id, Entry.team_id, GroupMember.group_id)),
        func.coalesce(GroupMember.position, 0),
        func.coalesce(Team.name, User.display_name, Entry.guest_name),
        User.avatar_filename,
        func.coalesce(User.is_deleted, False),
        Entry.is_captain,
        Entry.checked_in_at.is_not(None),
    )
    .outerjoin_from(Entry, User, (User.id == Entry.user_id) & Entry.team_id.is_(None))
    .outerjoin(Team, Team.id == Entry.team_id)
    .outerjoin(GroupMember, GroupMember.entry_id == Entry.id)
    .where(Entry.event_id == bindparam("event_id"), Entry.status == EntryStatus.APPROVED)
    .order_by(Entry.created_at, Entry.id)
)


class ApprovedEntry(NamedTuple):
    """A row of APPROVED_ENTRY_QUERY. For a team's member, the name and avatar are the team's."""

    entry_id: str
    user_id: str | None
    team_id: str | None
    group_id: str | None
    position: int
    display_name: str
    avatar_filename: str | None
    is_deleted: bool
    is_captain: bool
    is_checked_in: bool


class Unit:
    """A player or a team, named by its captain's entry."""

    def __init__(self, entries: list[ApprovedEntry]) -> None:
        captain = max(entries, key=attrgetter("is_captain"))
        self.entries = entries
        self.entry_id = captain.entry_id
        self.team_id = captain.team_id
        self.group_id = captain.group_id
        self.position = captain.position
        self.display_name = captain.display_name
        self.avatar_url = build_avatar_url(captain.avatar_filename)
        self.is_deleted = captain.is_deleted

    @property
    def user_ids(self) -> list[str]:
        return [entry.user_id for entry in self.entries if entry.user_id]

    @property
    def is_checked_in(self) -> bool:
        return all(entry.is_checked_in for entry in self.entries)


def list_units(event: Event, is_checked_in_only: bool = False) -> list[Unit]:
    """Return the units in registration order. A team event omits entries without a team."""
    rows = db.session.execute(APPROVED_ENTRY_QUERY, {"event_id": event.id}).all()
    is_solo_event = event.team_size == 1
    entries_by_unit: dict[str, list[ApprovedEntry]] = {}
    for entry in map(ApprovedEntry._make, rows):
        if is_solo_event or entry.team_id:
            entries_by_unit.setdefault(entry.team_id or entry.entry_id, []).append(entry)
    units = [Unit(entries) for entries in entries_by_unit.values()]
    return [unit for unit in units if not is_checked_in_only or unit.is_checked_in]


def order_units(
    units: Sequence[Unit], seed_order: str, leading_entry_ids: Sequence[UUID] = ()
) -> list[Unit]:
    """Return `units` in seed order. With "manual", `leading_entry_ids` precede the others."""
    if seed_order == "random":
        return random.sample(units, len(units))
    if seed_order == "manual":
        indexes = {str(entry_id): index for index, entry_id in enumerate(leading_entry_ids)}
        return sorted(units, key=lambda unit: indexes.get(unit.entry_id, len(leading_entry_ids)))
    return list(units)


def select_group_units(units: Sequence[Unit], group_id: UUID | None) -> list[Unit]:
    """Return the items of `units` in group `group_id` (None: in no group), in seed order."""
    group_id_text = group_id and str(group_id)
    return sorted(
        (unit for unit in units if unit.group_id == group_id_text), key=lambda unit: unit.position
    )
