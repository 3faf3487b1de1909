from datetime import UTC, datetime

import pytest

from roundcall.entries.models import EntryStatus
from roundcall.events.models import EventStatus
from tests.support.factories import create_entry, create_event


def get_calendar(user, **query):
    return user.get("/account/calendar", query_string=query).json


def list_titles(page):
    return [item["title"] for item in page["items"]]


@pytest.fixture
def three_events(organizer, player):
    """Each event lasts from 22:00 to 02:00."""
    for title, month, day in [("April", 4, 1), ("February", 2, 29), ("January", 1, 15)]:
        start_at = datetime(2040, month, day, 22, tzinfo=UTC)
        create_entry(create_event(organizer, title=title, start_at=start_at), player)


def test_lists_open_entries_with_their_status(organizer, player):
    for status in EntryStatus:
        create_entry(create_event(organizer), player, status=status)

    statuses = [item["myEntry"]["status"] for item in get_calendar(player)["items"]]

    assert sorted(statuses) == ["approved", "pending", "waitlisted"]


@pytest.mark.parametrize("columns", [{"status": EventStatus.CANCELLED}, {"is_deleted": True}])
def test_omits_cancelled_and_deleted_events(organizer, player, columns):
    create_entry(create_event(organizer, **columns), player)

    assert get_calendar(player)["items"] == []


def test_omits_the_events_of_other_users(three_events, outsider):
    assert get_calendar(outsider)["items"] == []


def test_a_range_includes_an_event_that_started_before_it(three_events, player):
    page = get_calendar(player, minEndAt="2040-03-01T00:00:00Z", maxStartAt="2040-03-31T23:59:59Z")

    assert list_titles(page) == ["February"]


def test_pages_by_start_time(three_events, player):
    first_page = get_calendar(player, limit=2)
    second_page = get_calendar(player, limit=2, cursor=first_page["nextCursor"])

    assert list_titles(first_page) + list_titles(second_page) == ["January", "February", "April"]
