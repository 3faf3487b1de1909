from functools import partial

import pytest
from werkzeug.security import generate_password_hash

from roundcall.core.clock import get_current_time
from roundcall.entries.models import EntryStatus
from roundcall.events.models import EventStatus, EventVisibility
from tests.support.concurrency import run_concurrently
from tests.support.entries import apply_to_event, get_error, list_entries, set_status
from tests.support.factories import create_entry, create_event
from tests.support.notifications import list_inbox

RANKS = ["Bronze", "Silver", "Gold"]


@pytest.fixture
def invite_event(organizer):
    return create_event(
        organizer, visibility=EventVisibility.INVITE, password_hash=generate_password_hash("dojo")
    )


def test_application_is_pending_by_default(organizer, player):
    event = create_event(organizer)

    response = apply_to_event(player, event)

    assert (response.status_code, response.json["status"]) == (201, "pending")
    assert event.approved_count == 0


def test_application_needs_no_body(organizer, player):
    assert player.post(f"/events/{create_event(organizer).id}/entries").status_code == 201


def test_auto_approval_waitlists_past_the_maximum(organizer, create_user):
    event = create_event(organizer, auto_approve=True, max_participants=2)

    statuses = [apply_to_event(create_user(), event).json["status"] for _ in range(3)]

    assert statuses == ["approved", "approved", "waitlisted"]


def test_auto_approval_reaches_the_inbox(organizer, player):
    apply_to_event(player, create_event(organizer, auto_approve=True))

    assert [item["kind"] for item in list_inbox(player)] == ["entry_approved"]


def test_concurrent_applications_of_one_user_create_one_entry(organizer, player):
    event = create_event(organizer)

    responses = run_concurrently([partial(player.post, f"/events/{event.id}/entries")] * 8)

    assert {response.json["id"] for response in responses} == {
        entry["id"] for entry in list_entries(organizer, event)
    }
    assert len(list_entries(organizer, event)) == 1


def test_withdrawn_user_applies_again_at_the_end_of_the_queue(organizer, player, outsider):
    event = create_event(organizer)
    first_entry = apply_to_event(player, event).json
    apply_to_event(outsider, event)
    set_status(player, first_entry["id"], "withdrawn")

    apply_to_event(player, event)

    pending_entries = list_entries(organizer, event, status="pending")
    assert [entry["displayName"] for entry in pending_entries] == ["Outsider", "Player"]


@pytest.mark.parametrize("status", [EntryStatus.REJECTED, EntryStatus.REMOVED])
def test_dismissed_user_cannot_apply_again(organizer, player, status):
    event = create_event(organizer)
    create_entry(event, player, status=status)

    assert get_error(apply_to_event(player, event)) == (409, "organizer_decision_required")


@pytest.mark.parametrize("status", [EventStatus.COMPLETED, EventStatus.CANCELLED])
def test_finished_event_refuses_applications(organizer, player, status):
    event = create_event(organizer, status=status)

    assert get_error(apply_to_event(player, event)) == (409, "event_not_open")


def test_draft_is_hidden_from_applicants(organizer, player):
    event = create_event(organizer, status=EventStatus.DRAFT)

    assert apply_to_event(player, event).status_code == 404


def test_applications_close_at_generation(organizer, player):
    event = create_event(organizer, generated_at=get_current_time())

    assert get_error(apply_to_event(player, event)) == (409, "applications_closed")


def test_right_password_creates_the_entry(invite_event, player):
    assert apply_to_event(player, invite_event, password="dojo").status_code == 201


def test_wrong_password_creates_no_entry(invite_event, organizer, player):
    response = apply_to_event(player, invite_event, password="mojo")

    assert get_error(response) == (422, "wrong_password")
    assert list_entries(organizer, invite_event) == []


def test_missing_password_has_its_own_code(invite_event, player):
    assert get_error(apply_to_event(player, invite_event)) == (422, "password_required")


def test_password_attempts_are_limited_for_each_user(invite_event, player, outsider):
    for _ in range(10):
        apply_to_event(player, invite_event, password="mojo")

    assert apply_to_event(player, invite_event, password="dojo").status_code == 429
    assert apply_to_event(outsider, invite_event, password="dojo").status_code == 201


@pytest.mark.parametrize(
    ("conditions", "profile", "expected_status_code"),
    [
        ({"min_rank": "Silver"}, {"ranks": {"Street Fighter 6": "Silver"}}, 201),
        ({"min_rank": "Silver"}, {"ranks": {"street fighter ６": "GOLD"}}, 201),
        ({"min_rank": "Silver"}, {"ranks": {"Street Fighter 6": "Bronze"}}, 403),
        ({"min_rank": "Silver"}, {"ranks": {"Street Fighter 6": "Wood"}}, 422),
        ({"min_rank": "Silver"}, {"ranks": {"Tekken 8": "Gold"}}, 422),
        ({"region": "Japan"}, {"region": "japan"}, 201),
        ({"region": "Japan"}, {"region": "Europe"}, 403),
        ({"platform": "PC"}, {"platforms": ["Switch", "PC"]}, 201),
        ({"platform": "PC"}, {"platforms": ["Switch"]}, 403),
        ({"platform": "PC", "region": "Japan"}, {"region": "Europe"}, 403),
    ],
)
def test_conditions_are_checked_against_declared_values(
    organizer, create_user, conditions, profile, expected_status_code
):
    event = create_event(organizer, ranks=RANKS, **conditions)

    assert apply_to_event(create_user(**profile), event).status_code == expected_status_code


def test_missing_values_are_named_with_their_choices(organizer, create_user):
    event = create_event(organizer, ranks=RANKS, min_rank="Gold", region="Japan", platform="PC")

    response = apply_to_event(create_user(platforms=["PC"]), event)

    assert get_error(response) == (422, "profile_values_required")
    assert {name: error["parameters"] for name, error in response.json["fields"].items()} == {
        "rank": {"gameTitle": "Street Fighter 6", "ranks": RANKS},
        "region": {"region": "Japan"},
    }


def test_concurrent_auto_approvals_do_not_exceed_the_maximum(organizer, create_user):
    event = create_event(organizer, auto_approve=True, max_participants=8)

    responses = run_concurrently(
        [partial(create_user().post, f"/events/{event.id}/entries") for _ in range(24)]
    )

    statuses = sorted(response.json["status"] for response in responses)
    assert statuses == ["approved"] * 8 + ["waitlisted"] * 16
