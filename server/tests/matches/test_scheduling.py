import pytest

from roundcall.matches.schemas.responses import NextMatchPageSchema
from roundcall.notifications.models import NotificationKind
from tests.support.entries import get_error, list_notification_kinds
from tests.support.matches import Tournament

SCHEDULED_AT = "2030-05-01T18:00:00+00:00"


@pytest.fixture
def tournament(organizer, player):
    return Tournament(organizer, 4, players=[player]).generate()


def send_action(tournament, number, action, body=None):
    return tournament.organizer.post(
        f"/matches/{tournament.get_match(number)['id']}/{action}", body
    )


def list_next_matches(client):
    page = client.get("/account/next-matches").json
    assert NextMatchPageSchema().validate(page) == {}
    return page["items"]


def test_started_match_is_live_at_its_station_with_the_same_version(tournament):
    match = send_action(tournament, 1, "start", {"station": " Stage 2 "}).json

    assert (match["status"], match["station"], match["version"]) == ("live", "Stage 2", 0)


def test_repeated_start_notifies_the_players_once(tournament, player):
    send_action(tournament, 1, "start")
    send_action(tournament, 1, "start")

    assert list_notification_kinds(player) == [NotificationKind.MATCH_LIVE]


def test_undecided_match_cannot_start(tournament):
    assert get_error(send_action(tournament, 3, "start")) == (409, "match_not_ready")


def test_stopped_match_is_ready_again(tournament):
    send_action(tournament, 1, "start", {"station": "1"})

    match = send_action(tournament, 1, "stop").json

    assert (match["status"], match["station"]) == ("scheduled", None)


def test_match_is_scheduled_before_its_sides_are_decided(organizer, tournament):
    path = f"/matches/{tournament.get_match(3)['id']}/schedule"

    assert organizer.put(path, {"scheduledAt": SCHEDULED_AT}).json["scheduledAt"] == SCHEDULED_AT


def test_round_schedule_sets_its_unplayed_matches(organizer, tournament):
    tournament.save_score(1, 2, 0)

    organizer.put(f"{tournament.path}/schedule", {"round": 1, "scheduledAt": SCHEDULED_AT})

    times = [match["scheduledAt"] for match in tournament.get_bracket()["matches"]]
    assert times == [None, SCHEDULED_AT, None]


def test_next_match_names_the_opponent(tournament, player):
    (item,) = list_next_matches(player)

    assert (item["mySide"], item["competitorB"]["displayName"]) == ("A", "Guest 3")


def test_live_match_precedes_an_earlier_round(organizer, player):
    tournament = Tournament(organizer, 4, "league", players=[player]).generate()
    send_action(tournament, 5, "start")

    assert [item["match"]["number"] for item in list_next_matches(player)] == [5]


def test_eliminated_player_has_no_next_match(tournament, player):
    tournament.save_score(1, 0, 2)

    assert list_next_matches(player) == []


@pytest.mark.parametrize("state", ["ready", "done"])
def test_match_list_pages_without_gaps(organizer, state):
    tournament = Tournament(organizer, 3, "league").generate()
    if state == "done":
        tournament.play_all()
    path = f"{tournament.path}/matches?state={state}&limit=2"

    first_page = organizer.get(path).json
    second_page = organizer.get(f"{path}&cursor={first_page['nextCursor']}").json

    items = first_page["items"] + second_page["items"]
    assert sorted(item["match"]["number"] for item in items) == [1, 2, 3]
