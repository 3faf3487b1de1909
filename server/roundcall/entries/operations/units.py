"""A unit is what takes one slot of an event: a player, or the members of a team."""

from collections.abc import Iterable, Sequence
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, distinct, func, select

from roundcall.core.database import db
from roundcall.entries.models import REGISTRATION_ORDER, Entry, EntryStatus
from roundcall.events.models import Event

Unit = list[Entry]
# A Row or a named tuple with the attributes of an Entry, and its IDs as text.
EntryRow = Any
AnyEntry = TypeVar("AnyEntry", Entry, EntryRow)


def find_entries(event: Event, *conditions: ColumnElement[bool]) -> list[Entry]:
    """Return the matching entries of `event` in registration order."""
    return list(
        db.session.scalars(
            select(Entry)
            .where(Entry.event_id == event.id, *conditions)
            .order_by(*REGISTRATION_ORDER)
        )
    )


def group_into_units(entries: Iterable[AnyEntry]) -> list[list[AnyEntry]]:
    """The units are in the order of their first entries."""
    units: dict[UUID | str, list[AnyEntry]] = {}
    for entry in entries:
        units.setdefault(entry.team_id or entry.id, []).append(entry)
    return list(units.values())


def find_units(event: Event, entries: Sequence[Entry]) -> list[Unit]:
    """Return the units of `entries` in registration order, each with all its team's members."""
    team_ids = {entry.team_id for entry in entries if entry.team_id}
    teammates = find_entries(event, Entry.team_id.in_(team_ids)) if team_ids else []
    return group_into_units(
        sorted({*entries, *teammates}, key=lambda entry: (entry.created_at, entry.id))
    )


def has_slot(unit: Sequence[AnyEntry]) -> bool:
    """An approved team keeps its slot while any approved member remains."""
    return any(entry.status == EntryStatus.APPROVED for entry in unit)


def is_complete(event: Event, unit: Sequence[AnyEntry]) -> bool:
    return len(unit) == event.team_size


def count_free_slots(event: Event) -> int:
    slot_count = (event.max_participants or 0) // event.team_size
    if event.team_size == 1:
        return slot_count - event.approved_count
    approved_team_count = db.session.execute(
        select(func.count(distinct(Entry.team_id))).where(
            Entry.event_id == event.id, Entry.status == EntryStatus.APPROVED
        )
    ).scalar_one()
    return slot_count - approved_team_count


def set_entry_status(event: Event, entries: Iterable[Entry], status: EntryStatus) -> None:
    """The only writer of `Entry.status`. It keeps `event.approved_count` equal to the rows."""
    for entry in entries:
        if entry.status == EntryStatus.APPROVED:
            event.approved_count -= 1
        if status == EntryStatus.APPROVED:
            event.approved_count += 1
        else:
            entry.checked_in_at = None
        entry.status = status
