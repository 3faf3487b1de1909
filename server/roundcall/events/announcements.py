"""Tells viewers and entrants that an event has changed."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select, union_all

from roundcall.core.database import cast_to_text, db
from roundcall.core.realtime import publish_message
from roundcall.entries.models import OPEN_ENTRY_STATUSES, Entry
from roundcall.events.models import Event, EventOrganizer
from roundcall.notifications.models import NotificationKind
from roundcall.notifications.operations.creation import create_notifications

IS_OPEN_ENTRY = (Entry.event_id == bindparam("event_id")) & Entry.status.in_(OPEN_ENTRY_STATUSES)
ENTRANT_QUERY = select(Entry.user_id).where(IS_OPEN_ENTRY)
MEMBER_QUERY = union_all(
    select(cast_to_text(Entry.user_id)).where(IS_OPEN_ENTRY, Entry.user_id.is_not(None)),
    select(cast_to_text(EventOrganizer.user_id)).where(
        EventOrganizer.event_id == bindparam("event_id")
    ),
)


def list_entrant_ids(event: Event) -> list[UUID]:
    user_ids = db.session.scalars(ENTRANT_QUERY, {"event_id": event.id}).all()
    return [user_id for user_id in user_ids if user_id]


def notify_entrants(event: Event, kind: NotificationKind) -> None:
    create_notifications(list_entrant_ids(event), kind, event)


def publish_event_update(event: Event, other_user_ids: Collection[UUID] = ()) -> None:
    """The user rooms reach entrants and organizers who do not have the event open."""
    member_ids = db.session.scalars(MEMBER_QUERY, {"event_id": event.id}).all()
    user_ids = {*member_ids, *map(str, other_user_ids)}
    rooms = [f"event:{event.id}", *(f"user:{user_id}" for user_id in user_ids)]
    publish_message(rooms, "event:updated", {"eventId": str(event.id)})
