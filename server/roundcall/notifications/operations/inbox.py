from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.orm import joinedload

from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.core.pagination import Page, fetch_page
from roundcall.core.realtime import publish_message
from roundcall.core.transactions import open_transaction
from roundcall.events.models import Event
from roundcall.notifications.models import Notification, build_thread_condition

RETENTION_PERIOD = timedelta(days=90)


def list_notifications(user_id: UUID, query: dict[str, Any]) -> Page:
    statement = (
        select(Notification)
        .where(Notification.user_id == user_id)
        .options(
            joinedload(Notification.event).load_only(Event.title, Event.start_at, Event.is_deleted)
        )
    )
    sort_columns = [Notification.created_at, Notification.id]
    return fetch_page(statement, sort_columns, query, is_descending=True)


def count_unread_notifications(user_id: UUID) -> int:
    return db.session.scalars(
        select(func.count()).where(Notification.user_id == user_id, Notification.read_at.is_(None))
    ).one()


@open_transaction()
def mark_matching_notifications_read(user_id: UUID, *conditions: ColumnElement[bool]) -> None:
    marked_ids = db.session.scalars(
        update(Notification)
        .where(Notification.user_id == user_id, Notification.read_at.is_(None), *conditions)
        .values(read_at=get_current_time())
        .returning(Notification.id)
    ).all()
    if marked_ids:
        publish_message(f"user:{user_id}", "notification:read", {})


def mark_notifications_read(user_id: UUID, notification_ids: list[UUID] | None) -> None:
    """Mark all of the user's notifications when `notification_ids` is None."""
    conditions = [] if notification_ids is None else [Notification.id.in_(notification_ids)]
    mark_matching_notifications_read(user_id, *conditions)


def mark_thread_notification_read(user_id: UUID, thread_id: UUID) -> None:
    mark_matching_notifications_read(user_id, build_thread_condition(str(thread_id)))


@open_transaction()
def delete_expired_notifications() -> None:
    db.session.execute(
        delete(Notification).where(Notification.created_at < get_current_time() - RETENTION_PERIOD)
    )
