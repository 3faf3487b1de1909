from itertools import combinations

import pytest

from roundcall.formats.seeding import (
    get_seed_order,
    seed_playoff,
    split_into_groups,
)


def get_group_at_each_position(group_count, advance_count):
    seeds = seed_playoff(group_count, advance_count)
    return [
        seeds[seed - 1].reference if seed <= len(seeds) else None
        for seed in get_seed_order(len(seeds))
    ]


def test_eight_seeds_snake_through_three_groups():
    assert split_into_groups(range(1, 9), 3) == [[1, 6, 7], [2, 5, 8], [3, 4]]


def test_group_sizes_differ_by_at_most_one():
    for seed_count in range(2, 65):
        for group_count in range(1, seed_count + 1):
            sizes = [len(group) for group in split_into_groups(range(seed_count), group_count)]

            assert sum(sizes) == seed_count
            assert max(sizes) - min(sizes) <= 1


def test_each_quarter_has_one_competitor_from_each_of_four_groups():
    groups = get_group_at_each_position(4, 4)

    assert [sorted(groups[start : start + 4]) for start in range(0, 16, 4)] == [[0, 1, 2, 3]] * 4


@pytest.mark.parametrize("advance_count", [2, 3, 4, 5, 7, 8, 16])
@pytest.mark.parametrize("group_count", range(1, 17))
def test_group_opponents_meet_as_late_as_possible(group_count, advance_count):
    groups = get_group_at_each_position(group_count, advance_count)
    final_round = (len(groups) - 1).bit_length()

    earliest_round = min(
        (first ^ second).bit_length()
        for first, second in combinations(range(len(groups)), 2)
        if groups[first] is not None and groups[first] == groups[second]
    )

    assert earliest_round == final_round + 1 - (advance_count - 1).bit_length()
