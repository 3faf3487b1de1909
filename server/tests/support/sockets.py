"""Fixtures for Socket.IO messages."""

from collections import namedtuple

import pytest
import socketio

from roundcall.core import realtime
from tests.support.network import wait_until
from tests.support.servers import run_gunicorn

PublishedMessage = namedtuple("PublishedMessage", ["rooms", "name", "payload"])


@pytest.fixture
def get_published_messages(monkeypatch):
    """Record messages instead of emitting them. Return a function that lists them by name."""
    messages = []
    realtime.message_executor.submit(lambda: None).result()
    monkeypatch.setattr(
        realtime, "emit_message", lambda *arguments: messages.append(PublishedMessage(*arguments))
    )

    def list_messages(name=None):
        realtime.message_executor.submit(lambda: None).result()
        return [message for message in messages if name in (None, message.name)]

    return list_messages


class RecordingSocket:
    def __init__(self, url, token):
        self.messages = []
        self.client = socketio.Client(reconnection=False)
        self.client.on("*", lambda name, payload: self.messages.append((name, payload)))
        self.client.connect(url, auth={"token": token}, transports=["websocket"], wait_timeout=10)

    def join_room(self, room):
        return self.client.call("join", {"room": room}, timeout=10)["ok"]

    def list_payloads(self, name):
        return [payload for message_name, payload in self.messages if message_name == name]

    def wait_for_message(self, name):
        return wait_until(lambda: self.list_payloads(name))[0]


@pytest.fixture(scope="session")
def socket_server_url(migrated_app, environment):
    """A second server process, on the same PostgreSQL and Redis as `app`."""
    with run_gunicorn(environment) as url:
        yield url


@pytest.fixture
def connect_socket(app, socket_server_url):
    """Return a function that opens a real socket with an ApiClient's token."""
    sockets = []

    def open_socket(api_client):
        sockets.append(RecordingSocket(socket_server_url, api_client.access_token))
        return sockets[-1]

    yield open_socket
    for socket in sockets:
        socket.client.disconnect()
