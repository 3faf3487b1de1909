from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from roundcall.core.database import Entity, Model
from roundcall.core.translations import Language

NEW_USER_NAME = "New player"
DELETED_USER_NAME = "Deleted user"


class ProfileVisibility(StrEnum):
    PUBLIC = "public"
    PARTICIPANTS = "participants"
    HIDDEN = "hidden"


class NotificationCategory(StrEnum):
    REMINDERS = "reminders"
    ENTRIES = "entries"
    EVENTS = "events"
    MATCHES = "matches"
    MESSAGES = "messages"
    ACHIEVEMENTS = "achievements"


def build_avatar_url(avatar_filename: str | None) -> str | None:
    """Return the avatar's URL relative to the server."""
    return f"/avatars/{avatar_filename}" if avatar_filename else None


class User(Entity):
    """A deleted user keeps this row, emptied, so that results stay attributed to one ID."""

    __tablename__ = "users"

    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(default=NEW_USER_NAME)
    is_profile_complete: Mapped[bool] = mapped_column(default=False)
    is_deleted: Mapped[bool] = mapped_column(default=False)
    avatar_filename: Mapped[str | None]
    games: Mapped[list[str]] = mapped_column(default=list)
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    games_visibility: Mapped[ProfileVisibility] = mapped_column(
        default=ProfileVisibility.PARTICIPANTS
    )
    stats_visibility: Mapped[ProfileVisibility] = mapped_column(
        default=ProfileVisibility.PARTICIPANTS
    )
    # Values of NotificationCategory.
    muted_notification_categories: Mapped[list[str]] = mapped_column(default=list)
    # The code of the earned title that the profile shows.
    title_code: Mapped[str | None]

    # Private and self-declared. Entry conditions are checked against these three.
    region: Mapped[str | None]
    platforms: Mapped[list[str]] = mapped_column(default=list)
    # Maps a game title to the user's rank in that game.
    ranks: Mapped[dict[str, Any]] = mapped_column(default=dict)

    @property
    def avatar_url(self) -> str | None:
        return build_avatar_url(self.avatar_filename)

    @property
    def visibility(self) -> dict[str, ProfileVisibility]:
        return {"games": self.games_visibility, "stats": self.stats_visibility}


class UserSession(Entity):
    """One signed-in device. Tokens name this row, and are revoked by deleting it."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class SignInCode(Model):
    """The latest code that was emailed to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class ProviderIdentity(Model):
    """Links an OpenID Connect subject to a user."""

    __tablename__ = "provider_identities"

    issuer: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)


class ProviderAttempt(Model):
    """An OpenID Connect sign-in between its start and `POST /auth/idp`."""

    __tablename__ = "provider_attempts"

    state: Mapped[str] = mapped_column(primary_key=True)
    nonce: Mapped[str]
    pkce_verifier: Mapped[str]
    app_verifier_hash: Mapped[str]
    language: Mapped[Language]
    expires_at: Mapped[datetime]
    # Both are set when the provider has authenticated the user.
    code_hash: Mapped[str | None] = mapped_column(unique=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
