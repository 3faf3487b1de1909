from typing import Any
from uuid import UUID

from flask import Response, jsonify

from roundcall.accounts.permissions import (
    get_current_user_id,
    get_user_rate_limit_key,
    require_user,
)
from roundcall.core.api import Blueprint, authorize
from roundcall.core.pagination import Page
from roundcall.core.rate_limits import limiter
from roundcall.events import catalog
from roundcall.events.models import EventStatus
from roundcall.events.operations import editing, lifecycle, listing, series
from roundcall.events.permissions import (
    EventAccess,
    require_event_organizer,
    require_event_owner,
    require_event_preview,
)
from roundcall.events.schemas import requests, responses
from roundcall.events.views import EventView, load_event_view

blueprint = Blueprint("events", __name__)

EVENT_SCHEMA = responses.EventSchema()
EVENT_PREVIEW_SCHEMA = responses.EventPreviewSchema()


@blueprint.get("/catalog")
@authorize(require_user)
@blueprint.response(200, responses.CatalogSchema)
def get_catalog() -> dict[str, Any]:
    return {"games": catalog.GAMES, "regions": catalog.REGIONS, "platforms": catalog.PLATFORMS}


@blueprint.get("/events")
@authorize(require_user)
@blueprint.arguments(requests.EventSearchQuerySchema, location="query")
@blueprint.response(200, responses.EventSummaryPageSchema)
def list_events(query: dict[str, Any]) -> Page:
    """List public events that have not ended, earliest first."""
    return listing.search_events(get_current_user_id(), query)


@blueprint.get("/event-counts")
@authorize(require_user)
@blueprint.response(200, responses.EventCountsSchema)
def get_event_counts() -> dict[str, int]:
    return {
        "ongoing": listing.count_listed_events(EventStatus.ONGOING),
        "upcoming": listing.count_listed_events(EventStatus.PUBLISHED),
    }


@blueprint.get("/account/events")
@authorize(require_user)
@blueprint.arguments(requests.UserEventsQuerySchema, location="query")
@blueprint.response(200, responses.EventSummaryPageSchema)
def list_my_events(query: dict[str, Any]) -> Page:
    return listing.list_user_events(get_current_user_id(), query)


@blueprint.post("/events")
@authorize(require_user)
@limiter.limit("1000 per hour", key_func=get_user_rate_limit_key)
@blueprint.arguments(requests.NewEventSchema)
@blueprint.response(201, responses.EventSchema)
def create_event(values: dict[str, Any]) -> EventView:
    """Create a draft."""
    event = editing.create_event(get_current_user_id(), values)
    return load_event_view(event.id, get_current_user_id())


@blueprint.get("/events/<uuid:event_id>")
@authorize(require_event_preview)
@blueprint.response(200, {"anyOf": [responses.EventSchema, responses.EventPreviewSchema]})
def get_event(event_id: UUID) -> Response:
    """Return the event, or its preview when `role` is `preview`."""
    view = load_event_view(event_id, get_current_user_id())
    schema = EVENT_SCHEMA if view.access >= EventAccess.VIEWER else EVENT_PREVIEW_SCHEMA
    return jsonify(schema.dump(view))


@blueprint.put("/events/<uuid:event_id>")
@authorize(require_event_organizer)
@limiter.limit("600 per hour", key_func=get_user_rate_limit_key)
@blueprint.arguments(requests.EventChangesSchema)
@blueprint.response(200, responses.EventSchema)
def update_event(values: dict[str, Any], event_id: UUID) -> EventView:
    """Edit the event. An omitted field keeps its value, and a stale `version` is 409."""
    editing.update_event(event_id, values)
    return load_event_view(event_id, get_current_user_id())


@blueprint.delete("/events/<uuid:event_id>")
@authorize(require_event_owner)
@blueprint.response(204)
def delete_event(event_id: UUID) -> None:
    lifecycle.delete_event(event_id)


@blueprint.post("/events/<uuid:event_id>/publish")
@authorize(require_event_organizer)
@blueprint.response(200, responses.EventSchema)
def publish_event(event_id: UUID) -> EventView:
    lifecycle.publish_event(event_id)
    return load_event_view(event_id, get_current_user_id())


@blueprint.post("/events/<uuid:event_id>/cancel")
@authorize(require_event_organizer)
@blueprint.response(200, responses.EventSchema)
def cancel_event(event_id: UUID) -> EventView:
    lifecycle.cancel_event(event_id)
    return load_event_view(event_id, get_current_user_id())


@blueprint.post("/events/<uuid:event_id>/complete")
@authorize(require_event_organizer)
@blueprint.response(200, responses.EventSchema)
def complete_event(event_id: UUID) -> EventView:
    """Complete the event by hand. Unplayed matches become void, and nobody is champion."""
    lifecycle.complete_event(event_id)
    return load_event_view(event_id, get_current_user_id())


@blueprint.delete("/events/<uuid:event_id>/series")
@authorize(require_event_organizer)
@blueprint.response(200, responses.EventSchema)
def stop_series(event_id: UUID) -> EventView:
    series.stop_series(event_id, get_current_user_id())
    return load_event_view(event_id, get_current_user_id())
