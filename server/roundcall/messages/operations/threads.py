"""Finds threads and describes them to one of their members."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased, joinedload

from roundcall.accounts.models import User
from roundcall.core.database import db
from roundcall.core.errors import ForbiddenError
from roundcall.core.pagination import Page, fetch_page
from roundcall.core.transactions import open_transaction
from roundcall.entries.models import Entry
from roundcall.events.models import Event
from roundcall.messages.models import Message, Thread, ThreadKind
from roundcall.messages.operations.unread import count_unread_by_thread
from roundcall.messages.permissions import (
    IS_OPEN_ENTRY,
    MEMBERSHIPS,
    build_member_condition,
)

THREADS = select(Thread).options(
    joinedload(Thread.event),
    joinedload(Thread.organizer),
    joinedload(Thread.participant),
    joinedload(Thread.team),
    joinedload(Thread.group),
)


@dataclass
class ThreadSummary:
    id: UUID
    kind: ThreadKind
    name: str | None
    event: Event
    other_user: User | None
    is_closed: bool
    last_message: Message | None
    unread_count: int


def fetch_last_messages(thread_ids: Sequence[UUID]) -> dict[UUID, Message]:
    candidate = aliased(Message)
    newest = (
        select(candidate.id)
        .where(candidate.thread_id == Thread.id)
        .order_by(candidate.sequence.desc())
        .limit(1)
        .lateral()
    )
    messages = db.session.scalars(
        select(Message)
        .select_from(Thread)
        .join(newest, true())
        .join(Message, Message.id == newest.c.id)
        .where(Thread.id.in_(thread_ids))
    )
    return {message.thread_id: message for message in messages}


def summarize_threads(threads: Sequence[Thread], user_id: UUID) -> list[ThreadSummary]:
    thread_ids = [thread.id for thread in threads]
    last_messages = fetch_last_messages(thread_ids)
    unread_counts = count_unread_by_thread(user_id, thread_ids)
    shared_thread_ids = set(
        db.session.scalars(
            select(MEMBERSHIPS.c.thread_id)
            .where(MEMBERSHIPS.c.thread_id.in_(thread_ids), MEMBERSHIPS.c.user_id != user_id)
            .distinct()
        )
    )
    return [
        ThreadSummary(
            id=thread.id,
            kind=thread.kind,
            name=thread.name,
            event=thread.event,
            other_user=thread.participant if thread.organizer_id == user_id else thread.organizer,
            is_closed=thread.kind == ThreadKind.DIRECT and thread.id not in shared_thread_ids,
            last_message=last_messages.get(thread.id),
            unread_count=unread_counts.get(thread.id, 0),
        )
        for thread in threads
    ]


def list_threads(user_id: UUID, query: dict[str, Any]) -> Page:
    """List the user's threads that have had a message, most recently active first."""
    statement = THREADS.where(build_member_condition(Thread.id, user_id), Thread.last_sequence > 0)
    page = fetch_page(statement, [Thread.updated_at, Thread.id], query, is_descending=True)
    return Page(summarize_threads(page.items, user_id), page.next_cursor)


def get_thread(thread_id: UUID, user_id: UUID) -> ThreadSummary:
    threads = db.session.scalars(THREADS.where(Thread.id == thread_id)).all()
    return summarize_threads(threads, user_id)[0]


@open_transaction()
def get_or_create_thread(**columns: UUID) -> Thread:
    """A thread's row is created at its first read, and is listed only after its first message."""
    db.session.execute(insert(Thread).values(**columns).on_conflict_do_nothing())
    return db.session.scalars(THREADS.filter_by(**columns)).one()


def get_direct_thread(event_id: UUID, user_id: UUID, other_user_id: UUID) -> ThreadSummary:
    organizer_ids = db.session.get_one(Event, event_id).organizer_ids
    participant_ids = db.session.scalars(
        select(Entry.user_id).where(
            Entry.event_id == event_id, Entry.user_id.in_([user_id, other_user_id]), IS_OPEN_ENTRY
        )
    ).all()
    # Sorted, so that two organizers who both play reach the same thread from either side.
    for organizer_id, participant_id in sorted(
        [(user_id, other_user_id), (other_user_id, user_id)]
    ):
        if (
            organizer_id != participant_id
            and organizer_id in organizer_ids
            and participant_id in participant_ids
        ):
            thread = get_or_create_thread(
                event_id=event_id, organizer_id=organizer_id, participant_id=participant_id
            )
            return summarize_threads([thread], user_id)[0]
    raise ForbiddenError(
        "thread_not_allowed",
        "A direct thread needs one organizer and one user with an open entry in the event.",
    )
