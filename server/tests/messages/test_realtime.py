from tests.support.factories import create_event
from tests.support.messages import create_direct_thread, create_team, list_rooms, send_message


def test_thread_room_receives_the_message(connect_socket, organizer, player):
    thread = create_direct_thread(organizer, player)
    socket = connect_socket(organizer)
    assert socket.join_room(f"thread:{thread['id']}")

    message = send_message(player, thread).json

    assert socket.wait_for_message("message:new") == message


def test_team_room_receives_the_message(connect_socket, organizer, player, create_user):
    event, teammate = create_event(organizer, team_size=2), create_user()
    entries = create_team(event, [player, teammate])
    socket = connect_socket(teammate)
    assert socket.join_room(f"team:{entries[0].team_id}")

    send_message(player, list_rooms(player, event)[0]["thread"], "Warm-up at 6")

    assert socket.wait_for_message("message:new")["body"] == "Warm-up at 6"


def test_member_outside_the_room_learns_of_the_message(connect_socket, organizer, player):
    thread = create_direct_thread(organizer, player)
    socket = connect_socket(organizer)

    send_message(player, thread)

    assert socket.wait_for_message("thread:updated") == {"threadId": thread["id"], "sequence": 1}


def test_organizer_cannot_join_a_teams_rooms(connect_socket, organizer, player):
    event = create_event(organizer, team_size=2)
    (entry,) = create_team(event, [player])
    thread = list_rooms(player, event)[0]["thread"]
    socket = connect_socket(organizer)

    assert not socket.join_room(f"team:{entry.team_id}")
    assert not socket.join_room(f"thread:{thread['id']}")
