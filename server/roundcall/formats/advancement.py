"""Derivation of sides, walkovers and cleared results from sources and results."""

from collections.abc import Mapping, Sequence, Set
from typing import NamedTuple

from roundcall.formats.types import BYE, Match, Occupant, Result, Side, Source, Status, select_sides


class Destination(NamedTuple):
    """The side that a winner or loser fills. With `if_winner`, only when that side won."""

    match_number: int
    side: Side
    if_winner: Side | None = None


def derive_matches(
    matches: Sequence[Match],
    inactive_ids: Set[int] = frozenset(),
    qualifiers: Mapping[int, Sequence[Occupant]] | None = None,
    is_stopped: bool = False,
) -> list[Match]:
    """Return `matches` with every side and status derived. Unchanged items keep their identity.

    A result is valid only for the sides it was entered for, so a match whose sides change loses
    it. Competitors in `inactive_ids` forfeit each match that has an opponent and no result.
    `qualifiers` maps a group index to its occupants by rank; sides that come from any other group
    keep their occupant. With `is_stopped`, every unplayed match is void.
    """
    derived: dict[int, Match] = {}

    def resolve_source(source: Source, current: Occupant) -> Occupant:
        kind, reference, rank = source
        if kind == "seed":
            return reference
        if kind == "bye":
            return BYE
        if kind == "group_rank":
            return (
                qualifiers[reference][rank - 1]
                if qualifiers and reference in qualifiers
                else current
            )
        winner, loser = get_winner_and_loser(derived[reference])
        return winner if kind == "winner" else loser

    for match in matches:
        is_skipped = match.label == "grand_final_reset" and is_decisive(
            derived[match.source_a.reference]
        )
        side_a = None if is_skipped else resolve_source(match.source_a, match.side_a)
        side_b = None if is_skipped else resolve_source(match.source_b, match.side_b)
        if side_a != match.side_a or side_b != match.side_b:
            match = match._replace(side_a=side_a, side_b=side_b, result=None, status="scheduled")

        is_decided = side_a is not None and side_b is not None
        has_bye = BYE in (side_a, side_b)
        if match.result is None and is_decided and not has_bye and not is_stopped:
            forfeit_side = select_sides(side_a in inactive_ids, side_b in inactive_ids)
            if forfeit_side:
                match = match._replace(result=Result(forfeit_side=forfeit_side, is_automatic=True))

        status: Status
        if match.result is not None or (is_decided and has_bye):
            status = "done"
        elif is_skipped or is_stopped:
            status = "void"
        else:
            status = "live" if match.status == "live" else "scheduled"
        derived[match.number] = match if status == match.status else match._replace(status=status)
    return list(derived.values())


def get_winner_and_loser(match: Match) -> tuple[Occupant, Occupant]:
    """Return what `match` passes on. A double forfeit passes on two byes."""
    if match.status != "done":
        # A match with a bye has no loser, whoever arrives on the other side.
        return None, BYE if BYE in (match.side_a, match.side_b) else None
    winner = match.winner
    if winner == "A":
        return match.side_a, match.side_b
    if winner == "B":
        return match.side_b, match.side_a
    return BYE, BYE


def get_destinations(
    matches: Sequence[Match], inactive_ids: Set[int]
) -> dict[Source, Destination | None]:
    """Map each winner and loser source to the next match in which that competitor has to play.

    Matches against a bye or an inactive competitor are skipped, because their outcome is known.
    """
    absent_sources: set[Source] = set()
    absent_sides: dict[int, tuple[bool, bool]] = {}
    absent_ids = {BYE, *inactive_ids}
    for match in matches:
        if match.has_entered_result:
            continue
        is_a_absent = match.side_a in absent_ids or match.source_a in absent_sources
        is_b_absent = match.side_b in absent_ids or match.source_b in absent_sources
        if is_a_absent or is_b_absent:
            absent_sides[match.number] = (is_a_absent, is_b_absent)
            absent_sources.add(Source("loser", match.number))
        if is_a_absent and is_b_absent:
            absent_sources.add(Source("winner", match.number))

    destinations: dict[Source, Destination | None] = {}
    for match in reversed(matches):
        if match.source_a.kind not in ("winner", "loser"):
            continue
        is_a_absent, is_b_absent = absent_sides.get(match.number, (False, False))
        if_winner: Side | None = "B" if match.label == "grand_final_reset" else None
        # Nobody plays the reset after a walkover in the grand final.
        onward = (
            destinations.get(Source("winner", match.number))
            if (is_a_absent or is_b_absent) and match.label != "grand_final"
            else None
        )
        destinations[match.source_a] = (
            onward if is_b_absent else Destination(match.number, "A", if_winner)
        )
        destinations[match.source_b] = (
            onward if is_a_absent else Destination(match.number, "B", if_winner)
        )
    return destinations


def has_later_results(matches: Sequence[Match], corrected: Match) -> bool:
    """Tell whether a result was entered in a later round than `corrected`, or downstream of it."""
    downstream_numbers = {corrected.number}
    for match in matches:
        is_downstream = any(
            source.kind in ("winner", "loser") and source.reference in downstream_numbers
            for source in (match.source_a, match.source_b)
        )
        if is_downstream:
            downstream_numbers.add(match.number)
        is_later = match.section == corrected.section and match.round > corrected.round
        if match.has_entered_result and (is_downstream or is_later):
            return True
    return False


def is_decisive(grand_final: Match) -> bool:
    """Tell whether `grand_final` ended the bracket, which makes the reset unnecessary."""
    return grand_final.status == "done" and (
        grand_final.result is None or grand_final.result.winner != "B"
    )
