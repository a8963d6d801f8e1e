"""A week is a local Monday to Sunday, and closes on Sunday at 19:00 local time."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

DAYS_PER_WEEK = 7
CLOSE_TIME = time(19)


def compute_start_date(day: date) -> date:
    return day - timedelta(days=day.weekday())


def compute_end_date(start_date: date) -> date:
    return start_date + timedelta(days=DAYS_PER_WEEK - 1)


def compute_next_start_date(start_date: date) -> date:
    return start_date + timedelta(days=DAYS_PER_WEEK)


def compute_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def compute_ends_at(start_date: date, timezone: str) -> datetime:
    local_close = datetime.combine(compute_end_date(start_date), CLOSE_TIME, ZoneInfo(timezone))
    return local_close.astimezone(UTC)


def compute_first_start_date(now: datetime, timezone: str) -> date:
    """Return the start of the first week whose close is after `now`."""
    start_date = compute_start_date(compute_local_date(now, timezone))
    if compute_ends_at(start_date, timezone) > now:
        return start_date
    return compute_next_start_date(start_date)
