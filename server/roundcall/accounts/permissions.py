"""Authentication, and the access rules that need nothing else."""

from typing import Any
from uuid import UUID

from flask import g
from flask_jwt_extended import get_jwt, verify_jwt_in_request
from sqlalchemy import bindparam, select

from roundcall.accounts.models import User, UserSession
from roundcall.core.database import db
from roundcall.core.errors import UnauthorizedError

SESSION_USER_QUERY = select(UserSession.user_id).where(UserSession.id == bindparam("session_id"))


def find_session_user_id(session_id: UUID) -> UUID | None:
    """Return None when the session has been revoked."""
    return db.session.connection().scalar(SESSION_USER_QUERY, {"session_id": session_id})


def get_session_id(claims: dict[str, Any]) -> UUID:
    return UUID(claims["sid"])


def authenticate_request(*, is_refresh: bool) -> UUID:
    verify_jwt_in_request(refresh=is_refresh)
    user_id = find_session_user_id(get_session_id(get_jwt()))
    if user_id is None:
        raise UnauthorizedError("The session has been revoked.")
    return user_id


def get_current_user_id() -> UUID:
    """Return the user of the request's access token, or raise an error that answers 401."""
    if "user_id" not in g:
        g.user_id = authenticate_request(is_refresh=False)
    user_id: UUID = g.user_id
    return user_id


def get_current_user() -> User:
    return db.session.get_one(User, get_current_user_id())


def get_user_rate_limit_key() -> str:
    return str(get_current_user_id())


def require_user(**path_parameters: object) -> None:
    """Admit any signed-in user."""
    get_current_user_id()


def require_refresh_token() -> None:
    authenticate_request(is_refresh=True)


def can_join_user_room(room_user_id: UUID, user_id: UUID) -> bool:
    return room_user_id == user_id
