"""Status changes that an entrant or an organizer asks for."""

from collections.abc import Sequence
from uuid import UUID

from roundcall.core.errors import ConflictError, NotFoundError
from roundcall.core.transactions import open_transaction
from roundcall.entries.models import Entry, EntryStatus
from roundcall.entries.operations import units
from roundcall.entries.operations.approval import approve_entries, can_approve_unit
from roundcall.entries.operations.departure import release_entries
from roundcall.entries.operations.guards import lock_entry
from roundcall.entries.operations.updates import notify_entrants, publish_entry_updates
from roundcall.events.guards import require_active_event
from roundcall.events.locking import lock_event
from roundcall.events.models import Event
from roundcall.notifications.models import NotificationKind

DISMISSAL_NOTIFICATION_KINDS = {
    EntryStatus.REJECTED: NotificationKind.ENTRY_REJECTED,
    EntryStatus.REMOVED: NotificationKind.ENTRY_REMOVED,
}


def create_transition_error(entry: Entry, status: EntryStatus) -> ConflictError:
    return ConflictError(
        "invalid_status_change", f"The entry's status cannot go from {entry.status} to {status}."
    )


def dismiss_entries(event: Event, entries: Sequence[Entry], status: EntryStatus) -> None:
    release_entries(event, entries, status)
    notify_entrants(event, entries, DISMISSAL_NOTIFICATION_KINDS[status])


def approve_entry(event: Event, entry: Entry) -> None:
    [unit] = units.find_units(event, [entry])
    if not can_approve_unit(event, unit):
        raise ConflictError(
            "team_incomplete", f"Approval needs a team of {event.team_size} members."
        )
    publish_entry_updates(event, approve_entries(event, [entry]))


@open_transaction()
def change_entry_status(entry_id: UUID, status: EntryStatus) -> Entry:
    """An approval waitlists the entry when the event is full. A repeated change succeeds."""
    event, entry = lock_entry(entry_id)
    if entry.status == status:
        return entry
    require_active_event(event)
    if entry.status == EntryStatus.WITHDRAWN or (entry.is_deleted and not entry.is_open):
        raise create_transition_error(entry, status)
    if status == EntryStatus.APPROVED:
        approve_entry(event, entry)
    elif status == EntryStatus.PENDING and not entry.is_open:
        units.set_entry_status(event, [entry], status)
        publish_entry_updates(event, [entry])
    elif status == EntryStatus.WITHDRAWN and entry.is_open:
        release_entries(event, [entry], status)
    elif status in DISMISSAL_NOTIFICATION_KINDS and entry.is_open:
        dismiss_entries(event, [entry], status)
    else:
        raise create_transition_error(entry, status)
    return entry


@open_transaction()
def decide_entries(
    event_id: UUID, status: EntryStatus, entry_ids: Sequence[UUID] | None
) -> list[Entry]:
    """Decide the pending entries among `entry_ids` and their teams. Return those that changed."""
    event = lock_event(event_id)
    require_active_event(event)
    if entry_ids is None:
        entries = units.find_entries(event, Entry.status == EntryStatus.PENDING)
    else:
        entries = units.find_entries(event, Entry.id.in_(entry_ids))
        if len(entries) != len(set(entry_ids)):
            raise NotFoundError("Entry")
    pending_entries = [
        entry
        for unit in units.find_units(event, entries)
        for entry in unit
        if entry.status == EntryStatus.PENDING
    ]
    if status == EntryStatus.REJECTED:
        dismiss_entries(event, pending_entries, status)
        return pending_entries
    changed_entries = approve_entries(event, pending_entries)
    publish_entry_updates(event, changed_entries)
    return changed_entries
