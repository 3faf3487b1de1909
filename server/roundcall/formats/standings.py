"""League and Swiss tables with their tie-breaks."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from typing import Literal, NamedTuple

from roundcall.formats.types import BYE, Match

TieBreak = Literal[
    "head_to_head_points",
    "head_to_head_difference",
    "head_to_head_score",
    "opponent_points",
    "score_difference",
    "score_for",
    "organizer",
    "shared",
]

WIN_POINTS = 3
DRAW_POINTS = 1


@dataclass(slots=True)
class Standing:
    competitor_id: int
    rank: int | None = None
    wins: int = 0
    draws: int = 0
    losses: int = 0
    points: int = 0
    score_for: int = 0
    score_against: int = 0
    opponent_points: int | None = None
    tie_break: TieBreak | None = None
    is_qualified: bool = False

    @property
    def played(self) -> int:
        return self.wins + self.draws + self.losses

    @property
    def score_difference(self) -> int:
        return self.score_for - self.score_against


Table = dict[int, Standing]
Criterion = tuple[TieBreak | None, Mapping[int, int]]


class Tier(NamedTuple):
    """Competitors that no criterion has separated yet, and the last criterion applied to them."""

    competitor_ids: list[int]
    tie_break: TieBreak | None = None


def tally_results(competitor_ids: Iterable[int], matches: Iterable[Match]) -> Table:
    """Count the results of `matches`. A forfeit has no scores; a double forfeit is two losses."""
    table = {competitor_id: Standing(competitor_id) for competitor_id in competitor_ids}
    for match in matches:
        result = match.result
        if result is None or match.side_a is None or match.side_b is None:
            continue
        winner = result.winner
        for side, standing, score_for, score_against in (
            ("A", table[match.side_a], result.score_a, result.score_b),
            ("B", table[match.side_b], result.score_b, result.score_a),
        ):
            standing.score_for += score_for or 0
            standing.score_against += score_against or 0
            if winner == side:
                standing.wins += 1
                standing.points += WIN_POINTS
            elif winner == "draw":
                standing.draws += 1
                standing.points += DRAW_POINTS
            else:
                standing.losses += 1
    return table


def rank_league(competitor_ids: Sequence[int], matches: Sequence[Match]) -> list[Standing]:
    """Rank by points, head-to-head, score difference and score for."""
    table = tally_results(competitor_ids, matches)
    points = get_column(table, "points")
    matches_by_points = defaultdict(list)
    for match in matches:
        if match.result and match.side_a and match.side_b:
            side_points = points[match.side_a]
            if side_points == points[match.side_b]:
                matches_by_points[side_points].append(match)

    tiers = []
    for tier in split_tiers([Tier(list(competitor_ids))], [(None, points)]):
        tiers += apply_head_to_head(tier, matches_by_points[points[tier.competitor_ids[0]]])
    return assign_ranks(table, split_tiers(tiers, get_score_criteria(table)))


def rank_swiss(competitor_ids: Sequence[int], matches: Sequence[Match]) -> list[Standing]:
    """Rank by points, opponents' points, score difference and score for. A bye is a win."""
    table = tally_results(competitor_ids, matches)
    for match in matches:
        if match.side_a and match.side_b == BYE:
            table[match.side_a].wins += 1
            table[match.side_a].points += WIN_POINTS

    opponent_points = dict.fromkeys(table, 0)
    for match in matches:
        if match.result and match.side_a and match.side_b:
            opponent_points[match.side_a] += table[match.side_b].points
            opponent_points[match.side_b] += table[match.side_a].points
    for competitor_id, standing in table.items():
        standing.opponent_points = opponent_points[competitor_id]

    criteria: list[Criterion] = [
        (None, get_column(table, "points")),
        ("opponent_points", opponent_points),
        *get_score_criteria(table),
    ]
    return assign_ranks(table, split_tiers([Tier(list(competitor_ids))], criteria))


def apply_head_to_head(tier: Tier, matches: Sequence[Match]) -> list[Tier]:
    """Split `tier` by the table of its own matches, and repeat for each part that is still tied."""
    if len(tier.competitor_ids) == 1:
        return [tier]
    tied_ids = set(tier.competitor_ids)
    matches = [match for match in matches if match.side_a in tied_ids and match.side_b in tied_ids]
    table = tally_results(tier.competitor_ids, matches)
    criteria: list[Criterion] = [
        ("head_to_head_points", get_column(table, "points")),
        ("head_to_head_difference", get_column(table, "score_difference")),
        ("head_to_head_score", get_column(table, "score_for")),
    ]
    parts = split_tiers([tier], criteria)
    if len(parts) == 1:
        return parts
    return [split for part in parts for split in apply_head_to_head(part, matches)]


def split_tiers(tiers: list[Tier], criteria: Iterable[Criterion]) -> list[Tier]:
    """Apply each criterion, highest value first, to every tier of more than one competitor."""
    for tie_break, values in criteria:
        smaller_tiers = []
        for tier in tiers:
            if len(tier.competitor_ids) == 1:
                smaller_tiers.append(tier)
                continue
            ids_by_value = defaultdict(list)
            for competitor_id in tier.competitor_ids:
                ids_by_value[values[competitor_id]].append(competitor_id)
            for value in sorted(ids_by_value, reverse=True):
                smaller_tiers.append(Tier(ids_by_value[value], tie_break))
        tiers = smaller_tiers
    return tiers


def assign_ranks(table: Table, tiers: list[Tier]) -> list[Standing]:
    standings: list[Standing] = []
    for tier in tiers:
        rank = len(standings) + 1
        for competitor_id in tier.competitor_ids:
            standing = table[competitor_id]
            standing.rank = rank
            if standing.played:
                standing.tie_break = tier.tie_break if len(tier.competitor_ids) == 1 else "shared"
            standings.append(standing)
    return standings


def get_score_criteria(table: Table) -> list[Criterion]:
    return [
        ("score_difference", get_column(table, "score_difference")),
        ("score_for", get_column(table, "score_for")),
    ]


def get_column(table: Table, attribute: str) -> dict[int, int]:
    return {competitor_id: getattr(row, attribute) for competitor_id, row in table.items()}
