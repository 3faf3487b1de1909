import pytest
from sqlalchemy import select

from roundcall.core.database import db
from roundcall.notifications.models import Notification
from tests.support.messages import create_direct_thread, create_team_thread, send_message


@pytest.fixture
def thread(organizer, player):
    return create_direct_thread(organizer, player)


def get_unread_count(client):
    return client.get("/threads/unread-count").json["unreadCount"]


def mark_read(client, thread, sequence):
    client.put(f"/threads/{thread['id']}/read-mark", {"sequence": sequence})


def list_unread_notification_ids(client):
    statement = select(Notification.id).filter_by(user_id=client.id, read_at=None)
    return db.session.scalars(statement).all()


def test_messages_are_unread_for_the_recipient_only(organizer, player, thread):
    send_message(player, thread)
    send_message(player, thread)

    assert organizer.get("/threads").json["items"][0]["unreadCount"] == 2
    assert get_unread_count(player) == 0


def test_total_sums_all_threads(organizer, player, outsider, thread):
    send_message(player, thread)
    send_message(outsider, create_direct_thread(organizer, outsider))

    assert get_unread_count(organizer) == 2


def test_read_mark_does_not_move_back(organizer, player, thread):
    for _ in range(3):
        send_message(player, thread)

    mark_read(organizer, thread, 2)
    mark_read(organizer, thread, 1)

    assert get_unread_count(organizer) == 1


def test_read_mark_does_not_cover_future_messages(organizer, player, thread):
    mark_read(organizer, thread, 100)

    send_message(player, thread)

    assert get_unread_count(organizer) == 1


def test_several_unread_messages_notify_once(organizer, player, thread, get_published_messages):
    for _ in range(3):
        send_message(player, thread)

    (notification,) = get_published_messages("notification:new")
    assert notification.rooms == [f"user:{organizer.id}"]
    assert notification.payload["parameters"] == {"threadId": thread["id"], "isRoom": False}


def test_reading_the_thread_reads_its_notification(organizer, player, thread):
    send_message(player, thread)

    mark_read(organizer, thread, 1)

    assert list_unread_notification_ids(organizer) == []


def test_message_after_a_read_mark_notifies_again(organizer, player, thread):
    send_message(player, thread)
    mark_read(organizer, thread, 1)

    send_message(player, thread)

    assert len(list_unread_notification_ids(organizer)) == 1


def test_muted_sender_neither_counts_nor_notifies(organizer, player, thread):
    organizer.put(f"/mutes/{player.id}")

    send_message(player, thread)

    assert get_unread_count(organizer) == 0
    assert list_unread_notification_ids(organizer) == []


def test_mute_does_not_affect_other_members(organizer, player, create_user):
    muting_member, other_member = create_user(), create_user()
    thread = create_team_thread(organizer, [player, muting_member, other_member])
    muting_member.put(f"/mutes/{player.id}")

    send_message(player, thread)

    assert get_unread_count(other_member) == 1
    assert len(list_unread_notification_ids(other_member)) == 1


def test_muting_twice_lists_the_user_once(organizer, player):
    organizer.put(f"/mutes/{player.id}")
    organizer.put(f"/mutes/{player.id}")

    assert [user["displayName"] for user in organizer.get("/mutes").json["items"]] == ["Player"]


def test_unmuting_restores_the_unread_count(organizer, player, thread):
    organizer.put(f"/mutes/{player.id}")
    send_message(player, thread)

    organizer.delete(f"/mutes/{player.id}")

    assert get_unread_count(organizer) == 1


def test_user_cannot_mute_themselves(player):
    assert player.put(f"/mutes/{player.id}").status_code == 404


def test_unread_message_of_a_muted_sender_does_not_suppress_a_notification(
    organizer, player, create_user
):
    muted_member, other_member = create_user(), create_user()
    thread = create_team_thread(organizer, [player, muted_member, other_member])
    player.put(f"/mutes/{muted_member.id}")
    send_message(muted_member, thread)

    send_message(other_member, thread)

    assert len(list_unread_notification_ids(player)) == 1
