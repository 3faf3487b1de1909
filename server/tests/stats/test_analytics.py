from datetime import UTC, datetime

from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.entries.models import Entry
from roundcall.events.models import EventFormat, EventStatus
from tests.support.factories import create_event, create_guest_entries
from tests.support.messages import create_team
from tests.support.stats import confirm_result, generate_duel, play_duel


def get_analytics(client):
    return client.get("/account/analytics").json


def check_in_everyone():
    db.session.execute(db.update(Entry).values(checked_in_at=get_current_time()))
    db.session.commit()


def test_rates_are_null_without_completed_events(organizer):
    create_guest_entries(create_event(organizer), 2)

    analytics = get_analytics(organizer)

    assert (analytics["events"], analytics["completionRate"]) == ([], None)


def test_checked_in_entries_that_played_their_last_match_complete(organizer, player, opponent):
    play_duel(organizer, player, opponent)
    check_in_everyone()

    assert get_analytics(organizer)["completionRate"] == 1


def test_entry_that_never_checked_in_does_not_complete(organizer, player, opponent):
    play_duel(organizer, player, opponent)

    assert get_analytics(organizer)["completionRate"] == 0


def test_entry_that_forfeited_its_last_match_does_not_complete(organizer, player, opponent):
    _, match = generate_duel(organizer, player, opponent)
    confirm_result(organizer, match, forfeitSide="B")
    check_in_everyone()

    assert get_analytics(organizer)["completionRate"] == 0.5


def test_meetup_has_attendance_and_no_completion_rate(organizer):
    meetup = create_event(organizer, format=EventFormat.MEETUP, status=EventStatus.COMPLETED)
    create_guest_entries(meetup, 3, checked_in_at=get_current_time())
    create_guest_entries(meetup, 1)

    (figures,) = get_analytics(organizer)["events"]

    assert (figures["attendanceRate"], figures["completionRate"]) == (0.75, None)


def test_popular_hours_use_the_events_time_zone(organizer):
    event = create_event(
        organizer,
        status=EventStatus.COMPLETED,
        start_at=datetime(2026, 5, 1, 10, tzinfo=UTC),
        time_zone="Asia/Tokyo",
    )
    create_guest_entries(event, 5)

    assert get_analytics(organizer)["entryCountsByHour"][19] == 5


def test_every_member_of_a_team_completes(organizer, create_user):
    event = create_event(organizer, team_size=2)
    for name in ("Owls", "Foxes"):
        create_team(event, [create_user(), create_user()], name)
    (match,) = organizer.post(f"/events/{event.id}/bracket", {}).json["matches"]
    confirm_result(organizer, match, scoreA=1, scoreB=0)
    check_in_everyone()

    assert get_analytics(organizer)["completionRate"] == 1


def test_entry_without_a_competitor_does_not_complete(organizer, player, opponent):
    event, match = generate_duel(organizer, player, opponent)
    create_guest_entries(event, 2)
    confirm_result(organizer, match, scoreA=1, scoreB=0)
    check_in_everyone()

    assert get_analytics(organizer)["completionRate"] == 0.5
