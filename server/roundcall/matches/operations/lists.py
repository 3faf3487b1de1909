"""Lists of matches and placings across an event's brackets."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select

from roundcall.core.database import db
from roundcall.core.pagination import fetch_page
from roundcall.events.models import Event, EventStatus
from roundcall.matches.competitors import Payload, get_competitor_payloads
from roundcall.matches.models import Competitor, CompetitorMember, Match
from roundcall.matches.payloads import MATCH_DETAIL_QUERY, build_match_details

MAX_NEXT_MATCH_COUNT = 20

HAS_BOTH_SIDES = Match.competitor_a_id.is_not(None) & Match.competitor_b_id.is_not(None)
IS_UNFINISHED = Match.status.in_(["scheduled", "live"])
STATE_CONDITIONS: dict[str, ColumnElement[bool]] = {
    "ready": HAS_BOTH_SIDES & (Match.status == "scheduled"),
    "live": Match.status == "live",
    "disputed": IS_UNFINISHED & Match.is_disputed,
    "done": Match.status == "done",
}


def list_matches(event_id: UUID, query: dict[str, Any]) -> Payload:
    """Return a page of matches without byes: by round, or newest first for state "done"."""
    statement = MATCH_DETAIL_QUERY.where(Match.event_id == event_id, Match.bye_side.is_(None))
    if "state" in query:
        statement = statement.where(STATE_CONDITIONS[query["state"]])
    if "group_id" in query:
        statement = statement.where(Match.bracket_id == query["group_id"])
    if "entry_id" in query:
        competitor_ids = select(CompetitorMember.competitor_id).where(
            CompetitorMember.entry_id == query["entry_id"]
        )
        named_ids = select(Competitor.id).where(Competitor.entry_id == query["entry_id"])
        selected_ids = competitor_ids.union(named_ids)
        statement = statement.where(
            or_(Match.competitor_a_id.in_(selected_ids), Match.competitor_b_id.in_(selected_ids))
        )
    if query.get("state") == "done":
        page = fetch_page(statement, [Match.finished_at, Match.id], query, is_descending=True)
    else:
        page = fetch_page(statement, [Match.round, Match.number, Match.id], query)
    return {"items": build_match_details(page.items), "nextCursor": page.next_cursor}


def list_next_matches(user_id: UUID) -> Payload:
    """Return the user's live or next match in each active event, live ones first."""
    competitor_ids = db.session.scalars(
        select(Competitor.id)
        .join(CompetitorMember)
        .join(Event, Event.id == Competitor.event_id)
        .where(
            CompetitorMember.user_id == user_id,
            ~CompetitorMember.has_left,
            Competitor.status == "active",
            Event.status.in_([EventStatus.PUBLISHED, EventStatus.ONGOING]),
            ~Event.is_deleted,
        )
    ).all()
    rows = db.session.execute(
        MATCH_DETAIL_QUERY.where(
            Match.competitor_a_id.in_(competitor_ids) | Match.competitor_b_id.in_(competitor_ids),
            Match.bye_side.is_(None),
            IS_UNFINISHED,
        ).order_by(Match.status != "live", Event.start_at, Match.scheduled_at, Match.number)
    )
    rows_by_event: dict[str, Any] = {}
    for row in rows:
        rows_by_event.setdefault(row.event_id, row)
    next_rows = list(rows_by_event.values())[:MAX_NEXT_MATCH_COUNT]
    items = [
        {**detail, "mySide": "A" if row.competitor_a_id in competitor_ids else "B"}
        for row, detail in zip(next_rows, build_match_details(next_rows), strict=True)
    ]
    return {"items": items, "nextCursor": None}


def list_placings(event_id: UUID) -> list[Payload]:
    is_placed = (Competitor.event_id == event_id) & Competitor.placing.is_not(None)
    rows = db.session.execute(
        select(Competitor.id, Competitor.placing)
        .where(is_placed)
        .order_by(Competitor.placing, Competitor.seed, Competitor.id)
    ).all()
    competitors = get_competitor_payloads(Competitor.event_id == event_id)
    return [{"placing": placing, "competitor": competitors[key]} for key, placing in rows]
