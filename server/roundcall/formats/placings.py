"""Placings within a tree and across the brackets of an event."""

from bisect import bisect_left
from collections.abc import Sequence, Set

from roundcall.formats.advancement import get_winner_and_loser
from roundcall.formats.standings import Standing, tally_results
from roundcall.formats.types import Label, Match

WINNER_PLACINGS: dict[Label, int] = {
    "final": 1,
    "grand_final": 1,
    "grand_final_reset": 1,
    "third_place": 3,
}


def rank_elimination(
    competitor_ids: Sequence[int], matches: Sequence[Match], inactive_ids: Set[int]
) -> list[Standing]:
    """Rank by placing. Competitors that are still in the tree have no rank and come first."""
    table = tally_results(competitor_ids, matches)
    # Each match overwrites the rank from the competitor's previous match.
    for match in matches:
        if match.side_a is None and match.side_b is None:
            continue
        is_done = match.status == "done"
        winner_id = get_winner_and_loser(match)[0] if is_done else None
        is_unearned_title = (
            match.label in WINNER_PLACINGS and match.result is None and winner_id in inactive_ids
        )
        for side in (match.side_a, match.side_b):
            if side not in table:
                continue
            if not is_done:
                table[side].rank = None
            elif side == winner_id and not is_unearned_title:
                table[side].rank = WINNER_PLACINGS.get(match.label)
            else:
                table[side].rank = match.loser_placing
    for standing in table.values():
        standing.points = 0
    return sorted(table.values(), key=lambda standing: standing.rank or 0)


def get_final_placings(
    group_standings: Sequence[Sequence[Standing]], playoff_standings: Sequence[Standing] | None
) -> dict[int, int]:
    """Map competitor IDs to placings: the playoff's, then the other competitors by group rank."""
    group_ranks = {
        standing.competitor_id: standing.rank
        for standings in group_standings
        for standing in standings
        if standing.rank is not None
    }
    if playoff_standings is None:
        return group_ranks

    placings = {}
    for standing in playoff_standings:
        group_ranks.pop(standing.competitor_id, None)
        if standing.rank is not None:
            placings[standing.competitor_id] = standing.rank
    sorted_ranks = sorted(group_ranks.values())
    for competitor_id, rank in group_ranks.items():
        placings[competitor_id] = len(playoff_standings) + bisect_left(sorted_ranks, rank) + 1
    return placings
