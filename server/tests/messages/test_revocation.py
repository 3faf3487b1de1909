"""Leaving ends access to a thread, on sockets that are already open too."""

from roundcall.core.realtime import publish_message
from roundcall.core.transactions import open_transaction
from tests.support.entries import apply_as_team, set_status
from tests.support.factories import create_entry, create_event
from tests.support.messages import create_group, list_rooms
from tests.support.network import wait_until


def join_rooms(connect_socket, client, rooms):
    socket = connect_socket(client)
    assert all(socket.join_room(room) for room in rooms)
    return socket


def is_outside_rooms(socket, client, rooms):
    """Messages arrive in order, so the one to the user's room marks the end of the delivery."""
    socket.messages.clear()
    with open_transaction():
        publish_message(rooms, "message:new", {})
        publish_message(f"user:{client.id}", "thread:updated", {})
    socket.wait_for_message("thread:updated")
    return not socket.list_payloads("message:new")


def assert_access_ended(socket, client, thread, rooms):
    assert client.get(f"/threads/{thread['id']}/messages").status_code == 404
    assert wait_until(lambda: is_outside_rooms(socket, client, rooms))


def create_team_rooms(organizer, members):
    """Return the last member's entry ID, the team's thread and its socket rooms."""
    event = create_event(organizer, team_size=4)
    entry_id = apply_as_team(event, "Night Owls", members)[-1]
    team_id = members[-1].get(f"/entries/{entry_id}").json["teamId"]
    thread = list_rooms(members[-1], event)[0]["thread"]
    return entry_id, thread, [f"thread:{thread['id']}", f"team:{team_id}"]


def test_withdrawal_ends_access_to_the_team_room(connect_socket, organizer, player, create_user):
    entry_id, thread, rooms = create_team_rooms(organizer, [create_user(), player])
    socket = join_rooms(connect_socket, player, rooms)

    set_status(player, entry_id, "withdrawn")

    assert_access_ended(socket, player, thread, rooms)


def test_leaving_the_team_ends_access_to_its_room(connect_socket, organizer, player, create_user):
    entry_id, thread, rooms = create_team_rooms(organizer, [create_user(), player])
    socket = join_rooms(connect_socket, player, rooms)

    player.delete(f"/entries/{entry_id}/team")

    assert_access_ended(socket, player, thread, rooms)


def test_changing_teams_ends_access_to_the_old_room(connect_socket, organizer, player, create_user):
    entry_id, thread, rooms = create_team_rooms(organizer, [create_user(), player])
    socket = join_rooms(connect_socket, player, rooms)

    player.put(f"/entries/{entry_id}/team", {"teamName": "Redline"})

    assert_access_ended(socket, player, thread, rooms)


def test_move_to_another_group_ends_access_to_the_old_room(connect_socket, organizer, player):
    event = create_event(organizer)
    entry = create_entry(event, player)
    create_group(event, [entry])
    other_group = create_group(event, [], index=1)
    thread = list_rooms(player, event)[0]["thread"]
    rooms = [f"thread:{thread['id']}"]
    socket = join_rooms(connect_socket, player, rooms)

    organizer.put(f"/events/{event.id}/groups/members/{entry.id}", {"groupId": other_group.id})

    assert_access_ended(socket, player, thread, rooms)


def test_removal_ends_access_to_the_direct_thread(connect_socket, organizer, player):
    event = create_event(organizer)
    entry = create_entry(event, player)
    thread = player.get(f"/events/{event.id}/threads/{organizer.id}").json
    rooms = [f"thread:{thread['id']}"]
    socket = join_rooms(connect_socket, player, rooms)

    set_status(organizer, entry.id, "removed")

    assert_access_ended(socket, player, thread, rooms)


def test_removed_organizer_loses_the_direct_thread(connect_socket, organizer, player, create_user):
    co_organizer = create_user()
    event = create_event(organizer, co_organizers=[co_organizer])
    create_entry(event, player)
    thread = player.get(f"/events/{event.id}/threads/{co_organizer.id}").json
    rooms = [f"thread:{thread['id']}"]
    socket = join_rooms(connect_socket, co_organizer, rooms)

    organizer.delete(f"/events/{event.id}/organizers/{co_organizer.id}")

    assert_access_ended(socket, co_organizer, thread, rooms)
