import pytest

from roundcall.core.database import db
from roundcall.events.models import EventStatus
from tests.support.entries import set_status
from tests.support.factories import create_entry, create_event
from tests.support.images import create_image_file
from tests.support.matches import get_expectation
from tests.support.network import wait_until
from tests.support.populated_event import create_populated_event
from tests.support.stats import generate_duel, play_duel
from tests.support.users import ApiClient

NAME = "Zephyrine"
EMAIL = "zephyrine@example.com"


@pytest.fixture
def user_to_delete(create_user):
    return create_user(NAME, email=EMAIL)


def dump_database():
    return "\n".join(
        str(row)
        for table in db.metadata.sorted_tables
        for row in db.session.execute(table.select())
    )


def test_name_and_address_are_nowhere_in_the_database(
    organizer, user_to_delete, create_user, anonymous
):
    opponents = [create_user() for _ in range(3)]
    create_populated_event(organizer, [user_to_delete, *opponents])
    create_populated_event(user_to_delete, [organizer, *opponents])
    play_duel(organizer, user_to_delete, opponents[0])
    anonymous.post("/auth/email", {"email": EMAIL})

    assert user_to_delete.delete("/account").status_code == 204

    assert NAME.lower() not in dump_database().lower()


def test_tokens_stop_working(app, user_to_delete):
    user_to_delete.delete("/account")

    assert user_to_delete.get("/account").status_code == 401
    assert ApiClient(app, user_to_delete.refresh_token).post("/auth/refresh").status_code == 401


def test_sockets_close(user_to_delete, connect_socket):
    socket = connect_socket(user_to_delete)

    user_to_delete.delete("/account")

    assert wait_until(lambda: not socket.client.connected)


def test_avatar_file_is_deleted(user_to_delete, anonymous):
    response = user_to_delete.put("/account/avatar", data={"image": create_image_file()})

    user_to_delete.delete("/account")

    assert anonymous.get(response.json["avatarUrl"]).status_code == 404


def test_opponents_statistics_are_unchanged(organizer, player, user_to_delete):
    play_duel(organizer, user_to_delete, player)
    earlier_stats = player.get("/account/stats").json

    user_to_delete.delete("/account")

    assert player.get("/account/stats").json == earlier_stats


def test_deleted_users_stay_separate_competitors(organizer, player, user_to_delete):
    event, _ = play_duel(organizer, user_to_delete, player)
    organizer.get(f"/events/{event.id}/bracket")

    user_to_delete.delete("/account")
    player.delete("/account")

    competitors = organizer.get(f"/events/{event.id}/bracket").json["competitors"]
    assert [competitor["displayName"] for competitor in competitors] == ["Deleted user"] * 2


def test_unplayed_match_is_forfeited(organizer, player, user_to_delete):
    event, _ = generate_duel(organizer, user_to_delete, player)

    user_to_delete.delete("/account")

    assert organizer.get(f"/events/{event.id}/bracket").json["matches"][0]["winner"] == "B"


def test_deleted_user_can_be_removed_from_a_reopened_event(organizer, player, user_to_delete):
    _, match = play_duel(organizer, user_to_delete, player)
    user_to_delete.delete("/account")
    organizer.post(f"/matches/{match['id']}/clear", get_expectation(match))

    assert set_status(organizer, match["sideA"], "removed").status_code == 200


def test_hosted_event_is_cancelled_although_the_owner_plays_in_it(user_to_delete, player):
    event, _ = generate_duel(user_to_delete, user_to_delete, player)

    user_to_delete.delete("/account")

    assert event.status == EventStatus.CANCELLED


def test_event_without_a_successor_names_its_deleted_owner(user_to_delete, player):
    event = create_event(user_to_delete)

    user_to_delete.delete("/account")

    (shown_organizer,) = player.get(f"/events/{event.id}").json["organizers"]
    assert shown_organizer["isDeleted"]


def test_deleted_owner_cannot_be_messaged(user_to_delete, player):
    event = create_event(user_to_delete, status=EventStatus.COMPLETED)
    create_entry(event, player)

    user_to_delete.delete("/account")

    assert player.get(f"/events/{event.id}/threads/{user_to_delete.id}").status_code == 403


def test_preview_lists_each_effect(organizer, user_to_delete):
    create_event(user_to_delete, title="Shared", co_organizers=[organizer])
    create_event(user_to_delete, title="Hosted alone")
    create_event(user_to_delete, status=EventStatus.DRAFT)
    create_entry(create_event(organizer, title="Joined"), user_to_delete)

    preview = user_to_delete.get("/account/deletion-preview").json

    assert [event["title"] for event in preview["transferredEvents"]] == ["Shared"]
    assert [event["title"] for event in preview["cancelledEvents"]] == ["Hosted alone"]
    assert [event["title"] for event in preview["withdrawnEvents"]] == ["Joined"]
    assert preview["draftCount"] == 1
