"""A match as one of its competitors sees it. Each expression reads Match and Competitor."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    any_,
    bindparam,
    case,
    func,
    select,
)

from roundcall.matches.models import Competitor, CompetitorMember, Match

IS_SIDE_A = Match.competitor_a_id == Competitor.id
# The join condition, which PostgreSQL answers from the two side indexes. Byes count for nothing.
IS_OWN_MATCH = (IS_SIDE_A | (Match.competitor_b_id == Competitor.id)) & Match.bye_side.is_(None)

OPPONENT_ID = case((IS_SIDE_A, Match.competitor_b_id), else_=Match.competitor_a_id)
OWN_SCORE = case((IS_SIDE_A, Match.score_a), else_=Match.score_b)
OPPONENT_SCORE = case((IS_SIDE_A, Match.score_b), else_=Match.score_a)

IS_FINISHED = Match.status == "done"
IS_WIN = Match.winner.is_not_distinct_from(case((IS_SIDE_A, "A"), else_="B"))
IS_DRAW = Match.winner.is_not_distinct_from("draw")
IS_FORFEIT = Match.forfeit_side.is_not(None)
IS_PLAYED_WIN = IS_WIN & ~IS_FORFEIT


def is_in_subquery(column: SQLColumnExpression[Any], rows: Select[Any]) -> ColumnElement[bool]:
    """Return the condition that `column` is in `rows`, for one index scan on an array.

    With IN, PostgreSQL scans the whole table or starts an index scan for each of `rows`.
    """
    return column == any_(func.array(rows.scalar_subquery()))


# The competitors of the parameter `user_id`.
USER_COMPETITOR_IDS = (
    select(CompetitorMember.competitor_id)
    .where(CompetitorMember.user_id == bindparam("user_id"))
    .correlate(None)
)
