"""Who belongs to a thread. Membership follows the current entries, teams and groups."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Exists,
    SQLColumnExpression,
    bindparam,
    exists,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import InstrumentedAttribute

from roundcall.accounts.models import UserSession
from roundcall.accounts.permissions import SESSION_QUERY, authenticate_request
from roundcall.core.database import db
from roundcall.core.errors import NotFoundError
from roundcall.entries.models import OPEN_ENTRY_STATUSES, Entry, EntryStatus
from roundcall.events.models import Event, EventOrganizer
from roundcall.matches.models import GroupMember
from roundcall.messages.models import Message, Thread

IS_OPEN_ENTRY = Entry.status.in_(OPEN_ENTRY_STATUSES)
IS_GROUPED_ENTRY = (Entry.id == GroupMember.entry_id) & (Entry.status == EntryStatus.APPROVED)

# A column of user IDs, and the condition under which that user is a member of Thread.
MemberRule = tuple[InstrumentedAttribute[Any], ColumnElement[bool]]

DIRECT_MEMBER_RULES: list[MemberRule] = [
    (
        EventOrganizer.user_id,
        (EventOrganizer.event_id == Thread.event_id)
        & (EventOrganizer.user_id == Thread.organizer_id),
    ),
    (
        Entry.user_id,
        (Entry.event_id == Thread.event_id)
        & (Entry.user_id == Thread.participant_id)
        & IS_OPEN_ENTRY,
    ),
]
# A user meets at most one rule for a thread.
MEMBER_RULES: list[MemberRule] = [
    *DIRECT_MEMBER_RULES,
    (Entry.user_id, (Entry.team_id == Thread.team_id) & IS_OPEN_ENTRY),
    (Entry.user_id, (GroupMember.group_id == Thread.group_id) & IS_GROUPED_ENTRY),
]

THREAD_COLUMNS = (Thread.id, Thread.event_id, Thread.last_sequence, Thread.updated_at)
# One row for each member of each thread. `user_id` is null for a guest.
MEMBERSHIPS = union_all(
    *(select(*THREAD_COLUMNS, member_id).where(condition) for member_id, condition in MEMBER_RULES)
).subquery("memberships")
# The threads of the parameter `user_id` that have had a message.
USER_THREADS = (
    select(MEMBERSHIPS)
    .join(Event, Event.id == MEMBERSHIPS.c.event_id)
    .where(
        MEMBERSHIPS.c.user_id == bindparam("user_id"),
        MEMBERSHIPS.c.last_sequence > 0,
        ~Event.is_deleted,
    )
    .subquery("user_threads")
)


def build_member_condition(
    user_id: SQLColumnExpression[UUID | None], rules: list[MemberRule]
) -> ColumnElement[bool]:
    """Return the condition that `user_id` meets one of `rules` for the enclosing Thread."""
    return or_(
        *(
            exists()
            .where(condition, member_id == user_id)
            .correlate_except(EventOrganizer, Entry, GroupMember)
            for member_id, condition in rules
        )
    )


def build_access_condition(user_id: SQLColumnExpression[UUID]) -> Exists:
    """Return the condition that `user_id` may read the thread of the parameter `thread_id`."""
    return exists().where(
        Thread.id == bindparam("thread_id"),
        Event.id == Thread.event_id,
        ~Event.is_deleted,
        build_member_condition(user_id, MEMBER_RULES),
    )


USER_ACCESS_QUERY = select(build_access_condition(bindparam("user_id")))
REQUEST_ACCESS_QUERY = SESSION_QUERY.add_columns(
    build_access_condition(UserSession.user_id).label("is_member")
)


def can_join_thread_room(thread_id: UUID, user_id: UUID) -> bool:
    return bool(db.session.scalar(USER_ACCESS_QUERY, {"thread_id": thread_id, "user_id": user_id}))


def can_join_team_room(team_id: UUID, user_id: UUID) -> bool:
    is_member = exists().where(
        Entry.team_id == team_id,
        Entry.user_id == user_id,
        IS_OPEN_ENTRY,
        Entry.event.has(~Event.is_deleted),
    )
    return bool(db.session.scalar(select(is_member)))


def require_thread_member(thread_id: UUID) -> None:
    if not authenticate_request(REQUEST_ACCESS_QUERY, thread_id=thread_id).is_member:
        raise NotFoundError("Thread")


def get_readable_message(message_id: UUID, user_id: UUID) -> Message:
    message = db.session.get(Message, message_id)
    if message is None or not can_join_thread_room(message.thread_id, user_id):
        raise NotFoundError("Message")
    return message
