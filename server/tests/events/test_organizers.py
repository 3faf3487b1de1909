from functools import partial

from roundcall.core.clock import get_current_time
from roundcall.events.operations.organizers import INVITATION_LIFETIME
from tests.support.concurrency import run_concurrently
from tests.support.entries import get_error, list_notification_kinds
from tests.support.events import edit_event
from tests.support.factories import create_entry, create_event


def create_code(organizer, event):
    return organizer.post(f"/events/{event.id}/organizer-invitations").json["code"]


def accept_code(user, code):
    return user.post("/organizer-invitations/accept", {"code": code})


def test_invitation_grants_the_right_to_edit(organizer, outsider):
    event = create_event(organizer)

    accept_code(outsider, create_code(organizer, event))

    assert edit_event(outsider, event, rules="No items").json["role"] == "organizer"


def test_code_ignores_case_and_separators(organizer, outsider):
    code = create_code(organizer, create_event(organizer))

    assert accept_code(outsider, f" {code.lower().replace('-', ' ')} ").status_code == 200


def test_code_works_once(organizer, player, outsider):
    code = create_code(organizer, create_event(organizer))

    responses = run_concurrently([partial(accept_code, user, code) for user in (player, outsider)])

    assert sorted(response.status_code for response in responses) == [200, 422]


def test_code_expires(organizer, outsider, set_time):
    code = create_code(organizer, create_event(organizer))

    set_time(get_current_time() + INVITATION_LIFETIME)

    assert get_error(accept_code(outsider, code)) == (422, "invalid_invitation")


def test_entrant_is_added_and_notified(organizer, player):
    event = create_event(organizer)
    create_entry(event, player)

    organizer.post(f"/events/{event.id}/organizers", {"userId": str(player.id)})

    assert event.organizer_ids == [organizer.id, player.id]
    assert list_notification_kinds(player) == ["organizer_added"]


def test_user_without_an_entry_is_not_added(organizer, outsider):
    event = create_event(organizer)

    response = organizer.post(f"/events/{event.id}/organizers", {"userId": str(outsider.id)})

    assert get_error(response) == (422, "not_an_entrant")


def test_owner_cannot_be_removed(organizer, player):
    event = create_event(organizer, co_organizers=[player])

    response = player.delete(f"/events/{event.id}/organizers/{organizer.id}")

    assert get_error(response) == (409, "owner_not_removable")


def test_removed_organizer_loses_the_right_to_edit(organizer, player):
    event = create_event(organizer, co_organizers=[player])

    organizer.delete(f"/events/{event.id}/organizers/{player.id}")

    assert edit_event(player, event, rules="No items").status_code == 403


def test_removed_organizer_cannot_return_with_an_own_code(organizer, player):
    event = create_event(organizer, co_organizers=[player])
    code = create_code(player, event)

    organizer.delete(f"/events/{event.id}/organizers/{player.id}")

    assert get_error(accept_code(player, code)) == (422, "invalid_invitation")
