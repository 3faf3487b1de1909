from typing import Any
from uuid import UUID

from flask import Response, jsonify

from roundcall.accounts.permissions import get_current_user_id
from roundcall.core.api import Blueprint, authorize
from roundcall.events.permissions import require_event_organizer, require_event_viewer
from roundcall.matches.operations import competitor_status, generation, lists, rounds, scheduling
from roundcall.matches.operations.bracket_reads import fetch_revisions, get_serialized_bracket
from roundcall.matches.permissions import get_authorized_revisions, require_bracket_viewer
from roundcall.matches.responses import send_revalidated
from roundcall.matches.schemas import requests
from roundcall.matches.schemas.responses import (
    BracketSchema,
    PlacingPageSchema,
    ResultConflictSchema,
)

blueprint = Blueprint("brackets", __name__)


def send_bracket(event_id: UUID, group_id: UUID | None, revisions: dict[UUID, int]) -> Response:
    bracket = get_serialized_bracket(event_id, group_id, revisions)
    return send_revalidated(bracket.etag, "application/json", bracket.gzipped_body)


def send_changed_bracket(event_id: UUID, group_id: UUID | None) -> Response:
    return send_bracket(event_id, group_id, fetch_revisions(event_id))


@blueprint.get("/events/<uuid:event_id>/bracket")
@authorize(require_bracket_viewer)
@blueprint.arguments(requests.GroupSelectionSchema, location="query")
@blueprint.response(200, BracketSchema)
@blueprint.alt_response(304, description="If-None-Match names the current revision.")
def get_bracket(query: dict[str, Any], event_id: UUID) -> Response:
    """Get one group or the playoff. Without `groupId`, get the first."""
    return send_bracket(event_id, query["group_id"], get_authorized_revisions(event_id))


@blueprint.post("/events/<uuid:event_id>/bracket")
@authorize(require_event_organizer)
@blueprint.arguments(requests.GenerationOptionsSchema, required=False)
@blueprint.response(200, BracketSchema)
def generate_bracket(body: dict[str, Any], event_id: UUID) -> Response:
    """Generate all matches and return the first group. Repeatable until the first result."""
    generation.generate_brackets(event_id, body)
    return send_changed_bracket(event_id, None)


@blueprint.delete("/events/<uuid:event_id>/bracket")
@authorize(require_event_organizer)
@blueprint.response(204)
def discard_bracket(event_id: UUID) -> None:
    """Delete all matches and reopen applications. Possible until the first result."""
    generation.discard_event_brackets(event_id)


@blueprint.post("/events/<uuid:event_id>/rounds")
@authorize(require_event_organizer)
@blueprint.arguments(requests.GroupSelectionSchema, required=False)
@blueprint.response(200, BracketSchema)
def pair_next_round(body: dict[str, Any], event_id: UUID) -> Response:
    """Pair the next Swiss round of a group."""
    rounds.pair_next_round(event_id, body["group_id"])
    return send_changed_bracket(event_id, body["group_id"])


@blueprint.put("/events/<uuid:event_id>/tie-break")
@authorize(require_event_organizer)
@blueprint.arguments(requests.TieResolutionSchema)
@blueprint.response(200, BracketSchema)
@blueprint.alt_response(409, schema=ResultConflictSchema)
def resolve_qualification_tie(body: dict[str, Any], event_id: UUID) -> Response:
    """Order the competitors of a tie that decides qualification, best first."""
    rounds.resolve_qualification_tie(
        event_id,
        get_current_user_id(),
        body["group_id"],
        body["entry_ids"],
        body["clear_match_ids"],
    )
    return send_changed_bracket(event_id, body["group_id"])


@blueprint.put("/events/<uuid:event_id>/schedule")
@authorize(require_event_organizer)
@blueprint.arguments(requests.RoundScheduleSchema)
@blueprint.response(204)
def schedule_round(body: dict[str, Any], event_id: UUID) -> None:
    scheduling.schedule_round(
        event_id, body["group_id"], body["section"], body["round"], body["scheduled_at"]
    )


@blueprint.patch("/events/<uuid:event_id>/competitors/<uuid:entry_id>")
@authorize(require_event_organizer)
@blueprint.arguments(requests.CompetitorUpdateSchema)
@blueprint.response(204)
@blueprint.alt_response(409, schema=ResultConflictSchema)
def update_competitor(body: dict[str, Any], event_id: UUID, entry_id: UUID) -> None:
    """Disqualify, drop or reinstate a competitor."""
    competitor_status.update_competitor_status(
        event_id, entry_id, get_current_user_id(), body["status"], body["clear_match_ids"]
    )


@blueprint.get("/events/<uuid:event_id>/placings")
@authorize(require_event_viewer)
@blueprint.response(200, PlacingPageSchema)
def list_placings(event_id: UUID) -> Response:
    """List the final placings of all groups. The list is empty until every match is played."""
    return jsonify({"items": lists.list_placings(event_id), "nextCursor": None})
