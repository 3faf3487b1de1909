from datetime import UTC, datetime, timedelta

import pytest

from roundcall.core.clock import get_current_time
from roundcall.core.translations import Language
from roundcall.notifications.models import NotificationKind
from roundcall.notifications.operations.creation import create_notifications
from roundcall.notifications.operations.emails import RETRY_DELAY, format_email, send_due_emails
from roundcall.notifications.policies import EMAILED_KINDS
from tests.support.factories import create_event
from tests.support.mail import REFUSED_ADDRESS
from tests.support.network import find_free_port
from tests.support.notifications import run_in_two_workers

PROMOTED = NotificationKind.ENTRY_PROMOTED


@pytest.fixture
def event(organizer):
    return create_event(
        organizer,
        title="Cup {final}",
        start_at=datetime(2040, 3, 7, 10, 0, tzinfo=UTC),
        time_zone="Asia/Tokyo",
        is_onsite=True,
        venue="Pixel Hall",
    )


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("kind", sorted(EMAILED_KINDS))
def test_every_email_names_its_event(event, kind, language):
    subject, body = format_email(kind, event, language)

    assert event.title in subject
    assert event.title in body


def test_uses_the_language_of_the_recipient(create_user, event, sent_emails):
    user = create_user(language=Language.JAPANESE)
    create_notifications([user.id], NotificationKind.EVENT_CANCELLED, event)

    send_due_emails()

    assert [email["Subject"] for email in sent_emails] == ["中止のお知らせ: Cup {final}"]


def test_gives_the_local_start_the_venue_and_the_link(player, event, sent_emails):
    create_notifications([player.id], NotificationKind.EVENT_RESCHEDULED, event)

    send_due_emails()

    assert sent_emails[0].get_content().splitlines()[2:5] == [
        "Starts: Wed 07 Mar 2040, 19:00 (Asia/Tokyo)",
        "Place: Pixel Hall",
        f"https://roundcall.example/e/{event.id}",
    ]


def test_other_kinds_are_not_emailed(player, event, sent_emails):
    create_notifications([player.id], NotificationKind.MATCH_LIVE, event)

    send_due_emails()

    assert sent_emails == []


def test_two_workers_send_each_email_once(app, create_user, event, sent_emails):
    users = [create_user() for _ in range(8)]
    create_notifications([user.id for user in users], PROMOTED, event)

    run_in_two_workers(app, send_due_emails)

    assert sorted(email["To"] for email in sent_emails) == sorted(user.user.email for user in users)


def test_muting_stops_an_email_that_is_already_queued(player, event, sent_emails):
    create_notifications([player.id], PROMOTED, event)
    player.patch("/account", {"mutedNotificationCategories": ["entries"]})

    send_due_emails()

    assert sent_emails == []


def test_retries_after_the_smtp_server_returns(
    app, player, event, sent_emails, monkeypatch, set_time
):
    create_notifications([player.id], PROMOTED, event)
    with monkeypatch.context() as outage:
        outage.setattr(app.extensions["mail"], "port", find_free_port())
        send_due_emails()
    set_time(get_current_time() + RETRY_DELAY)

    send_due_emails()

    assert len(sent_emails) == 1


def test_a_refused_address_does_not_block_the_queue(create_user, player, event, sent_emails):
    create_notifications([create_user(email=REFUSED_ADDRESS).id], PROMOTED, event)
    create_notifications([player.id], PROMOTED, event)

    send_due_emails()

    assert [email["To"] for email in sent_emails] == [player.user.email]


def test_an_email_expires_after_three_days(player, event, sent_emails, set_time):
    create_notifications([player.id], PROMOTED, event)
    set_time(get_current_time() + timedelta(days=3, seconds=1))

    send_due_emails()

    assert sent_emails == []
