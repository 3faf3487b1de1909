"""Splitting entrants into groups and moving them between groups."""

from collections.abc import Iterable, Sequence
from string import ascii_uppercase
from typing import Any
from uuid import UUID

from sqlalchemy import delete

from roundcall.core.database import db
from roundcall.core.errors import InvalidInputError, NotFoundError
from roundcall.core.realtime import recheck_room_access
from roundcall.core.transactions import open_transaction
from roundcall.events.guards import require_active_event
from roundcall.events.locking import lock_event
from roundcall.events.models import Event, EventFormat
from roundcall.formats.seeding import split_into_groups
from roundcall.matches.models import Group, GroupMember, Match
from roundcall.matches.operations.generation import discard_brackets
from roundcall.matches.operations.guards import has_entered_results
from roundcall.matches.realtime import publish_groups_update
from roundcall.matches.storage import insert_rows, list_groups
from roundcall.matches.units import Unit, list_units, order_units, select_group_units


def get_group_list(event_id: UUID) -> dict[str, Any]:
    event = db.session.get_one(Event, event_id)
    return describe_groups(event, list_groups(event_id), list_units(event))


def describe_groups(event: Event, groups: Sequence[Group], units: list[Unit]) -> dict[str, Any]:
    """Return the input of GroupListSchema."""
    items = []
    for group in groups:
        members = select_group_units(units, group.id)
        items.append(
            {
                "id": group.id,
                "event_id": event.id,
                "name": group.name,
                "entry_ids": [unit.entry_id for unit in members],
                "members": members,
            }
        )
    is_generated = event.generated_at is not None
    return {
        "items": items,
        "next_cursor": None,
        "ungrouped": select_group_units(units, None),
        "is_generated": is_generated,
        "has_results": is_generated and has_entered_results(Match.event_id == event.id),
    }


@open_transaction()
def split_groups(
    event_id: UUID, group_count: int, seed_order: str, is_checked_in_only: bool
) -> None:
    """Replace all memberships. Groups that remain keep their IDs, and with them their chats."""
    event = lock_for_grouping(event_id)
    units = order_units(list_units(event, is_checked_in_only), seed_order)
    if group_count > len(units):
        raise InvalidInputError.from_field(
            "groupCount",
            "out_of_range",
            f"Must not exceed the {len(units)} competitors.",
            min=1,
            max=len(units),
        )
    recheck_chat_access(list_units(event))
    db.session.execute(delete(Group).where(Group.event_id == event_id, Group.index >= group_count))
    groups = list(list_groups(event_id))
    groups += [Group(event_id=event_id, index=index) for index in range(len(groups), group_count)]
    for group in groups:
        group.name = get_group_name(event, group.index)
    db.session.add_all(groups)
    db.session.flush()
    group_ids = [group.id for group in groups]
    db.session.execute(delete(GroupMember).where(GroupMember.group_id.in_(group_ids)))
    for group_id, members in zip(group_ids, split_into_groups(units, group_count), strict=True):
        assign_positions(group_id, members)
    insert_members(units)


@open_transaction()
def delete_groups(event_id: UUID) -> None:
    event = lock_for_grouping(event_id)
    recheck_chat_access(list_units(event))
    db.session.execute(delete(Group).where(Group.event_id == event_id))


@open_transaction()
def move_group_member(
    event_id: UUID, entry_id: UUID, group_id: UUID | None, index: int | None
) -> dict[str, Any]:
    """Move the unit of `entry_id` to seed `index` (None: last) of `group_id` (None: no group).

    Return the groups after the move.
    """
    event = lock_for_grouping(event_id)
    units = list_units(event)
    moved = {entry.entry_id: unit for unit in units for entry in unit.entries}.get(str(entry_id))
    if moved is None:
        raise NotFoundError("Approved entry")
    groups = list_groups(event_id)
    if group_id and group_id not in {group.id for group in groups}:
        raise NotFoundError("Group")

    recheck_chat_access([moved])
    moved.group_id, moved.position = None, 0
    changed_units = [moved]
    if group_id:
        members = select_group_units(units, group_id)
        members.insert(len(members) if index is None else index, moved)
        changed_units = assign_positions(group_id, members)
    changed_ids = [UUID(entry.entry_id) for unit in changed_units for entry in unit.entries]
    db.session.execute(delete(GroupMember).where(GroupMember.entry_id.in_(changed_ids)))
    if group_id:
        insert_members(changed_units)
    return describe_groups(event, groups, units)


def lock_for_grouping(event_id: UUID) -> Event:
    """Lock the event and discard its unplayed brackets, which came from the previous groups."""
    event = lock_event(event_id)
    require_active_event(event)
    discard_brackets(event)
    publish_groups_update(event_id)
    return event


def assign_positions(group_id: UUID, members: list[Unit]) -> list[Unit]:
    """Give `members` the group and consecutive positions. Return the units that changed."""
    group_id_text = str(group_id)
    changed_units = []
    for position, unit in enumerate(members):
        if (unit.group_id, unit.position) != (group_id_text, position):
            unit.group_id, unit.position = group_id_text, position
            changed_units.append(unit)
    return changed_units


def insert_members(units: list[Unit]) -> None:
    rows = [
        {"entry_id": entry.entry_id, "group_id": unit.group_id, "position": unit.position}
        for unit in units
        for entry in unit.entries
    ]
    insert_rows(GroupMember, rows)


def recheck_chat_access(units: Iterable[Unit]) -> None:
    recheck_room_access(
        f"user:{user_id}" for unit in units if unit.group_id for user_id in unit.user_ids
    )


def get_group_name(event: Event, index: int) -> str:
    """Return 1, 2, 3 for a meetup's tables, and otherwise A to Z, then AA, AB."""
    if event.format == EventFormat.MEETUP:
        return str(index + 1)
    prefix_index, letter_index = divmod(index, len(ascii_uppercase))
    prefix = ascii_uppercase[prefix_index - 1] if prefix_index else ""
    return prefix + ascii_uppercase[letter_index]
