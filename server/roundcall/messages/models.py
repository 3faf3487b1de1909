from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from roundcall.accounts.models import User
from roundcall.core.clock import get_current_time
from roundcall.core.database import Entity, Model
from roundcall.entries.models import Team
from roundcall.events.models import Event
from roundcall.matches.models import Group


class ThreadKind(StrEnum):
    DIRECT = "direct"
    TEAM = "team"
    GROUP = "group"
    # A group of a meetup.
    TABLE = "table"


class Thread(Entity):
    """A thread stores no member list: `permissions.MEMBER_RULES` derives it."""

    __tablename__ = "threads"
    __table_args__ = (
        CheckConstraint("num_nonnulls(participant_id, team_id, group_id) = 1", name="one_kind"),
        CheckConstraint("(organizer_id IS NULL) = (participant_id IS NULL)", name="direct_pair"),
        UniqueConstraint("event_id", "organizer_id", "participant_id"),
    )

    event_id: Mapped[UUID] = mapped_column(ForeignKey(Event.id, ondelete="CASCADE"))
    organizer_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id), index=True)
    participant_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id), index=True)
    team_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Team.id, ondelete="CASCADE"), unique=True
    )
    group_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Group.id, ondelete="CASCADE"), unique=True
    )
    # The `sequence` of the newest message, or 0. It changes only while the row is locked.
    last_sequence: Mapped[int] = mapped_column(default=0)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    event: Mapped[Event] = relationship()

    @property
    def is_direct(self) -> bool:
        return self.participant_id is not None


class Message(Entity):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "sequence"),
        UniqueConstraint("sender_id", "thread_id", "idempotency_key"),
    )

    thread_id: Mapped[UUID] = mapped_column(ForeignKey(Thread.id, ondelete="CASCADE"))
    # Counts from 1 within the thread, in commit order.
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    body: Mapped[str]
    idempotency_key: Mapped[UUID | None]

    thread: Mapped[Thread] = relationship()
    sender: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class ReadMark(Model):
    """The user has read the thread up to and including `sequence`."""

    __tablename__ = "read_marks"

    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey(Thread.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True, index=True)
    sequence: Mapped[int]


class Mute(Model):
    """Messages of `muted_user_id` neither count as unread for `user_id` nor notify that user."""

    __tablename__ = "mutes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    muted_user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True, index=True)
