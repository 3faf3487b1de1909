"""Scores that one side reports and the other confirms or disputes."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from roundcall.core.database import db, is_in_array
from roundcall.core.errors import ConflictError, ForbiddenError
from roundcall.core.transactions import open_transaction
from roundcall.formats.types import Result, Side
from roundcall.matches.competitors import Payload
from roundcall.matches.models import CompetitorMember
from roundcall.matches.operations.match_edit import MatchEdit
from roundcall.matches.realtime import list_member_user_ids
from roundcall.notifications.models import NotificationKind
from roundcall.notifications.operations.creation import create_notifications

PLAYER_COMPETITOR_QUERY = select(CompetitorMember.competitor_id).where(
    is_in_array(CompetitorMember.competitor_id, "competitor_ids"),
    CompetitorMember.user_id == bindparam("user_id"),
    ~CompetitorMember.has_left,
)


@open_transaction()
def report_result(match_id: UUID, user_id: UUID, request: Mapping[str, Any]) -> Payload:
    """Store the score of the user's side. After the opponent's, it confirms or disputes that."""
    edit = MatchEdit(match_id, user_id)
    side = get_player_side(edit, user_id)
    result = Result(request["score_a"], request["score_b"])
    edit.validate_result(result)
    has_expected_sides = edit.has_expected_sides(request)
    if has_expected_sides and result == edit.match.result:
        return edit.build_unchanged_response()
    edit.require_unfinished_match()
    if not has_expected_sides or request["version"] != edit.row.version:
        raise ConflictError(
            "version_conflict",
            f"The match has other sides or another version than {request['version']}.",
            match=edit.fetch_payload(),
        )
    require_undisputed_report(edit)

    is_reported = result == get_reported_result(edit)
    if edit.row.reporting_side not in (None, side):
        return accept_report(edit) if is_reported else mark_report_disputed(edit)
    if not is_reported:
        edit.set_columns(
            reporting_side=side, reported_score_a=result.score_a, reported_score_b=result.score_b
        )
        competitor_a_id, competitor_b_id = edit.match.competitor_ids
        opponent_id = competitor_b_id if side == "A" else competitor_a_id
        notify_users(edit, list_member_user_ids([opponent_id]), NotificationKind.SCORE_REPORTED)
    return edit.save_changes()


@open_transaction()
def confirm_report(match_id: UUID, user_id: UUID, result: Result) -> Payload:
    """Make the opponent's report the result, provided that it is still `result`."""
    edit = MatchEdit(match_id, user_id)
    side = get_player_side(edit, user_id)
    if result == edit.match.result:
        return edit.build_unchanged_response()
    require_opponent_report(edit, side)
    require_undisputed_report(edit)
    if result != get_reported_result(edit):
        raise ConflictError("report_changed", "The opponent has reported other scores.")
    return accept_report(edit)


@open_transaction()
def dispute_report(match_id: UUID, user_id: UUID) -> Payload:
    edit = MatchEdit(match_id, user_id)
    require_opponent_report(edit, get_player_side(edit, user_id))
    return edit.build_unchanged_response() if edit.row.is_disputed else mark_report_disputed(edit)


def get_player_side(edit: MatchEdit, user_id: UUID) -> Side:
    if not edit.event.allows_player_reports:
        raise ForbiddenError("forbidden", "The event's allowsPlayerReports is false.")
    competitor_id = db.session.connection().scalar(
        PLAYER_COMPETITOR_QUERY, {"competitor_ids": edit.match.competitor_ids, "user_id": user_id}
    )
    if competitor_id is None:
        raise ForbiddenError("forbidden", "Only a player of the match can report its score.")
    return "A" if competitor_id == edit.match.side_a else "B"


def get_reported_result(edit: MatchEdit) -> Result:
    return Result(edit.row.reported_score_a, edit.row.reported_score_b)


def require_opponent_report(edit: MatchEdit, side: Side) -> None:
    edit.require_unfinished_match()
    if edit.row.reporting_side in (None, side):
        raise ConflictError("report_changed", "The opponent has not reported a score.")


def require_undisputed_report(edit: MatchEdit) -> None:
    if edit.row.is_disputed:
        raise ConflictError("report_disputed", "The score is disputed. An organizer decides it.")


def accept_report(edit: MatchEdit) -> Payload:
    edit.bracket_edit.replace_match(edit.match._replace(result=get_reported_result(edit)))
    return edit.save_changes()


def mark_report_disputed(edit: MatchEdit) -> Payload:
    edit.set_columns(is_disputed=True)
    notify_users(edit, edit.event.organizer_ids, NotificationKind.SCORE_DISPUTED)
    return edit.save_changes()


def notify_users(edit: MatchEdit, user_ids: list[UUID], kind: NotificationKind) -> None:
    parameters = {"matchId": str(edit.row.id), "groupId": str(edit.row.bracket_id)}
    create_notifications(user_ids, kind, edit.event, parameters)
