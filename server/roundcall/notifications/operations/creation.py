from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from roundcall.accounts.models import User
from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.core.realtime import publish_message
from roundcall.core.transactions import open_transaction
from roundcall.events.models import Event
from roundcall.notifications.models import Notification, NotificationKind, build_thread_condition
from roundcall.notifications.policies import EMAILED_KINDS, build_recipient_condition
from roundcall.notifications.schemas import NotificationSchema

NOTIFICATION_SCHEMA = NotificationSchema()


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
    candidate_ids = {user_id for user_id in user_ids if user_id}
    if not candidate_ids:
        return
    parameters = parameters or {}
    recipient_ids = db.session.scalars(
        select(User.id).where(User.id.in_(candidate_ids), build_recipient_condition(kind))
    ).all()
    if kind == NotificationKind.MESSAGE_RECEIVED:
        delete_thread_notifications(recipient_ids, parameters["threadId"])

    notifications = [
        Notification(
            user_id=user_id,
            kind=kind,
            event=event,
            parameters=parameters,
            email_due_at=get_current_time() if kind in EMAILED_KINDS else None,
            reminder_due_at=reminder_due_at,
        )
        for user_id in recipient_ids
    ]
    db.session.add_all(notifications)
    db.session.flush()
    message_name = "reminder" if kind == NotificationKind.REMINDER else "notification:new"
    for notification in notifications:
        payload = NOTIFICATION_SCHEMA.dump(notification)
        publish_message(f"user:{notification.user_id}", message_name, payload)


def delete_thread_notifications(user_ids: Sequence[UUID], thread_id: str) -> None:
    """Keep a busy thread from filling the inbox: only its latest message has a notification."""
    db.session.execute(
        delete(Notification).where(
            Notification.user_id.in_(user_ids), build_thread_condition(thread_id)
        )
    )
