from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import joinedload

from roundcall.accounts.summaries import UserSummaryBundle
from roundcall.core.clock import get_current_time
from roundcall.core.database import cast_to_text, db
from roundcall.core.errors import ConflictError, NotFoundError
from roundcall.core.pagination import Page, fetch_page
from roundcall.core.realtime import publish_message
from roundcall.core.transactions import open_transaction
from roundcall.messages.models import Message, Thread
from roundcall.messages.operations.unread import (
    advance_read_mark,
    build_muted_condition,
    build_unread_condition,
)
from roundcall.messages.permissions import MEMBERSHIPS
from roundcall.messages.schemas import MessageSchema
from roundcall.notifications.models import NOTIFICATION_EVENT_COLUMNS, NotificationKind
from roundcall.notifications.operations.creation import create_notifications

MESSAGE_SCHEMA = MessageSchema()
# What MessageSchema dumps, from Message joined to the User who sent it.
MESSAGE_COLUMNS = (
    *map(cast_to_text, (Message.id, Message.thread_id, Message.sender_id, Message.idempotency_key)),
    *(Message.sequence, Message.body, Message.created_at),
    UserSummaryBundle("sender"),
)
MESSAGES = select(*MESSAGE_COLUMNS).join(Message.sender)

THREAD_LOCK_QUERY = (
    select(Thread)
    .where(Thread.id == bindparam("thread_id"))
    .options(joinedload(Thread.event, innerjoin=True).load_only(*NOTIFICATION_EVENT_COLUMNS))
    .with_for_update(key_share=True, of=Thread)
    .execution_options(populate_existing=True)
)
STORED_MESSAGE_QUERY = select(Message).where(
    Message.thread_id == bindparam("thread_id"),
    Message.sender_id == bindparam("sender_id"),
    Message.idempotency_key == bindparam("idempotency_key"),
)

MEMBER_ID = MEMBERSHIPS.c.user_id
HAS_UNREAD_MESSAGE = (
    exists()
    .where(build_unread_condition(MEMBERSHIPS.c.id, MEMBERSHIPS.c.last_sequence, MEMBER_ID))
    .correlate_except(Message)
)
HAS_MUTED_SENDER = build_muted_condition(MEMBER_ID, bindparam("sender_id"))
# A member is notified only when the next message will be their first unread one.
RECIPIENTS_QUERY = select(
    MEMBER_ID, (~HAS_MUTED_SENDER & ~HAS_UNREAD_MESSAGE).label("needs_notification")
).where(MEMBERSHIPS.c.id == bindparam("thread_id"), bindparam("sender_id") != MEMBER_ID)


def list_messages(thread_id: UUID, query: dict[str, Any]) -> Page:
    statement = MESSAGES.where(Message.thread_id == thread_id)
    return fetch_page(statement, [Message.sequence], query, is_descending=True)


def lock_thread(thread_id: UUID) -> Thread:
    thread = db.session.scalar(THREAD_LOCK_QUERY, {"thread_id": thread_id})
    if thread is None:
        raise NotFoundError("Thread")
    return thread


def notify_recipients(thread: Thread, user_ids: list[UUID]) -> None:
    parameters = {"threadId": str(thread.id), "isRoom": not thread.is_direct}
    create_notifications(user_ids, NotificationKind.MESSAGE_RECEIVED, thread.event, parameters)


def broadcast_message(message: Message, member_ids: Iterable[UUID]) -> None:
    thread = message.thread
    rooms = [f"thread:{thread.id}"]
    if thread.team_id:
        rooms.append(f"team:{thread.team_id}")
    publish_message(rooms, "message:new", MESSAGE_SCHEMA.dump(message))
    publish_message(
        (f"user:{user_id}" for user_id in member_ids),
        "thread:updated",
        {"threadId": str(thread.id), "sequence": message.sequence},
    )


@open_transaction()
def send_message(
    thread_id: UUID, sender_id: UUID, body: str, idempotency_key: UUID | None
) -> Message:
    """A repeated `idempotency_key` returns the stored message and has no other effect."""
    thread = lock_thread(thread_id)
    identity = {"thread_id": thread_id, "sender_id": sender_id, "idempotency_key": idempotency_key}
    if idempotency_key and (stored := db.session.scalar(STORED_MESSAGE_QUERY, identity)):
        return stored
    recipients = db.session.execute(
        RECIPIENTS_QUERY, {"thread_id": thread_id, "sender_id": sender_id}
    ).all()
    if thread.is_direct and not recipients:
        raise ConflictError("thread_closed", "The other user has left the event.")

    thread.last_sequence += 1
    thread.updated_at = get_current_time()
    message = Message(sequence=thread.last_sequence, body=body, **identity)
    db.session.add(message)
    db.session.flush()
    advance_read_mark(thread_id, sender_id, message.sequence)
    notify_recipients(thread, [row.user_id for row in recipients if row.needs_notification])
    broadcast_message(message, [sender_id, *(row.user_id for row in recipients)])
    return message
