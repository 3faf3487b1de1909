from roundcall.events.models import EventFormat, EventStatus, EventVisibility
from roundcall.events.operations.lifecycle import store_due_statuses
from tests.support.entries import get_error, list_notification_kinds
from tests.support.events import create_draft, list_titles
from tests.support.factories import create_entry, create_event, create_guest_entries

PREVIEW_FIELDS = {
    *("id", "title", "gameTitle", "genre", "status", "visibility", "startAt", "endAt"),
    *("timeZone", "owner", "shareUrl", "role", "myEntry"),
}


def test_private_event_opens_by_its_link(organizer, outsider):
    event = create_event(organizer, visibility=EventVisibility.PRIVATE)

    assert outsider.get(f"/events/{event.id}").json["role"] == "viewer"


def test_invite_only_event_shows_only_its_preview(organizer, outsider):
    event = create_event(organizer, visibility=EventVisibility.INVITE)

    assert outsider.get(f"/events/{event.id}").json.keys() == PREVIEW_FIELDS


def test_invite_only_event_opens_to_an_entrant(organizer, player):
    event = create_event(organizer, visibility=EventVisibility.INVITE, rules="No items")
    create_entry(event, player)

    body = player.get(f"/events/{event.id}").json

    assert (body["rules"], body["myEntry"]["status"]) == ("No items", "approved")


def test_event_is_ongoing_from_its_start_without_the_worker(organizer, set_time):
    event = create_event(organizer)

    set_time(event.start_at)

    assert organizer.get(f"/events/{event.id}").json["status"] == "ongoing"


def test_worker_completes_a_meetup_at_its_end(organizer, set_time):
    event = create_event(organizer, format=EventFormat.MEETUP)
    set_time(event.end_at)

    store_due_statuses()

    assert event.status == EventStatus.COMPLETED


def test_worker_leaves_a_tournament_ongoing_after_its_end(organizer, set_time):
    event = create_event(organizer)
    set_time(event.end_at)

    store_due_statuses()

    assert event.status == EventStatus.ONGOING


def test_repeated_cancellation_notifies_once(organizer, player):
    event = create_event(organizer)
    create_entry(event, player)

    responses = [organizer.post(f"/events/{event.id}/cancel") for _ in range(2)]

    assert [response.json["status"] for response in responses] == ["cancelled", "cancelled"]
    assert list_notification_kinds(player) == ["event_cancelled"]


def test_cancelled_event_cannot_be_completed(organizer):
    event = create_event(organizer, status=EventStatus.CANCELLED)

    assert get_error(organizer.post(f"/events/{event.id}/complete")) == (409, "event_not_open")


def test_manual_completion_voids_matches_and_names_no_champion(organizer):
    event = create_event(organizer)
    create_guest_entries(event, 4)
    organizer.post(f"/events/{event.id}/bracket", {})

    response = organizer.post(f"/events/{event.id}/complete")

    matches = organizer.get(f"/events/{event.id}/bracket").json["matches"]
    assert response.json["status"] == "completed"
    assert {match["status"] for match in matches} == {"void"}
    assert organizer.get(f"/events/{event.id}/placings").json["items"] == []


def test_co_organizer_cannot_delete(organizer, player):
    event = create_event(organizer, co_organizers=[player])

    assert player.delete(f"/events/{event.id}").status_code == 403


def test_deletion_cancels_first(organizer, player):
    event = create_event(organizer)
    create_entry(event, player)

    organizer.delete(f"/events/{event.id}")

    assert list_notification_kinds(player) == ["event_cancelled"]
    assert player.get(f"/events/{event.id}").status_code == 404


def test_deleted_completed_event_keeps_its_status_for_histories(organizer):
    event = create_event(organizer, status=EventStatus.COMPLETED)

    organizer.delete(f"/events/{event.id}")

    assert (event.status, event.is_deleted) == (EventStatus.COMPLETED, True)


def test_deleted_draft_leaves_the_list(organizer):
    organizer.delete(f"/events/{create_draft(organizer)['id']}")

    assert list_titles(organizer, "/account/events", relation="drafts") == []
