from datetime import timedelta

import pytest
from werkzeug.security import check_password_hash

from roundcall.core.clock import get_current_time
from roundcall.entries.models import EntryStatus
from roundcall.events.models import EventFormat, EventStatus, EventVisibility
from tests.support.concurrency import run_concurrently
from tests.support.entries import apply_as_team, get_error, list_notification_kinds, set_status
from tests.support.events import edit_event, get_field_codes, list_titles
from tests.support.factories import create_entry, create_event, create_guest_entries


def test_edit_keeps_omitted_fields_and_raises_the_version(organizer):
    event = create_event(organizer, rules="No items")

    edited = edit_event(organizer, event, title="Saturday Smash").json

    assert (edited["title"], edited["rules"], edited["version"]) == (
        "Saturday Smash",
        "No items",
        2,
    )


def test_event_can_be_sent_back_as_it_was_read(organizer, player):
    event = create_event(organizer)
    create_entry(event, player)
    path = f"/events/{event.id}"

    assert organizer.put(path, organizer.get(path).json).status_code == 200
    assert list_notification_kinds(player) == []


def test_edited_title_is_searchable(organizer):
    edit_event(organizer, create_event(organizer), title="Saturday Smash")

    assert list_titles(organizer, searchText="saturday") == ["Saturday Smash"]
    assert list_titles(organizer, searchText="friday") == []


def test_one_of_two_edits_of_a_version_conflicts(organizer):
    path = f"/events/{create_event(organizer).id}"

    responses = run_concurrently([lambda: organizer.put(path, {"version": 1, "rules": "A"})] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_omitted_password_is_kept(organizer):
    event = create_event(organizer)
    edit_event(organizer, event, visibility="invite", password="sesame")

    edit_event(organizer, event, title="Saturday Smash")

    assert check_password_hash(event.password_hash, "sesame")


def test_published_event_stays_valid(organizer):
    event = create_event(organizer)

    response = edit_event(organizer, event, title="", visibility="invite", maxParticipants=None)

    assert get_field_codes(response) == dict.fromkeys(
        ["title", "maxParticipants", "password"], "required"
    )
    assert event.title == "Friday Night Fights"


def test_new_venue_notifies_entrants(organizer, player):
    event = create_event(organizer)
    create_entry(event, player, status=EntryStatus.WAITLISTED)

    edit_event(organizer, event, isOnsite=True, venue="Pixel Hall")

    assert list_notification_kinds(player) == ["event_rescheduled"]


def test_new_start_notifies_entrants(organizer, player):
    event = create_event(organizer)
    create_entry(event, player)

    edit_event(organizer, event, startAt=(event.start_at + timedelta(hours=2)).isoformat())

    assert list_notification_kinds(player) == ["event_rescheduled"]


def test_upcoming_event_cannot_move_into_the_past(organizer):
    start_at = get_current_time() - timedelta(hours=1)

    response = edit_event(organizer, create_event(organizer), startAt=start_at.isoformat())

    assert get_field_codes(response) == {"startAt": "start_in_past"}


def test_postponed_ongoing_event_is_upcoming_again(organizer):
    current_time = get_current_time()
    event = create_event(organizer, status=EventStatus.ONGOING, start_at=current_time)

    response = edit_event(organizer, event, startAt=(current_time + timedelta(hours=1)).isoformat())

    assert response.json["status"] == "published"


def test_team_size_locks_at_the_first_entry(organizer):
    event = create_event(organizer)
    create_guest_entries(event, 1)

    assert get_field_codes(edit_event(organizer, event, teamSize=2)) == {
        "teamSize": "locked_by_entries"
    }


@pytest.mark.parametrize(("field", "value"), [("format", "league"), ("bestOf", 3)])
def test_match_settings_lock_at_generation(organizer, field, value):
    event = create_event(organizer, generated_at=get_current_time())

    response = edit_event(organizer, event, **{field: value})

    assert get_field_codes(response) == {field: "locked_by_matches"}


def test_maximum_cannot_drop_below_the_approved_count(organizer):
    event = create_event(organizer)
    create_guest_entries(event, 3)

    response = edit_event(organizer, event, maxParticipants=2)

    assert get_field_codes(response) == {"maxParticipants": "below_approved_count"}


def test_maximum_keeps_the_slots_of_teams_with_a_vacancy(organizer, create_user):
    event = create_event(organizer, team_size=2, auto_approve=True, format=EventFormat.MEETUP)
    for team_name in ("Owls", "Foxes"):
        members = [create_user(), create_user()]
        set_status(members[1], apply_as_team(event, team_name, members)[1], "withdrawn")

    response = edit_event(organizer, event, maxParticipants=2)

    assert get_field_codes(response) == {"maxParticipants": "below_approved_count"}


def test_raised_maximum_promotes_from_the_waitlist(organizer, player):
    event = create_event(organizer, max_participants=2)
    create_guest_entries(event, 2)
    entry = create_entry(event, player, status=EntryStatus.WAITLISTED)

    edit_event(organizer, event, maxParticipants=3)

    assert entry.status == EntryStatus.APPROVED


def test_public_results_can_be_turned_on_after_adding_guests(organizer):
    event = create_event(organizer)
    create_guest_entries(event, 1)

    assert edit_event(organizer, event, hasPublicResults=True).json["hasPublicResults"]


def test_public_results_cannot_be_turned_on_after_an_application(organizer, player):
    event = create_event(organizer)
    create_entry(event, player, status=EntryStatus.PENDING)

    response = edit_event(organizer, event, hasPublicResults=True)

    assert get_field_codes(response) == {"hasPublicResults": "locked_by_entries"}


def test_public_results_require_a_public_event(organizer):
    event = create_event(organizer, visibility=EventVisibility.PRIVATE)

    response = edit_event(organizer, event, hasPublicResults=True)

    assert get_field_codes(response) == {"hasPublicResults": "requires_public_event"}


def test_making_an_event_private_turns_public_results_off(organizer):
    event = create_event(organizer, has_public_results=True)

    assert not edit_event(organizer, event, visibility="private").json["hasPublicResults"]


def test_public_results_can_be_turned_off_after_completion(organizer):
    event = create_event(organizer, has_public_results=True, status=EventStatus.COMPLETED)

    assert not edit_event(organizer, event, hasPublicResults=False).json["hasPublicResults"]


def test_completed_event_cannot_be_edited(organizer):
    event = create_event(organizer, status=EventStatus.COMPLETED)

    assert get_error(edit_event(organizer, event, title="Rewritten")) == (409, "event_not_open")


def test_edit_is_announced_to_the_event_room(organizer, get_published_messages):
    event = create_event(organizer)

    edit_event(organizer, event, rules="No items")

    assert len(get_published_messages("event:updated")) == 1
