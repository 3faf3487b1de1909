"""Arranges a bracket's JSON for the public results page."""

from collections.abc import Sequence
from itertools import dropwhile
from typing import NamedTuple

from roundcall.formats.types import ELIMINATION_FORMATS
from roundcall.matches.competitors import Payload

# A finished round with more matches than this is left out, so that the current rounds fit a screen.
MAX_FINISHED_ROUND_SIZE = 8
MAX_FINISHED_LOSERS_ROUND_SIZE = 4

Round = list[Payload]


class BracketLayout(NamedTuple):
    """`trees` maps a section to its rounds. A league or Swiss group has `current_round` instead."""

    bracket: Payload
    group: Payload
    competitors: dict[str, Payload]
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
        return BracketLayout(bracket, group, competitors, {}, current_round, False)

    trees = {
        section: rounds if shows_all_rounds else drop_early_rounds(section, rounds)
        for section, rounds in rounds_by_section.items()
    }
    return BracketLayout(bracket, group, competitors, trees, [], trees != rounds_by_section)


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


def drop_early_rounds(section: str, rounds: list[Round]) -> list[Round]:
    max_size = MAX_FINISHED_LOSERS_ROUND_SIZE if section == "losers" else MAX_FINISHED_ROUND_SIZE
    return list(dropwhile(lambda matches: len(matches) > max_size and is_done(matches), rounds))


def is_done(matches: Round) -> bool:
    return all(match["status"] == "done" for match in matches)
