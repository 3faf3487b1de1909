from collections.abc import Iterable
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Insert, Select, bindparam, delete, func, insert, select

from roundcall.accounts.models import User
from roundcall.core.clock import get_current_time
from roundcall.core.database import cast_to_text, db, is_in_array
from roundcall.core.realtime import publish_message
from roundcall.core.transactions import open_transaction
from roundcall.events.models import Event
from roundcall.notifications.models import IS_THREAD_NOTIFICATION, Notification, NotificationKind
from roundcall.notifications.policies import EMAILED_KINDS, build_recipient_condition
from roundcall.notifications.schemas import NotificationSchema

NOTIFICATION_SCHEMA = NotificationSchema()
# The columns that have the same value for every recipient.
SHARED_COLUMNS = (
    Notification.created_at,
    Notification.event_id,
    Notification.kind,
    Notification.parameters,
    Notification.email_due_at,
    Notification.reminder_due_at,
)


def select_recipient_ids(kind: NotificationKind) -> Select[UUID]:
    """Select those of the parameter `user_ids` who accept `kind`."""
    return select(User.id).where(is_in_array(User.id, "user_ids"), build_recipient_condition(kind))


@cache
def build_insert_statement(kind: NotificationKind) -> Insert:
    """The statement takes `user_ids`, and a parameter named after each of SHARED_COLUMNS."""
    rows = select_recipient_ids(kind).add_columns(
        func.gen_random_uuid(),
        *(bindparam(column.key, type_=column.type) for column in SHARED_COLUMNS),
    )
    return (
        insert(Notification)
        .from_select([Notification.user_id, Notification.id, *SHARED_COLUMNS], rows)
        .returning(cast_to_text(Notification.user_id), cast_to_text(Notification.id))
    )


# Keeps a busy thread from filling the inbox: only its latest message has a notification.
THREAD_NOTIFICATIONS_DELETE = delete(Notification).where(
    Notification.user_id.in_(select_recipient_ids(NotificationKind.MESSAGE_RECEIVED)),
    IS_THREAD_NOTIFICATION,
)


@open_transaction()
def create_notifications(
    user_ids: Iterable[UUID | None],
    kind: NotificationKind,
    event: Event | None,
    parameters: dict[str, Any] | None = None,
    *,
    reminder_due_at: datetime | None = None,
) -> None:
    """Notify each user who accepts `kind` once. None, the user ID of a guest, is skipped."""
    candidate_ids = [user_id for user_id in user_ids if user_id]
    if not candidate_ids:
        return
    parameters = parameters or {}
    # Statements on the connection do not flush, and they must see pending users and events.
    db.session.flush()
    connection = db.session.connection()
    if kind == NotificationKind.MESSAGE_RECEIVED:
        connection.execute(
            THREAD_NOTIFICATIONS_DELETE,
            {"user_ids": candidate_ids, "thread_id": parameters["threadId"]},
        )

    created_at = get_current_time()
    values = {
        "created_at": created_at,
        "event_id": event.id if event else None,
        "kind": kind,
        "parameters": parameters,
        "email_due_at": created_at if kind in EMAILED_KINDS else None,
        "reminder_due_at": reminder_due_at,
    }
    rows = connection.execute(build_insert_statement(kind), {"user_ids": candidate_ids, **values})
    payload = NOTIFICATION_SCHEMA.dump({**values, "event": event, "read_at": None})
    message_name = "reminder" if kind == NotificationKind.REMINDER else "notification:new"
    for user_id, notification_id in rows:
        publish_message(f"user:{user_id}", message_name, {"id": notification_id, **payload})
