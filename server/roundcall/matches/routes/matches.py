from typing import Any
from uuid import UUID

from flask import Response, jsonify

from roundcall.accounts.permissions import get_current_user_id, require_user
from roundcall.core.api import Blueprint, authorize
from roundcall.core.pagination import Page, PageQuerySchema
from roundcall.events.permissions import require_event_viewer
from roundcall.formats.types import Result
from roundcall.matches.operations import lists, player_reports, results, scheduling
from roundcall.matches.permissions import require_match_organizer, require_match_viewer
from roundcall.matches.schemas import requests
from roundcall.matches.schemas.responses import (
    MatchDetailPageSchema,
    NextMatchPageSchema,
    ResultConflictSchema,
    SavedMatchSchema,
    ScoreChangePageSchema,
)

# A phone that was offline sends its whole queue of scores at once.
SCORES_PER_USER_LIMIT = "20000 per minute"

blueprint = Blueprint("matches", __name__)


@blueprint.get("/events/<uuid:event_id>/matches")
@authorize(require_event_viewer)
@blueprint.arguments(requests.MatchQuerySchema, location="query")
@blueprint.response(200, MatchDetailPageSchema)
def list_matches(query: dict[str, Any], event_id: UUID) -> Response:
    """List the matches of all groups, without byes."""
    return jsonify(lists.list_matches(event_id, query))


@blueprint.get("/account/next-matches")
@authorize(require_user)
@blueprint.response(200, NextMatchPageSchema)
def get_next_matches() -> Response:
    """List the user's live or next match in each event."""
    return jsonify(lists.list_next_matches(get_current_user_id()))


@blueprint.put("/matches/<uuid:match_id>")
@authorize(require_match_organizer, write_limit=SCORES_PER_USER_LIMIT)
@blueprint.arguments(requests.MatchResultSchema)
@blueprint.response(200, SavedMatchSchema)
@blueprint.alt_response(409, schema=ResultConflictSchema)
def save_match_result(body: dict[str, Any], match_id: UUID) -> Response:
    """Enter or correct a result. The stored result on the same sides succeeds on any version."""
    result = Result(body["score_a"], body["score_b"], body["forfeit_side"])
    return jsonify(results.save_result(match_id, get_current_user_id(), result, body))


@blueprint.post("/matches/<uuid:match_id>/clear")
@authorize(require_match_organizer)
@blueprint.arguments(requests.ResultRemovalSchema)
@blueprint.response(200, SavedMatchSchema)
@blueprint.alt_response(409, schema=ResultConflictSchema)
def clear_match_result(body: dict[str, Any], match_id: UUID) -> Response:
    return jsonify(results.save_result(match_id, get_current_user_id(), None, body))


@blueprint.get("/matches/<uuid:match_id>/log")
@authorize(require_match_organizer)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, ScoreChangePageSchema)
def list_match_log(query: dict[str, Any], match_id: UUID) -> Page:
    """List the changes to a match's result with their authors, newest first."""
    return results.list_score_changes(match_id, query)


@blueprint.post("/matches/<uuid:match_id>/start")
@authorize(require_match_organizer)
@blueprint.arguments(requests.MatchStartSchema, required=False)
@blueprint.response(200, SavedMatchSchema)
def start_match(body: dict[str, Any], match_id: UUID) -> Response:
    return jsonify(scheduling.start_match(match_id, get_current_user_id(), body["station"] or None))


@blueprint.post("/matches/<uuid:match_id>/stop")
@authorize(require_match_organizer)
@blueprint.response(200, SavedMatchSchema)
def stop_match(match_id: UUID) -> Response:
    """Return a live match to `scheduled`."""
    return jsonify(scheduling.stop_match(match_id, get_current_user_id()))


@blueprint.put("/matches/<uuid:match_id>/schedule")
@authorize(require_match_organizer)
@blueprint.arguments(requests.MatchScheduleSchema)
@blueprint.response(200, SavedMatchSchema)
def schedule_match(body: dict[str, Any], match_id: UUID) -> Response:
    return jsonify(scheduling.schedule_match(match_id, get_current_user_id(), body["scheduled_at"]))


@blueprint.put("/matches/<uuid:match_id>/report")
@authorize(require_match_viewer)
@blueprint.arguments(requests.PlayerScoresSchema)
@blueprint.response(200, SavedMatchSchema)
@blueprint.alt_response(409, schema=ResultConflictSchema)
def report_match_result(body: dict[str, Any], match_id: UUID) -> Response:
    """Report a score as one of the match's players. It advances nobody until it is confirmed."""
    return jsonify(player_reports.report_result(match_id, get_current_user_id(), body))


@blueprint.post("/matches/<uuid:match_id>/report/confirm")
@authorize(require_match_viewer)
@blueprint.arguments(requests.ScoresSchema)
@blueprint.response(200, SavedMatchSchema)
def confirm_match_report(body: dict[str, Any], match_id: UUID) -> Response:
    return jsonify(player_reports.confirm_report(match_id, get_current_user_id(), Result(**body)))


@blueprint.post("/matches/<uuid:match_id>/report/dispute")
@authorize(require_match_viewer)
@blueprint.response(200, SavedMatchSchema)
def dispute_match_report(match_id: UUID) -> Response:
    return jsonify(player_reports.dispute_report(match_id, get_current_user_id()))
