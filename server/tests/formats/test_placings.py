from roundcall.formats.placings import get_final_placings
from roundcall.formats.standings import Standing

GROUPS = [
    [Standing(1, rank=1), Standing(2, rank=2), Standing(3, rank=3)],
    [Standing(4, rank=1), Standing(5, rank=2), Standing(6, rank=3)],
]


def test_competitors_that_miss_the_playoff_follow_by_group_rank():
    playoff = [Standing(4, rank=1), Standing(1, rank=2)]

    assert get_final_placings(GROUPS, playoff) == {4: 1, 1: 2, 2: 3, 5: 3, 3: 5, 6: 5}


def test_groups_without_a_playoff_rank_within_the_group():
    assert get_final_placings(GROUPS, None) == {1: 1, 2: 2, 3: 3, 4: 1, 5: 2, 6: 3}
