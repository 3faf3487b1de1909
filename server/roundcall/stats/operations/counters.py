"""The counters that achievements are based on. They count completed events and no guests."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select

from roundcall.core.database import db
from roundcall.entries.models import Entry, EntryStatus
from roundcall.events.models import Event, EventOrganizer, EventStatus
from roundcall.matches.models import Competitor, CompetitorMember, Match
from roundcall.stats.badges import Counter
from roundcall.stats.queries import IS_OWN_MATCH, IS_PLAYED_WIN

LAST_PODIUM_PLACING = 3
IS_APPROVED_USER = (Entry.status == EntryStatus.APPROVED) & Entry.user_id.is_not(None)

HOSTED_ROWS = select(EventOrganizer.user_id).join(Event, Event.id == EventOrganizer.event_id)
COMPETITOR_ROWS = (
    select(CompetitorMember.user_id)
    .join(Competitor, Competitor.id == CompetitorMember.competitor_id)
    .join(Event, Event.id == Competitor.event_id)
)
# Each statement joins Event and selects a user ID once for every unit that the counter counts.
COUNTED_ROWS: dict[Counter, Select[Any]] = {
    Counter.JOINED: (
        select(Entry.user_id).join(Event, Event.id == Entry.event_id).where(IS_APPROVED_USER)
    ),
    Counter.MATCHES_WON: COMPETITOR_ROWS.join(Match, IS_OWN_MATCH).where(IS_PLAYED_WIN),
    Counter.PODIUMS: COMPETITOR_ROWS.where(Competitor.placing <= LAST_PODIUM_PLACING),
    Counter.CHAMPIONSHIPS: COMPETITOR_ROWS.where(Competitor.placing == 1),
    Counter.HOSTED: HOSTED_ROWS,
    Counter.PARTICIPANTS_HOSTED: (
        HOSTED_ROWS.join(Entry, Entry.event_id == Event.id).where(IS_APPROVED_USER)
    ),
}


def compute_counters(user_ids: Collection[UUID]) -> dict[UUID, dict[Counter, int]]:
    counters = {user_id: dict.fromkeys(Counter, 0) for user_id in user_ids}
    for counter, rows in COUNTED_ROWS.items():
        (user_id_column,) = rows.selected_columns
        counts = db.session.execute(
            rows.add_columns(func.count())
            .where(user_id_column.in_(user_ids), Event.status == EventStatus.COMPLETED)
            .group_by(user_id_column)
        )
        for user_id, count in counts:
            counters[user_id][counter] = count
    return counters
