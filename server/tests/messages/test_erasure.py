from roundcall.messages.operations.erasure import erase_user_data
from tests.support.messages import (
    create_direct_thread,
    create_team_thread,
    list_bodies,
    send_message,
)


def test_erasure_deletes_direct_threads(organizer, player):
    send_message(organizer, create_direct_thread(organizer, player), "Hi Player")

    erase_user_data(player.id)

    assert organizer.get("/threads").json["items"] == []


def test_erasure_keeps_other_members_messages_in_a_room(organizer, player, outsider):
    thread = create_team_thread(organizer, [player, outsider])
    send_message(outsider, thread, "Kept")
    send_message(player, thread, "Erased")

    erase_user_data(player.id)

    assert list_bodies(outsider, thread) == ["Kept"]


def test_erasure_deletes_mutes_of_the_user(organizer, player):
    organizer.put(f"/mutes/{player.id}")

    erase_user_data(player.id)

    assert organizer.get("/mutes").json["items"] == []


def test_thread_shows_the_newest_message_that_remains(organizer, player, outsider):
    thread = create_team_thread(organizer, [player, outsider])
    send_message(outsider, thread, "Kept")
    send_message(player, thread, "Erased")

    erase_user_data(player.id)

    assert outsider.get(f"/threads/{thread['id']}").json["lastMessage"]["body"] == "Kept"
