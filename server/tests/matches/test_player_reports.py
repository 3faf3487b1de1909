import pytest

from roundcall.entries.models import EntryStatus
from roundcall.notifications.models import NotificationKind
from tests.support.entries import get_error, list_notification_kinds, set_status
from tests.support.factories import create_guest_entries
from tests.support.matches import Tournament, get_expectation


@pytest.fixture
def opponent(create_user):
    return create_user("Opponent")


@pytest.fixture
def tournament(organizer, player, opponent):
    return Tournament(
        organizer, 2, players=[player, opponent], allows_player_reports=True
    ).generate()


@pytest.fixture
def report_path(tournament, player):
    """The path of a match whose side A has reported 2-1."""
    return f"/matches/{report_score(tournament, player, 2, 1).json['id']}/report"


def report_score(tournament, client, score_a, score_b):
    match = tournament.get_match(1)
    body = {**get_expectation(match), "scoreA": score_a, "scoreB": score_b}
    return client.put(f"/matches/{match['id']}/report", body)


def test_unconfirmed_score_is_no_result(tournament, report_path):
    match = tournament.get_match(1)

    assert match["report"] == {"side": "A", "scoreA": 2, "scoreB": 1, "isDisputed": False}
    assert (match["status"], match["version"]) == ("scheduled", 0)


def test_report_notifies_the_opponent(opponent, report_path):
    assert list_notification_kinds(opponent) == [NotificationKind.SCORE_REPORTED]


def test_opponent_confirms_the_score(opponent, report_path):
    match = opponent.post(f"{report_path}/confirm", {"scoreA": 2, "scoreB": 1}).json

    assert (match["winner"], match["report"]) == ("A", None)


def test_reporter_cannot_confirm_its_own_score(player, report_path):
    response = player.post(f"{report_path}/confirm", {"scoreA": 2, "scoreB": 1})

    assert get_error(response) == (409, "report_changed")


def test_confirmation_of_a_replaced_score_is_refused(tournament, player, opponent, report_path):
    report_score(tournament, player, 2, 0)

    response = opponent.post(f"{report_path}/confirm", {"scoreA": 2, "scoreB": 1})

    assert get_error(response) == (409, "report_changed")


def test_equal_reports_make_the_result(tournament, opponent, report_path):
    assert report_score(tournament, opponent, 2, 1).json["winner"] == "A"


def test_different_reports_make_a_dispute(tournament, opponent, report_path):
    assert report_score(tournament, opponent, 1, 2).json["report"]["isDisputed"]


def test_dispute_reaches_the_organizer(tournament, organizer, opponent, report_path):
    opponent.post(f"{report_path}/dispute")

    assert len(tournament.list_matches("state=disputed")) == 1
    assert list_notification_kinds(organizer) == [NotificationKind.SCORE_DISPUTED]


def test_disputed_score_cannot_be_reported_again(tournament, player, opponent, report_path):
    opponent.post(f"{report_path}/dispute")

    assert get_error(report_score(tournament, player, 2, 0)) == (409, "report_disputed")


def test_organizers_result_settles_a_dispute(tournament, opponent, report_path):
    opponent.post(f"{report_path}/dispute")

    assert tournament.save_score(1, 0, 2).json["report"] is None


def test_player_cannot_change_a_result(tournament, player):
    tournament.save_score(1, 0, 2)

    assert get_error(report_score(tournament, player, 2, 0)) == (409, "match_finished")


def test_outsider_cannot_report(tournament, outsider):
    assert report_score(tournament, outsider, 2, 0).status_code == 403


def test_reporting_is_off_by_default(organizer, player):
    tournament = Tournament(organizer, 2, players=[player]).generate()

    assert report_score(tournament, player, 2, 0).status_code == 403


def test_loser_who_withdraws_before_confirming_is_not_replaced(organizer, player, opponent):
    tournament = Tournament(
        organizer, 2, players=[player, opponent], max_participants=2, allows_player_reports=True
    ).generate()
    create_guest_entries(tournament.event, 1, status=EntryStatus.WAITLISTED)
    report_score(tournament, player, 2, 0)

    set_status(opponent, tournament.entry_ids[1], "withdrawn")

    assert tournament.get_match(1)["forfeitSide"] == "B"
