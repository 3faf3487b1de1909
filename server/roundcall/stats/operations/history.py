from typing import Any
from uuid import UUID

from sqlalchemy import case, select

from roundcall.core.pagination import Page, fetch_page
from roundcall.events.models import Event, EventStatus, EventVisibility
from roundcall.matches.competitors import get_competitor_payloads
from roundcall.matches.models import Competitor, Match
from roundcall.stats.permissions import build_approved_condition, build_organizer_condition
from roundcall.stats.queries import (
    IS_DRAW,
    IS_FINISHED,
    IS_FORFEIT,
    IS_OWN_MATCH,
    IS_WIN,
    OPPONENT_ID,
    OPPONENT_SCORE,
    OWN_SCORE,
    build_user_condition,
)

OUTCOME = case((IS_WIN, "win"), (IS_DRAW, "draw"), else_="loss")


def list_match_history(user_id: UUID, viewer_id: UUID, query: dict[str, Any]) -> Page:
    """Return the user's finished matches, newest first, in the events that the viewer may know."""
    statement = (
        select(
            *(Match.id, Match.round, Match.label, Match.finished_at),
            OPPONENT_ID.label("opponent_id"),
            OWN_SCORE.label("score"),
            OPPONENT_SCORE.label("opponent_score"),
            IS_FORFEIT.label("is_forfeit"),
            OUTCOME.label("outcome"),
            Competitor.placing,
            Event.id.label("event_id"),
            Event.title.label("event_title"),
            Event.game_title,
            Event.is_deleted.label("is_event_deleted"),
        )
        .join_from(Competitor, Match, IS_OWN_MATCH)
        .join(Event, Event.id == Competitor.event_id)
        .where(
            build_user_condition(user_id),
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
    page = fetch_page(statement, [Match.finished_at, Match.id], query, is_descending=True)
    opponents = get_competitor_payloads(Competitor.id.in_({row.opponent_id for row in page.items}))
    page.items = [{**row._asdict(), "opponent": opponents[row.opponent_id]} for row in page.items]
    return page
