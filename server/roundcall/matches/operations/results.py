"""Results that organizers enter, correct and clear, and their log."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import select

from roundcall.core.errors import ConflictError
from roundcall.core.pagination import Page, fetch_page
from roundcall.core.transactions import open_transaction
from roundcall.formats.advancement import has_later_results
from roundcall.formats.types import Result
from roundcall.matches.competitors import Payload
from roundcall.matches.models import Match, ScoreChange
from roundcall.matches.operations.guards import has_entered_results
from roundcall.matches.operations.match_edit import MatchEdit
from roundcall.matches.schemas.responses import ScoreChangeSchema


@open_transaction()
def save_result(
    match_id: UUID, author_id: UUID, result: Result | None, request: Mapping[str, Any]
) -> Payload:
    """Replace the match's result. `request` is a loaded ResultRemovalSchema."""
    edit = MatchEdit(match_id, author_id)
    if result:
        edit.validate_result(result)
    stored_result = edit.match.result
    has_expected_sides = edit.has_expected_sides(request)
    is_repeat = result == (stored_result and stored_result._replace(is_automatic=False))
    if has_expected_sides and is_repeat:
        return edit.build_unchanged_response()
    if not has_expected_sides or request["version"] != edit.row.version:
        raise create_version_conflict(edit)
    edit.require_contested_match()

    edit.bracket_edit.replace_match(edit.match._replace(result=result))
    edit.event_edit.derive_changes()
    edit.event_edit.require_confirmation(
        request["clear_match_ids"],
        is_always_required=stored_result is not None and has_later_rounds(edit),
    )
    return edit.save_derived_changes()


def list_score_changes(match_id: UUID, query: dict[str, Any]) -> Page:
    """Return the changes to a match's result, newest first."""
    return fetch_page(
        select(ScoreChange).where(ScoreChange.match_id == match_id),
        [ScoreChange.created_at, ScoreChange.id],
        query,
        is_descending=True,
    )


def has_later_rounds(edit: MatchEdit) -> bool:
    if has_later_results(edit.bracket_edit.stored.state.matches, edit.match):
        return True
    playoff = edit.event_edit.playoff
    return (
        playoff is not None
        and playoff.id != edit.row.bracket_id
        and has_entered_results(Match.bracket_id == playoff.id)
    )


def create_version_conflict(edit: MatchEdit) -> ConflictError:
    changes = list_score_changes(edit.row.id, {"limit": 1}).items
    last_change = ScoreChangeSchema().dump(changes[0]) if changes else {}
    return ConflictError(
        "version_conflict",
        f"The match has other sides or another result. Its version is {edit.row.version}.",
        match=edit.fetch_payload(),
        author=last_change.get("author"),
        changedAt=last_change.get("createdAt"),
    )
