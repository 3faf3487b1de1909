from typing import Any
from uuid import UUID

from roundcall.stats.operations.totals import compute_totals
from roundcall.stats.permissions import can_view_field, get_user


def get_profile(user_id: UUID, viewer_id: UUID) -> dict[str, Any]:
    """`games` and `stats` are None when the user hides them from the viewer."""
    user = get_user(user_id)
    can_view_games = can_view_field(viewer_id, user, user.games_visibility)
    can_view_stats = can_view_field(viewer_id, user, user.stats_visibility)
    return {
        "id": user.id,
        "display_name": user.display_name,
        "avatar_url": user.avatar_url,
        "is_deleted": user.is_deleted,
        "title_code": user.title_code,
        "games": user.games if can_view_games else None,
        "stats": compute_totals(user.id) if can_view_stats else None,
    }
