from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, and_, bindparam, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from roundcall.accounts.models import User
from roundcall.core.database import Entity
from roundcall.events.models import Event

# What a notification shows of its event, besides the ID.
NOTIFICATION_EVENT_COLUMNS = (Event.title, Event.start_at, Event.is_deleted)


class NotificationKind(StrEnum):
    ENTRY_APPROVED = "entry_approved"
    ENTRY_WAITLISTED = "entry_waitlisted"
    ENTRY_PROMOTED = "entry_promoted"
    ENTRY_RESERVE = "entry_reserve"
    ENTRY_REJECTED = "entry_rejected"
    ENTRY_REMOVED = "entry_removed"
    EVENT_RESCHEDULED = "event_rescheduled"
    EVENT_CANCELLED = "event_cancelled"
    ORGANIZER_ADDED = "organizer_added"
    REMINDER = "reminder"
    MATCH_LIVE = "match_live"
    SCORE_REPORTED = "score_reported"
    SCORE_DISPUTED = "score_disputed"
    MESSAGE_RECEIVED = "message_received"
    REPORT_RECEIVED = "report_received"
    REPORT_UPDATED = "report_updated"
    ACHIEVEMENT_EARNED = "achievement_earned"


class Notification(Entity):
    """`parameters` refer to users by ID only, so a deleted user's name survives nowhere."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index("ix_notifications_inbox", "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index(
            "ix_notifications_email_queue",
            "email_due_at",
            postgresql_where=text("email_due_at IS NOT NULL"),
        ),
        Index(
            "uq_notifications_reminder",
            "event_id",
            "user_id",
            "reminder_due_at",
            unique=True,
            postgresql_where=text("reminder_due_at IS NOT NULL"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Event.id, ondelete="CASCADE"), index=True
    )
    kind: Mapped[NotificationKind]
    parameters: Mapped[dict[str, Any]] = mapped_column(default=dict)
    read_at: Mapped[datetime | None]
    # The time of the next delivery attempt. Null when there is no email left to send.
    email_due_at: Mapped[datetime | None]
    # Identifies a reminder. It moves with the event's start, so a new start gets new reminders.
    reminder_due_at: Mapped[datetime | None]

    event: Mapped[Event | None] = relationship()


# Holds for the notification of the thread whose ID, as text, is the parameter `thread_id`.
IS_THREAD_NOTIFICATION = and_(
    Notification.kind == NotificationKind.MESSAGE_RECEIVED,
    Notification.parameters["threadId"].astext == bindparam("thread_id"),
)
