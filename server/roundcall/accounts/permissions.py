"""Authentication, and the access rules that need nothing else."""

from typing import Any
from uuid import UUID

from flask import g, request
from flask_jwt_extended import decode_token
from sqlalchemy import Row, Select, bindparam, select

from roundcall.accounts.models import User, UserSession
from roundcall.core.api import READ_METHODS
from roundcall.core.database import db
from roundcall.core.errors import UnauthorizedError
from roundcall.core.transactions import start_autocommit

SessionQuery = Select[*tuple[Any, ...]]
SessionRow = Row[*tuple[Any, ...]]

# An access rule adds its own columns to this query, so that both checks take one round trip.
SESSION_QUERY: SessionQuery = select(UserSession.user_id).where(
    UserSession.id == bindparam("session_id")
)


def find_session_user_id(session_id: UUID) -> UUID | None:
    """Return None when the session has been revoked."""
    return db.session.connection().scalar(SESSION_QUERY, {"session_id": session_id})


def verify_token(token: str, token_type: str) -> UUID:
    """Return the session ID of a signed, unexpired token of type "access" or "refresh"."""
    claims = decode_token(token)
    if claims["type"] != token_type:
        raise UnauthorizedError(f'The token\'s type is "{claims["type"]}", not "{token_type}".')
    return UUID(claims["sid"])


def get_session_id(token_type: str = "access") -> UUID:
    """Return the session ID of the request's bearer token. The session may have been revoked."""
    authorization = request.authorization
    if not (authorization and authorization.type == "bearer" and authorization.token):
        raise UnauthorizedError("The Authorization header has no bearer token.")
    return verify_token(authorization.token, token_type)


def fetch_session_row(query: SessionQuery, session_id: UUID, **parameters: object) -> SessionRow:
    if request.method in READ_METHODS:
        start_autocommit()
    row = db.session.connection().execute(query, {"session_id": session_id, **parameters}).first()
    if row is None:
        raise UnauthorizedError("The session has been revoked.")
    return row


def authenticate_request(query: SessionQuery = SESSION_QUERY, **parameters: object) -> SessionRow:
    """Check the access token and its session, and return the row of `query`.

    `query` extends SESSION_QUERY. It runs once in a request for the same `parameters`.
    """
    rows: dict[object, SessionRow] = g.setdefault("session_rows", {})
    key = (query, *parameters.values())
    if key not in rows:
        rows[key] = fetch_session_row(query, get_session_id(), **parameters)
        g.user_id = rows[key].user_id
    return rows[key]


def get_current_user_id() -> UUID:
    """Return the user of the request's access token, or raise an error that answers 401."""
    user_id: UUID = g.user_id if "user_id" in g else authenticate_request().user_id
    return user_id


def get_current_user() -> User:
    return db.session.get_one(User, get_current_user_id())


def get_user_rate_limit_key() -> str:
    return str(get_current_user_id())


def require_user(**path_parameters: object) -> None:
    """Admit any signed-in user."""
    get_current_user_id()


def require_refresh_token() -> None:
    fetch_session_row(SESSION_QUERY, get_session_id("refresh"))


def can_join_user_room(room_user_id: UUID, user_id: UUID) -> bool:
    return room_user_id == user_id
