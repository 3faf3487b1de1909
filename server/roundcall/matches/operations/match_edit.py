"""A pending change to one match."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from roundcall.core.database import db
from roundcall.core.errors import ConflictError, InvalidInputError, NotFoundError
from roundcall.events.guards import require_uncancelled_event
from roundcall.events.locking import lock_event
from roundcall.formats.scores import is_possible_score
from roundcall.formats.types import Result
from roundcall.matches.competitors import Payload
from roundcall.matches.models import Match
from roundcall.matches.operations.event_edit import EventEdit
from roundcall.matches.payloads import fetch_matches
from roundcall.matches.permissions import get_match_access_row

MATCH_ROW_QUERY = select(Match).where(Match.id == bindparam("match_id"))


class MatchEdit:
    """Locks the match's event. `row` and `match` hold the state before the change."""

    def __init__(self, match_id: UUID, author_id: UUID) -> None:
        self.event = lock_event(get_match_access_row(match_id).event_id)
        require_uncancelled_event(self.event)
        row = db.session.scalar(MATCH_ROW_QUERY, {"match_id": match_id})
        # The bracket may have been generated again before the lock was granted.
        if row is None:
            raise NotFoundError("Match")
        self.row: Match = row
        self.event_edit = EventEdit(self.event, author_id)
        self.bracket_edit = self.event_edit.open_bracket(row.bracket_id)
        self.match = self.bracket_edit.get_match(row.number)

    def has_expected_sides(self, expectation: Mapping[str, Any]) -> bool:
        entry_ids = self.bracket_edit.stored.entry_ids
        sides = [entry_ids.get(side or 0) for side in (self.match.side_a, self.match.side_b)]
        expected_sides = [expectation["expected_side_a"], expectation["expected_side_b"]]
        return sides == [side and str(side) for side in expected_sides]

    def require_contested_match(self) -> None:
        if self.match.status == "void":
            raise ConflictError("match_void", "The match is void.")
        if len(self.match.competitor_ids) < 2:
            raise ConflictError("match_not_ready", "A side of the match is undecided or a bye.")

    def require_unfinished_match(self) -> None:
        self.require_contested_match()
        if self.match.status == "done":
            raise ConflictError("match_finished", "The match already has a result.")

    def validate_result(self, result: Result) -> None:
        if result.score_a is None or result.score_b is None:
            return
        if result.winner == "draw" and not self.row.allows_draw:
            raise InvalidInputError.from_field(
                "scoreB", "draw_not_allowed", "An elimination match cannot end in a draw."
            )
        if not is_possible_score(result.score_a, result.score_b, self.row.best_of):
            raise InvalidInputError.from_field(
                "scoreA",
                "impossible_score",
                f"A best of {self.row.best_of} cannot end {result.score_a}-{result.score_b}.",
                bestOf=self.row.best_of,
            )

    def set_columns(self, **columns: Any) -> None:
        """Set the columns whose stored value differs, so that a repeat changes nothing."""
        for name, value in columns.items():
            if getattr(self.row, name) != value:
                self.bracket_edit.set_columns(self.match.number, **{name: value})

    def fetch_payload(self) -> Payload:
        return fetch_matches(
            self.row.bracket_id,
            self.bracket_edit.derived,
            self.event_edit.brackets,
            [self.match.number],
        )[0]

    def build_unchanged_response(self) -> Payload:
        return {**self.fetch_payload(), "update": None}

    def save_derived_changes(self) -> Payload:
        """Save after `event_edit.derive_changes`, and return the JSON of SavedMatchSchema."""
        update = self.event_edit.save_changes()[self.row.bracket_id]
        matches = {item["number"]: item for item in update["matches"]} if update else {}
        payload = matches.get(self.match.number) or self.fetch_payload()
        return {**payload, "update": update}

    def save_changes(self) -> Payload:
        self.event_edit.derive_changes()
        return self.save_derived_changes()
