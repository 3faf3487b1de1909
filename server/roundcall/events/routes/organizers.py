from typing import Any
from uuid import UUID

from roundcall.accounts.permissions import (
    get_current_user_id,
    get_user_rate_limit_key,
    require_user,
)
from roundcall.core.api import Blueprint, authorize
from roundcall.core.rate_limits import limiter
from roundcall.events.operations import organizers
from roundcall.events.permissions import require_event_organizer
from roundcall.events.schemas import requests, responses
from roundcall.events.views import EventView, load_event_view

blueprint = Blueprint("organizers", __name__)


@blueprint.post("/events/<uuid:event_id>/organizers")
@authorize(require_event_organizer)
@blueprint.arguments(requests.NewOrganizerSchema)
@blueprint.response(200, responses.EventSchema)
def add_organizer(values: dict[str, Any], event_id: UUID) -> EventView:
    """Make an entrant a co-organizer. Anybody else needs an invitation."""
    organizers.add_entrant_as_organizer(event_id, values["user_id"])
    return load_event_view(event_id, get_current_user_id())


@blueprint.delete("/events/<uuid:event_id>/organizers/<uuid:user_id>")
@authorize(require_event_organizer)
@blueprint.response(204)
def remove_organizer(event_id: UUID, user_id: UUID) -> None:
    organizers.remove_organizer(event_id, user_id)


@blueprint.post("/events/<uuid:event_id>/organizer-invitations")
@authorize(require_event_organizer)
@limiter.limit("60 per hour", key_func=get_user_rate_limit_key)
@blueprint.response(201, responses.InvitationSchema)
def create_organizer_invitation(event_id: UUID) -> dict[str, Any]:
    return organizers.create_invitation(event_id)


@blueprint.post("/organizer-invitations/accept")
@authorize(require_user)
@limiter.limit("20 per hour", key_func=get_user_rate_limit_key)
@blueprint.arguments(requests.InvitationCodeSchema)
@blueprint.response(200, responses.EventSchema)
def accept_organizer_invitation(values: dict[str, Any]) -> EventView:
    event = organizers.accept_invitation(values["code"], get_current_user_id())
    return load_event_view(event.id, get_current_user_id())
