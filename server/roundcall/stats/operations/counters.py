"""The counters that achievements are based on. They count completed events and no guests."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select

from roundcall.core.database import db, is_in_array
from roundcall.entries.models import Entry, EntryStatus
from roundcall.events.models import Event, EventOrganizer, EventStatus
from roundcall.matches.models import Competitor, CompetitorMember
from roundcall.stats.badges import Counter
from roundcall.stats.queries import IS_OWN_MATCH, IS_PLAYED_WIN

LAST_PODIUM_PLACING = 3
IS_APPROVED_USER = (Entry.status == EntryStatus.APPROVED) & Entry.user_id.is_not(None)
IS_COMPLETED = Event.status == EventStatus.COMPLETED

JOINED_QUERY = (
    select(Entry.user_id, func.count().label(Counter.JOINED))
    .join(Event, Event.id == Entry.event_id)
    .where(is_in_array(Entry.user_id, "user_ids"), IS_APPROVED_USER, IS_COMPLETED)
    .group_by(Entry.user_id)
)

# Unless it is materialized, PostgreSQL starts from the competitors of all completed events.
MEMBERS = (
    select(CompetitorMember.user_id, CompetitorMember.competitor_id)
    .where(is_in_array(CompetitorMember.user_id, "user_ids"))
    .cte("members")
    .prefix_with("MATERIALIZED")
)
WIN_COUNT = select(func.count()).where(IS_OWN_MATCH, IS_PLAYED_WIN).scalar_subquery()
RESULTS_QUERY = (
    select(
        MEMBERS.c.user_id,
        func.sum(WIN_COUNT).label(Counter.MATCHES_WON),
        func.count().filter(Competitor.placing <= LAST_PODIUM_PLACING).label(Counter.PODIUMS),
        func.count().filter(Competitor.placing == 1).label(Counter.CHAMPIONSHIPS),
    )
    .join(Competitor, Competitor.id == MEMBERS.c.competitor_id)
    .join(Event, Event.id == Competitor.event_id)
    .where(IS_COMPLETED)
    .group_by(MEMBERS.c.user_id)
)

PARTICIPANT_COUNT = (
    select(func.count()).where(Entry.event_id == Event.id, IS_APPROVED_USER).scalar_subquery()
)
HOSTED_QUERY = (
    select(
        EventOrganizer.user_id,
        func.count().label(Counter.HOSTED),
        func.sum(PARTICIPANT_COUNT).label(Counter.PARTICIPANTS_HOSTED),
    )
    .join(Event, Event.id == EventOrganizer.event_id)
    .where(is_in_array(EventOrganizer.user_id, "user_ids"), IS_COMPLETED)
    .group_by(EventOrganizer.user_id)
)


def compute_counters(user_ids: Collection[UUID]) -> dict[UUID, dict[Counter, int]]:
    counters = {user_id: dict.fromkeys(Counter, 0) for user_id in user_ids}
    # Each query selects a user ID, then columns that are named after counters.
    for query in (JOINED_QUERY, RESULTS_QUERY, HOSTED_QUERY):
        result = db.session.execute(query, {"user_ids": list(user_ids)})
        _, *names = result.keys()
        for user_id, *counts in result.all():
            for name, count in zip(names, counts, strict=True):
                counters[user_id][Counter(name)] = int(count)
    return counters
