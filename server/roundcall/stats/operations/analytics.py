"""An organizer's figures across completed events."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, case, exists, func, select, true

from roundcall.core.database import db
from roundcall.entries.models import Entry, EntryStatus
from roundcall.events.models import Event, EventFormat, EventOrganizer, EventStatus
from roundcall.matches.models import Bracket, Competitor, CompetitorMember, Match
from roundcall.stats.queries import IS_FINISHED, IS_FORFEIT, IS_OWN_MATCH, IS_WIN

MAX_EVENT_COUNT = 100
HOURS_PER_DAY = 24

# An entry whose opponent forfeited was there to play. Manual completion voids unplayed matches.
HAS_PLAYED_LAST_MATCH = (
    select(IS_FINISHED & (IS_WIN | ~IS_FORFEIT))
    .join_from(CompetitorMember, Competitor)
    .join(Match, IS_OWN_MATCH)
    .join(Bracket, Bracket.id == Match.bracket_id)
    .where(CompetitorMember.entry_id == Entry.id)
    .order_by(Bracket.index.desc(), Match.number.desc())
    .limit(1)
    .scalar_subquery()
)
# Entries with a bye, a forfeit or a void match. Only for these few is the last match looked up.
IRREGULAR_ENTRY_IDS = (
    select(CompetitorMember.entry_id)
    .join(Match, CompetitorMember.competitor_id.in_([Match.competitor_a_id, Match.competitor_b_id]))
    .where(Match.event_id == Event.id, Match.score_a.is_(None))
    .correlate(Event)
)
CAPTAIN_ENTRY_IDS = (
    select(Competitor.entry_id).where(Competitor.event_id == Event.id).correlate(Event)
)
IS_FINISHER = case(
    (Entry.id.in_(IRREGULAR_ENTRY_IDS), HAS_PLAYED_LAST_MATCH),
    # Captains and solo players are found in one scan, the other entries by one lookup each.
    (Entry.id.in_(CAPTAIN_ENTRY_IDS), true()),
    else_=exists().where(CompetitorMember.entry_id == Entry.id),
)
ENTRY_COUNTS = (
    select(
        func.count().label("checked_in_count"),
        func.count().filter(IS_FINISHER).label("finisher_count"),
    )
    .where(
        Entry.event_id == Event.id,
        Entry.status == EntryStatus.APPROVED,
        Entry.checked_in_at.is_not(None),
    )
    .correlate(Event)
    .lateral()
)
LATEST_EVENT_IDS = (
    select(Event.id)
    .join(EventOrganizer, EventOrganizer.event_id == Event.id)
    .where(
        EventOrganizer.user_id == bindparam("user_id"),
        Event.status == EventStatus.COMPLETED,
        ~Event.is_deleted,
    )
    .order_by(Event.start_at.desc())
    .limit(MAX_EVENT_COUNT)
    .correlate(None)
)
EVENT_QUERY = (
    select(
        Event.id,
        Event.title,
        Event.format,
        Event.start_at,
        Event.time_zone,
        Event.approved_count,
        ENTRY_COUNTS,
    )
    .join_from(Event, ENTRY_COUNTS, true())
    .where(Event.id.in_(LATEST_EVENT_IDS))
    .order_by(Event.start_at.desc())
)


def compute_rate(count: int, total_count: int) -> float | None:
    return count / total_count if total_count else None


@dataclass
class EventFigures:
    id: UUID
    title: str
    format: EventFormat
    start_at: datetime
    time_zone: str
    approved_count: int
    checked_in_count: int
    finisher_count: int

    @property
    def is_meetup(self) -> bool:
        return self.format == EventFormat.MEETUP

    @property
    def attendance_rate(self) -> float | None:
        return compute_rate(self.checked_in_count, self.approved_count)

    @property
    def completion_rate(self) -> float | None:
        return None if self.is_meetup else compute_rate(self.finisher_count, self.approved_count)


def compute_analytics(user_id: UUID) -> dict[str, Any]:
    """Cover the user's MAX_EVENT_COUNT latest completed events, listed newest first."""
    rows = db.session.execute(EVENT_QUERY, {"user_id": user_id})
    events = [EventFigures(**row._asdict()) for row in rows]
    tournaments = [event for event in events if not event.is_meetup]
    entry_count = sum(event.approved_count for event in events)
    entry_counts_by_hour = [0] * HOURS_PER_DAY
    for event in events:
        local_start_at = event.start_at.astimezone(ZoneInfo(event.time_zone))
        entry_counts_by_hour[local_start_at.hour] += event.approved_count
    return {
        "events": events,
        "entry_count": entry_count,
        "entry_counts_by_hour": entry_counts_by_hour,
        "attendance_rate": compute_rate(
            sum(event.checked_in_count for event in events), entry_count
        ),
        "completion_rate": compute_rate(
            sum(event.finisher_count for event in tournaments),
            sum(event.approved_count for event in tournaments),
        ),
    }
