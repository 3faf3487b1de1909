from typing import Any
from uuid import UUID

from roundcall.accounts.models import User
from roundcall.accounts.permissions import get_current_user, get_current_user_id, require_user
from roundcall.accounts.schemas import AccountSchema
from roundcall.core.api import Blueprint, authorize
from roundcall.core.pagination import Page, PageQuerySchema
from roundcall.stats import schemas
from roundcall.stats.operations import achievements, analytics, history, profiles, totals
from roundcall.stats.permissions import require_stats_viewer

blueprint = Blueprint("stats", __name__)


@blueprint.get("/account/stats")
@authorize(require_user)
@blueprint.response(200, schemas.StatsSchema)
def get_stats() -> totals.Totals:
    return totals.compute_totals(get_current_user_id())


@blueprint.get("/account/achievements")
@authorize(require_user)
@blueprint.response(200, schemas.AchievementsSchema)
def get_achievements() -> dict[str, Any]:
    return achievements.get_achievements(get_current_user_id())


@blueprint.put("/account/title")
@authorize(require_user)
@blueprint.arguments(schemas.TitleSelectionSchema)
@blueprint.response(200, AccountSchema)
def select_title(body: dict[str, Any]) -> User:
    return achievements.select_title(get_current_user(), body["title_code"])


@blueprint.get("/account/analytics")
@authorize(require_user)
@blueprint.response(200, schemas.AnalyticsSchema)
def get_analytics() -> dict[str, Any]:
    """Figures of the caller's 100 latest completed events."""
    return analytics.compute_analytics(get_current_user_id())


@blueprint.get("/users/<uuid:user_id>")
@authorize(require_user)
@blueprint.response(200, schemas.ProfileSchema)
def get_user_profile(user_id: UUID) -> dict[str, Any]:
    return profiles.get_profile(user_id, get_current_user_id())


@blueprint.get("/users/<uuid:user_id>/matches")
@authorize(require_stats_viewer)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.PlayedMatchPageSchema)
def list_match_history(query: dict[str, Any], user_id: UUID) -> Page:
    return history.list_match_history(user_id, get_current_user_id(), query)
