"""Tells the sockets and the inboxes about changed entries."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, select

from roundcall.core.database import cast_to_text, db
from roundcall.core.realtime import publish_message
from roundcall.entries.models import OPEN_ENTRY_STATUSES, Entry, EntryStatus
from roundcall.entries.schemas import EntryCountersSchema, EntrySummarySchema
from roundcall.events.models import Event, EventOrganizer
from roundcall.notifications.models import NotificationKind
from roundcall.notifications.operations.creation import create_notifications

# For a larger batch, organizers get only `counters:updated`, which makes them refetch.
MAX_ORGANIZER_MESSAGE_COUNT = 20

COUNTERS_QUERY = select(
    func.count().filter(Entry.status != EntryStatus.WITHDRAWN).label("applied"),
    *(func.count().filter(Entry.status == status).label(status) for status in OPEN_ENTRY_STATUSES),
    func.count(Entry.checked_in_at).label("checked_in"),
).where(Entry.event_id == bindparam("event_id"))
ORGANIZER_IDS = select(cast_to_text(EventOrganizer.user_id)).where(
    EventOrganizer.event_id == bindparam("event_id")
)
COUNTERS_AND_ORGANIZERS_QUERY = COUNTERS_QUERY.add_columns(
    func.array(ORGANIZER_IDS.scalar_subquery()).label("organizer_ids")
)

entry_schema = EntrySummarySchema()
counters_schema = EntryCountersSchema()


def get_entry_counters(event_id: UUID) -> dict[str, Any]:
    counts = db.session.execute(COUNTERS_QUERY, {"event_id": event_id}).mappings().one()
    return {"event_id": event_id, **{str(name): count for name, count in counts.items()}}


def publish_entry_updates(event: Event, entries: Sequence[Entry]) -> None:
    """Send each entry to its owner and the organizers, and the counters to every viewer."""
    if not entries:
        return
    db.session.flush()
    row = db.session.execute(COUNTERS_AND_ORGANIZERS_QUERY, {"event_id": event.id}).one()
    organizer_rooms = {f"user:{user_id}" for user_id in row.organizer_ids}
    observer_rooms = organizer_rooms if len(entries) <= MAX_ORGANIZER_MESSAGE_COUNT else set()
    for entry in dict.fromkeys(entries):
        rooms = observer_rooms | {f"user:{entry.user_id}"} if entry.user_id else observer_rooms
        if rooms:
            publish_message(rooms, "entry:updated", entry_schema.dump(entry))
    publish_message(
        [f"event:{event.id}", *organizer_rooms],
        "counters:updated",
        counters_schema.dump({"event_id": event.id, **row._mapping}),
    )


def notify_entrants(event: Event, entries: Sequence[Entry], kind: NotificationKind) -> None:
    user_ids = [entry.user_id for entry in entries if entry.user_id]
    if user_ids:
        create_notifications(user_ids, kind, event)
