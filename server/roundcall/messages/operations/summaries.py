"""Describes threads to one of their members."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, case, func, select
from sqlalchemy.orm import Bundle, aliased

from roundcall.accounts.models import User
from roundcall.accounts.summaries import UserSummaryBundle
from roundcall.core.database import cast_to_text, db, is_in_array
from roundcall.entries.models import Team
from roundcall.events.models import Event, EventFormat
from roundcall.matches.models import Group
from roundcall.messages.models import Message, Thread, ThreadKind
from roundcall.messages.operations.messages import MESSAGE_COLUMNS
from roundcall.messages.operations.unread import build_unread_count
from roundcall.messages.permissions import DIRECT_MEMBER_RULES, build_member_condition

# What ThreadSchema dumps.
ThreadSummary = dict[str, Any]

OtherUser = aliased(User, name="other_user")

IS_DIRECT = Thread.participant_id.is_not(None)
KIND = case(
    (IS_DIRECT, ThreadKind.DIRECT.value),
    (Thread.team_id.is_not(None), ThreadKind.TEAM.value),
    (Event.format == EventFormat.MEETUP, ThreadKind.TABLE.value),
    else_=ThreadKind.GROUP.value,
)
NAME = func.coalesce(
    select(Team.name).where(Team.id == Thread.team_id).scalar_subquery(),
    select(Group.name).where(Group.id == Thread.group_id).scalar_subquery(),
)
OTHER_USER_ID = case(
    (Thread.organizer_id == bindparam("user_id"), Thread.participant_id), else_=Thread.organizer_id
)
IS_CLOSED = IS_DIRECT & ~build_member_condition(OTHER_USER_ID, DIRECT_MEMBER_RULES)
# It can be below `Thread.last_sequence`, because deleting an account deletes its messages.
NEWEST_SEQUENCE = (
    select(func.max(Message.sequence))
    .where(Message.thread_id == Thread.id)
    .correlate(Thread)
    .scalar_subquery()
)
SUMMARY_QUERY: Select[*tuple[Any, ...]] = (
    select(
        Thread.id,
        KIND.label("kind"),
        NAME.label("name"),
        Bundle("event", cast_to_text(Event.id), Event.title),
        UserSummaryBundle("other_user", OtherUser),
        IS_CLOSED.label("is_closed"),
        Bundle("last_message", *MESSAGE_COLUMNS),
        build_unread_count(Thread.id, Thread.last_sequence).label("unread_count"),
    )
    .join_from(Thread, Event, Event.id == Thread.event_id)
    .outerjoin(OtherUser, OtherUser.id == OTHER_USER_ID)
    .outerjoin(Message, (Message.thread_id == Thread.id) & (Message.sequence == NEWEST_SEQUENCE))
    .outerjoin(User, User.id == Message.sender_id)
    .where(is_in_array(Thread.id, "thread_ids"))
)


def summarize_threads(thread_ids: Sequence[UUID], user_id: UUID) -> list[ThreadSummary]:
    """Return the summaries in the order of `thread_ids`, without threads that no longer exist."""
    rows = db.session.execute(SUMMARY_QUERY, {"thread_ids": list(thread_ids), "user_id": user_id})
    summaries = {
        row.id: {
            **row._asdict(),
            "kind": ThreadKind(row.kind),
            "last_message": row.last_message if row.last_message.id else None,
        }
        for row in rows.all()
    }
    return [summaries[thread_id] for thread_id in thread_ids if thread_id in summaries]
