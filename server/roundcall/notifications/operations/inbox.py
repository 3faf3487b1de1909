from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Update, bindparam, delete, func, select, update
from sqlalchemy.orm import joinedload

from roundcall.core.clock import get_current_time
from roundcall.core.database import db, is_in_array
from roundcall.core.pagination import Page, fetch_page
from roundcall.core.realtime import publish_message
from roundcall.core.transactions import open_transaction
from roundcall.notifications.models import (
    IS_THREAD_NOTIFICATION,
    NOTIFICATION_EVENT_COLUMNS,
    Notification,
)

RETENTION_PERIOD = timedelta(days=90)

READ_UPDATE = (
    update(Notification)
    .where(Notification.user_id == bindparam("reader_id"), Notification.read_at.is_(None))
    .values(read_at=bindparam("current_time"))
)
SELECTION_READ_UPDATE = READ_UPDATE.where(is_in_array(Notification.id, "notification_ids"))
THREAD_READ_UPDATE = READ_UPDATE.where(IS_THREAD_NOTIFICATION)


def list_notifications(user_id: UUID, query: dict[str, Any]) -> Page:
    statement = (
        select(Notification)
        .where(Notification.user_id == user_id)
        .options(joinedload(Notification.event).load_only(*NOTIFICATION_EVENT_COLUMNS))
    )
    sort_columns = [Notification.created_at, Notification.id]
    return fetch_page(statement, sort_columns, query, is_descending=True)


def count_unread_notifications(user_id: UUID) -> int:
    return db.session.scalars(
        select(func.count()).where(Notification.user_id == user_id, Notification.read_at.is_(None))
    ).one()


@open_transaction()
def execute_read_update(statement: Update, user_id: UUID, **parameters: object) -> None:
    """`statement` is READ_UPDATE, or a narrower one that takes `parameters`."""
    parameters |= {"reader_id": user_id, "current_time": get_current_time()}
    if db.session.connection().execute(statement, parameters).rowcount:
        publish_message(f"user:{user_id}", "notification:read", {})


def mark_notifications_read(user_id: UUID, notification_ids: list[UUID] | None) -> None:
    """Mark all of the user's notifications when `notification_ids` is None."""
    if notification_ids is None:
        execute_read_update(READ_UPDATE, user_id)
    else:
        execute_read_update(SELECTION_READ_UPDATE, user_id, notification_ids=notification_ids)


def mark_thread_notification_read(user_id: UUID, thread_id: UUID) -> None:
    execute_read_update(THREAD_READ_UPDATE, user_id, thread_id=str(thread_id))


@open_transaction()
def delete_expired_notifications() -> None:
    db.session.execute(
        delete(Notification).where(Notification.created_at < get_current_time() - RETENTION_PERIOD)
    )
