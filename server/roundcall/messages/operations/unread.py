"""Read marks and unread counts."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert

from roundcall.core.database import db
from roundcall.core.transactions import open_transaction
from roundcall.messages.models import Message, Mute, ReadMark, Thread
from roundcall.messages.permissions import MEMBERSHIPS
from roundcall.notifications.operations.inbox import mark_thread_notification_read

# Only a thread's newest messages are counted, so a count costs the same in any thread.
MAX_UNREAD_COUNT = 500

READ_SEQUENCE = (
    select(ReadMark.sequence)
    .where(ReadMark.thread_id == Thread.id, ReadMark.user_id == MEMBERSHIPS.c.user_id)
    .correlate(Thread, MEMBERSHIPS)
    .scalar_subquery()
)
# A scalar subquery probes the index. For EXISTS, PostgreSQL hashes all mutes again for each thread.
IS_SENDER_MUTED = (
    select(Mute.user_id)
    .where(Mute.user_id == MEMBERSHIPS.c.user_id, Mute.muted_user_id == Message.sender_id)
    .correlate(Message, MEMBERSHIPS)
    .scalar_subquery()
    .is_not(None)
)
# The unread count of one row of MEMBERSHIPS. GREATEST ignores the null of a missing read mark.
UNREAD_COUNT = (
    select(func.count())
    .where(
        Message.thread_id == Thread.id,
        Message.sequence > func.greatest(READ_SEQUENCE, Thread.last_sequence - MAX_UNREAD_COUNT),
        ~IS_SENDER_MUTED,
    )
    .correlate(Thread, MEMBERSHIPS)
    .scalar_subquery()
)


def fetch_unread_counts(
    key_column: ColumnElement[UUID], *conditions: ColumnElement[bool]
) -> dict[UUID, int]:
    """Map `key_column` to the unread count, for the memberships that meet `conditions`."""
    statement = (
        select(key_column, UNREAD_COUNT)
        .select_from(MEMBERSHIPS)
        .join(Thread, Thread.id == MEMBERSHIPS.c.thread_id)
        .where(*conditions)
    )
    return {key: unread_count for key, unread_count in db.session.execute(statement)}  # noqa: C416


def count_unread_by_thread(user_id: UUID, thread_ids: Collection[UUID]) -> dict[UUID, int]:
    return fetch_unread_counts(
        MEMBERSHIPS.c.thread_id,
        MEMBERSHIPS.c.user_id == user_id,
        MEMBERSHIPS.c.thread_id.in_(thread_ids),
    )


def count_unread_by_member(thread_id: UUID) -> dict[UUID, int]:
    return fetch_unread_counts(
        MEMBERSHIPS.c.user_id,
        MEMBERSHIPS.c.thread_id == thread_id,
        MEMBERSHIPS.c.user_id.is_not(None),
    )


def count_unread_messages(user_id: UUID) -> int:
    unread_counts = fetch_unread_counts(MEMBERSHIPS.c.thread_id, MEMBERSHIPS.c.user_id == user_id)
    return sum(unread_counts.values())


@open_transaction()
def advance_read_mark(thread_id: UUID, user_id: UUID, sequence: int) -> None:
    """The mark never moves back, and never past the thread's newest message."""
    read_sequence = min(sequence, db.session.get_one(Thread, thread_id).last_sequence)
    db.session.execute(
        insert(ReadMark)
        .values(thread_id=thread_id, user_id=user_id, sequence=read_sequence)
        .on_conflict_do_update(
            index_elements=[ReadMark.thread_id, ReadMark.user_id],
            set_={"sequence": func.greatest(ReadMark.sequence, read_sequence)},
        )
    )
    mark_thread_notification_read(user_id, thread_id)
