from typing import Any
from uuid import UUID

import icalendar

from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.core.errors import ConflictError, NotFoundError
from roundcall.core.pagination import Page, fetch_page
from roundcall.core.signed_links import create_signed_link, read_link_claims
from roundcall.entries.models import OPEN_ENTRY_STATUSES, Entry
from roundcall.events.models import Event, EventStatus
from roundcall.events.permissions import EventAccess, get_event_access
from roundcall.events.views import build_event_views, select_events
from roundcall.notifications.links import build_event_url

CALENDAR_FILE_PATH = "/calendar-files"


def list_joined_events(user_id: UUID, query: dict[str, Any]) -> Page:
    statement = (
        select_events()
        .join(Entry, Entry.event_id == Event.id)
        .where(
            Entry.user_id == user_id,
            Entry.status.in_(OPEN_ENTRY_STATUSES),
            Event.status != EventStatus.CANCELLED,
            ~Event.is_deleted,
        )
    )
    if "min_end_at" in query:
        statement = statement.where(Event.end_at >= query["min_end_at"])
    if "max_start_at" in query:
        statement = statement.where(Event.start_at <= query["max_start_at"])
    page = fetch_page(statement, [Event.start_at, Event.id], query)
    return Page(build_event_views(page.items, user_id), page.next_cursor)


def get_scheduled_event(event_id: UUID) -> Event:
    event = db.session.get_one(Event, event_id)
    if event.start_at is None or event.end_at is None:
        raise ConflictError("event_not_scheduled", "The event has no startAt or no endAt.")
    return event


def create_calendar_link(event_id: UUID, user_id: UUID) -> dict[str, str]:
    event = get_scheduled_event(event_id)
    return create_signed_link(
        CALENDAR_FILE_PATH, {"eventId": str(event.id), "userId": str(user_id)}
    )


def get_linked_event(token: str) -> Event:
    """Check the access of the link's creator again, since it may have ended."""
    claims = read_link_claims(CALENDAR_FILE_PATH, token)
    event_id = UUID(claims["eventId"])
    if get_event_access(event_id, UUID(claims["userId"])) < EventAccess.VIEWER:
        raise NotFoundError("Link")
    return get_scheduled_event(event_id)


def build_calendar_file(event: Event) -> bytes:
    event_url = build_event_url(event.id)
    component = icalendar.Event()
    # With the same UID and a higher SEQUENCE, a second import updates the first.
    component.add("uid", str(event.id))
    component.add("sequence", event.version)
    component.add("dtstamp", get_current_time())
    component.add("dtstart", event.start_at)
    component.add("dtend", event.end_at)
    component.add("summary", event.title)
    component.add(
        "description",
        "\n\n".join(filter(None, [event.game_title, event.description, event_url])),
    )
    component.add("url", event_url)
    component.add("status", "CANCELLED" if event.status == EventStatus.CANCELLED else "CONFIRMED")
    if event.is_onsite and event.venue:
        component.add("location", event.venue)

    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Roundcall//Roundcall//EN")
    calendar.add("version", "2.0")
    calendar.add_component(component)
    content: bytes = calendar.to_ical()
    return content
