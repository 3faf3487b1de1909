"""Finds and creates threads."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert

from roundcall.core.database import db
from roundcall.core.errors import ForbiddenError, NotFoundError
from roundcall.core.pagination import Page, fetch_page
from roundcall.core.transactions import open_transaction
from roundcall.entries.models import Entry
from roundcall.events.models import EventOrganizer
from roundcall.messages.models import Thread
from roundcall.messages.operations.summaries import ThreadSummary, summarize_threads
from roundcall.messages.permissions import IS_OPEN_ENTRY, USER_THREADS

THREAD_SORT_COLUMNS = [USER_THREADS.c.updated_at, USER_THREADS.c.id]

IS_DIRECT_PAIR_QUERY = select(
    exists().where(
        EventOrganizer.event_id == bindparam("event_id"),
        EventOrganizer.user_id == bindparam("organizer_id"),
    )
    & exists().where(
        Entry.event_id == bindparam("event_id"),
        Entry.user_id == bindparam("participant_id"),
        IS_OPEN_ENTRY,
    )
)


def list_threads(user_id: UUID, query: dict[str, Any]) -> Page:
    """List the user's threads that have had a message, most recently active first."""
    statement = select(*THREAD_SORT_COLUMNS).params(user_id=user_id)
    page = fetch_page(statement, THREAD_SORT_COLUMNS, query, is_descending=True)
    return Page(summarize_threads([row.id for row in page.items], user_id), page.next_cursor)


def get_thread(thread_id: UUID, user_id: UUID) -> ThreadSummary:
    summaries = summarize_threads([thread_id], user_id)
    if not summaries:
        raise NotFoundError("Thread")
    return summaries[0]


def get_or_create_thread(user_id: UUID, **columns: UUID) -> ThreadSummary:
    """A thread's row is created at its first read, and is listed only after its first message."""
    id_query = select(Thread.id).filter_by(**columns)
    thread_id = db.session.scalar(id_query)
    if thread_id is None:
        with open_transaction():
            db.session.execute(insert(Thread).values(**columns).on_conflict_do_nothing())
            thread_id = db.session.scalars(id_query).one()
    return get_thread(thread_id, user_id)


def get_direct_thread(event_id: UUID, user_id: UUID, other_user_id: UUID) -> ThreadSummary:
    # Sorted, so that two organizers who both play reach the same thread from either side.
    for organizer_id, participant_id in sorted(
        [(user_id, other_user_id), (other_user_id, user_id)]
    ):
        columns = {
            "event_id": event_id,
            "organizer_id": organizer_id,
            "participant_id": participant_id,
        }
        if organizer_id != participant_id and db.session.scalar(IS_DIRECT_PAIR_QUERY, columns):
            return get_or_create_thread(user_id, **columns)
    raise ForbiddenError(
        "thread_not_allowed",
        "A direct thread needs one organizer and one user with an open entry in the event.",
    )
