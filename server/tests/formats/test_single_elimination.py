import random

import pytest

from roundcall.formats.advancement import derive_matches, get_destinations, has_later_results
from roundcall.formats.types import BYE, Result, Source
from tests.formats.support import (
    A_WINS,
    B_WINS,
    create_matches,
    enter_results,
    get_ranks,
    get_sides,
    get_summary,
    play_all,
)

DOUBLE_FORFEIT = Result(forfeit_side="both")


def test_five_seeds_give_byes_to_the_top_three():
    matches = create_matches("single_elim", 5)

    assert get_sides(matches, 1) == [(1, BYE), (4, 5), (2, BYE), (3, BYE)]
    assert get_sides(matches, 2) == [(1, None), (2, 3)]


def test_twelve_seeds_take_standard_positions():
    assert get_sides(create_matches("single_elim", 12), 1) == [
        *[(1, BYE), (8, 9), (4, BYE), (5, 12)],
        *[(2, BYE), (7, 10), (3, BYE), (6, 11)],
    ]


def test_every_size_holds_its_invariants():
    generator = random.Random(1)
    for competitor_count in range(2, 513):
        matches = create_matches("single_elim", competitor_count)
        first_round = get_sides(matches, 1)
        bye_count = 2 * len(first_round) - competitor_count
        played = play_all(matches, lambda _: generator.choice([A_WINS, B_WINS]))
        summary = get_summary("single_elim", competitor_count, played)
        ranks = sorted(get_ranks(summary))

        assert sorted(side for pair in first_round for side in pair if side != BYE) == list(
            range(1, competitor_count + 1)
        )
        assert {first for first, second in first_round if second == BYE} == set(
            range(1, bye_count + 1)
        )
        assert [row.losses for row in summary.standings] == [0] + [1] * (competitor_count - 1)
        assert ranks == [ranks.index(rank) + 1 for rank in ranks]
        assert summary.is_finished


@pytest.mark.parametrize(
    ("has_third_place_match", "expected_ranks"),
    [(False, [1, 2, 3, 3, 5, 5, 5, 5]), (True, [1, 2, 3, 4, 5, 5, 5, 5])],
)
def test_placings_of_eight(has_third_place_match, expected_ranks):
    matches = create_matches("single_elim", 8, has_third_place_match=has_third_place_match)

    assert get_ranks(get_summary("single_elim", 8, play_all(matches))) == expected_ranks


def test_competitor_that_is_still_in_has_no_placing():
    matches = enter_results(create_matches("single_elim", 4), {1: A_WINS})

    assert get_ranks(get_summary("single_elim", 4, matches)) == [None, None, None, 3]


def test_changed_winner_replaces_the_side_of_the_next_match():
    matches = enter_results(create_matches("single_elim", 4), {1: A_WINS})

    assert enter_results(matches, {1: B_WINS})[2].side_a == 4


def test_changed_winner_clears_only_dependent_results():
    matches = enter_results(play_all(create_matches("single_elim", 8)), {1: B_WINS})

    assert [match.number for match in matches if match.result is None] == [5, 7]


def test_changed_score_with_the_same_winner_clears_nothing():
    matches = enter_results(play_all(create_matches("single_elim", 8)), {1: Result(3, 1)})

    assert all(match.result for match in matches)


def test_double_forfeit_in_a_semi_final_gives_the_other_finalist_a_walkover():
    matches = enter_results(create_matches("single_elim", 4), {1: DOUBLE_FORFEIT, 2: A_WINS})
    summary = get_summary("single_elim", 4, matches)

    assert get_ranks(summary) == [3, 1, 3, 3]
    assert summary.is_finished


def test_inactive_competitor_does_not_become_champion_by_walkover():
    matches = enter_results(create_matches("single_elim", 4), {2: A_WINS})
    matches = enter_results(matches, {1: DOUBLE_FORFEIT}, inactive_ids={2})

    assert 1 not in get_ranks(get_summary("single_elim", 4, matches, inactive_ids={2}))


def test_win_by_forfeit_stands_after_the_winner_becomes_inactive():
    matches = derive_matches(create_matches("single_elim", 4), {4})

    assert derive_matches(matches, {1, 4})[0].winner == "A"


def test_stopped_bracket_voids_unplayed_matches_and_is_not_finished():
    matches = enter_results(create_matches("single_elim", 4), {1: A_WINS})
    matches = derive_matches(matches, is_stopped=True)

    assert [match.status for match in matches] == ["done", "void", "void"]
    assert not get_summary("single_elim", 4, matches).is_finished


def test_destination_skips_the_match_against_an_inactive_competitor():
    matches = enter_results(create_matches("single_elim", 8), {1: A_WINS})

    assert get_destinations(matches, {1})[Source("winner", 2)] == (7, "A", None)


def test_result_in_the_same_round_is_not_a_later_result():
    matches = enter_results(create_matches("single_elim", 4), {1: A_WINS, 2: A_WINS})

    assert not has_later_results(matches, matches[0])
