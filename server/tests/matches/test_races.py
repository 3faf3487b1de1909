from functools import partial

from roundcall.events.models import EventStatus
from roundcall.notifications.models import NotificationKind
from tests.support.concurrency import run_concurrently
from tests.support.entries import list_notification_kinds
from tests.support.matches import Tournament, save_result


def save_results_concurrently(organizer, results):
    return run_concurrently(
        [
            partial(save_result, organizer, match, scoreA=score_a, scoreB=score_b)
            for match, score_a, score_b in results
        ]
    )


def test_two_scores_on_one_version_give_one_success_whose_winner_advances(organizer):
    tournament = Tournament(organizer, 4).generate()
    match = tournament.get_match(1)

    responses = save_results_concurrently(organizer, [(match, 2, 0), (match, 0, 2)])

    saved, refused = sorted(responses, key=lambda response: response.status_code)
    assert (saved.status_code, refused.status_code) == (200, 409)
    assert tournament.get_match(3)["sideA"] == match[f"side{saved.json['winner']}"]


def test_simultaneous_semi_finals_both_advance(organizer):
    tournament = Tournament(organizer, 4).generate()
    semi_finals = tournament.list_matches("state=ready")

    save_results_concurrently(organizer, [(match, 2, 0) for match in semi_finals])

    assert tournament.get_seeds(tournament.get_match(3)) == (1, 2)


def test_simultaneous_results_get_consecutive_revisions(organizer):
    tournament = Tournament(organizer, 32).generate()
    matches = tournament.list_matches("state=ready")

    responses = save_results_concurrently(organizer, [(match, 2, 0) for match in matches])

    assert sorted(response.json["update"]["revision"] for response in responses) == [*range(2, 18)]


def test_simultaneous_generations_leave_one_bracket(organizer):
    tournament = Tournament(organizer, 16)

    responses = run_concurrently([tournament.request_generation] * 4)

    bracket = tournament.get_bracket()
    assert {response.status_code for response in responses} == {200}
    assert (len(bracket["groups"]), len(bracket["matches"])) == (1, 15)
    assert [competitor["entryId"] for competitor in bracket["competitors"]] == tournament.entry_ids


def test_last_two_results_complete_the_event_once(organizer, get_published_messages):
    tournament = Tournament(organizer, 4, "league")
    tournament.split_groups(2)
    matches = tournament.generate().list_matches("state=ready")
    message_count = len(get_published_messages("event:updated"))

    save_results_concurrently(organizer, [(match, 2, 0) for match in matches])

    assert tournament.event.status == EventStatus.COMPLETED
    assert len(get_published_messages("event:updated")) == message_count + 1


def test_last_two_results_award_each_achievement_once(organizer):
    tournament = Tournament(organizer, 4, "league")
    tournament.split_groups(2)
    matches = tournament.generate().list_matches("state=ready")

    save_results_concurrently(organizer, [(match, 2, 0) for match in matches])

    assert list_notification_kinds(organizer) == [NotificationKind.ACHIEVEMENT_EARNED]


def test_simultaneous_requests_pair_one_swiss_round(organizer):
    tournament = Tournament(organizer, 8, "swiss").generate().play_all()

    responses = run_concurrently([partial(organizer.post, f"{tournament.path}/rounds")] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]
