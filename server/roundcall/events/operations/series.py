"""Publishes the next occurrence of weekly and monthly events."""

from uuid import UUID

from sqlalchemy import select, update

from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.core.transactions import open_transaction
from roundcall.events.announcements import publish_event_update
from roundcall.events.locking import lock_events
from roundcall.events.models import (
    SERIES_TAIL_PREDICATE,
    Event,
    EventOrganizer,
    EventStatus,
    Recurrence,
)
from roundcall.events.recurrence import get_next_start
from roundcall.events.settings import SCHEDULE_NAMES, copy_settings


def continue_series(event: Event) -> None:
    """Publish the occurrence after the locked `event`, if it is due and does not exist yet."""
    is_due = event.current_status not in (EventStatus.DRAFT, EventStatus.PUBLISHED)
    is_series_tail = event.recurrence != Recurrence.NONE and not event.has_next_occurrence
    if not (is_due and is_series_tail and event.start_at):
        return
    anchor_at = event.series_anchor_at or event.start_at
    # Occurrences that passed while the worker was down are skipped.
    after = max(event.start_at, get_current_time())
    shift = get_next_start(anchor_at, event.time_zone, event.recurrence, after) - event.start_at
    schedule = {name: getattr(event, name) for name in SCHEDULE_NAMES}
    next_event = Event(
        **copy_settings(event),
        **{name: timestamp and timestamp + shift for name, timestamp in schedule.items()},
        status=EventStatus.PUBLISHED,
        owner_id=event.owner_id,
        template_id=event.template_id,
        password_hash=event.password_hash,
        series_id=event.series_id,
        series_anchor_at=anchor_at,
        organizers=[
            EventOrganizer(user_id=organizer.user_id, created_at=organizer.created_at)
            for organizer in event.organizers
        ],
    )
    event.has_next_occurrence = True
    db.session.add(next_event)
    db.session.flush()
    publish_event_update(event)
    publish_event_update(next_event)


def continue_due_series() -> None:
    is_due = (Event.start_at <= get_current_time()) | (Event.status != EventStatus.PUBLISHED)
    for event_id in db.session.scalars(select(Event.id).where(SERIES_TAIL_PREDICATE, is_due)).all():
        with open_transaction():
            continue_series(lock_events([event_id])[0])


@open_transaction()
def stop_series(event_id: UUID, user_id: UUID) -> None:
    """Occurrences that are already published stay. No further one follows."""
    is_recurring_occurrence = (
        (Event.series_id == db.session.get_one(Event, event_id).series_id)
        & (Event.recurrence != Recurrence.NONE)
        & Event.organizers.any(EventOrganizer.user_id == user_id)
    )
    lock_events(db.session.scalars(select(Event.id).where(is_recurring_occurrence)).all())
    # This statement also sees an occurrence that the worker committed while the locks were awaited.
    stopped_events = db.session.scalars(
        update(Event)
        .where(is_recurring_occurrence)
        .values(recurrence=Recurrence.NONE, version=Event.version + 1)
        .returning(Event)
    ).all()
    for event in stopped_events:
        if event.is_active:
            publish_event_update(event)
