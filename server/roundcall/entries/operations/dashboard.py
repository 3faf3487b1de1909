"""The organizer's overview of one event."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Date, cast, func, select

from roundcall.core.clock import get_current_time
from roundcall.core.database import db
from roundcall.entries.dashboard_schemas import NextStep
from roundcall.entries.models import REGISTRATION_ORDER, Entry, EntryStatus
from roundcall.entries.operations import units
from roundcall.entries.operations.approval import can_approve_unit
from roundcall.entries.operations.check_in import get_check_in_window
from roundcall.entries.operations.updates import get_entry_counters
from roundcall.events.models import Event, EventFormat, EventStatus
from roundcall.matches.models import Group, GroupMember, Match
from roundcall.reports.permissions import count_open_reports

MIN_TREND_DAY_COUNT = 7
MAX_TREND_DAY_COUNT = 30
PENDING_PREVIEW_SIZE = 5


@dataclass
class Progress:
    group_count: int
    grouped_entry_count: int
    match_count: int
    finished_match_count: int
    disputed_match_count: int


def get_entry_trend(event: Event) -> list[dict[str, Any]]:
    """Return the running total of applications for each day in the event's time zone."""
    time_zone = ZoneInfo(event.time_zone)
    entry_date = cast(func.timezone(event.time_zone, Entry.created_at), Date).label("entry_date")
    rows = db.session.execute(
        select(entry_date, func.count())
        .where(Entry.event_id == event.id, Entry.status != EntryStatus.WITHDRAWN)
        .group_by(entry_date)
    )
    counts_by_date: dict[date, int] = dict(rows.all())
    current_time = get_current_time()
    end_time = min(current_time, event.end_at or current_time)
    last_date = max([end_time.astimezone(time_zone).date(), *counts_by_date])
    # One more day at the start lets the line rise from 0.
    span_day_count = (last_date - min(counts_by_date, default=last_date)).days + 2
    day_count = min(max(span_day_count, MIN_TREND_DAY_COUNT), MAX_TREND_DAY_COUNT)
    days = [last_date - timedelta(days=offset) for offset in reversed(range(day_count))]
    return [
        {"date": day, "count": sum(count for key, count in counts_by_date.items() if key <= day)}
        for day in days
    ]


def get_progress(event: Event) -> Progress:
    group_count, grouped_entry_count = db.session.execute(
        select(func.count(Group.id.distinct()), func.count(GroupMember.entry_id))
        .select_from(Group)
        .outerjoin(GroupMember)
        .where(Group.event_id == event.id)
    ).one()
    match_count, finished_match_count, disputed_match_count = db.session.execute(
        select(
            func.count(),
            func.count().filter(Match.status == "done"),
            func.count().filter(Match.is_disputed),
        ).where(Match.event_id == event.id, Match.bye_side.is_(None), Match.status != "void")
    ).one()
    return Progress(
        group_count, grouped_entry_count, match_count, finished_match_count, disputed_match_count
    )


def get_decidable_entries(event: Event, pending_count: int) -> tuple[list[Entry], int]:
    """Return the first pending entries that an approval would change, and their total count."""
    is_pending = Entry.status == EntryStatus.PENDING
    if event.team_size == 1:
        statement = select(Entry).where(Entry.event_id == event.id, is_pending)
        preview = statement.order_by(*REGISTRATION_ORDER).limit(PENDING_PREVIEW_SIZE)
        return list(db.session.scalars(preview)), pending_count
    # A team is decided as a whole, so its first pending member stands for it.
    entries = [
        next(member for member in unit if member.status == EntryStatus.PENDING)
        for unit in units.find_units(event, units.find_entries(event, is_pending))
        if can_approve_unit(event, unit)
    ]
    return entries[:PENDING_PREVIEW_SIZE], len(entries)


def get_preparation_step(event: Event, counters: dict[str, Any], progress: Progress) -> NextStep:
    """Choose the step of an event whose entries are all decided and which has no matches."""
    opens_at, closes_at = get_check_in_window(event)
    current_time = get_current_time()
    is_meetup = event.format == EventFormat.MEETUP
    is_check_in_due = (
        opens_at <= current_time <= closes_at and counters["checked_in"] < counters["approved"]
    )
    if is_check_in_due and (is_meetup or event.current_status == EventStatus.PUBLISHED):
        return NextStep.CHECK_IN
    if is_meetup:
        return NextStep.VIEW_ATTENDANCE if current_time >= opens_at else NextStep.INVITE_PLAYERS
    is_entry_list_final = (
        current_time >= opens_at or progress.group_count > 0 or units.count_free_slots(event) == 0
    )
    if is_entry_list_final and counters["approved"] >= event.min_participants:
        return NextStep.GENERATE_MATCHES
    return NextStep.INVITE_PLAYERS


def get_inactive_event_step(event: Event, progress: Progress) -> NextStep:
    if event.current_status == EventStatus.DRAFT:
        return NextStep.PUBLISH
    if event.current_status == EventStatus.CANCELLED:
        return NextStep.HOST_AGAIN
    return NextStep.VIEW_RESULTS if progress.match_count else NextStep.VIEW_ATTENDANCE


def get_next_step(
    event: Event, counters: dict[str, Any], progress: Progress, decidable_count: int
) -> NextStep:
    if not event.is_active:
        return get_inactive_event_step(event, progress)
    if event.generated_at:
        return NextStep.SETTLE_DISPUTES if progress.disputed_match_count else NextStep.ENTER_SCORES
    if progress.group_count and progress.grouped_entry_count < counters["approved"]:
        return NextStep.FINISH_GROUPS
    if decidable_count:
        return NextStep.REVIEW_ENTRIES
    if counters["pending"] >= event.team_size:
        return NextStep.FORM_TEAMS
    return get_preparation_step(event, counters, progress)


def get_dashboard(event_id: UUID, organizer_id: UUID) -> dict[str, Any]:
    event = db.session.get_one(Event, event_id)
    counters = get_entry_counters(event_id)
    progress = get_progress(event)
    pending_entries, decidable_count = get_decidable_entries(event, counters["pending"])
    return {
        "counters": counters,
        "trend": get_entry_trend(event),
        "today": get_current_time().astimezone(ZoneInfo(event.time_zone)).date(),
        "progress": progress,
        "pending_entries": pending_entries,
        "decidable_count": decidable_count,
        "open_report_count": count_open_reports(event_id, organizer_id),
        "next_step": get_next_step(event, counters, progress, decidable_count),
    }
