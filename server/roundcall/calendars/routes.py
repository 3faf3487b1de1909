from typing import Any
from uuid import UUID

from flask import Response

from roundcall.accounts.permissions import get_current_user_id, require_user
from roundcall.calendars import operations, schemas
from roundcall.core.api import Blueprint, allow_anonymous, authorize
from roundcall.core.downloads import send_download
from roundcall.core.pagination import Page
from roundcall.events.links import SignedLinkSchema
from roundcall.events.permissions import require_event_viewer
from roundcall.events.schemas.responses import EventSummaryPageSchema

blueprint = Blueprint("calendars", __name__)


@blueprint.get("/account/calendar")
@authorize(require_user)
@blueprint.arguments(schemas.CalendarQuerySchema, location="query")
@blueprint.response(200, EventSummaryPageSchema)
def list_calendar_events(query: dict[str, Any]) -> Page:
    """List the events in which the user is approved, pending or waitlisted, by start time."""
    return operations.list_joined_events(get_current_user_id(), query)


@blueprint.post("/events/<uuid:event_id>/calendar/export")
@authorize(require_event_viewer)
@blueprint.response(200, SignedLinkSchema)
def create_calendar_link(event_id: UUID) -> dict[str, str]:
    """Create a short-lived link to the event's iCalendar file."""
    return operations.create_calendar_link(event_id, get_current_user_id())


@blueprint.get(f"{operations.CALENDAR_DOWNLOAD.path}/<token>")
@authorize(allow_anonymous)
@blueprint.response(200, {"type": "string"}, content_type="text/calendar")
def download_calendar_file(token: str) -> Response:
    """The signed `token` grants access."""
    event, _ = operations.CALENDAR_DOWNLOAD.resolve_token(token)
    content = operations.build_calendar_file(event)
    return send_download(content, f"{event.title or event.id}.ics", "text/calendar")
