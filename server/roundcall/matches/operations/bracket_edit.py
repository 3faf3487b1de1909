"""A pending change to one bracket, and how it is written and published."""

from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, insert, update

from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.core.transactions import run_after_commit
from roundcall.formats import types
from roundcall.formats.advancement import Destination, derive_matches, get_destinations
from roundcall.formats.types import Occupant, Source
from roundcall.matches.competitors import Payload, get_competitor_payloads
from roundcall.matches.loading import (
    cache_bracket,
    get_state_version,
    load_bracket,
    summarize_state,
)
from roundcall.matches.models import Bracket, Competitor, Match, ScoreChange
from roundcall.matches.payloads import build_progress, build_standing, fetch_matches
from roundcall.matches.realtime import (
    publish_bracket_reset,
    publish_bracket_update,
    publish_schedule_update,
)
from roundcall.matches.storage import get_derived_columns

NO_REPORT = {
    "reporting_side": None,
    "reported_score_a": None,
    "reported_score_b": None,
    "is_disputed": False,
}
# The keys of the parameters select the columns to set.
MATCH_UPDATE = update(Match).where(Match.id == bindparam("match_id"))
RESULT_UPDATE = MATCH_UPDATE.values(version=Match.version + 1)
SCORE_CHANGE_INSERT = insert(ScoreChange)


class BracketEdit:
    """Operations replace `state` and mark what else they changed.

    `stored` stays as loaded, and `derived` follows `state` at each call of `derive_state`.
    """

    def __init__(self, row: Bracket) -> None:
        self.row = row
        self.stored = self.derived = load_bracket(row)
        self.state = self.stored.state
        self.touched_competitor_ids: set[int] = set()
        self.columns_by_number: dict[int, dict[str, Any]] = {}
        self.changes: list[tuple[types.Match, types.Match]] = []

    def get_match(self, number: int) -> types.Match:
        return self.state.matches[number - 1]

    def replace_match(self, match: types.Match) -> None:
        matches = list(self.state.matches)
        matches[match.number - 1] = match
        self.state = self.state._replace(matches=matches)

    def set_columns(self, number: int, **columns: Any) -> None:
        """Set columns of match `number` that derivation does not manage."""
        self.columns_by_number.setdefault(number, {}).update(columns)

    def derive_state(self, qualifiers: dict[int, list[Occupant]], is_stopped: bool) -> None:
        matches = derive_matches(
            self.state.matches, self.state.inactive_ids, qualifiers, is_stopped
        )
        self.state = self.state._replace(matches=matches)
        self.changes = [
            (before, after)
            for before, after in zip(self.stored.state.matches, matches, strict=True)
            if before is not after and before != after
        ]
        self.derived = self.stored._replace(
            state=self.state,
            summary=summarize_state(self.row, self.state),
            destinations=self._derive_destinations(),
        )

    def list_cleared_match_ids(self) -> list[str]:
        """Return the played and live matches whose sides change. Call `derive_state` first."""
        return [
            self.stored.match_ids[before.number]
            for before, after in self.changes
            if (before.has_entered_result or before.status == "live")
            and has_other_sides(before, after)
        ]

    def save(self, brackets: list[Bracket], author_id: UUID | None) -> Payload | None:
        """Write the derived state and return the published update, or None without a change."""
        row, summary = self.row, self.derived.summary
        standings_before = {item.competitor_id: item for item in self.stored.summary.standings}
        standings = [
            standing
            for standing in summary.standings
            if standing != standings_before.get(standing.competitor_id)
        ]
        competitor_ids = self.touched_competitor_ids & standings_before.keys()
        if not (self.changes or self.columns_by_number or standings or competitor_ids):
            return None

        self._write_matches(author_id)
        row.revision += 1
        row.is_finished = summary.is_finished
        run_after_commit(partial(cache_bracket, row, get_state_version(row), self.derived))

        numbers = {after.number for _, after in self.changes} | self.columns_by_number.keys()
        affected_ids = {
            side
            for number in numbers
            for matches in (self.stored.state.matches, self.state.matches)
            for side in matches[number - 1].competitor_ids
        }
        publish_schedule_update(row.event_id, affected_ids)

        numbers |= self._find_rerouted_numbers()
        entry_ids = self.stored.entry_ids
        competitors = (
            get_competitor_payloads(Competitor.id.in_(competitor_ids)) if competitor_ids else {}
        )
        bracket_update = {
            "eventId": str(row.event_id),
            "groupId": str(row.id),
            "revision": row.revision,
            "competitors": list(competitors.values()),
            "matches": fetch_matches(row.id, self.derived, brackets, numbers),
            "standings": [build_standing(standing, entry_ids) for standing in standings],
            "progress": build_progress(summary, entry_ids),
        }
        # An update cannot remove rows, so a change of a playoff's competitors needs a refetch.
        if standings_before.keys() == {item.competitor_id for item in summary.standings}:
            publish_bracket_update(row, bracket_update)
        else:
            publish_bracket_reset(row.event_id, row.id)
        return bracket_update

    def _derive_destinations(self) -> dict[Source, Destination | None]:
        """Only byes and inactive competitors move a destination."""
        has_other_byes = any(before.bye_side != after.bye_side for before, after in self.changes)
        if has_other_byes or self.state.inactive_ids or self.stored.state.inactive_ids:
            return get_destinations(self.state.matches, self.state.inactive_ids)
        return self.stored.destinations

    def _find_rerouted_numbers(self) -> set[int]:
        """Return the matches whose destinations changed."""
        before, after = self.stored.destinations, self.derived.destinations
        if before is after:
            return set()
        return {source.reference for source in after if after[source] != before[source]}

    def _write_matches(self, author_id: UUID | None) -> None:
        columns_by_number = {number: {**row} for number, row in self.columns_by_number.items()}
        result_changes = {}
        for before, after in self.changes:
            columns = columns_by_number.setdefault(after.number, {})
            columns.update(get_derived_columns(after))
            is_side_change = has_other_sides(before, after)
            if is_side_change:
                columns.update(NO_REPORT, station=None)
            if before.result != after.result or (is_side_change and after.result):
                result_changes[after.number] = (before, after)
                columns.update(NO_REPORT)
                if not (before.result and after.result):
                    columns["finished_at"] = after.result and get_current_time()

        # One `executemany` call needs the same keys in every row.
        batches: dict[tuple[bool, frozenset[str]], list[dict[str, Any]]] = {}
        for number, columns in columns_by_number.items():
            batch = batches.setdefault((number in result_changes, frozenset(columns)), [])
            batch.append({"match_id": UUID(self.stored.match_ids[number]), **columns})
        connection = db.session.connection()
        for (is_result_change, _), batch in batches.items():
            connection.execute(RESULT_UPDATE if is_result_change else MATCH_UPDATE, batch)

        if result_changes:
            log_rows = [
                self._build_log_row(before, after, author_id)
                for before, after in result_changes.values()
            ]
            connection.execute(SCORE_CHANGE_INSERT, log_rows)

    def _build_log_row(
        self, before: types.Match, after: types.Match, author_id: UUID | None
    ) -> dict[str, Any]:
        result = after.result or types.Result()
        action = "changed" if before.result else "entered"
        return {
            "match_id": UUID(self.stored.match_ids[after.number]),
            "author_id": author_id,
            "action": action if after.result else "cleared",
            "score_a": result.score_a,
            "score_b": result.score_b,
            "forfeit_side": result.forfeit_side,
        }


def has_other_sides(before: types.Match, after: types.Match) -> bool:
    return before.side_a != after.side_a or before.side_b != after.side_b
