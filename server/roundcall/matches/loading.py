"""Loads a bracket as the values of `formats`, from this process's cache or from its rows."""

from collections.abc import Hashable
from typing import Any, NamedTuple

from sqlalchemy import bindparam, select

from roundcall.core.database import cast_to_text, db
from roundcall.core.versioned_cache import VersionedCache
from roundcall.formats import types
from roundcall.formats.advancement import Destination, get_destinations
from roundcall.formats.bracket import BracketState, Summary, summarize_bracket
from roundcall.formats.types import BYE, Result, Source
from roundcall.matches.models import Bracket, Competitor, Match

# About 1 kB each.
MAX_CACHED_MATCH_COUNT = 8_000

# `convert_row` depends on the order of these columns.
STRUCTURE_QUERY = (
    select(
        cast_to_text(Match.id),
        *(Match.number, Match.section, Match.round, Match.slot, Match.label, Match.loser_placing),
        *(Match.source_a_kind, Match.source_a_reference, Match.source_a_rank),
        *(Match.source_b_kind, Match.source_b_reference, Match.source_b_rank),
        *(Match.score_a, Match.score_b, Match.forfeit_side, Match.is_automatic_forfeit),
        *(Match.competitor_a_id, Match.competitor_b_id, Match.bye_side, Match.status),
    )
    .where(Match.bracket_id == bindparam("bracket_id"))
    .order_by(Match.number)
)
COMPETITOR_QUERY = select(
    Competitor.id, cast_to_text(Competitor.entry_id), Competitor.status, Competitor.can_qualify
).order_by(Competitor.seed, Competitor.id)
GROUP_COMPETITOR_QUERY = COMPETITOR_QUERY.where(Competitor.bracket_id == bindparam("bracket_id"))
EVENT_COMPETITOR_QUERY = COMPETITOR_QUERY.where(Competitor.event_id == bindparam("event_id"))


class LoadedBracket(NamedTuple):
    """Requests share these values, so nothing changes them in place.

    `match_ids` is keyed by match number, and `entry_ids` by competitor ID.
    """

    state: BracketState
    summary: Summary
    destinations: dict[Source, Destination | None]
    match_ids: dict[int, str]
    entry_ids: dict[int, str]


loaded_brackets = VersionedCache[LoadedBracket](
    MAX_CACHED_MATCH_COUNT, lambda loaded: len(loaded.match_ids)
)


def get_state_version(bracket: Bracket) -> Hashable:
    """A new `tie_order` raises the revision only when it changes the standings."""
    return bracket.revision, *bracket.tie_order


def load_bracket(bracket: Bracket) -> LoadedBracket:
    """Call it under the event's lock or in a snapshot, so that `bracket.revision` is current."""
    cached = loaded_brackets.find_value(bracket.id, get_state_version(bracket))
    return cached or fetch_loaded_bracket(bracket)


def cache_bracket(bracket: Bracket, version: Hashable, loaded: LoadedBracket) -> None:
    """`loaded` must be committed, because a rollback frees its `version` for other content."""
    # A playoff also depends on competitors that have not reached it, which its revision ignores.
    if bracket.kind != "playoff":
        loaded_brackets.store_value(bracket.id, version, loaded)


def summarize_state(bracket: Bracket, state: BracketState) -> Summary:
    """A playoff's summary has only the competitors that have reached it."""
    if bracket.kind == "playoff":
        arrived_ids = {side for match in state.matches for side in match.competitor_ids}
        state = state._replace(
            competitor_ids=[side for side in state.competitor_ids if side in arrived_ids]
        )
    return summarize_bracket(state)


def fetch_loaded_bracket(bracket: Bracket) -> LoadedBracket:
    connection = db.session.connection()
    competitors = connection.execute(
        EVENT_COMPETITOR_QUERY if bracket.kind == "playoff" else GROUP_COMPETITOR_QUERY,
        {"bracket_id": bracket.id, "event_id": bracket.event_id},
    ).all()
    rows = connection.execute(STRUCTURE_QUERY, {"bracket_id": bracket.id}).all()
    entry_ids = {competitor_id: entry_id for competitor_id, entry_id, _, _ in competitors}
    state = BracketState(
        format=bracket.format,
        competitor_ids=list(entry_ids),
        matches=[convert_row(*row) for row in rows],
        inactive_ids={key for key, _, status, _ in competitors if status != "active"},
        ineligible_ids={key for key, _, _, can_qualify in competitors if not can_qualify},
        advance_count=bracket.advance_count,
        round_count=bracket.round_count,
        tie_order=bracket.tie_order,
    )
    return LoadedBracket(
        state=state,
        summary=summarize_state(bracket, state),
        destinations=get_destinations(state.matches, state.inactive_ids),
        match_ids={row[1]: row[0] for row in rows},
        entry_ids=entry_ids,
    )


def convert_row(*row: Any) -> types.Match:
    """Convert a row of STRUCTURE_QUERY by position, which is several times as fast as by name."""
    score_a, _, forfeit_side, _, competitor_a_id, competitor_b_id, bye_side, status = row[13:]
    return types.Match._make(
        (
            *row[1:7],
            Source._make(row[7:10]),
            Source._make(row[10:13]),
            BYE if bye_side in ("A", "both") else competitor_a_id,
            BYE if bye_side in ("B", "both") else competitor_b_id,
            None if score_a is None and forfeit_side is None else Result._make(row[13:17]),
            status,
        )
    )
