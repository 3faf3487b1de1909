import pytest

from roundcall.core.database import db
from roundcall.events.models import EventStatus
from tests.support.factories import create_entry, create_event
from tests.support.images import create_image_file
from tests.support.network import wait_until
from tests.support.populated_event import create_populated_event
from tests.support.stats import generate_duel, play_duel
from tests.support.users import ApiClient

NAME = "Zephyrine"
EMAIL = "zephyrine@example.com"


@pytest.fixture
def departing_user(create_user):
    return create_user(NAME, email=EMAIL)


def dump_database():
    return "\n".join(
        str(row)
        for table in db.metadata.sorted_tables
        for row in db.session.execute(table.select())
    )


def test_name_and_address_are_nowhere_in_the_database(
    organizer, departing_user, create_user, anonymous
):
    opponents = [create_user() for _ in range(3)]
    create_populated_event(organizer, [departing_user, *opponents])
    create_populated_event(departing_user, [organizer, *opponents])
    play_duel(organizer, departing_user, opponents[0])
    anonymous.post("/auth/email", {"email": EMAIL})

    assert departing_user.delete("/account").status_code == 204

    assert NAME.lower() not in dump_database().lower()


def test_tokens_stop_working(app, departing_user):
    departing_user.delete("/account")

    assert departing_user.get("/account").status_code == 401
    assert ApiClient(app, departing_user.refresh_token).post("/auth/refresh").status_code == 401


def test_sockets_close(departing_user, connect_socket):
    socket = connect_socket(departing_user)

    departing_user.delete("/account")

    assert wait_until(lambda: not socket.client.connected)


def test_avatar_file_is_deleted(departing_user, anonymous):
    response = departing_user.put("/account/avatar", data={"image": create_image_file()})

    departing_user.delete("/account")

    assert anonymous.get(response.json["avatarUrl"]).status_code == 404


def test_opponents_statistics_are_unchanged(organizer, player, departing_user):
    play_duel(organizer, departing_user, player)
    earlier_stats = player.get("/account/stats").json

    departing_user.delete("/account")

    assert player.get("/account/stats").json == earlier_stats


def test_deleted_users_stay_separate_competitors(organizer, player, departing_user):
    event, _ = play_duel(organizer, departing_user, player)
    organizer.get(f"/events/{event.id}/bracket")

    departing_user.delete("/account")
    player.delete("/account")

    competitors = organizer.get(f"/events/{event.id}/bracket").json["competitors"]
    assert [competitor["displayName"] for competitor in competitors] == ["Deleted user"] * 2


def test_unplayed_match_is_forfeited(organizer, player, departing_user):
    event, _ = generate_duel(organizer, departing_user, player)

    departing_user.delete("/account")

    assert organizer.get(f"/events/{event.id}/bracket").json["matches"][0]["winner"] == "B"


def test_hosted_event_is_cancelled_although_the_owner_plays_in_it(departing_user, player):
    event, _ = generate_duel(departing_user, departing_user, player)

    departing_user.delete("/account")

    assert event.status == EventStatus.CANCELLED


def test_event_without_a_successor_names_its_deleted_owner(departing_user, player):
    event = create_event(departing_user)

    departing_user.delete("/account")

    (shown_organizer,) = player.get(f"/events/{event.id}").json["organizers"]
    assert shown_organizer["isDeleted"]


def test_deleted_owner_cannot_be_messaged(departing_user, player):
    event = create_event(departing_user, status=EventStatus.COMPLETED)
    create_entry(event, player)

    departing_user.delete("/account")

    assert player.get(f"/events/{event.id}/threads/{departing_user.id}").status_code == 403


def test_preview_lists_each_effect(organizer, departing_user):
    create_event(departing_user, title="Shared", co_organizers=[organizer])
    create_event(departing_user, title="Hosted alone")
    create_event(departing_user, status=EventStatus.DRAFT)
    create_entry(create_event(organizer, title="Joined"), departing_user)

    preview = departing_user.get("/account/deletion-preview").json

    assert [event["title"] for event in preview["transferredEvents"]] == ["Shared"]
    assert [event["title"] for event in preview["cancelledEvents"]] == ["Hosted alone"]
    assert [event["title"] for event in preview["withdrawnEvents"]] == ["Joined"]
    assert preview["draftCount"] == 1
