from functools import partial

import pytest

from roundcall.entries.models import EntryStatus
from roundcall.events.models import EventStatus
from tests.support.concurrency import run_concurrently
from tests.support.entries import (
    get_error,
    get_participation,
    get_status,
    list_entries,
    list_notification_kinds,
    set_status,
)
from tests.support.factories import create_entry, create_event, create_guest_entries

PENDING = EntryStatus.PENDING
WAITLISTED = EntryStatus.WAITLISTED


@pytest.fixture
def full_event(organizer, player):
    """Its 2 slots belong to `player` and a guest."""
    event = create_event(organizer, max_participants=2)
    create_guest_entries(event, 1)
    create_entry(event, player)
    return event


def withdraw_user(user, event):
    return set_status(user, get_participation(user, event)["entry"]["id"], "withdrawn")


def test_approval_takes_a_slot_and_notifies(organizer, player):
    event = create_event(organizer)
    entry = create_entry(event, player, status=PENDING)

    assert set_status(organizer, entry.id, "approved").json["status"] == "approved"
    assert event.approved_count == 1
    assert list_notification_kinds(player) == ["entry_approved"]


def test_repeated_approval_notifies_once(organizer, player):
    entry = create_entry(create_event(organizer), player, status=PENDING)
    set_status(organizer, entry.id, "approved")

    assert set_status(organizer, entry.id, "approved").status_code == 200
    assert list_notification_kinds(player) == ["entry_approved"]


def test_approval_when_full_waitlists(full_event, organizer, outsider):
    entry = create_entry(full_event, outsider, status=PENDING)

    assert set_status(organizer, entry.id, "approved").json["status"] == "waitlisted"
    assert get_participation(outsider, full_event)["waitlistPosition"] == 1


def test_withdrawal_promotes_the_oldest_waitlisted_entry(full_event, player, create_user):
    first_user, second_user = create_user(), create_user()
    create_entry(full_event, first_user, status=WAITLISTED)
    create_entry(full_event, second_user, status=WAITLISTED)

    withdraw_user(player, full_event)

    assert get_status(first_user, full_event) == "approved"
    assert get_status(second_user, full_event) == "waitlisted"
    assert list_notification_kinds(first_user) == ["entry_promoted"]


def test_withdrawal_of_a_promoted_entry_promotes_the_next(full_event, player, create_user):
    first_user, second_user = create_user(), create_user()
    create_entry(full_event, first_user, status=WAITLISTED)
    create_entry(full_event, second_user, status=WAITLISTED)
    withdraw_user(player, full_event)

    withdraw_user(first_user, full_event)

    assert get_status(second_user, full_event) == "approved"


def test_removal_promotes_and_notifies(full_event, organizer, player, outsider):
    create_entry(full_event, outsider, status=WAITLISTED)

    set_status(organizer, get_participation(player, full_event)["entry"]["id"], "removed")

    assert get_status(outsider, full_event) == "approved"
    assert list_notification_kinds(player) == ["entry_removed"]


def test_withdrawal_does_not_approve_a_pending_entry(full_event, player, outsider):
    create_entry(full_event, outsider, status=PENDING)

    withdraw_user(player, full_event)

    assert get_status(outsider, full_event) == "pending"


@pytest.mark.parametrize("status", ["approved", "pending"])
def test_organizer_reopens_a_rejected_entry(organizer, player, status):
    entry = create_entry(create_event(organizer), player, status=EntryStatus.REJECTED)

    assert set_status(organizer, entry.id, status).json["status"] == status


def test_rejected_user_cannot_withdraw_to_apply_again(organizer, player):
    entry = create_entry(create_event(organizer), player, status=EntryStatus.REJECTED)

    assert get_error(set_status(player, entry.id, "withdrawn")) == (409, "invalid_status_change")


