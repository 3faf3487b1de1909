"""The event lock. Every change to an event, its entries, groups or matches takes it first."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from roundcall.core.database import db, is_in_array
from roundcall.core.errors import NotFoundError
from roundcall.events.models import Event

EVENT_LOCK_QUERY = (
    select(Event)
    .where(is_in_array(Event.id, "event_ids"))
    .order_by(Event.id)
    # FOR NO KEY UPDATE lets other transactions insert rows that refer to the event.
    .with_for_update(key_share=True)
)


def lock_events(event_ids: Collection[UUID]) -> Sequence[Event]:
    """Lock the rows until the transaction ends, in ascending ID order to avoid deadlocks.

    Every object that the session loaded earlier is expired, because another transaction may have
    changed it before the lock was granted.
    """
    db.session.flush()
    db.session.expire_all()
    return db.session.scalars(EVENT_LOCK_QUERY, {"event_ids": list(event_ids)}).all()


def lock_event(event_id: UUID) -> Event:
    events = lock_events([event_id])
    if not events or events[0].is_deleted:
        raise NotFoundError("Event")
    return events[0]
