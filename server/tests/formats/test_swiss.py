import random

import pytest

from roundcall.formats.advancement import derive_matches
from roundcall.formats.bracket import BracketState, build_next_round
from roundcall.formats.swiss import get_default_round_count
from roundcall.formats.types import BYE, Result
from tests.formats.support import (
    A_WINS,
    B_WINS,
    create_matches,
    enter_results,
    get_sides,
    get_summary,
    play_all,
)


def add_round(matches, competitor_count, inactive_ids=frozenset()):
    state = BracketState("swiss", range(1, competitor_count + 1), matches, inactive_ids)
    return derive_matches([*matches, *build_next_round(state)], inactive_ids)


@pytest.mark.parametrize(("competitor_count", "expected"), [(4, 2), (8, 3), (9, 4), (512, 9)])
def test_default_round_count_is_the_ceiling_of_log2(competitor_count, expected):
    assert get_default_round_count(competitor_count) == expected


def test_first_round_pairs_the_halves_and_gives_the_last_seed_the_bye():
    assert get_sides(create_matches("swiss", 5), 1) == [(1, 3), (2, 4), (5, BYE)]


def test_equal_points_are_paired():
    matches = add_round(play_all(create_matches("swiss", 8)), 8)

    assert all((first <= 4) == (second <= 4) for first, second in get_sides(matches, 2))


def test_bye_goes_to_the_lowest_rank_that_has_not_had_one():
    matches = enter_results(create_matches("swiss", 5), {1: Result(5, 0), 2: Result(1, 0)})

    assert get_sides(add_round(matches, 5), 2)[-1] == (3, BYE)


def test_dropped_competitor_is_left_out_of_the_next_round():
    matches = add_round(play_all(create_matches("swiss", 6)), 6, inactive_ids={2})

    assert sorted(side for pair in get_sides(matches, 2) for side in pair) == [BYE, 1, 3, 4, 5, 6]


def test_opponent_points_break_a_tie_before_score_difference():
    matches = play_all(create_matches("swiss", 8))
    for _ in range(2):
        matches = play_all(add_round(matches, 8), lambda match: Result(match.side_b, 0))

    keys = [
        (row.points, row.opponent_points, row.score_difference)
        for row in get_summary("swiss", 8, matches).standings
    ]

    assert keys == sorted(keys, reverse=True)


def test_bracket_finishes_only_after_the_last_round():
    first_round = play_all(create_matches("swiss", 4))
    both_rounds = play_all(add_round(first_round, 4))

    assert get_summary("swiss", 4, first_round, round_count=2).can_pair_next_round
    assert not get_summary("swiss", 4, first_round, round_count=2).is_finished
    assert get_summary("swiss", 4, both_rounds, round_count=2).is_finished


def test_rematch_is_paired_when_no_other_pairing_exists():
    matches = add_round(play_all(create_matches("swiss", 4)), 4, inactive_ids={2, 4})

    assert get_sides(matches, 2) == [(1, 3)]


@pytest.mark.parametrize("competitor_count", [*range(4, 66), 127, 128, 257, 511, 512])
def test_nobody_meets_twice_or_gets_two_byes(competitor_count):
    generator = random.Random(competitor_count)

    def choose_result(_):
        return generator.choice([A_WINS, B_WINS, A_WINS, B_WINS, Result(1, 1)])

    round_count = get_default_round_count(competitor_count)
    matches = play_all(create_matches("swiss", competitor_count), choose_result)
    for _ in range(round_count - 1):
        matches = play_all(add_round(matches, competitor_count), choose_result)

    assert len({frozenset((match.side_a, match.side_b)) for match in matches}) == len(matches)
    assert {row.played for row in get_summary("swiss", competitor_count, matches).standings} == {
        round_count
    }
