"""Arranges a bracket's JSON for the public results page."""

from collections.abc import Sequence
from itertools import takewhile
from typing import NamedTuple

from roundcall.formats.types import ELIMINATION_FORMATS
from roundcall.matches.competitors import Payload

# A round with more matches than this does not fit a screen as a column of the tree.
MAX_TREE_ROUND_SIZE = 8
MAX_LOSERS_TREE_ROUND_SIZE = 4

Round = list[Payload]


class BracketLayout(NamedTuple):
    """`trees` maps a section to its rounds, and `grids` has the rounds too large for a tree.

    A league or Swiss group has `current_round` instead of both.
    """

    bracket: Payload
    group: Payload
    competitors: dict[str, Payload]
    grids: list[Round]
    trees: dict[str, list[Round]]
    current_round: Round
    has_hidden_rounds: bool


def arrange_bracket(bracket: Payload, shows_all_rounds: bool) -> BracketLayout:
    group = next(group for group in bracket["groups"] if group["id"] == bracket["groupId"])
    competitors = {competitor["entryId"]: competitor for competitor in bracket["competitors"]}
    rounds_by_section = group_rounds(bracket["matches"])
    if bracket["format"] not in ELIMINATION_FORMATS:
        rounds = rounds_by_section["main"]
        current_round = next((matches for matches in rounds if not is_done(matches)), rounds[-1])
        return BracketLayout(bracket, group, competitors, [], {}, current_round, False)

    grids, trees = ([], rounds_by_section) if shows_all_rounds else split_rounds(rounds_by_section)
    return BracketLayout(bracket, group, competitors, grids, trees, [], trees != rounds_by_section)


def group_rounds(matches: Sequence[Payload]) -> dict[str, list[Round]]:
    """Map each section to its rounds. The grand final continues the winners' section."""
    rounds: dict[tuple[str, int], Round] = {}
    for match in matches:
        is_skipped_reset = match["label"] == "grand_final_reset" and match["sideA"] is None
        if not is_skipped_reset:
            rounds.setdefault((match["section"], match["round"]), []).append(match)
    sections: dict[str, list[Round]] = {}
    for (section, _), round_matches in rounds.items():
        sections.setdefault("winners" if section == "grand_final" else section, []).append(
            round_matches
        )
    return sections


def split_rounds(
    rounds_by_section: dict[str, list[Round]],
) -> tuple[list[Round], dict[str, list[Round]]]:
    """Return the large rounds in progress as grids, and each section's other rounds as a tree."""
    grids: list[Round] = []
    trees: dict[str, list[Round]] = {}
    for section, rounds in rounds_by_section.items():
        large_rounds = list_large_rounds(section, rounds)
        grids += [list_pairings(matches) for matches in large_rounds if not is_done(matches)]
        trees[section] = rounds[len(large_rounds) :]
    grids = [matches for matches in grids if matches]
    if grids:
        trees = {section: rounds for section, rounds in trees.items() if has_competitors(rounds)}
    return grids, trees


def list_large_rounds(section: str, rounds: list[Round]) -> list[Round]:
    max_size = MAX_LOSERS_TREE_ROUND_SIZE if section == "losers" else MAX_TREE_ROUND_SIZE
    return list(takewhile(lambda matches: len(matches) > max_size, rounds))


def list_pairings(matches: Round) -> Round:
    """Return the matches that have a competitor and are not byes."""
    return [match for match in matches if has_competitor(match) and not match["isBye"]]


def has_competitors(rounds: list[Round]) -> bool:
    return any(has_competitor(match) for matches in rounds for match in matches)


def has_competitor(match: Payload) -> bool:
    return bool(match["sideA"] or match["sideB"])


def is_done(matches: Round) -> bool:
    return all(match["status"] == "done" for match in matches)
