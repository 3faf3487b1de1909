from tests.support.entries import apply_to_event, get_error
from tests.support.factories import create_event


def block_user(organizer, user):
    return organizer.post("/blocks", {"blockedUserId": user.id})


def list_blocked_names(user):
    return [block["blockedUser"]["displayName"] for block in user.get("/blocks").json["items"]]


def test_block_by_any_organizer_applies(organizer, player, create_user):
    co_organizer = create_user()
    event = create_event(organizer, co_organizers=[co_organizer])
    block_user(co_organizer, player)

    assert get_error(apply_to_event(player, event)) == (403, "not_eligible")


def test_block_looks_like_an_unmet_condition(organizer, create_user):
    event = create_event(organizer, region="Japan")
    blocked_user = create_user(region="Japan")
    block_user(organizer, blocked_user)

    unmet_response = apply_to_event(create_user(region="Europe"), event)

    assert apply_to_event(blocked_user, event).json == unmet_response.json


def test_block_does_not_apply_to_events_of_others(organizer, player, outsider):
    block_user(outsider, player)

    assert apply_to_event(player, create_event(organizer)).status_code == 201


def test_deleting_the_block_lets_the_user_apply(organizer, player):
    block_user(organizer, player)

    organizer.delete(f"/blocks/{player.id}")

    assert apply_to_event(player, create_event(organizer)).status_code == 201


def test_repeated_block_is_listed_once(organizer, player):
    block_user(organizer, player)

    assert block_user(organizer, player).status_code == 201
    assert list_blocked_names(organizer) == ["Player"]


def test_block_list_is_private(organizer, player):
    block_user(organizer, player)

    assert list_blocked_names(player) == []


def test_blocking_oneself_is_refused(organizer):
    assert block_user(organizer, organizer).status_code == 422