def test_withdrawn_entry_cannot_be_approved(organizer, player):
    entry = create_entry(create_event(organizer), player, status=EntryStatus.WITHDRAWN)

    assert get_error(set_status(organizer, entry.id, "approved")) == (409, "invalid_status_change")


def test_owner_cannot_approve_the_entry(organizer, player):
    entry = create_entry(create_event(organizer), player, status=PENDING)

    assert set_status(player, entry.id, "approved").status_code == 403


def test_organizer_cannot_withdraw_for_the_owner(organizer, player):
    entry = create_entry(create_event(organizer), player)

    assert set_status(organizer, entry.id, "withdrawn").status_code == 403


def test_entries_of_a_completed_event_are_final(organizer, player):
    entry = create_entry(create_event(organizer, status=EventStatus.COMPLETED), player)

    assert get_error(set_status(player, entry.id, "withdrawn")) == (409, "event_not_open")


def test_bulk_approval_follows_registration_order(organizer):
    event = create_event(organizer, max_participants=2)
    create_guest_entries(event, 3, status=PENDING)

    organizer.patch(f"/events/{event.id}/entries", {"status": "approved"})

    statuses = [entry["status"] for entry in list_entries(organizer, event)]
    assert statuses == ["approved", "approved", "waitlisted"]


def test_bulk_rejection_changes_only_the_given_entries(organizer):
    event = create_event(organizer)
    first_entry, _ = create_guest_entries(event, 2, status=PENDING)

    organizer.patch(
        f"/events/{event.id}/entries", {"status": "rejected", "entryIds": [first_entry.id]}
    )

    assert [entry["status"] for entry in list_entries(organizer, event)] == ["rejected", "pending"]


def test_bulk_decision_refuses_an_entry_of_another_event(organizer, outsider):
    [entry] = create_guest_entries(create_event(outsider), 1, status=PENDING)

    response = organizer.patch(
        f"/events/{create_event(organizer).id}/entries",
        {"status": "approved", "entryIds": [entry.id]},
    )

    assert (response.status_code, entry.status) == (404, PENDING)


def test_600_concurrent_approvals_fill_512_slots(organizer):
    event = create_event(organizer, max_participants=512)
    entries = create_guest_entries(event, 600, status=PENDING)

    responses = run_concurrently(
        [partial(set_status, organizer, entry.id, "approved") for entry in entries]
    )

    statuses = [response.json["status"] for response in responses]
    assert (statuses.count("approved"), statuses.count("waitlisted")) == (512, 88)


def test_two_withdrawals_and_an_approval_promote_the_oldest_once_each(organizer, create_user):
    event = create_event(organizer, max_participants=2)
    leaving_users = [create_user(), create_user()]
    waitlisted_users = [create_user(), create_user(), create_user()]
    withdrawals = [
        partial(set_status, user, create_entry(event, user).id, "withdrawn")
        for user in leaving_users
    ]
    for user in waitlisted_users:
        create_entry(event, user, status=WAITLISTED)
    pending_entry = create_entry(event, create_user(), status=PENDING)

    run_concurrently([*withdrawals, partial(set_status, organizer, pending_entry.id, "approved")])

    statuses = [entry["status"] for entry in list_entries(organizer, event)]
    assert statuses == ["withdrawn"] * 2 + ["approved"] * 2 + ["waitlisted"] * 2
    assert [list_notification_kinds(user) for user in waitlisted_users] == [
        ["entry_promoted"],
        ["entry_promoted"],
        [],
    ]


def test_two_withdrawals_and_an_approval_keep_the_approved_count_exact(organizer, player, outsider):
    event = create_event(organizer, max_participants=2)
    withdrawals = [
        partial(set_status, user, create_entry(event, user).id, "withdrawn")
        for user in (player, outsider)
    ]
    (pending_entry,) = create_guest_entries(event, 1, status=PENDING)

    run_concurrently([*withdrawals, partial(set_status, organizer, pending_entry.id, "approved")])

    assert len(list_entries(organizer, event, status="approved")) == event.approved_count == 1
