"""A match as one of its competitors sees it. Each expression reads Match and Competitor."""

from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, any_, case, func, select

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


def build_user_condition(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """Select the user's competitors. With IN instead of an array, PostgreSQL scans all of them."""
    competitor_ids = select(CompetitorMember.competitor_id).where(
        CompetitorMember.user_id == user_id
    )
    return Competitor.id == any_(func.array(competitor_ids.scalar_subquery()))
