"""Last-write-wins writes of habit logs.

Callers hold the user's lock, as closing a week does. A write therefore commits before the
close and is frozen with the week, or reads the closed status and is marked late.
"""

from datetime import datetime, timedelta

from morrow.api.errors import InvalidFieldsError
from morrow.database import db
from morrow.logs.errors import TooManyLogsError, WeekClosedError
from morrow.logs.models import HabitLog
from morrow.logs.schemas import HabitLogInput
from morrow.logs.write_context import WriteContext, load_write_context
from morrow.users.models import User
from morrow.weeks.calendar import compute_end_date, compute_start_date

# Tombstones count too, so that the rows of a habit-day are bounded.
MAX_ROWS_PER_HABIT_DAY = 100
# The open week and the next one.
WRITABLE_PERIOD = timedelta(weeks=2)


def write_log(user: User, log: HabitLogInput, now: datetime, *, is_deleted: bool) -> HabitLog:
    """Store `log` unless an equal or later version is stored, and return the winning version.

    All sleep logs of a date are versions of one entry, so the winner may have another ID.
    """
    context = load_write_context(user.id, log)
    latest = max(context.versions, key=get_precedence, default=None)
    if latest is not None and get_precedence(latest) >= (log.updated_at, is_deleted):
        return latest

    validate_date(log, context, now)
    validate_move(user, log, context)
    return store_log(user, log, context, now, is_deleted=is_deleted)


def insert_late_logs(user: User, logs: list[HabitLogInput], now: datetime) -> None:
    """Fill habit-days of a closed week for a revision, never replacing an entry.

    The caller checks that each date is in the revised week and that its habit-day is empty.
    """
    for index, log in enumerate(logs):
        context = load_write_context(user.id, log)
        live_logs = {version.id: version for version in context.versions if not version.is_deleted}
        if stored := live_logs.get(log.id):
            if (stored.date, stored.type, stored.value) == (log.date, log.type, log.value):
                continue
            raise InvalidFieldsError({f"logs.{index}.id": f"{log.id} is the ID of another log"})
        if live_logs:
            raise InvalidFieldsError({f"logs.{index}.date": f"{log.date} already has a sleep log"})
        # The server's stamp outranks writes that devices made before the close.
        stamped_log = log.model_copy(update={"updated_at": now})
        store_log(user, stamped_log, context, now, is_deleted=False)


def get_precedence(version: HabitLog) -> tuple[datetime, bool]:
    """Order versions by stamp; a deletion wins a tie."""
    return version.updated_at, version.is_deleted


def validate_date(log: HabitLogInput, context: WriteContext, now: datetime) -> None:
    # A device clock that runs fast must not close the week early.
    written_at = min(log.updated_at, now)
    is_in_week = log.date <= compute_end_date(context.week_start_date)
    if is_in_week and written_at >= context.week_ends_at:
        raise WeekClosedError(log.date)

    # During an outage of the workers, the stored open week lags behind the calendar.
    start_date = max(context.week_start_date, compute_start_date(now.date()))
    end_date = start_date + WRITABLE_PERIOD
    if log.date >= end_date:
        raise InvalidFieldsError({"date": f"date must be before {end_date}"})


def validate_move(user: User, log: HabitLogInput, context: WriteContext) -> None:
    """Refuse to move an entry out of a closed week, whose frozen figures already count it."""
    for version in context.versions:
        if version.date != log.date and version.date < user.current_week.start_date:
            raise WeekClosedError(version.date)


def store_log(
    user: User, log: HabitLogInput, context: WriteContext, now: datetime, *, is_deleted: bool
) -> HabitLog:
    # Without a row of its own ID, a sleep log takes over the row of the one that it replaces.
    row = max(context.versions, key=lambda version: version.id == log.id, default=None)
    is_new_to_habit_day = row is None or (row.date, row.type) != (log.date, log.type)
    if is_new_to_habit_day and context.habit_day_row_count >= MAX_ROWS_PER_HABIT_DAY:
        raise TooManyLogsError(log.date, log.type, MAX_ROWS_PER_HABIT_DAY)

    for version in context.versions:
        if version is not row:
            version.is_deleted = True
    # The unique index on sleep is checked per statement, so the superseded row goes first.
    db.session.flush()

    if row is None:
        row = HabitLog(user_id=user.id, created_at=now)
        db.session.add(row)
    row.id = log.id
    row.date = log.date
    row.type = log.type
    row.value = log.value
    row.updated_at = log.updated_at
    row.is_deleted = is_deleted
    row.is_late = context.is_week_closed
    return row
