"""Moves an event between statuses. Repeating a move that has happened succeeds."""

from uuid import UUID

from sqlalchemy import or_, select

from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.core.errors import InvalidInputError
from roundcall.core.realtime import recheck_room_access
from roundcall.core.transactions import open_transaction
from roundcall.events.announcements import (
    list_entrant_ids,
    notify_entrants,
    publish_event_update,
)
from roundcall.events.guards import require_active_event
from roundcall.events.locking import lock_event, lock_events
from roundcall.events.models import Event, EventFormat, EventStatus, Recurrence
from roundcall.events.operations.series import continue_series
from roundcall.events.validation import find_publication_errors
from roundcall.matches.operations.completion import void_unplayed_matches
from roundcall.notifications.models import NotificationKind
from roundcall.stats.operations.achievements import update_achievements

STATUS_BATCH_SIZE = 500


def set_status(event: Event, status: EventStatus) -> None:
    event.status = status
    if status == EventStatus.COMPLETED:
        update_achievements(event)
    publish_event_update(event)


@open_transaction()
def publish_event(event_id: UUID) -> None:
    event = lock_event(event_id)
    if event.status != EventStatus.DRAFT:
        require_active_event(event)
        return
    if errors := find_publication_errors(event, requires_future_start=True):
        raise InvalidInputError(errors)
    set_status(event, EventStatus.PUBLISHED)


def cancel_locked_event(event: Event) -> None:
    set_status(event, EventStatus.CANCELLED)
    notify_entrants(event, NotificationKind.EVENT_CANCELLED)


@open_transaction()
def cancel_event(event_id: UUID) -> None:
    event = lock_event(event_id)
    if event.status != EventStatus.CANCELLED:
        require_active_event(event)
        cancel_locked_event(event)
        continue_series(event)


@open_transaction()
def complete_event(event_id: UUID) -> None:
    event = lock_event(event_id)
    if event.current_status != EventStatus.COMPLETED:
        require_active_event(event)
        void_unplayed_matches(event)
        set_status(event, EventStatus.COMPLETED)


def delete_draft(event: Event) -> None:
    publish_event_update(event)
    db.session.delete(event)


@open_transaction()
def delete_event(event_id: UUID) -> None:
    """A published event keeps its row for the players' histories, and does not recur."""
    event = lock_event(event_id)
    member_ids = [*list_entrant_ids(event), *event.organizer_ids]
    recheck_room_access([f"event:{event.id}", *(f"user:{user_id}" for user_id in member_ids)])
    if event.status == EventStatus.DRAFT:
        delete_draft(event)
        return
    if event.is_active:
        cancel_locked_event(event)
    else:
        publish_event_update(event)
    event.is_deleted = True
    event.recurrence = Recurrence.NONE


def store_due_statuses() -> None:
    """Store the statuses that `Event.current_status` already reports."""
    current_time = get_current_time()
    is_starting = (Event.status == EventStatus.PUBLISHED) & (Event.start_at <= current_time)
    is_ending = (
        (Event.status == EventStatus.ONGOING)
        & (Event.format == EventFormat.MEETUP)
        & (Event.end_at <= current_time)
    )
    due_query = select(Event.id).where(or_(is_starting, is_ending)).limit(STATUS_BATCH_SIZE)
    for event_id in db.session.scalars(due_query).all():
        with open_transaction():
            (event,) = lock_events([event_id])
            if event.status != event.current_status:
                set_status(event, event.current_status)
