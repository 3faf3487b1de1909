"""Single and double elimination, each defined by the sources of its matches."""

from collections.abc import Sequence

from roundcall.formats.seeding import get_seed_order
from roundcall.formats.types import Label, Match, Section, Source

Pair = tuple[Source, Source]

MAIN_LABELS: dict[int, Label] = {1: "final", 2: "semi_final", 4: "quarter_final"}
WINNERS_LABELS: dict[int, Label] = {1: "winners_final", 2: "winners_semi_final"}


def build_single_elimination(seeds: Sequence[Source], has_third_place_match: bool) -> list[Match]:
    """Build a tree for `seeds`, best first. A third-place match needs at least 4 seeds."""
    matches: list[Match] = []
    pairs = pair_seeds(seeds)
    has_third_place_match = has_third_place_match and len(seeds) >= 4
    while pairs:
        label = MAIN_LABELS.get(len(pairs), "round")
        feeds_third_place = has_third_place_match and label == "semi_final"
        placing = 4 if feeds_third_place else len(pairs) + 1
        current_round = append_round(matches, "main", label, placing, pairs)
        if feeds_third_place:
            loser_pairs = pair_adjacent(get_losers(current_round))
            append_round(matches, "third_place", "third_place", 4, loser_pairs)
        pairs = pair_adjacent(get_winners(current_round))
    return matches


def build_double_elimination(seeds: Sequence[Source], has_reset: bool) -> list[Match]:
    """Build the winners' bracket, the losers' bracket and the grand final, in playing order."""
    matches: list[Match] = []
    winners_round = append_winners_round(matches, pair_seeds(seeds), is_first=True)
    survivors = get_losers(winners_round)
    while len(winners_round) > 1:
        match_count = len(winners_round) // 2
        is_last = match_count == 1
        label: Label = "losers_semi_final" if is_last else "losers_round"
        pairs = pair_adjacent(survivors)
        losers_round = append_round(matches, "losers", label, 3 * match_count + 1, pairs)

        winners_round = append_winners_round(matches, pair_adjacent(get_winners(winners_round)))

        label = "losers_final" if is_last else "losers_round"
        pairs = list(zip(order_drops(winners_round), get_winners(losers_round), strict=True))
        losers_round = append_round(matches, "losers", label, 2 * match_count + 1, pairs)
        survivors = get_winners(losers_round)

    pairs = pair_adjacent(get_winners(winners_round) + survivors)
    grand_final = append_round(matches, "grand_final", "grand_final", 2, pairs)
    if has_reset:
        # The reset is played only after side B wins, so both competitors keep their sides.
        pairs = pair_adjacent(get_losers(grand_final) + get_winners(grand_final))
        append_round(matches, "grand_final", "grand_final_reset", 2, pairs)
    return [
        match._replace(loser_placing=len(seeds))
        if (match.loser_placing or 0) > len(seeds)
        else match
        for match in matches
    ]


def append_winners_round(
    matches: list[Match], pairs: list[Pair], is_first: bool = False
) -> list[Match]:
    # A double forfeit places both competitors as if they had lost their losers' bracket match.
    placing = 3 * len(pairs) // 2 + 1 if is_first else 2 * len(pairs) + 1
    label = WINNERS_LABELS.get(len(pairs), "winners_round")
    return append_round(matches, "winners", label, placing, pairs)


def append_round(
    matches: list[Match], section: Section, label: Label, loser_placing: int, pairs: list[Pair]
) -> list[Match]:
    """Append the next round of `section` to `matches` and return that round."""
    round_number = 1 + max(
        (match.round for match in matches if match.section == section), default=0
    )
    new_matches = [
        Match(len(matches) + slot + 1, section, round_number, slot, label, loser_placing, *pair)
        for slot, pair in enumerate(pairs)
    ]
    matches.extend(new_matches)
    return new_matches


def order_drops(winners_round: list[Match]) -> list[Source]:
    """Send each round's losers as far as possible from the earlier ones, to delay rematches.

    Successive rounds are offset by 1/2, 1/4, 3/4, 1/8 and so on of the bracket's height: the
    round index with its bits reversed.
    """
    losers = get_losers(winners_round)
    round_index = winners_round[0].round - 1
    offset = int(f"{round_index:08b}"[::-1], 2) * len(losers) // 2**8
    return [losers[slot ^ offset] for slot in range(len(losers))]


def pair_seeds(seeds: Sequence[Source]) -> list[Pair]:
    return pair_adjacent(
        [
            seeds[seed - 1] if seed <= len(seeds) else Source("bye")
            for seed in get_seed_order(len(seeds))
        ]
    )


def pair_adjacent(sources: list[Source]) -> list[Pair]:
    return list(zip(sources[::2], sources[1::2], strict=False))


def get_winners(matches: list[Match]) -> list[Source]:
    return [Source("winner", match.number) for match in matches]


def get_losers(matches: list[Match]) -> list[Source]:
    return [Source("loser", match.number) for match in matches]
