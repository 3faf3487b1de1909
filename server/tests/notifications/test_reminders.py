from datetime import timedelta

import pytest

from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.entries.models import EntryStatus
from roundcall.events.models import EventStatus
from roundcall.notifications.operations.reminders import send_due_reminders
from tests.support.factories import create_entry, create_event, create_guest_entries
from tests.support.notifications import list_inbox, run_in_two_workers

DAY = timedelta(hours=24)
HALF_HOUR = timedelta(minutes=30)
SECOND = timedelta(seconds=1)


@pytest.fixture
def event(organizer):
    return create_event(organizer)


@pytest.fixture
def entry(event, player):
    return create_entry(event, player)


@pytest.fixture
def run_worker_at(set_time):
    def run_worker(timestamp):
        set_time(timestamp)
        send_due_reminders()

    return run_worker


def list_reminder_minutes(user):
    return [item["parameters"]["minutesBefore"] for item in reversed(list_inbox(user))]


@pytest.mark.parametrize(
    ("time_to_start", "expected_minutes"),
    [(DAY + SECOND, []), (DAY, [1440]), (HALF_HOUR + SECOND, [1440]), (HALF_HOUR, [30])],
)
def test_a_reminder_is_due_from_its_offset(
    event, entry, player, run_worker_at, time_to_start, expected_minutes
):
    run_worker_at(event.start_at - time_to_start)

    assert list_reminder_minutes(player) == expected_minutes


def test_each_reminder_is_sent_once(event, entry, player, run_worker_at):
    for time_to_start in (DAY, DAY - SECOND, HALF_HOUR, HALF_HOUR - SECOND):
        run_worker_at(event.start_at - time_to_start)

    assert list_reminder_minutes(player) == [1440, 30]


def test_a_worker_that_was_down_sends_only_the_latest_reminder(event, entry, player, run_worker_at):
    run_worker_at(event.start_at - timedelta(minutes=5))

    assert list_reminder_minutes(player) == [30]


def test_no_reminder_is_sent_after_the_start(event, entry, player, run_worker_at):
    run_worker_at(event.start_at)

    assert list_inbox(player) == []


def test_two_workers_send_one_reminder_per_event(app, organizer, player):
    for _ in range(10):
        create_entry(create_event(organizer, start_at=get_current_time() + HALF_HOUR), player)

    run_in_two_workers(app, send_due_reminders)

    assert list_reminder_minutes(player) == [30] * 10


def test_a_moved_start_moves_the_reminder(event, entry, player, run_worker_at):
    original_start_at = event.start_at
    run_worker_at(original_start_at - DAY)
    event.start_at += timedelta(hours=2)
    db.session.commit()

    run_worker_at(original_start_at - HALF_HOUR)
    assert 30 not in list_reminder_minutes(player)

    run_worker_at(event.start_at - HALF_HOUR)
    assert list_reminder_minutes(player).count(30) == 1


@pytest.mark.parametrize("status", sorted(set(EntryStatus) - {EntryStatus.APPROVED}))
def test_only_approved_entries_are_reminded(event, player, run_worker_at, status):
    create_entry(event, player, status=status)

    run_worker_at(event.start_at - HALF_HOUR)

    assert list_inbox(player) == []


def test_a_cancelled_event_has_no_reminder(event, entry, player, run_worker_at):
    event.status = EventStatus.CANCELLED
    db.session.commit()

    run_worker_at(event.start_at - HALF_HOUR)

    assert list_inbox(player) == []


def test_the_toggle_turns_reminders_off(event, create_user, run_worker_at):
    user = create_user(muted_notification_categories=["reminders"])
    create_entry(event, user)

    run_worker_at(event.start_at - HALF_HOUR)

    assert list_inbox(user) == []


def test_the_socket_message_goes_to_users_only(
    event, entry, player, run_worker_at, get_published_messages
):
    create_guest_entries(event, 2)

    run_worker_at(event.start_at - HALF_HOUR)

    assert [message.rooms for message in get_published_messages("reminder")] == [
        [f"user:{player.id}"]
    ]
