from collections.abc import Sequence

from roundcall.entries.models import Entry, EntryStatus
from roundcall.entries.operations import units
from roundcall.entries.operations.units import Unit
from roundcall.entries.operations.updates import notify_entrants
from roundcall.events.models import Event
from roundcall.matches.operations import roster
from roundcall.notifications.models import NotificationKind


def can_approve_unit(event: Event, unit: Unit) -> bool:
    return units.is_complete(event, unit) or units.has_slot(unit)


def approve_entries(event: Event, entries: Sequence[Entry]) -> list[Entry]:
    """Approve the units of `entries` in registration order, and waitlist those that do not fit.

    Incomplete teams are skipped. Return the entries that changed, for the caller to publish.
    """
    free_slot_count = units.count_free_slots(event)
    approved_entries: list[Entry] = []
    substitute_entries: list[Entry] = []
    waitlisted_entries: list[Entry] = []
    for unit in units.find_units(event, entries):
        if units.has_slot(unit):
            substitute_entries += [entry for entry in unit if entry.status != EntryStatus.APPROVED]
        elif not units.is_complete(event, unit):
            continue
        elif free_slot_count > 0:
            free_slot_count -= 1
            approved_entries += unit
        else:
            waitlisted_entries += [
                entry for entry in unit if entry.status != EntryStatus.WAITLISTED
            ]
    units.set_entry_status(event, approved_entries + substitute_entries, EntryStatus.APPROVED)
    units.set_entry_status(event, waitlisted_entries, EntryStatus.WAITLISTED)
    for team_entries in units.group_into_units(substitute_entries):
        roster.add_team_entries(event, team_entries)
    notify_entrants(
        event,
        approved_entries,
        NotificationKind.ENTRY_RESERVE if event.generated_at else NotificationKind.ENTRY_APPROVED,
    )
    notify_entrants(event, substitute_entries, NotificationKind.ENTRY_APPROVED)
    notify_entrants(event, waitlisted_entries, NotificationKind.ENTRY_WAITLISTED)
    return approved_entries + substitute_entries + waitlisted_entries
