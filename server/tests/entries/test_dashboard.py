from datetime import UTC, datetime, timedelta

import pytest

from roundcall.core.clock import get_current_time
from roundcall.entries.models import EntryStatus
from roundcall.events.models import EventFormat, EventStatus
from tests.support.entries import apply_as_team, apply_to_event
from tests.support.factories import create_entry, create_event, create_guest_entries


def get_dashboard(organizer, event):
    return organizer.get(f"/events/{event.id}/dashboard").json


def test_counters_leave_out_withdrawn_entries(organizer, player):
    event = create_event(organizer)
    create_entry(event, player, checked_in_at=get_current_time())
    for status in (EntryStatus.PENDING, EntryStatus.REJECTED, EntryStatus.WITHDRAWN):
        create_guest_entries(event, 1, status=status)

    counters = get_dashboard(organizer, event)["counters"]

    assert (counters["applied"], counters["approved"], counters["checkedIn"]) == (3, 1, 1)


def test_trend_accumulates_by_day_in_the_events_time_zone(organizer, create_user, set_time):
    set_time(datetime(2027, 1, 10, 3, tzinfo=UTC))
    event = create_event(organizer, time_zone="Asia/Tokyo")
    for hour in (14, 16):
        create_entry(event, create_user(), created_at=datetime(2027, 1, 8, hour, tzinfo=UTC))

    assert get_dashboard(organizer, event)["trend"][-4:] == [
        {"date": "2027-01-07", "count": 0},
        {"date": "2027-01-08", "count": 1},
        {"date": "2027-01-09", "count": 2},
        {"date": "2027-01-10", "count": 2},
    ]


def test_pending_queue_holds_the_oldest_entries(organizer):
    event = create_event(organizer)
    create_guest_entries(event, 7, status=EntryStatus.PENDING)

    dashboard = get_dashboard(organizer, event)

    assert (dashboard["decidableCount"], dashboard["nextStep"]) == (7, "review_entries")
    assert [entry["displayName"] for entry in dashboard["pendingEntries"]] == [
        f"Guest {number}" for number in range(1, 6)
    ]


def test_pending_queue_lists_each_complete_team_once(organizer, create_user):
    event = create_event(organizer, team_size=2)
    apply_as_team(event, "Owls", [create_user(), create_user()])
    apply_as_team(event, "Foxes", [create_user()])

    entries = get_dashboard(organizer, event)["pendingEntries"]

    assert [entry["teamName"] for entry in entries] == ["Owls"]


@pytest.mark.parametrize(
    ("columns", "start_minutes", "guest_count", "expected_step"),
    [
        ({"status": EventStatus.DRAFT}, 600, 0, "publish"),
        ({}, 600, 4, "invite_players"),
        ({"max_participants": 4}, 600, 4, "generate_matches"),
        ({}, 30, 4, "check_in"),
        ({}, -5, 4, "generate_matches"),
        ({}, -5, 1, "invite_players"),
        ({"format": EventFormat.MEETUP}, -5, 4, "check_in"),
        ({"format": EventFormat.MEETUP}, -45, 4, "view_attendance"),
        ({"status": EventStatus.CANCELLED}, 600, 4, "host_again"),
    ],
)
def test_next_step_follows_the_event(organizer, columns, start_minutes, guest_count, expected_step):
    start_at = get_current_time() + timedelta(minutes=start_minutes)
    event = create_event(organizer, start_at=start_at, **columns)
    create_guest_entries(event, guest_count)

    assert get_dashboard(organizer, event)["nextStep"] == expected_step


def test_unassigned_applicants_ask_for_teams(organizer, player, outsider):
    event = create_event(organizer, team_size=2)
    apply_to_event(player, event)
    apply_to_event(outsider, event)

    assert get_dashboard(organizer, event)["nextStep"] == "form_teams"


def test_ungrouped_entry_asks_to_finish_the_groups(organizer, player):
    event = create_event(organizer)
    create_guest_entries(event, 4)
    organizer.post(f"/events/{event.id}/groups", {"groupCount": 2, "seedOrder": "registration"})
    create_entry(event, player)

    dashboard = get_dashboard(organizer, event)

    assert dashboard["nextStep"] == "finish_groups"
    assert dashboard["progress"]["groupedEntryCount"] == 4


def test_match_progress_leaves_out_byes(organizer):
    event = create_event(organizer)
    create_guest_entries(event, 5)
    organizer.post(f"/events/{event.id}/bracket", {})

    dashboard = get_dashboard(organizer, event)

    progress = dashboard["progress"]
    assert dashboard["nextStep"] == "enter_scores"
    assert (progress["finishedMatchCount"], progress["matchCount"]) == (0, 4)


def test_report_is_not_counted_for_its_target(organizer, player, create_user):
    co_organizer = create_user()
    event = create_event(organizer, co_organizers=[co_organizer])
    create_entry(event, player)
    report = {
        "eventId": str(event.id),
        "targetUserId": str(co_organizer.id),
        "category": "rules",
        "text": "Changed the rules during a match.",
    }

    player.post("/reports", data=report, content_type="multipart/form-data")

    assert get_dashboard(organizer, event)["openReportCount"] == 1
    assert get_dashboard(co_organizer, event)["openReportCount"] == 0
