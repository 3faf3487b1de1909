import secrets
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from roundcall.accounts.models import User
from roundcall.core.codes import generate_code
from roundcall.core.database import Entity
from roundcall.events.models import Event


class EntryStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    WAITLISTED = "waitlisted"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    REMOVED = "removed"


OPEN_ENTRY_STATUSES = (EntryStatus.PENDING, EntryStatus.APPROVED, EntryStatus.WAITLISTED)
JOIN_CODE_LENGTH = 8


def generate_check_in_token() -> str:
    return secrets.token_urlsafe(18)


def generate_join_code() -> str:
    return generate_code(JOIN_CODE_LENGTH)


class Team(Entity):
    """Its members are the entries that refer to it, and all of them are open."""

    __tablename__ = "teams"

    event_id: Mapped[UUID] = mapped_column(ForeignKey(Event.id, ondelete="CASCADE"), index=True)
    name: Mapped[str]
    join_code: Mapped[str] = mapped_column(default=generate_join_code)


class Entry(Entity):
    """One person in one event: a user, or a guest who has only a name."""

    __tablename__ = "entries"
    __table_args__ = (
        CheckConstraint("(user_id IS NULL) <> (guest_name IS NULL)", name="user_or_guest"),
        Index(
            "uq_entries_current_entry",
            "event_id",
            "user_id",
            unique=True,
            postgresql_where=text("status <> 'withdrawn'"),
        ),
        Index("ix_entries_pending", "event_id", postgresql_where=text("status = 'pending'")),
        Index("ix_entries_registration_order", "event_id", "created_at", "id"),
        Index("ix_entries_user_event", "user_id", "event_id"),
        # Analytics counts attendance from this index alone.
        Index(
            "ix_entries_checked_in",
            *("event_id", "status", "id"),
            postgresql_where=text("checked_in_at IS NOT NULL"),
        ),
    )

    event_id: Mapped[UUID] = mapped_column(ForeignKey(Event.id, ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    guest_name: Mapped[str | None]
    team_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Team.id, ondelete="SET NULL"), index=True
    )
    is_captain: Mapped[bool] = mapped_column(default=False)
    status: Mapped[EntryStatus] = mapped_column(default=EntryStatus.PENDING)
    check_in_token: Mapped[str] = mapped_column(unique=True, default=generate_check_in_token)
    checked_in_at: Mapped[datetime | None]

    event: Mapped[Event] = relationship()
    user: Mapped[User | None] = relationship(lazy="joined")
    team: Mapped[Team | None] = relationship(lazy="joined")

    @property
    def display_name(self) -> str:
        return self.user.display_name if self.user else self.guest_name or ""

    @property
    def avatar_filename(self) -> str | None:
        return self.user.avatar_filename if self.user else None

    @property
    def is_deleted(self) -> bool:
        return self.user is not None and self.user.is_deleted

    @property
    def team_name(self) -> str | None:
        return self.team.name if self.team else None

    @property
    def checked_in(self) -> bool:
        return self.checked_in_at is not None

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_ENTRY_STATUSES


REGISTRATION_ORDER = (Entry.created_at, Entry.id)


class Block(Entity):
    """Stops a user from applying to any event that `organizer_id` organizes."""

    __tablename__ = "blocks"
    __table_args__ = (UniqueConstraint("organizer_id", "blocked_user_id"),)

    organizer_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    blocked_user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)

    blocked_user: Mapped[User] = relationship(foreign_keys=blocked_user_id, lazy="joined")
