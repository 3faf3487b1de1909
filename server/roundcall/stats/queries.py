"""The subqueries that all statistics start from."""

from typing import Any

from sqlalchemy import Select, literal, select, union_all

from roundcall.matches.models import Match

SIDE_COLUMNS = {
    "A": (Match.competitor_a_id, Match.competitor_b_id, Match.score_a, Match.score_b),
    "B": (Match.competitor_b_id, Match.competitor_a_id, Match.score_b, Match.score_a),
}


def select_side(side: str) -> Select[*tuple[Any, ...]]:
    competitor_id, opponent_id, score, opponent_score = SIDE_COLUMNS[side]
    return select(
        Match.id,
        Match.bracket_id,
        Match.number,
        Match.round,
        Match.label,
        Match.status,
        Match.allows_draw,
        Match.finished_at,
        competitor_id.label("competitor_id"),
        opponent_id.label("opponent_id"),
        score.label("score"),
        opponent_score.label("opponent_score"),
        Match.winner.is_not_distinct_from(literal(side)).label("is_win"),
        Match.winner.is_not_distinct_from("draw").label("is_draw"),
        Match.forfeit_side.is_not(None).label("is_forfeit"),
    ).where(Match.bye_side.is_(None))


# Each match twice, once as each of its competitors sees it. Byes count for nothing.
MATCH_SIDES = union_all(select_side("A"), select_side("B")).subquery("match_sides")
IS_FINISHED = MATCH_SIDES.c.status == "done"
IS_PLAYED_WIN = MATCH_SIDES.c.is_win & ~MATCH_SIDES.c.is_forfeit
