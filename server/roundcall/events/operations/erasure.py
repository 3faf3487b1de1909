"""What deleting an account does to the events that the user organizes."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import selectinload

from roundcall.core.database import db
from roundcall.events.models import Event, EventOrganizer, EventStatus, EventTemplate, Recurrence
from roundcall.events.operations.lifecycle import cancel_locked_event, delete_draft
from roundcall.events.operations.organizers import remove_locked_organizer
from roundcall.events.operations.templates import list_templates


def list_organized_events(user_id: UUID) -> Sequence[Event]:
    event_ids = select(EventOrganizer.event_id).where(EventOrganizer.user_id == user_id)
    return db.session.scalars(
        select(Event)
        .options(selectinload(Event.organizers))
        .where(Event.id.in_(event_ids))
        .order_by(Event.start_at, Event.id)
    ).all()


def find_successor_id(event: Event) -> UUID | None:
    """Return the earliest co-organizer."""
    return next((user_id for user_id in event.organizer_ids if user_id != event.owner_id), None)


def preview_erasure(user_id: UUID) -> dict[str, Any]:
    owned_events = [
        event
        for event in list_organized_events(user_id)
        if event.owner_id == user_id and not event.is_deleted
    ]
    published_events = [event for event in owned_events if event.status != EventStatus.DRAFT]
    return {
        "transferred_events": [event for event in published_events if find_successor_id(event)],
        "cancelled_events": [
            event for event in published_events if event.is_active and not find_successor_id(event)
        ],
        "draft_count": len(owned_events) - len(published_events),
        "template_count": len(list_templates(user_id)),
    }


def erase_user_data(user_id: UUID) -> None:
    """The caller has locked the user's events."""
    for event in list_organized_events(user_id):
        if event.owner_id != user_id:
            remove_locked_organizer(event, user_id)
        elif event.status == EventStatus.DRAFT:
            delete_draft(event)
        elif successor_id := find_successor_id(event):
            event.owner_id = successor_id
            event.idempotency_key = None
            remove_locked_organizer(event, user_id)
        else:
            event.recurrence = Recurrence.NONE
            if event.is_active:
                cancel_locked_event(event)
            remove_locked_organizer(event, user_id)
    db.session.execute(delete(EventTemplate).where(EventTemplate.owner_id == user_id))
