from uuid import UUID

import pytest
import websocket
from socketio.exceptions import ConnectionError as SocketConnectionError

from roundcall.core.database import db
from roundcall.core.realtime import publish_message, recheck_room_access
from roundcall.core.transactions import open_transaction
from roundcall.events.models import EventStatus
from tests.support.factories import create_event
from tests.support.network import wait_until
from tests.support.users import ApiClient


def publish_committed_message(rooms, name):
    with open_transaction():
        publish_message(rooms, name, {"value": 1})


def test_socket_receives_a_message_from_another_process(connect_socket, player):
    socket = connect_socket(player)

    publish_committed_message(f"user:{player.id}", "reminder")

    assert socket.wait_for_message("reminder") == {"value": 1}


@pytest.mark.parametrize("token", [None, "malformed"])
def test_connection_without_a_valid_token_is_refused(app, connect_socket, token):
    with pytest.raises(SocketConnectionError):
        connect_socket(ApiClient(app, token))


def test_connection_with_a_refresh_token_is_refused(app, connect_socket, player):
    with pytest.raises(SocketConnectionError):
        connect_socket(ApiClient(app, player.refresh_token))


@pytest.mark.parametrize(
    "room", ["", "event:1", f"unknown:{UUID(int=1)}", f"user:{UUID(int=1)}", 7]
)
def test_joining_an_unknown_room_is_refused(connect_socket, player, room):
    assert not connect_socket(player).join_room(room)


def test_sign_out_closes_the_socket(connect_socket, player):
    socket = connect_socket(player)

    player.post("/auth/sign-out")

    assert wait_until(lambda: not socket.client.connected)


def test_socket_leaves_a_room_when_it_loses_access(connect_socket, organizer, player):
    event = create_event(organizer)
    socket = connect_socket(player)
    assert socket.join_room(f"event:{event.id}")

    with open_transaction():
        event.status = EventStatus.DRAFT
        recheck_room_access([f"event:{event.id}"])

    def is_outside_room():
        socket.messages.clear()
        publish_committed_message(f"event:{event.id}", "match:updated")
        publish_committed_message(f"user:{player.id}", "reminder")
        socket.wait_for_message("reminder")
        return not socket.list_payloads("match:updated")

    assert wait_until(is_outside_room)


def test_message_of_a_rolled_back_transaction_is_not_sent(app, get_published_messages):
    @open_transaction()
    def publish_and_fail():
        publish_message("user:1", "reminder", {})
        db.session.execute(db.text("SELECT 1 / 0"))

    with pytest.raises(Exception, match="division by zero"):
        publish_and_fail()

    assert get_published_messages() == []


def test_message_without_rooms_is_not_broadcast(app, get_published_messages):
    publish_committed_message([], "reminder")

    assert get_published_messages() == []


def test_server_declines_websocket_compression(socket_server_url):
    connection = websocket.create_connection(
        f"{socket_server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket",
        header=["Sec-WebSocket-Extensions: permessage-deflate"],
    )
    connection.close()

    assert "sec-websocket-extensions" not in connection.getheaders()
