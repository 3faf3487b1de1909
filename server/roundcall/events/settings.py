"""The columns of an event that its organizers choose."""

from copy import copy
from typing import Any

from roundcall.events.models import Event

CONDITION_NAMES = ("ranks", "min_rank", "region", "platform")
SCHEDULE_NAMES = ("start_at", "end_at", "check_in_opens_at")
# A template and the next occurrence of a series copy these.
SETTING_NAMES = (
    "title",
    "game_title",
    "custom_game",
    "description",
    "rules",
    "time_zone",
    "is_onsite",
    "venue",
    "recurrence",
    *CONDITION_NAMES,
    "max_participants",
    "team_size",
    "auto_approve",
    "rewards",
    "format",
    "best_of",
    "final_best_of",
    "allows_player_reports",
    "visibility",
    "has_public_results",
    "stream_urls",
    "chat_server_url",
)


def copy_settings(event: Event) -> dict[str, Any]:
    return {name: copy(getattr(event, name)) for name in SETTING_NAMES}
