"""The most frequent write in one statement: a new log in the open week."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import text

from morrow.database import db
from morrow.logs import schemas
from morrow.logs.habits import HabitType
from morrow.logs.writing import MAX_ROWS_PER_HABIT_DAY

APPEND_STATEMENT = text("""
    INSERT INTO habit_logs
        (id, user_id, date, type, value, created_at, updated_at, is_deleted, is_late)
    SELECT :id, user_id, :date, :type, :value, :now, :updated_at, false, false
    FROM weeks
    WHERE user_id = :user_id
        AND status = 'open'
        AND ends_at > :now
        AND :date BETWEEN start_date AND start_date + 6
        AND :row_limit > (
            SELECT count(*) FROM habit_logs
            WHERE user_id = :user_id AND date = :date AND type = :type
        )
    ON CONFLICT DO NOTHING
    RETURNING *
""")


def append_log(user_id: UUID, log: schemas.HabitLogInput, now: datetime) -> schemas.HabitLog | None:
    """Insert `log`, or return None if it is any other case, which `write_log` decides.

    The caller holds the user's lock.
    """
    # A sleep log competes with every other row of its date, so only the first is appended.
    row_limit = 1 if log.type is HabitType.SLEEP else MAX_ROWS_PER_HABIT_DAY
    parameters = {**log.model_dump(), "user_id": user_id, "now": now, "row_limit": row_limit}
    row = db.session.connection().execute(APPEND_STATEMENT, parameters).one_or_none()
    return None if row is None else schemas.HabitLog.model_validate(row)
