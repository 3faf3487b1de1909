"""Selection of a finished group's playoff qualifiers."""

from collections.abc import Sequence, Set
from itertools import groupby
from typing import NamedTuple

from roundcall.formats.standings import Standing
from roundcall.formats.types import BYE, Occupant


class QualificationTie(NamedTuple):
    """Competitors with one rank, of which only `slot_count` can qualify."""

    competitor_ids: list[int]
    slot_count: int


def apply_tie_order(
    standings: Sequence[Standing], tie_order: Sequence[int], ineligible_ids: Set[int]
) -> None:
    """Rank the competitors of `tie_order` in that order, if exactly those are tied."""
    tie_order = [
        competitor_id for competitor_id in tie_order if competitor_id not in ineligible_ids
    ]
    for rank, tier in groupby(standings, key=lambda standing: standing.rank):
        tied = {standing.competitor_id: standing for standing in tier}
        if rank is not None and tie_order and tied.keys() - ineligible_ids == set(tie_order):
            for index, competitor_id in enumerate([*tie_order, *(tied.keys() & ineligible_ids)]):
                tied[competitor_id].rank = rank + min(index, len(tie_order))
                tied[competitor_id].tie_break = "organizer"
            return


def select_qualifiers(
    standings: Sequence[Standing], advance_count: int, ineligible_ids: Set[int]
) -> tuple[list[Occupant], QualificationTie | None]:
    """Return `advance_count` occupants by rank, and the tie that leaves the last ones undecided."""
    eligible = [row for row in standings if row.competitor_id not in ineligible_ids]
    qualifiers: list[Occupant] = []
    for _, tier in groupby(eligible, key=lambda standing: standing.rank):
        slot_count = advance_count - len(qualifiers)
        if slot_count == 0:
            break
        tied_ids = [standing.competitor_id for standing in tier]
        if len(tied_ids) > slot_count:
            return qualifiers + [None] * slot_count, QualificationTie(tied_ids, slot_count)
        qualifiers += tied_ids
    return qualifiers + [BYE] * (advance_count - len(qualifiers)), None
