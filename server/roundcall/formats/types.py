"""Value types shared by every format."""

from typing import Literal, NamedTuple

Format = Literal["single_elim", "double_elim", "league", "swiss"]
Section = Literal["main", "winners", "losers", "grand_final", "third_place"]
Label = Literal[
    "round",
    "quarter_final",
    "semi_final",
    "final",
    "third_place",
    "winners_round",
    "winners_semi_final",
    "winners_final",
    "losers_round",
    "losers_semi_final",
    "losers_final",
    "grand_final",
    "grand_final_reset",
]
Status = Literal["scheduled", "live", "done", "void"]
Side = Literal["A", "B"]
SideSelection = Literal["A", "B", "both"]
Winner = Literal["A", "B", "draw"]
SourceKind = Literal["seed", "bye", "winner", "loser", "group_rank"]

ELIMINATION_FORMATS: tuple[Format, ...] = ("single_elim", "double_elim")

# A side holds a competitor ID (positive), BYE (nobody will arrive) or None (not decided yet).
Occupant = int | None
BYE = -1


class Source(NamedTuple):
    """Origin of a side.

    `reference` is a competitor ID for `seed`, a match number for `winner` and `loser`, and a
    group index for `group_rank`, the only kind that uses `rank`.
    """

    kind: SourceKind
    reference: int = 0
    rank: int = 0


class Result(NamedTuple):
    """Two scores or a forfeit. `is_automatic` marks the forfeit of an inactive competitor."""

    score_a: int | None = None
    score_b: int | None = None
    forfeit_side: SideSelection | None = None
    is_automatic: bool = False

    @property
    def winner(self) -> Winner | None:
        """The winning side, or None for a double forfeit."""
        if self.score_a is None or self.score_b is None:
            if self.forfeit_side == "both":
                return None
            return "B" if self.forfeit_side == "A" else "A"
        if self.score_a == self.score_b:
            return "draw"
        return "A" if self.score_a > self.score_b else "B"


class Match(NamedTuple):
    """One match of a bracket. A match has a higher `number` than its source matches.

    `loser_placing` is the placing of a competitor whose last match is a loss in this one, and
    None outside elimination formats.
    """

    number: int
    section: Section
    round: int
    slot: int
    label: Label
    loser_placing: int | None
    source_a: Source
    source_b: Source
    side_a: Occupant = None
    side_b: Occupant = None
    result: Result | None = None
    status: Status = "scheduled"

    @property
    def bye_side(self) -> SideSelection | None:
        return select_sides(self.side_a == BYE, self.side_b == BYE)

    @property
    def competitor_ids(self) -> list[int]:
        return [side for side in (self.side_a, self.side_b) if side is not None and side != BYE]

    @property
    def has_entered_result(self) -> bool:
        return self.result is not None and not self.result.is_automatic

    @property
    def winner(self) -> Winner | None:
        """The side that won by result or by bye."""
        if self.result is not None:
            return self.result.winner
        if self.status != "done" or self.side_a == self.side_b:
            return None
        return "B" if self.side_a == BYE else "A"


def select_sides(includes_a: bool, includes_b: bool) -> SideSelection | None:
    if includes_a:
        return "both" if includes_b else "A"
    return "B" if includes_b else None
