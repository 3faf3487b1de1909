from collections import Counter

from roundcall.formats.advancement import derive_matches
from roundcall.formats.standings import rank_league
from roundcall.formats.types import BYE, Result
from tests.formats.support import (
    create_matches,
    create_played_matches,
    enter_results,
    get_ranks,
    get_summary,
    play_all,
)


def get_rows(competitor_count, results):
    standings = rank_league(range(1, competitor_count + 1), create_played_matches(results))
    return [(row.competitor_id, row.rank, row.tie_break) for row in standings]


def create_drawn_league(competitor_count):
    return play_all(create_matches("league", competitor_count), lambda _: Result(1, 1))


def test_league_of_five_has_ten_matches_in_five_rounds():
    matches = create_matches("league", 5)

    assert Counter(match.round for match in matches) == {1: 2, 2: 2, 3: 2, 4: 2, 5: 2}
    assert all(len(match.competitor_ids) == 2 for match in matches)


def test_every_pair_meets_once_and_nobody_plays_twice_in_a_round():
    for competitor_count in range(2, 65):
        matches = create_matches("league", competitor_count)
        pairs = {frozenset(match.competitor_ids) for match in matches}
        appearances = {(match.round, side) for match in matches for side in match.competitor_ids}

        assert len(pairs) == len(matches) == competitor_count * (competitor_count - 1) // 2
        assert len(appearances) == 2 * len(matches)


def test_goalless_draw_counts_and_an_unplayed_match_does_not():
    matches = enter_results(create_matches("league", 4), {1: Result(0, 0)})

    standings = get_summary("league", 4, matches).standings

    assert {row.competitor_id: (row.played, row.points) for row in standings} == {
        1: (1, 1),
        2: (0, 0),
        3: (0, 0),
        4: (1, 1),
    }


def test_forfeit_gives_points_and_no_score():
    matches = enter_results(create_matches("league", 2), {1: Result(forfeit_side="A")})

    winner = get_summary("league", 2, matches).standings[0]

    assert (winner.competitor_id, winner.points, winner.score_for) == (2, 3, 0)


def test_three_way_tie_is_broken_by_head_to_head_difference():
    results = [(1, 2, 3, 0), (2, 3, 1, 0), (3, 1, 1, 0), (1, 4, 1, 0), (2, 4, 1, 0), (3, 4, 1, 0)]

    assert get_rows(4, results) == [
        (1, 1, "head_to_head_difference"),
        (3, 2, "head_to_head_difference"),
        (2, 3, "head_to_head_difference"),
        (4, 4, None),
    ]


def test_head_to_head_is_applied_again_to_those_still_tied():
    # Among the three, 1 and 3 have the same difference (+1) and the same score (4).
    results = [(1, 2, 3, 0), (2, 3, 2, 1), (3, 1, 3, 1)]

    assert get_rows(3, results) == [
        (3, 1, "head_to_head_points"),
        (1, 2, "head_to_head_points"),
        (2, 3, "head_to_head_difference"),
    ]


def test_overall_difference_breaks_a_tie_that_head_to_head_leaves():
    results = [(1, 2, 0, 0), (1, 3, 1, 0), (2, 3, 2, 0)]

    assert get_rows(3, results)[:2] == [(2, 1, "score_difference"), (1, 2, "score_difference")]


def test_overall_score_breaks_a_tie_that_the_difference_leaves():
    results = [(1, 2, 0, 0), (1, 3, 1, 0), (2, 3, 2, 1)]

    assert get_rows(3, results)[:2] == [(2, 1, "score_for"), (1, 2, "score_for")]


def test_unbroken_tie_shares_the_rank():
    assert get_rows(2, [(1, 2, 1, 1)]) == [(1, 1, "shared"), (2, 1, "shared")]


def test_tie_across_the_cutoff_leaves_qualification_undecided():
    summary = get_summary("league", 3, create_drawn_league(3), advance_count=2)

    assert summary.qualifiers == [None, None]
    assert summary.qualification_tie == ([1, 2, 3], 2)


def test_tie_above_the_cutoff_qualifies_in_seed_order():
    summary = get_summary("league", 2, create_drawn_league(2), advance_count=2)

    assert summary.qualifiers == [1, 2]


def test_tie_order_decides_qualification_and_ranks():
    summary = get_summary("league", 3, create_drawn_league(3), advance_count=2, tie_order=[3, 1, 2])

    assert summary.qualifiers == [3, 1]
    assert get_ranks(summary) == [2, 3, 1]


def test_tie_order_for_other_competitors_is_ignored():
    summary = get_summary("league", 3, create_drawn_league(3), advance_count=2, tie_order=[3, 1])

    assert summary.qualification_tie is not None


def test_ineligible_competitor_leaves_its_playoff_slot_to_the_next_rank():
    matches = play_all(create_matches("league", 3))

    summary = get_summary("league", 3, matches, advance_count=3, ineligible_ids={1})

    assert summary.qualifiers == [2, 3, BYE]


def test_inactive_competitor_keeps_played_matches_and_forfeits_the_rest():
    matches = derive_matches(enter_results(create_matches("league", 4), {1: Result(2, 1)}), {1})

    assert [match.result.is_automatic for match in matches if 1 in match.competitor_ids] == [
        False,
        True,
        True,
    ]
