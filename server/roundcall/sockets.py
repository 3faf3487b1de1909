"""Socket.IO connections: authentication, room authorization and revocation."""

import logging
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

import psycopg
from flask import Flask, current_app, request
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import ConnectionRefusedError as SocketRefusedError
from flask_socketio import join_room, leave_room, rooms
from jwt import PyJWTError

from roundcall.accounts.permissions import can_join_user_room, find_session_user_id, verify_token
from roundcall.core.configuration import DATABASE_CONNECTION_ARGUMENTS
from roundcall.core.database import db
from roundcall.core.errors import UnauthorizedError
from roundcall.core.realtime import ACCESS_CHANGE_CHANNEL, socketio
from roundcall.events.permissions import can_join_event_room
from roundcall.messages.permissions import can_join_team_room, can_join_thread_room

NAMESPACE = "/"
MAX_ROOMS_PER_SOCKET = 100
LISTENER_RETRY_SECONDS = 1

# A room is named "<kind>:<UUID>". Its rule takes that UUID and the user's ID.
ROOM_ACCESS_RULES: dict[str, Callable[[UUID, UUID], bool]] = {
    "user": can_join_user_room,
    "event": can_join_event_room,
    "team": can_join_team_room,
    "thread": can_join_thread_room,
}

logger = logging.getLogger(__name__)


@dataclass
class SocketIdentity:
    user_id: UUID
    session_id: UUID


# The sockets of this process only.
identities_by_socket_id: dict[str, SocketIdentity] = {}


def get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]


def read_string(payload: Any, key: str) -> str:
    """Return "" unless the client's `payload` is an object with a string at `key`."""
    value = payload.get(key) if isinstance(payload, dict) else None
    return value if isinstance(value, str) else ""


def can_join_room(room: str, user_id: UUID) -> bool:
    kind, _, identifier = room.partition(":")
    try:
        access_rule, resource_id = ROOM_ACCESS_RULES[kind], UUID(identifier)
    except (KeyError, ValueError):
        return False
    return access_rule(resource_id, user_id)


def authenticate_token(token: str) -> SocketIdentity:
    try:
        session_id = verify_token(token, "access")
    except (JWTExtendedException, PyJWTError, UnauthorizedError) as error:
        raise SocketRefusedError("unauthorized") from error
    user_id = find_session_user_id(session_id)
    if user_id is None:
        raise SocketRefusedError("unauthorized")
    return SocketIdentity(user_id, session_id)


@socketio.on("connect")
def handle_connect(auth: Any = None) -> None:
    start_access_listener(current_app._get_current_object())  # type: ignore[attr-defined]
    identity = authenticate_token(read_string(auth, "token"))
    identities_by_socket_id[get_socket_id()] = identity
    join_room(f"user:{identity.user_id}")


@socketio.on("disconnect")
def handle_disconnect(reason: str) -> None:
    identities_by_socket_id.pop(get_socket_id(), None)


@socketio.on("join")
def handle_join(payload: Any = None) -> dict[str, bool]:
    room = read_string(payload, "room")
    identity = identities_by_socket_id[get_socket_id()]
    is_allowed = len(rooms()) < MAX_ROOMS_PER_SOCKET and can_join_room(room, identity.user_id)
    if is_allowed:
        join_room(room)
    return {"ok": is_allowed}


@socketio.on("leave")
def handle_leave(payload: Any = None) -> dict[str, bool]:
    room = read_string(payload, "room")
    # Revocation finds a socket through its user room, so it cannot leave that one.
    is_allowed = not room.startswith("user:") and room != get_socket_id()
    if is_allowed:
        leave_room(room)
    return {"ok": is_allowed}


@socketio.on_error_default
def close_failed_socket(error: Exception) -> bool:
    """Make the app reconnect and rejoin its rooms. Without a reply it would wait indefinitely."""
    logger.error("A Socket.IO handler failed", exc_info=error)
    if get_socket_id() in identities_by_socket_id:
        socketio.server.disconnect(get_socket_id(), NAMESPACE, ignore_queue=True)
    # False refuses the connection when the failed handler is `handle_connect`.
    return False


def reauthorize_sockets(socket_ids: Iterable[str]) -> None:
    """Close each socket whose session is revoked, and remove the others from forbidden rooms."""
    for socket_id in socket_ids:
        identity = identities_by_socket_id.get(socket_id)
        if identity is None:
            continue
        if find_session_user_id(identity.session_id) is None:
            socketio.server.disconnect(socket_id, NAMESPACE, ignore_queue=True)
            continue
        for room in rooms(socket_id, NAMESPACE):
            if room != socket_id and not can_join_room(room, identity.user_id):
                leave_room(room, socket_id, NAMESPACE)


def listen_for_access_changes(app: Flask) -> None:
    """Handle `recheck_room_access` signals until the database connection fails."""
    with app.app_context():
        url_arguments = db.engine.dialect.create_connect_args(db.engine.url)[1]
    connection_arguments = {**url_arguments, **DATABASE_CONNECTION_ARGUMENTS}
    with psycopg.connect(**connection_arguments, autocommit=True) as connection:
        connection.execute(f"LISTEN {ACCESS_CHANGE_CHANNEL}")
        with app.app_context():
            # Signals that were sent before LISTEN are lost.
            reauthorize_sockets(list(identities_by_socket_id))
        for signal in connection.notifies():
            participants = socketio.server.manager.get_participants(NAMESPACE, signal.payload)
            with app.app_context():
                reauthorize_sockets([socket_id for socket_id, _ in participants])


def run_access_listener(app: Flask) -> None:
    while True:
        try:
            listen_for_access_changes(app)
        except Exception:
            logger.exception("The access listener failed and will reconnect")
            socketio.sleep(LISTENER_RETRY_SECONDS)


@cache
def start_access_listener(app: Flask) -> None:
    """Start the listener once per process, at its first socket."""
    socketio.start_background_task(run_access_listener, app)
