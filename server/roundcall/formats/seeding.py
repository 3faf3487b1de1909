"""Placement of seeds in groups and in trees."""

from collections import Counter
from collections.abc import Sequence
from typing import TypeVar

import rustworkx

from roundcall.formats.types import Source

Item = TypeVar("Item")


def split_into_groups(seeds: Sequence[Item], group_count: int) -> list[list[Item]]:
    """Deal `seeds` in snake order, which balances strength. Larger groups come first."""
    groups: list[list[Item]] = [[] for _ in range(group_count)]
    for row_index, start in enumerate(range(0, len(seeds), group_count)):
        row = list(seeds[start : start + group_count])
        if row_index % 2:
            row.reverse()
        for group, seed in zip(groups, row, strict=False):
            group.append(seed)
    return groups


def get_seed_order(competitor_count: int) -> list[int]:
    """Return the 1-based seed at each first-round position. Seeds above the count are byes."""
    order = [1]
    while len(order) < competitor_count:
        seed_sum = 2 * len(order) + 1
        order = [paired for seed in order for paired in (seed, seed_sum - seed)]
    return order


def seed_playoff(group_count: int, advance_count: int) -> list[Source]:
    """Return the sources of a playoff in seed order.

    Group winners take the top seeds, runners-up the next ones, and so on. The tree is cut into
    the fewest equal subtrees that can keep one group's qualifiers apart, and each group takes at
    most one seed in each subtree.
    """
    seed_count = group_count * advance_count
    order = get_seed_order(seed_count)
    subtree_size = len(order) >> (advance_count - 1).bit_length()
    free_seeds = {
        seed: position // subtree_size for position, seed in enumerate(order) if seed <= seed_count
    }
    seeds_by_group = [take_group_seeds(free_seeds, group_count) for _ in range(group_count)]
    sources = {
        seed: Source("group_rank", group_index, rank)
        for group_index, seeds in enumerate(sorted(seeds_by_group))
        for rank, seed in enumerate(seeds, start=1)
    }
    return [sources[seed] for seed in sorted(sources)]


def take_group_seeds(free_seeds: dict[int, int], group_count: int) -> list[int]:
    """Remove one seed for each group rank from `free_seeds`, which maps a seed to its subtree.

    Matching ranks to the subtrees with the most free seeds leaves a solution for every later
    group, as in the edge colouring of a bipartite graph.
    """
    free_counts = Counter(free_seeds.values())
    subtree_count = max(free_counts) + 1
    # Nodes are the subtrees, followed by the group ranks.
    seeds_by_edge = {
        (subtree, subtree_count + (seed - 1) // group_count): seed
        for seed, subtree in free_seeds.items()
    }
    graph: rustworkx.PyGraph[None, int] = rustworkx.PyGraph()
    graph.extend_from_weighted_edge_list([(*edge, free_counts[edge[0]]) for edge in seeds_by_edge])
    pairs = rustworkx.max_weight_matching(graph, max_cardinality=True, weight_fn=int)
    seeds = sorted(seeds_by_edge[min(pair), max(pair)] for pair in pairs)
    for seed in seeds:
        del free_seeds[seed]
    return seeds
