import pytest

from roundcall.core.database import db
from roundcall.entries.models import EntryStatus
from roundcall.events.models import EventFormat
from tests.support.factories import create_entry, create_event, create_guest_entries
from tests.support.messages import (
    create_direct_thread,
    create_group,
    create_team,
    list_bodies,
    list_rooms,
    send_message,
)


def get_direct_thread(client, event, other_user):
    return client.get(f"/events/{event.id}/threads/{other_user.id}")


@pytest.mark.parametrize("status", ["pending", "approved", "waitlisted"])
def test_organizer_and_participant_reach_the_same_thread(organizer, player, status):
    event = create_event(organizer)
    create_entry(event, player, status=EntryStatus(status))

    organizer_thread = get_direct_thread(organizer, event, player).json
    player_thread = get_direct_thread(player, event, organizer).json

    assert organizer_thread["id"] == player_thread["id"]
    assert organizer_thread["otherUser"]["displayName"] == "Player"
    assert player_thread["otherUser"]["displayName"] == "Organizer"


def test_two_organizers_who_both_play_reach_the_same_thread(organizer, player):
    event = create_event(organizer, co_organizers=[player])
    create_entry(event, organizer)
    create_entry(event, player)

    thread_id = get_direct_thread(organizer, event, player).json["id"]

    assert get_direct_thread(player, event, organizer).json["id"] == thread_id


def test_each_event_has_its_own_thread(organizer, player):
    first_thread = create_direct_thread(organizer, player)

    assert create_direct_thread(organizer, player)["id"] != first_thread["id"]


def test_two_participants_have_no_direct_thread(organizer, player, outsider):
    event = create_event(organizer)
    create_entry(event, player)
    create_entry(event, outsider)

    assert get_direct_thread(player, event, outsider).json["code"] == "thread_not_allowed"


def test_organizer_has_no_thread_with_a_user_without_an_entry(organizer, outsider):
    assert get_direct_thread(organizer, create_event(organizer), outsider).status_code == 403


def test_co_organizer_cannot_read_another_organizers_thread(organizer, player, outsider):
    event = create_event(organizer, co_organizers=[outsider])
    create_entry(event, player)
    thread = get_direct_thread(organizer, event, player).json

    assert outsider.get(f"/threads/{thread['id']}/messages").status_code == 404


def test_thread_closes_with_its_history_when_the_participant_leaves(organizer, player):
    event = create_event(organizer)
    entry = create_entry(event, player)
    thread = get_direct_thread(player, event, organizer).json
    send_message(player, thread, "I can't make it")

    entry.status = EntryStatus.WITHDRAWN
    db.session.commit()

    assert list_bodies(organizer, thread) == ["I can't make it"]
    assert organizer.get(f"/threads/{thread['id']}").json["isClosed"]
    assert send_message(organizer, thread).json["code"] == "thread_closed"


def test_list_has_the_most_recently_active_thread_first(organizer, player, outsider):
    first_thread = create_direct_thread(organizer, player)
    second_thread = create_direct_thread(organizer, outsider)
    send_message(player, first_thread, "First")
    send_message(outsider, second_thread, "Second")
    send_message(player, first_thread, "Third")

    threads = organizer.get("/threads").json["items"]

    assert [thread["lastMessage"]["body"] for thread in threads] == ["Third", "Second"]


def test_list_omits_a_thread_without_messages(organizer, player):
    create_direct_thread(organizer, player)

    assert organizer.get("/threads").json["items"] == []


def test_list_omits_threads_of_other_users(organizer, player, outsider):
    send_message(player, create_direct_thread(organizer, player))

    assert outsider.get("/threads").json["items"] == []


def test_team_member_has_a_team_room_and_a_group_room(organizer, player, create_user):
    event = create_event(organizer, team_size=2)
    entries = create_team(event, [player, create_user("Teammate")])
    entries += create_team(event, [create_user("Rival"), create_user("Ace")], name="Redline")
    create_group(event, entries)

    team_room, group_room = list_rooms(player, event)

    assert (team_room["thread"]["kind"], team_room["thread"]["name"]) == ("team", "Night Owls")
    assert [member["displayName"] for member in team_room["members"]] == ["Player", "Teammate"]
    assert (group_room["thread"]["kind"], group_room["thread"]["name"]) == ("group", "A")
    assert {member["teamName"] for member in group_room["members"]} == {"Night Owls", "Redline"}


def test_group_room_with_a_guest_accepts_messages(organizer, player):
    event = create_event(organizer)
    create_group(event, [create_entry(event, player), *create_guest_entries(event, 1)])

    (room,) = list_rooms(player, event)

    assert {member["displayName"] for member in room["members"]} == {"Player", "Guest 1"}
    assert send_message(player, room["thread"]).status_code == 201


def test_group_of_a_meetup_is_a_table(organizer, player):
    event = create_event(organizer, format=EventFormat.MEETUP)
    create_group(event, [create_entry(event, player)])

    assert list_rooms(player, event)[0]["thread"]["kind"] == "table"


def test_ungrouped_solo_player_has_no_room(organizer, player):
    event = create_event(organizer)
    create_entry(event, player)

    assert list_rooms(player, event) == []


def test_member_of_another_group_cannot_read_the_room(organizer, player, outsider):
    event = create_event(organizer)
    create_group(event, [create_entry(event, player)])
    create_group(event, [create_entry(event, outsider)], index=1)
    thread = list_rooms(player, event)[0]["thread"]

    assert outsider.get(f"/threads/{thread['id']}/messages").status_code == 404


def test_deleted_event_hides_its_thread(organizer, player):
    thread = create_direct_thread(organizer, player)
    send_message(organizer, thread)

    organizer.delete(f"/events/{thread['event']['id']}")

    assert player.get(f"/threads/{thread['id']}").status_code == 404
    assert player.get("/threads").json["items"] == []


def test_room_lists_a_guest_without_a_user(organizer, player):
    event = create_event(organizer)
    create_group(event, [create_entry(event, player), *create_guest_entries(event, 1)])

    (room,) = list_rooms(player, event)

    users_by_name = {member["displayName"]: member["user"] for member in room["members"]}
    assert users_by_name["Guest 1"] is None
    assert users_by_name["Player"]["id"] == str(player.id)
