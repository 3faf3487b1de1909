"""Creates, refreshes and revokes sessions. Both ways to sign in end here."""

import hmac
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from flask import current_app
from flask_jwt_extended import create_access_token, create_refresh_token
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from roundcall.accounts.models import ProviderAttempt, SignInCode, User, UserSession
from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.core.errors import UnauthorizedError
from roundcall.core.realtime import recheck_room_access
from roundcall.core.transactions import open_transaction
from roundcall.core.translations import Language


@dataclass
class Tokens:
    access_token: str
    refresh_token: str
    expires_in: int
    user: User


def hash_secret(secret: str) -> str:
    """The hash is keyed, so a database dump does not allow a search of all six-digit codes."""
    key: str = current_app.config["SECRET_KEY"]
    return hmac.digest(key.encode(), secret.encode(), "sha256").hex()


def find_or_create_user(email: str, language: Language) -> User:
    db.session.execute(insert(User).values(email=email, language=language).on_conflict_do_nothing())
    return db.session.scalars(select(User).where(User.email == email)).one()


def compute_session_expiry() -> datetime:
    expires_at: datetime = get_current_time() + current_app.config["JWT_REFRESH_TOKEN_EXPIRES"]
    return expires_at


def issue_tokens(user: User, session_id: UUID) -> Tokens:
    claims = {"sid": str(session_id)}
    return Tokens(
        access_token=create_access_token(str(user.id), additional_claims=claims),
        refresh_token=create_refresh_token(str(user.id), additional_claims=claims),
        expires_in=int(current_app.config["JWT_ACCESS_TOKEN_EXPIRES"].total_seconds()),
        user=user,
    )


@open_transaction()
def create_session(user: User) -> Tokens:
    session = UserSession(user_id=user.id, expires_at=compute_session_expiry())
    db.session.add(session)
    db.session.flush()
    return issue_tokens(user, session.id)


@open_transaction()
def refresh_session(session_id: UUID) -> Tokens:
    """Earlier refresh tokens stay valid, so a refresh whose response was lost can be repeated."""
    user_id = db.session.scalar(
        update(UserSession)
        .where(UserSession.id == session_id)
        .values(expires_at=compute_session_expiry())
        .returning(UserSession.user_id)
    )
    if user_id is None:
        raise UnauthorizedError("The session has been revoked.")
    return issue_tokens(db.session.get_one(User, user_id), session_id)


@open_transaction()
def revoke_session(session_id: UUID, user_id: UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))
    recheck_room_access([f"user:{user_id}"])


@open_transaction()
def delete_expired_credentials() -> None:
    for model in (SignInCode, ProviderAttempt, UserSession):
        db.session.execute(delete(model).where(model.expires_at <= get_current_time()))
