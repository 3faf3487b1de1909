"""The rules that relate an event's fields to each other and to its entries."""

from collections.abc import Iterator
from typing import Any

from sqlalchemy import bindparam, func, select

from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.core.errors import FieldError
from roundcall.core.schemas import convert_to_camel_case
from roundcall.entries.models import Entry
from roundcall.entries.operations.units import count_free_slots
from roundcall.events.models import Event, EventStatus, EventVisibility
from roundcall.formats.types import ELIMINATION_FORMATS

MIN_TITLE_LENGTH = 3
REQUIRED_NAMES = ("title", "game_title", "start_at", "end_at", "max_participants")

FieldErrors = Iterator[tuple[str, FieldError]]
ENTRY_COUNT_QUERY = select(func.count(), func.count(Entry.user_id)).where(
    Entry.event_id == bindparam("event_id")
)


def find_missing_fields(event: Event) -> FieldErrors:
    for name in REQUIRED_NAMES:
        if not getattr(event, name):
            yield convert_to_camel_case(name), FieldError("required", "Required to publish.")
    if event.visibility == EventVisibility.INVITE and not event.password_hash:
        yield "password", FieldError("required", "Required when visibility is invite.")
    if 0 < len(event.title) < MIN_TITLE_LENGTH:
        message = f"Shorter than minimum length {MIN_TITLE_LENGTH}."
        yield "title", FieldError("too_short", message, min=MIN_TITLE_LENGTH)


def find_schedule_errors(event: Event, *, requires_future_start: bool) -> FieldErrors:
    if event.start_at is None:
        return
    if requires_future_start and event.start_at <= get_current_time():
        yield "startAt", FieldError("start_in_past", "Must be in the future.")
    if event.end_at and event.end_at <= event.start_at:
        yield "endAt", FieldError("end_before_start", "Must be after startAt.")
    if event.check_in_opens_at and event.check_in_opens_at > event.start_at:
        yield "checkInOpensAt", FieldError("check_in_after_start", "Must not be after startAt.")


def find_capacity_errors(event: Event) -> FieldErrors:
    if event.max_participants is None:
        return
    minimum = event.min_participants
    # An approved team that has lost a member still takes a whole slot.
    taken_count = (
        event.max_participants // event.team_size - count_free_slots(event)
    ) * event.team_size
    if event.max_participants < taken_count:
        message = f"Must not be below the approved count, {taken_count}."
        error = FieldError("below_approved_count", message, min=taken_count)
    elif event.max_participants % event.team_size:
        message = f"Must be a multiple of teamSize, {event.team_size}."
        error = FieldError("not_team_size_multiple", message, teamSize=event.team_size)
    elif event.max_participants < minimum:
        message = f"Must be at least {minimum} for this format and teamSize."
        error = FieldError("below_format_minimum", message, min=minimum)
    else:
        return
    yield "maxParticipants", error


def find_competition_errors(event: Event) -> FieldErrors:
    if event.min_rank and event.min_rank not in event.ranks:
        yield "conditions.minRank", FieldError("rank_not_listed", "Must be in conditions.ranks.")
    # An even number of games can end in a draw, and a final is always an elimination match.
    even_error = FieldError("even_best_of", "Must be odd for an elimination match.")
    if event.best_of and event.best_of % 2 == 0 and event.format.value in ELIMINATION_FORMATS:
        yield "bestOf", even_error
    if event.final_best_of and event.final_best_of % 2 == 0:
        yield "finalBestOf", even_error


def find_publication_errors(event: Event, *, requires_future_start: bool) -> dict[str, FieldError]:
    """Return every field that is not valid in a published event."""
    return dict(
        [
            *find_missing_fields(event),
            *find_schedule_errors(event, requires_future_start=requires_future_start),
            *find_capacity_errors(event),
            *find_competition_errors(event),
        ]
    )


def get_lock_codes(event: Event) -> dict[str, str]:
    """Map the name of each column that can no longer change to the error code that says why."""
    if event.status == EventStatus.DRAFT:
        return {}
    entry_count, application_count = db.session.execute(
        ENTRY_COUNT_QUERY, {"event_id": event.id}
    ).one()
    lock_codes = {}
    if entry_count:
        lock_codes["team_size"] = "locked_by_entries"
    if application_count and not event.has_public_results:
        lock_codes["has_public_results"] = "locked_by_entries"
    if event.generated_at:
        lock_codes |= dict.fromkeys(("format", "best_of", "final_best_of"), "locked_by_matches")
    if event.has_next_occurrence:
        lock_codes["recurrence"] = "locked_by_series"
    return lock_codes


def find_lock_errors(event: Event, changes: dict[str, Any]) -> dict[str, FieldError]:
    return {
        convert_to_camel_case(name): FieldError(code, f"Can no longer change: {code}.")
        for name, code in get_lock_codes(event).items()
        if name in changes
    }
