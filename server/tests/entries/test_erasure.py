from roundcall.core.transactions import open_transaction
from roundcall.entries.models import EntryStatus
from roundcall.entries.operations.erasure import erase_user_data
from roundcall.events.models import EventStatus
from tests.support.entries import get_status
from tests.support.factories import create_entry, create_event, create_guest_entries


@open_transaction()
def erase_user(user):
    erase_user_data(user.id)


def test_erasure_withdraws_open_entries_and_promotes(organizer, player, outsider):
    event = create_event(organizer, max_participants=2)
    create_guest_entries(event, 1)
    entry = create_entry(event, player)
    create_entry(event, outsider, status=EntryStatus.WAITLISTED)

    erase_user(player)

    assert entry.status == EntryStatus.WITHDRAWN
    assert get_status(outsider, event) == "approved"


def test_erasure_keeps_the_entry_of_a_completed_event(organizer, player):
    entry = create_entry(create_event(organizer, status=EventStatus.COMPLETED), player)

    erase_user(player)

    assert entry.status == EntryStatus.APPROVED


def test_erasure_leaves_the_waitlist_of_a_completed_event(organizer, player):
    event = create_event(organizer, status=EventStatus.COMPLETED)
    entry = create_entry(event, player, status=EntryStatus.WAITLISTED)

    erase_user(player)

    assert entry.status == EntryStatus.WITHDRAWN


def test_erasure_deletes_blocks_in_both_directions(organizer, player):
    organizer.post("/blocks", {"blockedUserId": player.id})
    player.post("/blocks", {"blockedUserId": organizer.id})

    erase_user(player)

    assert organizer.get("/blocks").json["items"] == player.get("/blocks").json["items"] == []
