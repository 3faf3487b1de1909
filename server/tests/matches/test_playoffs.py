import pytest

from tests.support.matches import Tournament, save_result


def create_groups(organizer, entrant_count, event_format, **options):
    tournament = Tournament(organizer, entrant_count, event_format)
    tournament.split_groups(2)
    return tournament.generate(**options)


def play_group(tournament, group_index):
    for match in tournament.get_bracket(group_index)["matches"]:
        if match["status"] != "done":
            tournament.play_match(match)


def get_playoff_seeds(tournament):
    matches = tournament.get_bracket(-1)["matches"]
    return [tournament.get_seeds(match) for match in matches if match["round"] == 1]


@pytest.fixture
def league(organizer):
    """Groups of seeds 1, 4, 5 and 2, 3, 6, which send two each to a playoff."""
    return create_groups(organizer, 6, "league", advanceCount=2)


@pytest.fixture
def tied_league(organizer):
    tournament = Tournament(organizer, 3, "league").generate(advanceCount=2)
    for number in (1, 2, 3):
        tournament.save_score(number, 1, 1)
    return tournament


def resolve_tie(tournament, seeds):
    entry_ids = [tournament.entry_ids[seed - 1] for seed in seeds]
    return tournament.organizer.put(f"{tournament.path}/tie-break", {"entryIds": entry_ids})


def test_league_win_gives_three_points_and_reorders_the_standings(organizer):
    tournament = Tournament(organizer, 4, "league").generate()

    tournament.save_score(1, 1, 2)

    leader = tournament.get_bracket()["standings"][0]
    assert (tournament.get_seed(leader["entryId"]), leader["points"], leader["rank"]) == (4, 3, 1)


def test_finished_group_fills_its_playoff_sides(league):
    play_group(league, 0)

    assert get_playoff_seeds(league) == [(1, None), (None, 4)]


def test_placings_follow_the_playoff_and_then_group_ranks(league):
    assert league.play_all().get_placings() == [1, 2, 3, 3, 5, 5]


def test_groups_without_a_playoff_rank_within_the_group(organizer):
    assert create_groups(organizer, 4, "league").play_all().get_placings() == [1, 1, 2, 2]


@pytest.mark.parametrize(
    ("event_format", "expected_placings"),
    [("single_elim", [1, 2, 3, 3, 5, 5, 5, 5]), ("double_elim", [1, 2, 3, 3, 5, 5, 7, 7])],
)
def test_winners_of_elimination_groups_meet_in_a_final_tree(
    organizer, event_format, expected_placings
):
    tournament = create_groups(organizer, 8, event_format).play_all()

    assert tournament.get_placings() == expected_placings


def test_group_correction_lists_the_playoff_matches_that_it_clears(league):
    league.play_all()
    match = next(
        item for item in league.get_bracket()["matches"] if league.get_seeds(item) == (4, 5)
    )

    response = save_result(league.organizer, match, scoreA=0, scoreB=2)

    playoff_ids = [match["id"] for match in league.get_bracket(-1)["matches"]]
    assert response.json["clearMatchIds"] == playoff_ids[1:]


def test_competitor_disqualified_during_its_group_does_not_qualify(organizer):
    tournament = Tournament(organizer, 4, "league").generate(advanceCount=2)
    for match in tournament.list_matches(f"entryId={tournament.entry_ids[0]}"):
        tournament.play_match(match)
    tournament.set_competitor_status(1, "disqualified")

    play_group(tournament, 0)

    assert get_playoff_seeds(tournament) == [(2, 3)]


def test_competitor_disqualified_after_qualifying_forfeits_in_the_playoff(league):
    play_group(league, 0)
    league.set_competitor_status(1, "disqualified")

    play_group(league, 1)

    assert league.get_match(1, group_index=-1)["forfeitSide"] == "A"


def test_qualification_tie_holds_the_playoff(tied_league):
    assert tied_league.get_bracket()["progress"]["qualificationTie"] == {
        "entryIds": tied_league.entry_ids,
        "slotCount": 2,
    }
    assert get_playoff_seeds(tied_league) == [(None, None)]


def test_organizer_resolves_a_qualification_tie(tied_league):
    bracket = resolve_tie(tied_league, [3, 1, 2]).json

    assert {standing["tieBreak"] for standing in bracket["standings"]} == {"organizer"}
    assert get_playoff_seeds(tied_league) == [(3, 1)]


def test_tie_resolution_must_list_every_tied_competitor(tied_league):
    assert resolve_tie(tied_league, [3, 1, 1]).status_code == 422


def test_withdrawal_of_an_eliminated_competitor_keeps_the_tie_resolved(tied_league):
    resolve_tie(tied_league, [3, 1, 2])

    tied_league.set_competitor_status(2, "withdrawn")

    assert get_playoff_seeds(tied_league) == [(3, 1)]
