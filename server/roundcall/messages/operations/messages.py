from typing import Any
from uuid import UUID

from sqlalchemy import select

from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.core.errors import ConflictError, NotFoundError
from roundcall.core.pagination import Page, fetch_page
from roundcall.core.realtime import publish_message
from roundcall.core.transactions import open_transaction
from roundcall.messages.models import Message, Mute, Thread, ThreadKind
from roundcall.messages.operations.unread import advance_read_mark, count_unread_by_member
from roundcall.messages.permissions import list_member_ids
from roundcall.messages.schemas import MessageSchema
from roundcall.notifications.models import NotificationKind
from roundcall.notifications.operations.creation import create_notifications


def list_messages(thread_id: UUID, query: dict[str, Any]) -> Page:
    statement = select(Message).where(Message.thread_id == thread_id)
    return fetch_page(statement, [Message.sequence], query, is_descending=True)


def lock_thread(thread_id: UUID) -> Thread:
    thread = db.session.get(
        Thread, thread_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if thread is None:
        raise NotFoundError("Thread")
    return thread


def notify_recipients(thread: Thread, sender_id: UUID) -> None:
    """Notify only the members for whom the newest message is the first unread one."""
    muting_user_ids = set(
        db.session.scalars(select(Mute.user_id).where(Mute.muted_user_id == sender_id))
    )
    recipient_ids = [
        user_id
        for user_id, unread_count in count_unread_by_member(thread.id).items()
        if unread_count == 1 and user_id not in muting_user_ids
    ]
    parameters = {"threadId": str(thread.id), "isRoom": thread.kind != ThreadKind.DIRECT}
    create_notifications(recipient_ids, NotificationKind.MESSAGE_RECEIVED, thread.event, parameters)


def broadcast_message(message: Message, member_ids: set[UUID]) -> None:
    thread = message.thread
    rooms = [f"thread:{thread.id}"]
    if thread.team_id:
        rooms.append(f"team:{thread.team_id}")
    publish_message(rooms, "message:new", MessageSchema().dump(message))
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
    if idempotency_key and (stored := db.session.scalar(select(Message).filter_by(**identity))):
        return stored
    member_ids = list_member_ids(thread_id)
    if thread.kind == ThreadKind.DIRECT and not member_ids - {sender_id}:
        raise ConflictError("thread_closed", "The other user has left the event.")

    thread.last_sequence += 1
    thread.updated_at = get_current_time()
    message = Message(sequence=thread.last_sequence, body=body, **identity)
    db.session.add(message)
    db.session.flush()
    advance_read_mark(thread_id, sender_id, message.sequence)
    notify_recipients(thread, sender_id)
    broadcast_message(message, member_ids)
    return message
