"""The entry points that treat every format alike."""

from collections.abc import Sequence, Set
from typing import NamedTuple

from roundcall.formats.elimination import build_double_elimination, build_single_elimination
from roundcall.formats.league import build_league
from roundcall.formats.placings import rank_elimination
from roundcall.formats.qualification import QualificationTie, apply_tie_order, select_qualifiers
from roundcall.formats.standings import Standing, rank_league, rank_swiss
from roundcall.formats.swiss import build_swiss_round
from roundcall.formats.types import BYE, ELIMINATION_FORMATS, Format, Match, Occupant, Source

# Minimum and maximum number of competitors in one group.
GROUP_SIZE_LIMITS: dict[Format, tuple[int, int]] = {
    "single_elim": (2, 512),
    "double_elim": (2, 512),
    "league": (2, 64),
    "swiss": (4, 512),
}


class BracketState(NamedTuple):
    """One group or playoff.

    `competitor_ids` is in seed order. `inactive_ids` were disqualified or withdrew, and those in
    `ineligible_ids` did so before their group finished. `tie_order` is the organizer's ranking of
    a qualification tie. `round_count` applies to Swiss only.
    """

    format: Format
    competitor_ids: Sequence[int]
    matches: Sequence[Match]
    inactive_ids: Set[int] = frozenset()
    ineligible_ids: Set[int] = frozenset()
    advance_count: int = 0
    round_count: int | None = None
    tie_order: Sequence[int] = ()


class Summary(NamedTuple):
    standings: list[Standing]
    is_finished: bool
    can_pair_next_round: bool
    qualifiers: list[Occupant]
    qualification_tie: QualificationTie | None


def build_matches(
    bracket_format: Format,
    seeds: Sequence[Source],
    has_third_place_match: bool = False,
    has_reset: bool = True,
) -> list[Match]:
    """Build the matches for `seeds`, best first, with no side derived. Swiss gets round 1."""
    if bracket_format == "single_elim":
        return build_single_elimination(seeds, has_third_place_match)
    if bracket_format == "double_elim":
        return build_double_elimination(seeds, has_reset)
    if bracket_format == "league":
        return build_league(seeds)
    return build_swiss_round([seed.reference for seed in seeds], {}, [])


def build_next_round(state: BracketState) -> list[Match]:
    """Build the next Swiss round among the active competitors."""
    points = {
        standing.competitor_id: standing.points
        for standing in rank_swiss(state.competitor_ids, state.matches)
        if standing.competitor_id not in state.inactive_ids
    }
    return build_swiss_round(list(points), points, state.matches)


def summarize_bracket(state: BracketState) -> Summary:
    """Compute the standings, the progress and the qualifiers of a derived bracket."""
    # After the grand final, a reset without sides is not needed.
    is_played = all(
        match.status == "done" or (match.label == "grand_final_reset" and match.side_a is None)
        for match in state.matches
    )
    has_rounds_left = (
        state.round_count is not None
        and state.matches[-1].round < state.round_count
        and len(set(state.competitor_ids) - state.inactive_ids) >= 2
    )
    is_finished = is_played and not has_rounds_left
    can_pair_next_round = is_played and has_rounds_left

    standings = rank_competitors(state)
    qualifiers: list[Occupant] = [None] * state.advance_count
    tie = None
    if is_finished and state.advance_count:
        if state.format in ELIMINATION_FORMATS:
            qualifiers = [standings[0].competitor_id if standings[0].rank == 1 else BYE]
        else:
            apply_tie_order(standings, state.tie_order, state.ineligible_ids)
            standings.sort(key=lambda standing: standing.rank or 0)
            qualifiers, tie = select_qualifiers(
                standings, state.advance_count, state.ineligible_ids
            )
        for standing in standings:
            standing.is_qualified = standing.competitor_id in qualifiers
    return Summary(standings, is_finished, can_pair_next_round, qualifiers, tie)


def rank_competitors(state: BracketState) -> list[Standing]:
    if state.format == "league":
        return rank_league(state.competitor_ids, state.matches)
    if state.format == "swiss":
        return rank_swiss(state.competitor_ids, state.matches)
    return rank_elimination(state.competitor_ids, state.matches, state.inactive_ids)
