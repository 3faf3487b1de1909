"""Dates of a weekly or monthly series, in the wall-clock time of its time zone."""

from calendar import monthrange
from datetime import UTC, datetime, timedelta
from itertools import count
from zoneinfo import ZoneInfo

from roundcall.events.models import Recurrence


def add_months(timestamp: datetime, month_count: int) -> datetime:
    """A day that the resulting month lacks becomes that month's last day."""
    year, month_index = divmod(timestamp.year * 12 + timestamp.month - 1 + month_count, 12)
    day = min(timestamp.day, monthrange(year, month_index + 1)[1])
    return timestamp.replace(year=year, month=month_index + 1, day=day)


def get_next_start(
    anchor_at: datetime, time_zone: str, recurrence: Recurrence, after: datetime
) -> datetime:
    """Return the first start later than `after`.

    Counting from `anchor_at` restores a day or time that one occurrence could not keep.
    """
    local_anchor = anchor_at.astimezone(ZoneInfo(time_zone))
    local_starts = (
        local_anchor + timedelta(weeks=index)
        if recurrence == Recurrence.WEEKLY
        else add_months(local_anchor, index)
        for index in count(1)
    )
    starts = (local_start.astimezone(UTC) for local_start in local_starts)
    return next(start for start in starts if start > after)


def move_anchor(
    anchor_at: datetime, time_zone: str, old_start_at: datetime, new_start_at: datetime
) -> datetime:
    """Return the anchor after an occurrence moved. A new time alone keeps the series' day."""
    local_anchor, old_start, new_start = (
        timestamp.astimezone(ZoneInfo(time_zone))
        for timestamp in (anchor_at, old_start_at, new_start_at)
    )
    if old_start.date() != new_start.date():
        return new_start_at
    return datetime.combine(local_anchor.date(), new_start.timetz()).astimezone(UTC)
