from datetime import timedelta
from uuid import uuid4

import pytest

from roundcall.core.clock import get_current_time
from roundcall.core.transactions import open_transaction
from roundcall.notifications.models import NotificationKind
from roundcall.notifications.operations.creation import create_notifications
from roundcall.notifications.operations.erasure import erase_user_data
from roundcall.notifications.operations.inbox import (
    delete_expired_notifications,
    mark_thread_notification_read,
)
from roundcall.notifications.policies import CATEGORIES_BY_KIND
from tests.support.factories import create_event
from tests.support.notifications import list_inbox

APPROVED = NotificationKind.ENTRY_APPROVED


@pytest.fixture
def event(organizer):
    return create_event(organizer)


def get_unread_count(user):
    return user.get("/notifications/unread-count").json["unreadCount"]


def test_every_kind_has_a_toggle():
    assert set(CATEGORIES_BY_KIND) == set(NotificationKind)


def test_lists_newest_first_with_the_event(player, event):
    create_notifications([player.id], APPROVED, event)
    create_notifications([player.id], NotificationKind.MATCH_LIVE, event, {"station": "4"})

    newest, oldest = list_inbox(player)

    assert (newest["kind"], newest["parameters"]) == ("match_live", {"station": "4"})
    assert (oldest["kind"], oldest["event"]["title"]) == ("entry_approved", event.title)


def test_a_notification_needs_no_event(player):
    create_notifications([player.id], NotificationKind.ACHIEVEMENT_EARNED, None)

    assert list_inbox(player)[0]["event"] is None


def test_skips_guests_and_repeated_ids(player, event):
    create_notifications([player.id, None, player.id], APPROVED, event)

    assert len(list_inbox(player)) == 1


def test_an_inbox_is_private(player, outsider, event):
    create_notifications([player.id], APPROVED, event)

    assert list_inbox(outsider) == []


def test_a_muted_category_reaches_neither_inbox_nor_socket(
    create_user, event, get_published_messages
):
    user = create_user(muted_notification_categories=["entries"])

    create_notifications([user.id], APPROVED, event)

    assert list_inbox(user) == []
    assert get_published_messages() == []


def test_muting_one_category_leaves_the_others(create_user, event):
    user = create_user(muted_notification_categories=["matches"])

    create_notifications([user.id], APPROVED, event)

    assert get_unread_count(user) == 1


def test_the_socket_message_equals_the_inbox_item(player, event, get_published_messages):
    create_notifications([player.id], APPROVED, event)

    assert get_published_messages() == [
        ([f"user:{player.id}"], "notification:new", list_inbox(player)[0])
    ]


def test_a_rolled_back_notification_is_not_published(player, event, get_published_messages):
    @open_transaction()
    def fail_after_notifying():
        create_notifications([player.id], APPROVED, event)
        raise RuntimeError("Simulated failure")

    with pytest.raises(RuntimeError):
        fail_after_notifying()

    assert get_published_messages() == []


def test_a_thread_keeps_only_its_latest_notification(player, event):
    for thread_id in ("first", "second", "first"):
        create_notifications(
            [player.id], NotificationKind.MESSAGE_RECEIVED, event, {"threadId": thread_id}
        )

    assert [item["parameters"]["threadId"] for item in list_inbox(player)] == ["first", "second"]


def test_marks_the_selected_notifications_read(player, event):
    create_notifications([player.id], APPROVED, event)
    create_notifications([player.id], NotificationKind.EVENT_CANCELLED, event)

    player.post("/notifications/read", {"ids": [list_inbox(player)[0]["id"]]})

    assert [item["readAt"] is not None for item in list_inbox(player)] == [True, False]


def test_marks_all_notifications_read_without_ids(player, event):
    create_notifications([player.id], APPROVED, event)
    create_notifications([player.id], NotificationKind.EVENT_CANCELLED, event)

    player.post("/notifications/read", {})

    assert get_unread_count(player) == 0


def test_reading_a_thread_marks_only_its_notification(player, event):
    thread_ids = [uuid4(), uuid4()]
    for thread_id in thread_ids:
        create_notifications(
            [player.id], NotificationKind.MESSAGE_RECEIVED, event, {"threadId": str(thread_id)}
        )

    mark_thread_notification_read(player.id, thread_ids[1])

    assert [item["readAt"] is not None for item in list_inbox(player)] == [True, False]


def test_tells_other_devices_only_when_something_became_read(player, event, get_published_messages):
    create_notifications([player.id], APPROVED, event)

    player.post("/notifications/read", {})
    player.post("/notifications/read", {})

    assert len(get_published_messages("notification:read")) == 1


def test_cannot_mark_the_notification_of_another_user(player, outsider, event):
    create_notifications([player.id], APPROVED, event)

    outsider.post("/notifications/read", {"ids": [list_inbox(player)[0]["id"]]})

    assert get_unread_count(player) == 1


@pytest.mark.parametrize(("age_in_days", "expected_count"), [(89, 1), (91, 0)])
def test_notifications_expire_after_90_days(player, event, set_time, age_in_days, expected_count):
    create_notifications([player.id], APPROVED, event)
    current_time = get_current_time()
    set_time(current_time + timedelta(days=age_in_days))

    delete_expired_notifications()

    set_time(current_time)
    assert len(list_inbox(player)) == expected_count


def test_erasure_empties_only_that_inbox(player, outsider, event):
    create_notifications([player.id, outsider.id], APPROVED, event)

    with open_transaction():
        erase_user_data(player.id)

    assert (get_unread_count(player), get_unread_count(outsider)) == (0, 1)
