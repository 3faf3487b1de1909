import pytest

from roundcall.entries.models import EntryStatus
from tests.support.entries import list_entries, set_status
from tests.support.factories import create_entry, create_event, create_guest_entries


def list_names(user, event, **query):
    return [entry["displayName"] for entry in list_entries(user, event, **query)]


def test_spectator_sees_only_approved_entries(organizer, player, outsider):
    event = create_event(organizer)
    create_guest_entries(event, 1)
    create_entry(event, player, status=EntryStatus.PENDING)

    assert list_names(outsider, event) == ["Guest 1"]
    assert list_names(outsider, event, status="pending") == []


def test_status_filter_selects_entries(organizer, player):
    event = create_event(organizer)
    create_guest_entries(event, 1)
    create_entry(event, player, status=EntryStatus.PENDING)

    assert list_names(organizer, event, status="pending") == ["Player"]


@pytest.mark.parametrize(
    ("search_text", "expected_names"),
    [("jose", ["José"]), ("ＯＳ", ["José"]), ("ﾀﾛｳ", ["山田タロウ"]), ("%", [])],
)
def test_search_ignores_case_accents_and_width(organizer, create_user, search_text, expected_names):
    event = create_event(organizer)
    create_entry(event, create_user("José"))
    create_entry(event, create_user("山田タロウ"))

    assert list_names(organizer, event, searchText=search_text) == expected_names


def test_pages_follow_registration_order(organizer):
    event = create_event(organizer)
    create_guest_entries(event, 3)

    cursor = organizer.get(f"/events/{event.id}/entries?limit=2").json["nextCursor"]

    assert list_names(organizer, event, cursor=cursor) == ["Guest 3"]


def test_check_in_token_goes_only_to_its_owner(organizer, player):
    event = create_event(organizer)
    entry = create_entry(event, player)

    assert player.get(f"/entries/{entry.id}").json["checkInToken"] == entry.check_in_token
    assert "checkInToken" not in organizer.get(f"/entries/{entry.id}").json
    assert "checkInToken" not in list_entries(organizer, event)[0]


def test_entry_is_hidden_from_an_outsider(organizer, player, outsider):
    entry = create_entry(create_event(organizer), player)

    assert outsider.get(f"/entries/{entry.id}").status_code == 404


def test_entry_update_reaches_only_the_owner_and_organizers(
    organizer, player, get_published_messages
):
    entry = create_entry(create_event(organizer), player, status=EntryStatus.PENDING)

    set_status(organizer, entry.id, "rejected")

    [message] = get_published_messages("entry:updated")
    assert set(message.rooms) == {f"user:{player.id}", f"user:{organizer.id}"}
    assert message.payload["status"] == "rejected"
    assert "checkInToken" not in message.payload


def test_counters_reach_the_event_room(organizer, player, get_published_messages):
    event = create_event(organizer)
    create_guest_entries(event, 2, status=EntryStatus.PENDING)
    entry = create_entry(event, player, status=EntryStatus.PENDING)

    set_status(organizer, entry.id, "approved")

    [message] = get_published_messages("counters:updated")
    assert f"event:{event.id}" in message.rooms
    assert message.payload == {
        "eventId": str(event.id),
        "applied": 3,
        "pending": 2,
        "approved": 1,
        "waitlisted": 0,
        "checkedIn": 0,
    }
