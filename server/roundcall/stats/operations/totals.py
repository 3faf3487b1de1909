from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Integer, func, select

from roundcall.core.database import db
from roundcall.events.models import Event, EventStatus
from roundcall.formats.standings import DRAW_POINTS, WIN_POINTS
from roundcall.matches.models import Competitor, Match
from roundcall.stats.queries import (
    IS_DRAW,
    IS_FINISHED,
    IS_FORFEIT,
    IS_OWN_MATCH,
    IS_PLAYED_WIN,
    IS_WIN,
    USER_COMPETITOR_IDS,
    is_in_subquery,
)

BRACKET_ROUND_POINTS = 10

MATCH_CONDITIONS = {
    "wins": IS_PLAYED_WIN,
    "draws": IS_DRAW,
    "played": ~IS_FORFEIT,
    "league_wins": IS_WIN & Match.allows_draw,
    "rounds_won": IS_WIN & ~Match.allows_draw,
}
# One row for each event that the user has competed in.
EVENT_COUNTS = (
    select(
        Competitor.placing,
        *(
            func.count(Match.id).filter(condition).label(name)
            for name, condition in MATCH_CONDITIONS.items()
        ),
    )
    .join_from(Competitor, Event, Event.id == Competitor.event_id)
    .outerjoin(Match, IS_OWN_MATCH & IS_FINISHED)
    .where(
        is_in_subquery(Competitor.id, USER_COMPETITOR_IDS), Event.status != EventStatus.CANCELLED
    )
    .group_by(Competitor.id)
    .subquery()
)
TOTALS_QUERY = select(
    func.avg(EVENT_COUNTS.c.placing).label("average_placing"),
    func.min(EVENT_COUNTS.c.placing).label("best_placing"),
    *(
        func.coalesce(func.sum(EVENT_COUNTS.c[name]), 0).cast(Integer).label(name)
        for name in MATCH_CONDITIONS
    ),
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
    row = db.session.execute(TOTALS_QUERY, {"user_id": user_id}).one()
    decided_count = row.played - row.draws
    league_points = row.league_wins * WIN_POINTS + row.draws * DRAW_POINTS
    return Totals(
        win_rate=row.wins / decided_count if decided_count else None,
        average_placing=row.average_placing,
        best_placing=row.best_placing,
        points=league_points + row.rounds_won * BRACKET_ROUND_POINTS,
        wins=row.wins,
        draws=row.draws,
        losses=decided_count - row.wins,
    )
