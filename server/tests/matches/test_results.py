import pytest

from roundcall.events.models import EventStatus
from roundcall.matches.schemas.responses import SavedMatchSchema
from tests.support.entries import get_error
from tests.support.matches import Tournament, get_expectation, save_result


@pytest.fixture
def tournament(organizer):
    return Tournament(organizer, 4).generate()


def test_result_advances_the_winner(tournament):
    response = tournament.save_score(1, 0, 2)

    assert SavedMatchSchema().validate(response.json) == {}
    assert (response.json["winner"], response.json["status"]) == ("B", "done")
    assert tournament.get_seeds(tournament.get_match(3)) == (4, None)


def test_arriving_side_does_not_raise_the_version(tournament):
    tournament.save_score(1, 2, 0)

    assert [match["version"] for match in tournament.get_bracket()["matches"]] == [1, 0, 0]


def test_last_result_completes_the_event_with_placings(tournament):
    tournament.play_all()

    assert tournament.event.status == EventStatus.COMPLETED
    assert tournament.get_placings() == [1, 2, 3, 3]


def test_repeated_result_succeeds_and_changes_nothing(organizer, tournament):
    match = tournament.get_match(1)
    save_result(organizer, match, scoreA=2, scoreB=1)
    bracket = tournament.get_bracket()

    response = save_result(organizer, match, scoreA=2, scoreB=1)

    assert (response.status_code, response.json["update"]) == (200, None)
    assert tournament.get_bracket() == bracket


def test_other_result_on_a_stale_version_returns_the_stored_one_and_its_author(
    organizer, create_user
):
    co_organizer = create_user("Co-organizer")
    tournament = Tournament(organizer, 4, co_organizers=[co_organizer]).generate()
    match = tournament.get_match(1)
    save_result(co_organizer, match, scoreA=2, scoreB=1)

    response = save_result(organizer, match, scoreA=0, scoreB=2)

    assert get_error(response) == (409, "version_conflict")
    assert response.json["match"] == tournament.get_match(1)
    assert response.json["author"]["displayName"] == "Co-organizer"


def test_result_for_other_sides_is_a_conflict(organizer, tournament):
    tournament.save_score(1, 2, 0)
    tournament.save_score(2, 2, 0)
    final = tournament.get_match(3)
    tournament.save_score(1, 0, 2)

    assert get_error(save_result(organizer, final, scoreA=2, scoreB=0)) == (409, "version_conflict")


def test_queue_built_from_one_snapshot_replays_without_conflict(organizer):
    tournament = Tournament(organizer, 13, "double_elim").generate()
    tournament.set_competitor_status(6, "disqualified")
    matches = {match["id"]: match for match in tournament.get_bracket()["matches"]}
    queue = []
    for match in matches.values():
        if match["status"] == "scheduled" and match["sideA"] and match["sideB"]:
            queue.append(match)
            for destination, side in ((match["winnerTo"], "sideB"), (match["loserTo"], "sideA")):
                if destination:
                    matches[destination["matchId"]][f"side{destination['side']}"] = match[side]

    responses = [
        save_result(organizer, match, scoreA=1, scoreB=2, clearMatchIds=[]) for match in queue
    ]

    assert {response.status_code for response in responses} == {200}
    assert queue[-1]["label"] == "grand_final_reset"
    assert tournament.event.status == EventStatus.COMPLETED


def test_undecided_match_takes_no_result(tournament):
    assert get_error(tournament.save_score(3, 2, 0)) == (409, "match_not_ready")


def test_elimination_match_refuses_a_draw(tournament):
    assert get_error(tournament.save_score(1, 1, 1)) == (422, "draw_not_allowed")


@pytest.mark.parametrize("score", [-1, 1000, 1.7, "2", True, None])
def test_invalid_score_names_its_field(tournament, score):
    response = tournament.save_score(1, score, 0)

    assert (response.status_code, list(response.json["fields"])) == (422, ["scoreA"])


def test_forfeit_refuses_scores(tournament):
    assert tournament.save_score(1, 2, 0, forfeitSide="B").status_code == 422


def test_best_of_three_refuses_an_impossible_score(organizer):
    tournament = Tournament(organizer, 2, best_of=3).generate()

    assert get_error(tournament.save_score(1, 3, 0)) == (422, "impossible_score")


def test_double_forfeit_in_a_semi_final_completes_the_event_by_walkover(organizer, tournament):
    save_result(organizer, tournament.get_match(1), forfeitSide="both")
    tournament.save_score(2, 2, 0)

    assert tournament.get_placings() == [3, 1, 3, 3]


def test_player_cannot_save_a_result(organizer, player):
    tournament = Tournament(organizer, 2, players=[player]).generate()

    assert save_result(player, tournament.get_match(1), scoreA=2, scoreB=0).status_code == 403


def test_cancelled_event_takes_no_result(organizer, tournament):
    organizer.post(f"{tournament.path}/cancel")

    assert get_error(tournament.save_score(1, 2, 0)) == (409, "event_cancelled")


def test_manual_completion_voids_unplayed_matches_and_names_no_champion(organizer, tournament):
    tournament.save_score(1, 2, 0)

    organizer.post(f"{tournament.path}/complete")

    assert [match["status"] for match in tournament.get_bracket()["matches"]] == [
        "done",
        "void",
        "void",
    ]
    assert tournament.get_placings() == [None] * 4


def test_log_lists_each_change_with_its_author_newest_first(organizer, tournament):
    tournament.save_score(1, 2, 0)
    match = tournament.save_score(1, 2, 1).json
    organizer.post(f"/matches/{match['id']}/clear", get_expectation(match))

    items = organizer.get(f"/matches/{match['id']}/log").json["items"]

    assert [(item["action"], item["scoreB"], item["author"]["displayName"]) for item in items] == [
        ("cleared", None, "Organizer"),
        ("changed", 1, "Organizer"),
        ("entered", 0, "Organizer"),
    ]
