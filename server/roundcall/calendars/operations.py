from typing import Any
from uuid import UUID

import icalendar
from sqlalchemy import select

from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.core.errors import ConflictError
from roundcall.core.pagination import Page, fetch_page
from roundcall.entries.models import OPEN_ENTRY_STATUSES, Entry
from roundcall.events.links import EventDownload, build_event_url
from roundcall.events.models import Event, EventStatus
from roundcall.events.permissions import EventAccess
from roundcall.events.views import build_event_views

CALENDAR_DOWNLOAD = EventDownload("/downloads/calendar", EventAccess.VIEWER)

JOINED_EVENTS = (
    select(Event)
    .join(Entry, Entry.event_id == Event.id)
    .where(
        Entry.status.in_(OPEN_ENTRY_STATUSES),
        Event.status != EventStatus.CANCELLED,
        ~Event.is_deleted,
    )
)


def list_joined_events(user_id: UUID, query: dict[str, Any]) -> Page:
    statement = JOINED_EVENTS.where(Entry.user_id == user_id)
    if "min_end_at" in query:
        statement = statement.where(Event.end_at >= query["min_end_at"])
    if "max_start_at" in query:
        statement = statement.where(Event.start_at <= query["max_start_at"])
    page = fetch_page(statement, [Event.start_at, Event.id], query)
    return Page(build_event_views(page.items, user_id), page.next_cursor)


def require_scheduled_event(event: Event) -> None:
    if event.start_at is None or event.end_at is None:
        raise ConflictError("event_not_scheduled", "The event has no startAt or no endAt.")


def create_calendar_link(event_id: UUID, user_id: UUID) -> dict[str, str]:
    require_scheduled_event(db.session.get_one(Event, event_id))
    return CALENDAR_DOWNLOAD.create_link(event_id, user_id)


def build_calendar_file(event: Event) -> bytes:
    require_scheduled_event(event)
    event_url = build_event_url(event.id)
    component = icalendar.Event()
    is_cancelled = event.status == EventStatus.CANCELLED
    # With the same UID and a higher SEQUENCE, a second import updates the first.
    component.add("uid", str(event.id))
    component.add("sequence", event.version + 1 if is_cancelled else event.version)
    component.add("dtstamp", get_current_time())
    component.add("dtstart", event.start_at)
    component.add("dtend", event.end_at)
    component.add("summary", event.title)
    component.add(
        "description",
        "\n\n".join(filter(None, [event.game_title, event.description, event_url])),
    )
    component.add("url", event_url)
    component.add("status", "CANCELLED" if is_cancelled else "CONFIRMED")
    if event.is_onsite and event.venue:
        component.add("location", event.venue)

    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Roundcall//Roundcall//EN")
    calendar.add("version", "2.0")
    calendar.add_component(component)
    content: bytes = calendar.to_ical()
    return content
