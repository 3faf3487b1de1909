from datetime import timedelta
from functools import partial

import pytest

from roundcall.core.clock import get_current_time
from roundcall.entries.models import EntryStatus
from roundcall.events.models import EventStatus
from tests.support.concurrency import run_concurrently
from tests.support.entries import get_error, set_status
from tests.support.factories import create_entry, create_event

SECOND = timedelta(seconds=1)


def create_imminent_event(organizer, **columns):
    return create_event(organizer, start_at=get_current_time() + timedelta(minutes=10), **columns)


@pytest.fixture
def event(organizer):
    return create_imminent_event(organizer, is_onsite=True)


@pytest.fixture
def entry(event, player):
    return create_entry(event, player)


def scan_ticket(organizer, event, token):
    return organizer.post(f"/events/{event.id}/check-ins", {"token": token})


def test_scan_checks_the_entry_in(organizer, event, entry):
    assert scan_ticket(organizer, event, entry.check_in_token).json["checkedIn"]


def test_repeated_scan_names_the_entrant(organizer, event, entry):
    scan_ticket(organizer, event, entry.check_in_token)

    response = scan_ticket(organizer, event, entry.check_in_token)

    assert get_error(response) == (409, "already_checked_in")
    assert response.json["entry"]["displayName"] == "Player"


def test_concurrent_scans_succeed_once(organizer, event, entry):
    send_scan = partial(
        organizer.post, f"/events/{event.id}/check-ins", {"token": entry.check_in_token}
    )

    responses = run_concurrently([send_scan] * 6)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


@pytest.mark.parametrize(
    ("start_offset", "expected_code"),
    [
        (timedelta(minutes=-60) - SECOND, "check_in_too_early"),
        (timedelta(minutes=-60), None),
        (timedelta(minutes=30), None),
        (timedelta(minutes=30) + SECOND, "check_in_too_late"),
    ],
)
def test_window_includes_both_edges(organizer, player, set_time, start_offset, expected_code):
    event = create_event(organizer)
    entry = create_entry(event, player)
    set_time(event.start_at + start_offset)

    assert scan_ticket(organizer, event, entry.check_in_token).json.get("code") == expected_code


def test_window_opens_at_the_organizers_time(organizer, player):
    event = create_event(organizer, check_in_opens_at=get_current_time())

    assert scan_ticket(organizer, event, create_entry(event, player).check_in_token).json[
        "checkedIn"
    ]


def test_ticket_of_another_event_is_refused_without_its_owner(organizer, event, player, outsider):
    other_entry = create_entry(create_event(outsider), player)

    response = scan_ticket(organizer, event, other_entry.check_in_token)

    assert get_error(response) == (422, "other_event_ticket")
    assert "Player" not in response.text


def test_unknown_code_is_refused(organizer, event):
    response = scan_ticket(organizer, event, "https://example.com/menu")

    assert get_error(response) == (422, "unknown_ticket")


def test_waitlisted_entry_is_refused(organizer, event, player):
    entry = create_entry(event, player, status=EntryStatus.WAITLISTED)

    assert get_error(scan_ticket(organizer, event, entry.check_in_token)) == (409, "not_approved")


def test_cancelled_event_refuses_check_in(organizer, player):
    event = create_imminent_event(organizer, status=EventStatus.CANCELLED)
    entry = create_entry(event, player)

    assert get_error(scan_ticket(organizer, event, entry.check_in_token)) == (409, "event_not_open")


def test_organizer_checks_in_by_entry_id(organizer, event, entry):
    assert organizer.post(f"/events/{event.id}/check-ins", {"entryId": entry.id}).json["checkedIn"]


def test_entry_id_of_another_event_is_not_found(organizer, event, player, outsider):
    other_entry = create_entry(create_imminent_event(outsider), player)

    response = organizer.post(f"/events/{event.id}/check-ins", {"entryId": other_entry.id})

    assert response.status_code == 404


def test_request_needs_a_token_or_an_entry_id(organizer, event):
    assert organizer.post(f"/events/{event.id}/check-ins", {}).status_code == 422


def test_undo_allows_another_scan(organizer, event, entry):
    scan_ticket(organizer, event, entry.check_in_token)

    organizer.delete(f"/entries/{entry.id}/check-in")

    assert scan_ticket(organizer, event, entry.check_in_token).status_code == 200


def test_withdrawal_clears_the_check_in(organizer, player, event, entry):
    scan_ticket(organizer, event, entry.check_in_token)

    assert not set_status(player, entry.id, "withdrawn").json["checkedIn"]


def test_online_entrant_checks_in_alone(organizer, player):
    entry = create_entry(create_imminent_event(organizer), player)

    assert player.post(f"/entries/{entry.id}/check-in").json["checkedIn"]


def test_online_entrant_cannot_check_in_before_the_window(organizer, player):
    entry = create_entry(create_event(organizer), player)

    assert get_error(player.post(f"/entries/{entry.id}/check-in")) == (409, "check_in_too_early")


def test_onsite_entrant_cannot_check_in_alone(player, entry):
    assert get_error(player.post(f"/entries/{entry.id}/check-in")) == (403, "onsite_check_in_only")


def test_tickets_are_the_approved_entries_of_coming_events(organizer, player, entry):
    create_entry(create_event(organizer), player, status=EntryStatus.PENDING)
    create_entry(create_event(organizer, status=EventStatus.CANCELLED), player)
    create_entry(create_event(organizer, start_at=get_current_time() - timedelta(days=3)), player)

    tickets = player.get("/account/tickets").json["items"]

    assert [ticket["entry"]["checkInToken"] for ticket in tickets] == [entry.check_in_token]
