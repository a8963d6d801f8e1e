"""The most frequent write in one statement: a new exercise or water log in the open week."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import text

from morrow.database import db
from morrow.logs import schemas
from morrow.logs.habits import HabitType
from morrow.logs.writing import MAX_ROWS_PER_HABIT_DAY

# The user's row is locked first, as in `lock_user`. Locking the week as well makes PostgreSQL
# evaluate its status again after a wait, so a week that closed meanwhile matches no row.
APPEND_STATEMENT = text("""
    INSERT INTO habit_logs
        (id, user_id, date, type, value, created_at, updated_at, is_deleted, is_late)
    SELECT :id, users.id, :date, :type, :value, :now, :updated_at, false, false
    FROM users JOIN weeks ON weeks.user_id = users.id
    WHERE users.id = :user_id
        AND weeks.status = 'open'
        AND weeks.ends_at > :now
        AND :date BETWEEN weeks.start_date AND weeks.start_date + 6
        AND :row_limit > (
            SELECT count(*) FROM habit_logs
            WHERE user_id = :user_id AND date = :date AND type = :type
        )
    FOR NO KEY UPDATE OF users FOR SHARE OF weeks
    ON CONFLICT DO NOTHING
    RETURNING *
""")


def append_log(user_id: UUID, log: schemas.HabitLogInput, now: datetime) -> schemas.HabitLog | None:
    """Insert `log`, or return None if it is any other case, which `write_log` decides."""
    if log.type is HabitType.SLEEP:
        return None
    parameters = {
        **log.model_dump(),
        "user_id": user_id,
        "now": now,
        "row_limit": MAX_ROWS_PER_HABIT_DAY,
    }
    row = db.session.connection().execute(APPEND_STATEMENT, parameters).one_or_none()
    return None if row is None else schemas.HabitLog.model_validate(row)
