from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select

from roundcall.core.database import db
from roundcall.events.models import Event, EventStatus
from roundcall.formats.standings import DRAW_POINTS, WIN_POINTS
from roundcall.matches.models import Competitor, CompetitorMember, Match
from roundcall.stats.queries import (
    IS_DRAW,
    IS_FINISHED,
    IS_FORFEIT,
    IS_OWN_MATCH,
    IS_PLAYED_WIN,
    IS_WIN,
)

BRACKET_ROUND_POINTS = 10

IS_USER_COMPETITOR = Competitor.id.in_(
    select(CompetitorMember.competitor_id).where(CompetitorMember.user_id == bindparam("user_id"))
)
USER_COMPETITORS = (
    select()
    .join_from(Competitor, Event, Event.id == Competitor.event_id)
    .where(IS_USER_COMPETITOR, Event.status != EventStatus.CANCELLED)
)
PLACING_QUERY = USER_COMPETITORS.add_columns(
    func.avg(Competitor.placing).label("average_placing"),
    func.min(Competitor.placing).label("best_placing"),
)
MATCH_COUNT_QUERY = (
    USER_COMPETITORS.add_columns(
        func.count().filter(IS_PLAYED_WIN).label("wins"),
        func.count().filter(IS_DRAW).label("draws"),
        func.count().filter(~IS_FORFEIT).label("played"),
        func.count().filter(IS_WIN, Match.allows_draw).label("league_wins"),
        func.count().filter(IS_WIN, ~Match.allows_draw).label("rounds_won"),
    )
    .join(Match, IS_OWN_MATCH)
    .where(IS_FINISHED)
)


@dataclass
class Totals:
    win_rate: float | None
    average_placing: float | None
    best_placing: int | None
    points: int
    wins: int
    draws: int
    losses: int


def compute_totals(user_id: UUID) -> Totals:
    """A forfeit counts in `points` only. A ratio with a zero denominator is None."""
    counts = db.session.execute(MATCH_COUNT_QUERY, {"user_id": user_id}).one()
    placings = db.session.execute(PLACING_QUERY, {"user_id": user_id}).one()
    decided_count = counts.played - counts.draws
    league_points = counts.league_wins * WIN_POINTS + counts.draws * DRAW_POINTS
    return Totals(
        win_rate=counts.wins / decided_count if decided_count else None,
        average_placing=placings.average_placing,
        best_placing=placings.best_placing,
        points=league_points + counts.rounds_won * BRACKET_ROUND_POINTS,
        wins=counts.wins,
        draws=counts.draws,
        losses=decided_count - counts.wins,
    )
