from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select

from roundcall.core.database import db
from roundcall.events.models import Event, EventStatus
from roundcall.formats.standings import DRAW_POINTS, WIN_POINTS
from roundcall.matches.models import Competitor, CompetitorMember
from roundcall.stats.queries import IS_FINISHED, IS_PLAYED_WIN, MATCH_SIDES

BRACKET_ROUND_POINTS = 10

USER_COMPETITORS = (
    select(Competitor.id, Competitor.placing)
    .join(CompetitorMember, CompetitorMember.competitor_id == Competitor.id)
    .join(Event, Event.id == Competitor.event_id)
    .where(CompetitorMember.user_id == bindparam("user_id"), Event.status != EventStatus.CANCELLED)
    .distinct()
    .subquery()
)
PLACING_QUERY = select(
    func.avg(USER_COMPETITORS.c.placing).label("average_placing"),
    func.min(USER_COMPETITORS.c.placing).label("best_placing"),
)
MATCH_COUNT_QUERY = (
    select(
        func.count().filter(IS_PLAYED_WIN).label("wins"),
        func.count().filter(MATCH_SIDES.c.is_draw).label("draws"),
        func.count().filter(~MATCH_SIDES.c.is_forfeit).label("played"),
        func.count().filter(MATCH_SIDES.c.is_win, MATCH_SIDES.c.allows_draw).label("league_wins"),
        func.count().filter(MATCH_SIDES.c.is_win, ~MATCH_SIDES.c.allows_draw).label("rounds_won"),
    )
    .join_from(USER_COMPETITORS, MATCH_SIDES, MATCH_SIDES.c.competitor_id == USER_COMPETITORS.c.id)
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
