"""The entrants of an event as spreadsheet rows."""

from roundcall.core.downloads import format_local_time
from roundcall.core.translations import translate_text
from roundcall.entries.operations import units
from roundcall.events.models import Event

COLUMN_NAMES = ("name", "team", "status", "guest", "applied_at", "checked_in_at")


def build_entrant_rows(event: Event, language: str) -> list[list[str]]:
    """Return a header and one row for each entry, with times in the event's time zone."""

    def get_label(name: str) -> str:
        return translate_text(language, f"entries.{name}", time_zone=event.time_zone)

    entry_rows = [
        [
            get_label("deleted_user")
            if entry.user and entry.user.is_deleted
            else entry.display_name,
            entry.team.name if entry.team else "",
            get_label(f"status_{entry.status}"),
            get_label("no" if entry.user_id else "yes"),
            format_local_time(entry.created_at, event.time_zone),
            format_local_time(entry.checked_in_at, event.time_zone),
        ]
        for entry in units.find_entries(event)
    ]
    return [[get_label(name) for name in COLUMN_NAMES], *entry_rows]
