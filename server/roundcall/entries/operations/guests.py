"""Entrants without an account, whom an organizer adds by name."""

import re
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.core.errors import InvalidInputError
from roundcall.core.text import normalize_search_text
from roundcall.core.transactions import open_transaction
from roundcall.entries.models import OPEN_ENTRY_STATUSES, Entry, EntryStatus
from roundcall.entries.operations import units
from roundcall.entries.operations.guards import require_open_applications
from roundcall.entries.operations.updates import publish_entry_updates
from roundcall.events.locking import lock_event
from roundcall.events.models import Event

MAX_GUEST_NAME_LENGTH = 40
# A byte order mark or a zero-width space comes along when a list is copied from a file or a page.
INVISIBLE_CHARACTER_PATTERN = re.compile("[\ufeff\u200b]")


def parse_guest_names(
    event: Event, lines: Sequence[str], *, vacancy_count: int, field_path: str
) -> list[str]:
    """Return the names on the non-blank `lines`. An error names its line, counted from 1."""

    def create_error(code: str, message: str, **parameters: object) -> InvalidInputError:
        return InvalidInputError.from_field(
            field_path, code, f"Line {line_number}: {message}", line=line_number, **parameters
        )

    if not lines:
        return []
    open_entries = units.find_entries(event, Entry.status.in_(OPEN_ENTRY_STATUSES))
    entrant_keys = {normalize_search_text(entry.display_name) for entry in open_entries}
    line_numbers_by_key: dict[str, int] = {}
    names: list[str] = []
    for line_number, line in enumerate(lines, start=1):
        name = INVISIBLE_CHARACTER_PATTERN.sub("", line).strip()
        if not name:
            continue
        key = normalize_search_text(name)
        if len(name) > MAX_GUEST_NAME_LENGTH:
            raise create_error(
                "guest_name_too_long",
                f"the name exceeds {MAX_GUEST_NAME_LENGTH} characters.",
                max=MAX_GUEST_NAME_LENGTH,
            )
        if first_line := line_numbers_by_key.get(key):
            raise create_error(
                "duplicate_guest",
                f'"{name}" repeats line {first_line}.',
                name=name,
                firstLine=first_line,
            )
        if key in entrant_keys:
            raise create_error("guest_already_entered", f'"{name}" has an entry.', name=name)
        if len(names) >= vacancy_count:
            raise create_error(
                "guest_overflow",
                f'"{name}" exceeds the {vacancy_count} vacancies.',
                name=name,
                vacancyCount=vacancy_count,
            )
        line_numbers_by_key[key] = line_number
        names.append(name)
    return names


def build_guest_entries(event: Event, names: Sequence[str]) -> list[Entry]:
    """Build pending entries. Distinct `created_at` values keep the order of `names`."""
    current_time = get_current_time()
    return [
        Entry(
            event_id=event.id,
            guest_name=name,
            status=EntryStatus.PENDING,
            created_at=current_time + timedelta(microseconds=index),
        )
        for index, name in enumerate(names)
    ]


@open_transaction()
def add_guests(event_id: UUID, lines: Sequence[str]) -> list[Entry]:
    """Add every name or none. In a team event, a guest is pending until its team is approved."""
    event = lock_event(event_id)
    require_open_applications(event)
    vacancy_count = (event.max_participants or 0) - event.approved_count
    names = parse_guest_names(event, lines, vacancy_count=vacancy_count, field_path="displayNames")
    if not names:
        raise InvalidInputError.from_field("displayNames", "required", "Every line is blank.")
    entries = build_guest_entries(event, names)
    if event.team_size == 1:
        units.set_entry_status(event, entries, EntryStatus.APPROVED)
    db.session.add_all(entries)
    publish_entry_updates(event, entries)
    return entries
