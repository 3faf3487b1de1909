"""Who belongs to a thread. Membership follows the current entries, teams and groups."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, select, union_all
from sqlalchemy.orm import InstrumentedAttribute

from roundcall.accounts.permissions import get_current_user_id
from roundcall.core.database import db
from roundcall.core.errors import NotFoundError
from roundcall.entries.models import OPEN_ENTRY_STATUSES, Entry, EntryStatus
from roundcall.events.models import Event, EventOrganizer
from roundcall.matches.models import GroupMember
from roundcall.messages.models import Message, Thread

IS_OPEN_ENTRY = Entry.status.in_(OPEN_ENTRY_STATUSES)
IS_GROUPED_ENTRY = (Entry.id == GroupMember.entry_id) & (Entry.status == EntryStatus.APPROVED)

THREAD_IDS = select(Thread.id.label("thread_id")).join(Thread.event).where(~Event.is_deleted)

# One (thread_id, user_id) row per member. `user_id` is null for a guest.
MEMBERSHIPS = union_all(
    THREAD_IDS.add_columns(EventOrganizer.user_id).join(
        EventOrganizer,
        (EventOrganizer.event_id == Thread.event_id)
        & (EventOrganizer.user_id == Thread.organizer_id),
    ),
    THREAD_IDS.add_columns(Entry.user_id).join(
        Entry,
        (Entry.event_id == Thread.event_id)
        & (Entry.user_id == Thread.participant_id)
        & IS_OPEN_ENTRY,
    ),
    THREAD_IDS.add_columns(Entry.user_id).join(
        Entry, (Entry.team_id == Thread.team_id) & IS_OPEN_ENTRY
    ),
    THREAD_IDS.add_columns(Entry.user_id)
    .join(GroupMember, GroupMember.group_id == Thread.group_id)
    .join(Entry, IS_GROUPED_ENTRY),
).subquery("memberships")

IS_MEMBER_QUERY = select(
    exists().where(
        MEMBERSHIPS.c.thread_id == bindparam("thread_id"),
        MEMBERSHIPS.c.user_id == bindparam("user_id"),
    )
)


def build_member_condition(
    thread_id: InstrumentedAttribute[UUID], user_id: UUID
) -> ColumnElement[bool]:
    return thread_id.in_(select(MEMBERSHIPS.c.thread_id).where(MEMBERSHIPS.c.user_id == user_id))


def list_member_ids(thread_id: UUID) -> set[UUID]:
    statement = select(MEMBERSHIPS.c.user_id).where(MEMBERSHIPS.c.thread_id == thread_id)
    return {user_id for user_id in db.session.scalars(statement) if user_id}


def can_join_thread_room(thread_id: UUID, user_id: UUID) -> bool:
    return bool(db.session.scalar(IS_MEMBER_QUERY, {"thread_id": thread_id, "user_id": user_id}))


def can_join_team_room(team_id: UUID, user_id: UUID) -> bool:
    is_member = exists().where(
        Entry.team_id == team_id,
        Entry.user_id == user_id,
        IS_OPEN_ENTRY,
        Entry.event.has(~Event.is_deleted),
    )
    return bool(db.session.scalar(select(is_member)))


def require_thread_member(thread_id: UUID) -> None:
    if not can_join_thread_room(thread_id, get_current_user_id()):
        raise NotFoundError("Thread")


def get_readable_message(message_id: UUID, user_id: UUID) -> Message:
    message = db.session.get(Message, message_id)
    if message is None or not can_join_thread_room(message.thread_id, user_id):
        raise NotFoundError("Message")
    return message
