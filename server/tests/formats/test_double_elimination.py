import random

import pytest

from roundcall.formats.advancement import derive_matches, get_destinations, get_winner_and_loser
from roundcall.formats.types import Source
from tests.formats.support import (
    A_WINS,
    B_WINS,
    create_matches,
    enter_results,
    favour_top_seed,
    get_ranks,
    get_ready_matches,
    get_summary,
    play_all,
)


def force_reset(match):
    return B_WINS if match.label == "grand_final" else favour_top_seed(match)


def test_everyone_but_the_champion_has_two_losses_at_every_size():
    generator = random.Random(2)
    for competitor_count in range(2, 513):
        matches = create_matches("double_elim", competitor_count)
        played = play_all(matches, lambda _: generator.choice([A_WINS, B_WINS]))
        summary = get_summary("double_elim", competitor_count, played)
        champion, *others = summary.standings
        ranks = [row.rank for row in summary.standings]

        assert champion.losses <= 1
        assert {row.losses for row in others} == {2}
        assert ranks == [ranks.index(rank) + 1 for rank in ranks]
        assert summary.is_finished


def test_placings_of_eight():
    matches = play_all(create_matches("double_elim", 8))

    assert get_ranks(get_summary("double_elim", 8, matches)) == [1, 2, 3, 4, 5, 5, 7, 7]


def test_reset_is_void_when_the_winners_finalist_wins():
    assert play_all(create_matches("double_elim", 4))[-1].status == "void"


def test_reset_decides_the_champion_when_the_losers_finalist_wins():
    matches = play_all(create_matches("double_elim", 4), force_reset)

    assert (matches[-1].side_a, matches[-1].side_b) == (1, 2)
    assert get_ranks(get_summary("double_elim", 4, matches)) == [1, 2, 3, 4]


def test_grand_final_decides_the_champion_without_a_reset():
    matches = play_all(create_matches("double_elim", 4, has_reset=False), force_reset)

    assert get_ranks(get_summary("double_elim", 4, matches)) == [2, 1, 3, 4]


def test_corrected_grand_final_clears_the_reset():
    matches = play_all(create_matches("double_elim", 4), force_reset)

    reset = enter_results(matches, {matches[-2].number: A_WINS})[-1]

    assert (reset.status, reset.result) == ("void", None)


def test_disqualified_competitor_forfeits_in_the_losers_bracket_too():
    matches = derive_matches(create_matches("double_elim", 8), {1})

    played = play_all(matches, inactive_ids={1})

    assert [
        (match.section, match.result.is_automatic) for match in played if 1 in match.competitor_ids
    ] == [("winners", True), ("losers", True)]


@pytest.mark.parametrize(
    ("competitor_count", "last_round_without_rematch"), [(8, 2), (16, 3), (64, 6), (512, 8)]
)
def test_early_losers_rounds_have_no_rematch(competitor_count, last_round_without_rematch):
    generator = random.Random(3)
    for _ in range(20):
        matches = create_matches("double_elim", competitor_count)
        played = play_all(matches, lambda _: generator.choice([A_WINS, B_WINS]))
        pairs = [
            frozenset(match.competitor_ids)
            for match in played
            if match.section == "winners"
            or (match.section == "losers" and match.round <= last_round_without_rematch)
        ]

        assert len(pairs) == len(set(pairs))


@pytest.mark.parametrize("seed", range(200))
def test_following_destinations_alone_plays_the_same_matches_as_derivation(seed):
    generator = random.Random(seed)
    competitor_count = generator.randint(3, 20)
    inactive_ids = set(generator.sample(range(1, competitor_count + 1), generator.randint(0, 2)))
    matches = derive_matches(create_matches("double_elim", competitor_count), inactive_ids)
    destinations = get_destinations(matches, inactive_ids)
    offline_sides = {match.number: {"A": match.side_a, "B": match.side_b} for match in matches}

    while ready_matches := get_ready_matches(matches):
        match = ready_matches[0]
        assert offline_sides[match.number] == {"A": match.side_a, "B": match.side_b}

        result = generator.choice([A_WINS, B_WINS])
        matches = enter_results(matches, {match.number: result}, inactive_ids)
        outputs = get_winner_and_loser(matches[match.number - 1])
        for kind, competitor_id in zip(("winner", "loser"), outputs, strict=True):
            destination = destinations.get(Source(kind, match.number))
            if destination and destination.if_winner in (None, result.winner):
                offline_sides[destination.match_number][destination.side] = competitor_id


def test_destination_still_skips_a_bye_after_the_loser_has_passed_through_it():
    matches = create_matches("double_elim", 5)

    assert get_destinations(enter_results(matches, {2: A_WINS}), set()) == get_destinations(
        matches, set()
    )
