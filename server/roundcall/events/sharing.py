"""What anybody with an event's link may know, for the pages that the link opens."""

from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from babel.dates import format_date, format_time
from flask import current_app, request

from roundcall.core.database import db
from roundcall.core.translations import Language, translate_text
from roundcall.events.catalog import get_game
from roundcall.events.links import build_event_url
from roundcall.events.models import Event, EventStatus, EventVisibility
from roundcall.events.social_image import GRADIENTS


def get_page_language() -> str:
    return request.accept_languages.best_match(list(Language), Language.ENGLISH)


def find_shared_event(event_id: UUID) -> Event | None:
    event = db.session.get(Event, event_id)
    return event if event and not event.is_deleted and event.status != EventStatus.DRAFT else None


def format_start(event: Event, language: str) -> str:
    if event.start_at is None:
        return ""
    local_start = event.start_at.astimezone(ZoneInfo(event.time_zone))
    date_text = format_date(local_start, "full", locale=language)
    return f"{date_text} · {format_time(local_start, 'HH:mm z', locale=language)}"


def describe_shared_event(event: Event, language: str) -> dict[str, Any]:
    """Return the `share` variable of the templates. Only a public event has `details`."""
    genre = get_game(event.game_title).genre
    is_public = event.visibility == EventVisibility.PUBLIC
    details = {
        "format": translate_text(language, f"events.format_{event.format}"),
        "venue": event.venue if event.is_onsite else translate_text(language, "events.online"),
        "description": event.description,
        "approved_count": event.approved_count,
        "max_participants": event.max_participants,
    }
    return {
        "title": event.title,
        "game_title": event.game_title,
        "status": event.current_status,
        "start": format_start(event, language),
        "organizer_name": None if event.owner.is_deleted else event.owner.display_name,
        "visibility": event.visibility,
        "details": details if is_public else None,
        "url": build_event_url(event.id),
        "app_url": f"roundcall://e/{event.id}",
        "image_url": f"{current_app.config['PUBLIC_URL']}/covers/{genre}.png",
        "gradient": GRADIENTS[genre],
    }
