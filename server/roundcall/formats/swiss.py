"""Swiss pairings, by maximum-weight matching."""

from collections.abc import Mapping, Sequence

import rustworkx

from roundcall.formats.types import BYE, Match, Source

# Each cost exceeds the sum of all lower costs in a round of 512, so they apply in strict order.
BASE_WEIGHT = 10**17
REPEAT_COST = 10**15
BYE_RANK_COST = 10**10


def get_default_round_count(competitor_count: int) -> int:
    """Return ceil(log2(competitor_count))."""
    return (competitor_count - 1).bit_length()


def build_swiss_round(
    ranked_ids: Sequence[int], points: Mapping[int, int], previous_matches: Sequence[Match]
) -> list[Match]:
    """Build the round after `previous_matches` for `ranked_ids`: active competitors, best first."""
    if previous_matches:
        round_number = previous_matches[-1].round + 1
        pairs = pair_by_points(ranked_ids, points, previous_matches)
    else:
        round_number = 1
        pairs = pair_halves(ranked_ids)
    return [
        Match(
            number=len(previous_matches) + slot + 1,
            section="main",
            round=round_number,
            slot=slot,
            label="round",
            loser_placing=None,
            source_a=Source("seed", first),
            source_b=Source("bye") if second == BYE else Source("seed", second),
        )
        for slot, (first, second) in enumerate(pairs)
    ]


def pair_halves(ranked_ids: Sequence[int]) -> list[tuple[int, int]]:
    half = len(ranked_ids) // 2
    pairs = list(zip(ranked_ids[:half], ranked_ids[half:], strict=False))
    return [*pairs, (ranked_ids[-1], BYE)] if len(ranked_ids) % 2 else pairs


def pair_by_points(
    ranked_ids: Sequence[int], points: Mapping[int, int], previous_matches: Sequence[Match]
) -> list[tuple[int, int]]:
    """Minimize rematches and second byes, then the bye's rank, then point differences."""
    nodes = [*ranked_ids, BYE] if len(ranked_ids) % 2 else [*ranked_ids]
    previous_pairs = {(match.side_a, match.side_b) for match in previous_matches}
    previous_pairs |= {(second, first) for first, second in previous_pairs}

    # After r rounds, any even run of 2r + 2 or more ranks has a pairing without a rematch (Dirac's
    # theorem). So edges to nearby ranks suffice, and matching is much faster than on all pairs.
    window = 4 * previous_matches[-1].round + 8
    edges = []
    for first_index, first in enumerate(ranked_ids):
        costs = {
            index: (points[first] - points[ranked_ids[index]]) ** 2
            for index in range(first_index + 1, min(first_index + window, len(ranked_ids)))
        }
        if nodes[-1] == BYE:
            costs[len(ranked_ids)] = BYE_RANK_COST * (len(ranked_ids) - first_index)
        for index, cost in costs.items():
            repeat_cost = REPEAT_COST if (first, nodes[index]) in previous_pairs else 0
            edges.append((first_index, index, BASE_WEIGHT - cost - repeat_cost))

    graph: rustworkx.PyGraph[int, int] = rustworkx.PyGraph()
    graph.add_nodes_from(nodes)
    graph.add_edges_from(edges)
    matching = rustworkx.max_weight_matching(graph, max_cardinality=True, weight_fn=int)
    pairs = [(nodes[min(pair)], nodes[max(pair)]) for pair in sorted(matching, key=min)]
    return sorted(pairs, key=lambda pair: pair[1] == BYE)
