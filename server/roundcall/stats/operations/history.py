from typing import Any
from uuid import UUID

from sqlalchemy import case, select

from roundcall.core.pagination import Page, fetch_page
from roundcall.events.models import Event, EventStatus, EventVisibility
from roundcall.matches.competitors import get_competitor_payloads
from roundcall.matches.models import Competitor, CompetitorMember
from roundcall.stats.permissions import build_approved_condition, build_organizer_condition
from roundcall.stats.queries import IS_FINISHED, MATCH_SIDES

OUTCOME = case((MATCH_SIDES.c.is_win, "win"), (MATCH_SIDES.c.is_draw, "draw"), else_="loss")


def list_match_history(user_id: UUID, viewer_id: UUID, query: dict[str, Any]) -> Page:
    """Return the user's finished matches, newest first, in the events that the viewer may know."""
    statement = (
        select(
            MATCH_SIDES,
            OUTCOME.label("outcome"),
            Competitor.placing,
            Event.id.label("event_id"),
            Event.title.label("event_title"),
            Event.game_title,
            Event.is_deleted.label("is_event_deleted"),
        )
        .join_from(MATCH_SIDES, Competitor, Competitor.id == MATCH_SIDES.c.competitor_id)
        .join(Event, Event.id == Competitor.event_id)
        .where(
            Competitor.id.in_(
                select(CompetitorMember.competitor_id).where(CompetitorMember.user_id == user_id)
            ),
            Event.status != EventStatus.CANCELLED,
            IS_FINISHED,
        )
    )
    if viewer_id != user_id:
        statement = statement.where(
            (Event.visibility == EventVisibility.PUBLIC)
            | build_approved_condition(Event.id.expression, viewer_id)
            | build_organizer_condition(Event.id.expression, viewer_id)
        )
    sort_columns = (MATCH_SIDES.c.finished_at, MATCH_SIDES.c.id)
    page = fetch_page(statement, sort_columns, query, is_descending=True)
    opponents = get_competitor_payloads(Competitor.id.in_({row.opponent_id for row in page.items}))
    page.items = [{**row._asdict(), "opponent": opponents[row.opponent_id]} for row in page.items]
    return page
