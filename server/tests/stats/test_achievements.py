from tests.support.factories import create_entry, create_event, create_guest_entries
from tests.support.stats import confirm_result, generate_duel, play_duel


def get_achievements(client):
    return client.get("/account/achievements").json


def list_earned_codes(client):
    return [badge["code"] for badge in get_achievements(client)["badges"] if badge["earnedAt"]]


def select_title(client, title_code):
    return client.put("/account/title", {"titleCode": title_code})


def test_champion_earns_the_first_player_badges(organizer, player, opponent):
    play_duel(organizer, player, opponent)

    assert list_earned_codes(player) == [
        "joined_1",
        "matches_won_1",
        "podiums_1",
        "championships_1",
    ]


def test_organizer_earns_the_first_host_badge(organizer, player, opponent):
    play_duel(organizer, player, opponent)

    assert list_earned_codes(organizer) == ["hosted_1"]


def test_unfinished_event_counts_for_nothing(organizer, player, opponent):
    generate_duel(organizer, player, opponent)

    assert set(get_achievements(player)["counters"].values()) == {0}


def test_guests_are_not_counted(organizer, player):
    event = create_event(organizer)
    create_entry(event, player)
    create_guest_entries(event, 1)
    (match,) = organizer.post(f"/events/{event.id}/bracket", {}).json["matches"]
    confirm_result(organizer, match, scoreA=1, scoreB=0)

    assert get_achievements(organizer)["counters"]["participantsHosted"] == 1


def test_locked_badge_shows_progress(organizer, player, opponent):
    play_duel(organizer, player, opponent)

    badge = next(item for item in get_achievements(player)["badges"] if item["code"] == "joined_10")

    assert (badge["progress"], badge["target"], badge["earnedAt"]) == (1, 10, None)


def test_each_badge_is_announced_once(organizer, player, opponent):
    play_duel(organizer, player, opponent)
    play_duel(organizer, player, opponent)

    notifications = organizer.get("/notifications").json["items"]

    assert [item["parameters"] for item in notifications] == [{"code": "hosted_1"}]


def test_earned_title_appears_on_the_profile(organizer, player, opponent):
    play_duel(organizer, player, opponent)

    select_title(player, "championships_1")

    assert opponent.get(f"/users/{player.id}").json["titleCode"] == "championships_1"


def test_unearned_title_is_refused(player):
    assert select_title(player, "championships_1").json["code"] == "title_not_earned"


def test_correction_moves_the_title_to_the_new_champion(organizer, player, opponent):
    _, match = play_duel(organizer, player, opponent)
    select_title(player, "championships_1")

    confirm_result(organizer, match, scoreA=0, scoreB=2)

    assert player.get("/account").json["titleCode"] is None
    assert "championships_1" in list_earned_codes(opponent)
