from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, case, select

from roundcall.core.database import cast_to_text
from roundcall.core.pagination import Page, fetch_page
from roundcall.events.models import Event, EventStatus, EventVisibility
from roundcall.events.permissions import build_organizer_condition
from roundcall.matches.competitors import get_competitor_payloads
from roundcall.matches.models import Competitor, Match
from roundcall.stats.permissions import build_approved_condition
from roundcall.stats.queries import (
    IS_DRAW,
    IS_FINISHED,
    IS_FORFEIT,
    IS_OWN_MATCH,
    IS_WIN,
    OPPONENT_ID,
    OPPONENT_SCORE,
    OWN_SCORE,
    USER_COMPETITOR_IDS,
    is_in_subquery,
)

OUTCOME = case((IS_WIN, "win"), (IS_DRAW, "draw"), else_="loss")

# Sorting these first lets PostgreSQL join the other tables for the rows of one page only.
FINISH_TIMES = (
    select(Match.id, Match.finished_at)
    .where(
        is_in_subquery(Match.competitor_a_id, USER_COMPETITOR_IDS)
        | is_in_subquery(Match.competitor_b_id, USER_COMPETITOR_IDS),
        IS_FINISHED,
    )
    .order_by(Match.finished_at.desc(), Match.id.desc())
    .subquery("finish_times")
)
SORT_COLUMNS = [FINISH_TIMES.c.finished_at, FINISH_TIMES.c.id]
OWN_HISTORY = (
    select(
        *SORT_COLUMNS,
        Match.round,
        Match.label,
        OPPONENT_ID.label("opponent_id"),
        OWN_SCORE.label("score"),
        OPPONENT_SCORE.label("opponent_score"),
        IS_FORFEIT.label("is_forfeit"),
        OUTCOME.label("outcome"),
        Competitor.placing,
        cast_to_text(Match.event_id),
        Event.title.label("event_title"),
        Event.game_title,
        Event.is_deleted.label("is_event_deleted"),
    )
    .join_from(FINISH_TIMES, Match, Match.id == FINISH_TIMES.c.id)
    .join(Competitor, IS_OWN_MATCH)
    .join(Event, Event.id == Match.event_id)
    .where(Competitor.id.in_(USER_COMPETITOR_IDS), Event.status != EventStatus.CANCELLED)
)
VISIBLE_HISTORY = OWN_HISTORY.where(
    (Event.visibility == EventVisibility.PUBLIC)
    | build_approved_condition(Event.id)
    | build_organizer_condition(Event.id, bindparam("viewer_id"))
)


def list_match_history(user_id: UUID, viewer_id: UUID, query: dict[str, Any]) -> Page:
    """Return the user's finished matches, newest first, in the events that the viewer may know."""
    history = OWN_HISTORY if viewer_id == user_id else VISIBLE_HISTORY
    statement = history.params(user_id=user_id, viewer_id=viewer_id)
    page = fetch_page(statement, SORT_COLUMNS, query, is_descending=True)
    opponents = get_competitor_payloads(Competitor.id.in_({row.opponent_id for row in page.items}))
    page.items = [{**row._asdict(), "opponent": opponents[row.opponent_id]} for row in page.items]
    return page
