"""Sends Socket.IO messages to rooms, after the commit and outside the request."""

import logging
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask
from flask_socketio import SocketIO
from sqlalchemy import text

from roundcall.core.database import db
from roundcall.core.message_queue import RedisMessageQueue
from roundcall.core.transactions import run_after_commit

ACCESS_CHANGE_CHANNEL = "room_access_changes"
MAX_CLIENT_MESSAGE_BYTES = 16 * 1024

logger = logging.getLogger(__name__)
socketio = SocketIO()
# One thread keeps the messages in order, and keeps an unresponsive Redis from delaying responses.
message_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="realtime")


def decline_websocket_compression(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Hide the client's offer, which simple-websocket always accepts.

    Compression holds about 300 kB for each socket, and compresses a broadcast once for each.
    """

    def call_wsgi_app(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return call_wsgi_app


def release_closed_sockets(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Free a WebSocket's state when it closes.

    Under gunicorn, python-engineio ends the request with an exception that skips its own cleanup.
    Its periodic sweep falls minutes behind while phones keep reconnecting.
    """

    def call_wsgi_app(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        try:
            return wsgi_app(environ, start_response)
        except StopIteration:
            engine = socketio.server.eio
            for socket_id in [key for key, socket in engine.sockets.items() if socket.closed]:
                engine.disconnect(socket_id)
            raise

    return call_wsgi_app


def initialize_realtime(app: Flask, async_mode: str) -> None:
    socketio.init_app(
        app,
        async_mode=async_mode,
        transports=["websocket"],
        # Clients authenticate with a token and never with a cookie, so any origin is safe.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
        client_manager=RedisMessageQueue(
            app.config["REDIS_URL"], channel=f"{app.config['REDIS_NAMESPACE']}:socketio"
        ),
    )
    app.wsgi_app = release_closed_sockets(decline_websocket_compression(app.wsgi_app))  # type: ignore[method-assign, assignment]


def emit_message(rooms: list[str], name: str, payload: dict[str, Any]) -> None:
    try:
        socketio.emit(name, payload, to=rooms)
    except Exception:
        logger.exception("Could not emit %s to rooms %s", name, rooms)


def publish_message(rooms: str | Iterable[str], name: str, payload: dict[str, Any]) -> None:
    """Emit `payload` (JSON values only) once to each socket in `rooms`, after the commit."""
    room_names = [rooms] if isinstance(rooms, str) else list(rooms)
    # Socket.IO would send a message without rooms to every socket.
    if room_names:
        run_after_commit(lambda: message_executor.submit(emit_message, room_names, name, payload))


def recheck_room_access(rooms: Iterable[str]) -> None:
    """After the commit, make every process authorize the sockets in `rooms` again.

    Pass `user:{id}` when a user may have lost access to something, and the room itself when its
    rule changed. The signal travels through PostgreSQL, so it also works while Redis is down.
    """
    db.session.execute(
        text("SELECT pg_notify(:channel, room) FROM unnest(CAST(:rooms AS text[])) AS room"),
        {"channel": ACCESS_CHANGE_CHANNEL, "rooms": list(rooms)},
    )
