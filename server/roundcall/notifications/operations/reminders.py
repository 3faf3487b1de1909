"""Puts due reminders in the inbox. The phone schedules its own alerts for the same times."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, exists, select

from roundcall.accounts.models import User
from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.core.transactions import open_transaction
from roundcall.entries.models import Entry, EntryStatus
from roundcall.events.locking import lock_events
from roundcall.events.models import Event, EventStatus
from roundcall.notifications.models import Notification, NotificationKind
from roundcall.notifications.operations.creation import create_notifications
from roundcall.notifications.policies import build_recipient_condition

# Maps each reminder's offset before the start to the offset at which it becomes obsolete.
# So a worker that was down sends only the latest reminder, and none after the start.
EXPIRY_OFFSETS = {
    timedelta(hours=24): timedelta(minutes=30),
    timedelta(minutes=30): timedelta(0),
}


def select_unreminded_entries(offset: timedelta, current_time: datetime) -> Select[Any]:
    return (
        select(Entry)
        .join(Entry.event)
        .join(Entry.user)
        .where(
            Event.status == EventStatus.PUBLISHED,
            Event.start_at <= current_time + offset,
            Event.start_at > current_time + EXPIRY_OFFSETS[offset],
            Entry.status == EntryStatus.APPROVED,
            build_recipient_condition(NotificationKind.REMINDER),
            ~exists().where(
                Notification.event_id == Event.id,
                Notification.user_id == User.id,
                Notification.reminder_due_at == Event.start_at - offset,
            ),
        )
    )


@open_transaction()
def send_event_reminders(event_id: UUID, offset: timedelta) -> None:
    """Select the recipients under the event lock, which excludes a second worker and any edit."""
    for event in lock_events([event_id]):
        entries = select_unreminded_entries(offset, get_current_time()).where(Event.id == event_id)
        user_ids = db.session.scalars(entries.with_only_columns(Entry.user_id)).all()
        if user_ids and event.start_at:
            create_notifications(
                user_ids,
                NotificationKind.REMINDER,
                event,
                {"minutesBefore": offset // timedelta(minutes=1)},
                reminder_due_at=event.start_at - offset,
            )


def send_due_reminders() -> None:
    for offset in EXPIRY_OFFSETS:
        entries = select_unreminded_entries(offset, get_current_time())
        event_ids = db.session.scalars(entries.with_only_columns(Entry.event_id).distinct()).all()
        for event_id in event_ids:
            send_event_reminders(event_id, offset)
