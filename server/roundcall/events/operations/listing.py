"""The lists of Home, Search and My events."""

from collections.abc import Iterator
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, TextClause, and_, func, select

from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.core.pagination import Page, apply_cursor, fetch_page
from roundcall.entries.models import OPEN_ENTRY_STATUSES, Entry
from roundcall.events.models import LISTED_PREDICATE, Event, EventOrganizer, EventStatus
from roundcall.events.search_index import list_query_ngrams, split_search_words
from roundcall.events.views import build_event_views

MAX_EVENT_COUNT = 100
SCANNED_EVENT_COUNT = 1000
SORT_COLUMNS = (Event.start_at, Event.id)

Conditions = Iterator[ColumnElement[bool] | TextClause]


class EventRelation(StrEnum):
    HOSTING = "hosting"
    JOINED = "joined"
    DRAFTS = "drafts"


def build_listing_conditions(status: str | None) -> Conditions:
    current_time = get_current_time()
    yield LISTED_PREDICATE
    yield Event.end_at > current_time
    if status == EventStatus.PUBLISHED:
        yield Event.start_at > current_time
    if status == EventStatus.ONGOING:
        yield Event.start_at <= current_time


def build_filter_conditions(query: dict[str, Any]) -> Conditions:
    if "min_start_at" in query:
        yield Event.start_at >= query["min_start_at"]
    if "max_start_at" in query:
        yield Event.start_at <= query["max_start_at"]
    for column in (Event.min_rank, Event.region, Event.platform):
        if query.get(column.key):
            yield func.lower(column) == func.lower(query[column.key])
    if "requires_rank" in query:
        yield Event.min_rank.is_not(None) if query["requires_rank"] else Event.min_rank.is_(None)
    if "is_team" in query:
        yield Event.team_size > 1 if query["is_team"] else Event.team_size == 1


def build_text_condition(column: SQLColumnExpression[str], words: list[str]) -> ColumnElement[bool]:
    return and_(*(column.contains(word, autoescape=True) for word in words))


def fetch_text_page(statement: Select[Event], words: list[str], query: dict[str, Any]) -> Page:
    """Return the page of the events of `statement` that contain all `words`.

    The n-gram index yields every match before sorting, which is slow for a common word, and
    PostgreSQL cannot estimate how common one is. Such a word fills its page from the next few
    events, so those are scanned first.
    """
    scanned = (
        apply_cursor(statement, SORT_COLUMNS, query)
        .with_only_columns(*SORT_COLUMNS, Event.search_text)
        .order_by(*SORT_COLUMNS)
        .limit(SCANNED_EVENT_COUNT)
        .subquery()
    )
    scanned_ids = (
        select(scanned.c.id)
        .where(build_text_condition(scanned.c.search_text, words))
        .order_by(scanned.c.start_at, scanned.c.id)
        .limit(query["limit"] + 1)
    )
    page = fetch_page(select(Event).where(Event.id.in_(scanned_ids)), SORT_COLUMNS, query)
    if page.next_cursor:
        return page
    indexed = statement.where(
        Event.search_ngrams.contains(list_query_ngrams(words)),
        build_text_condition(Event.search_text, words),
    )
    return fetch_page(indexed, SORT_COLUMNS, query)


def search_events(user_id: UUID, query: dict[str, Any]) -> Page:
    """Return public events that have not ended, earliest first."""
    statement = select(Event).where(
        *build_listing_conditions(query.get("status")), *build_filter_conditions(query)
    )
    if words := split_search_words(query.get("search_text", "")):
        page = fetch_text_page(statement, words, query)
    else:
        page = fetch_page(statement, SORT_COLUMNS, query)
    return Page(build_event_views(page.items, user_id), page.next_cursor)


def count_listed_events(status: EventStatus) -> int:
    """Count up to MAX_EVENT_COUNT, so that the cost does not grow with the table."""
    events = select(Event.start_at).where(*build_listing_conditions(status)).limit(MAX_EVENT_COUNT)
    return db.session.scalars(select(func.count()).select_from(events.subquery())).one()


def list_user_events(user_id: UUID, query: dict[str, Any]) -> Page:
    """Return the latest start first, or the newest draft first."""
    if query["relation"] == EventRelation.JOINED:
        event_ids = select(Entry.event_id).where(
            Entry.user_id == user_id, Entry.status.in_(OPEN_ENTRY_STATUSES)
        )
    else:
        event_ids = select(EventOrganizer.event_id).where(EventOrganizer.user_id == user_id)
    lists_drafts = query["relation"] == EventRelation.DRAFTS
    is_draft = Event.status == EventStatus.DRAFT
    statement = select(Event).where(
        Event.id.in_(event_ids), ~Event.is_deleted, is_draft if lists_drafts else ~is_draft
    )
    sort_column = Event.created_at if lists_drafts else Event.start_at
    page = fetch_page(statement, [sort_column, Event.id], query, is_descending=True)
    return Page(build_event_views(page.items, user_id), page.next_cursor)
