"""Tells viewers and entrants that an event has changed."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from roundcall.core.database import db
from roundcall.core.realtime import publish_message
from roundcall.entries.models import OPEN_ENTRY_STATUSES, Entry
from roundcall.events.models import Event
from roundcall.notifications.models import NotificationKind
from roundcall.notifications.operations.creation import create_notifications


def list_entrant_ids(event: Event) -> list[UUID]:
    user_ids = db.session.scalars(
        select(Entry.user_id).where(
            Entry.event_id == event.id, Entry.status.in_(OPEN_ENTRY_STATUSES)
        )
    )
    return [user_id for user_id in user_ids if user_id]


def notify_entrants(event: Event, kind: NotificationKind) -> None:
    create_notifications(list_entrant_ids(event), kind, event)


def publish_event_update(event: Event, other_user_ids: Collection[UUID] = ()) -> None:
    """The user rooms reach entrants and organizers who do not have the event open."""
    user_ids = {*list_entrant_ids(event), *event.organizer_ids, *other_user_ids}
    rooms = [f"event:{event.id}", *(f"user:{user_id}" for user_id in user_ids)]
    publish_message(rooms, "event:updated", {"eventId": str(event.id)})
