from collections.abc import Iterator, Sequence

from roundcall.entries.models import Entry, EntryStatus
from roundcall.entries.operations import units
from roundcall.entries.operations.units import Unit
from roundcall.entries.operations.updates import notify_entrants, publish_entry_updates
from roundcall.events.models import Event
from roundcall.matches.operations import roster
from roundcall.notifications.models import NotificationKind


def find_waitlisted_units(event: Event) -> list[Unit]:
    """Return the queue, oldest first. A team with a vacancy is skipped until it is complete."""
    entries = units.find_entries(event, Entry.status == EntryStatus.WAITLISTED)
    return [unit for unit in units.group_into_units(entries) if units.is_complete(event, unit)]


def replace_next_unit(event: Event, vacated_units: Iterator[Unit], unit: Unit) -> bool:
    """Consume `vacated_units` until one passes its group and matches to `unit`."""
    return any(roster.replace_entries(event, vacated_unit, unit) for vacated_unit in vacated_units)


def promote_waitlisted_entries(event: Event, leaving_units: Sequence[Unit] = ()) -> None:
    """Fill the free slots of the locked `event` from its waitlist.

    Each promoted unit is offered the matches of one of `leaving_units`. After generation, a unit
    that gets no matches is a reserve.
    """
    free_slot_count = units.count_free_slots(event)
    if free_slot_count <= 0 or not event.is_active:
        return
    promoted_entries: list[Entry] = []
    reserve_entries: list[Entry] = []
    vacated_units = iter(leaving_units)
    for unit in find_waitlisted_units(event)[:free_slot_count]:
        units.set_entry_status(event, unit, EntryStatus.APPROVED)
        is_replacement = replace_next_unit(event, vacated_units, unit)
        is_reserve = event.generated_at is not None and not is_replacement
        (reserve_entries if is_reserve else promoted_entries).extend(unit)
    notify_entrants(event, promoted_entries, NotificationKind.ENTRY_PROMOTED)
    notify_entrants(event, reserve_entries, NotificationKind.ENTRY_RESERVE)
    publish_entry_updates(event, promoted_entries + reserve_entries)
