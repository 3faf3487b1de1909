"""The entrants of an event as spreadsheet rows."""

from datetime import datetime
from zoneinfo import ZoneInfo

from roundcall.core.translations import translate_text
from roundcall.entries.operations import units
from roundcall.events.models import Event

COLUMN_NAMES = ("name", "team", "status", "guest", "applied_at", "checked_in_at")


def build_entrant_rows(event: Event, language: str) -> list[list[str]]:
    """Return a header and one row for each entry, with times in the event's time zone."""

    def get_label(name: str) -> str:
        return translate_text(language, f"entries.{name}", time_zone=event.time_zone)

    def format_time(timestamp: datetime | None) -> str:
        time_zone = ZoneInfo(event.time_zone)
        return f"{timestamp.astimezone(time_zone):%Y-%m-%d %H:%M}" if timestamp else ""

    entry_rows = [
        [
            get_label("deleted_user")
            if entry.user and entry.user.is_deleted
            else entry.display_name,
            entry.team.name if entry.team else "",
            get_label(f"status_{entry.status}"),
            get_label("no" if entry.user_id else "yes"),
            format_time(entry.created_at),
            format_time(entry.checked_in_at),
        ]
        for entry in units.find_entries(event)
    ]
    return [[get_label(name) for name in COLUMN_NAMES], *entry_rows]
