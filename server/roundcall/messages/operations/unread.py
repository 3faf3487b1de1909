"""Read marks and unread counts."""

from uuid import UUID

from sqlalchemy import ColumnElement, Integer, SQLColumnExpression, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from roundcall.core.database import db
from roundcall.core.transactions import open_transaction
from roundcall.messages.models import Message, Mute, ReadMark, Thread
from roundcall.messages.permissions import USER_THREADS
from roundcall.notifications.operations.inbox import mark_thread_notification_read

# Only a thread's newest messages are counted, so a count costs the same in any thread.
MAX_UNREAD_COUNT = 500


def build_muted_condition(
    user_id: SQLColumnExpression[UUID], sender_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """A scalar subquery probes the index. For EXISTS, PostgreSQL hashes all mutes per thread."""
    return (
        select(Mute.user_id)
        .where(Mute.user_id == user_id, Mute.muted_user_id == sender_id)
        .correlate_except(Mute)
        .scalar_subquery()
        .is_not(None)
    )


def build_unread_condition(
    thread_id: SQLColumnExpression[UUID],
    last_sequence: SQLColumnExpression[int],
    user_id: SQLColumnExpression[UUID],
) -> ColumnElement[bool]:
    """Return the condition that Message is in the thread, and is unread for `user_id`."""
    read_sequence = (
        select(ReadMark.sequence)
        .where(ReadMark.thread_id == thread_id, ReadMark.user_id == user_id)
        .correlate_except(ReadMark)
        .scalar_subquery()
    )
    return (
        (Message.thread_id == thread_id)
        # GREATEST ignores the null of a missing read mark.
        & (Message.sequence > func.greatest(read_sequence, last_sequence - MAX_UNREAD_COUNT))
        & ~build_muted_condition(user_id, Message.sender_id)
    )


def build_unread_count(
    thread_id: SQLColumnExpression[UUID], last_sequence: SQLColumnExpression[int]
) -> ColumnElement[int]:
    """Count the thread's unread messages for the parameter `user_id`."""
    is_unread = build_unread_condition(thread_id, last_sequence, bindparam("user_id"))
    return select(func.count()).where(is_unread).correlate_except(Message).scalar_subquery()


UNREAD_TOTAL_QUERY = select(
    func.sum(build_unread_count(USER_THREADS.c.id, USER_THREADS.c.last_sequence)).cast(Integer)
).select_from(USER_THREADS)

READ_MARK_INSERT = insert(ReadMark).from_select(
    [ReadMark.thread_id, ReadMark.user_id, ReadMark.sequence],
    select(
        Thread.id,
        bindparam("user_id", type_=ReadMark.user_id.type),
        func.least(Thread.last_sequence, bindparam("sequence")),
    ).where(Thread.id == bindparam("thread_id")),
)
READ_MARK_UPSERT = READ_MARK_INSERT.on_conflict_do_update(
    index_elements=[ReadMark.thread_id, ReadMark.user_id],
    set_={"sequence": func.greatest(ReadMark.sequence, READ_MARK_INSERT.excluded.sequence)},
)


def count_unread_messages(user_id: UUID) -> int:
    return db.session.scalar(UNREAD_TOTAL_QUERY, {"user_id": user_id}) or 0


@open_transaction()
def advance_read_mark(thread_id: UUID, user_id: UUID, sequence: int) -> None:
    """The mark never moves back, and never past the thread's newest message."""
    db.session.connection().execute(
        READ_MARK_UPSERT, {"thread_id": thread_id, "user_id": user_id, "sequence": sequence}
    )
    mark_thread_notification_read(user_id, thread_id)
