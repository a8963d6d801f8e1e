"""The most frequent writes in one statement: a new, edited or deleted log in the open week."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import text

from morrow.database import db
from morrow.logs import schemas
from morrow.logs.habits import HabitType
from morrow.logs.writing import MAX_ROWS_PER_HABIT_DAY

# `night` is the date's stored sleep log, whose row a new sleep log takes over.
UPSERT_STATEMENT = text("""
    INSERT INTO habit_logs AS stored
        (id, user_id, date, type, value, created_at, updated_at, is_deleted, is_late)
    SELECT COALESCE(night.id, :id), :user_id, :date, :type, :value, :now, :updated_at,
        :is_deleted, false
    FROM weeks
    LEFT JOIN habit_logs AS night
        ON night.type = 'sleep'
        AND (night.user_id, night.date, night.type) = (:user_id, :date, :type)
    WHERE weeks.user_id = :user_id
        AND status = 'open'
        AND ends_at > :now
        AND :date BETWEEN start_date AND start_date + 6
        AND :row_limit > (
            SELECT count(*) FROM habit_logs
            WHERE (user_id, date, type) = (:user_id, :date, :type) AND id <> COALESCE(night.id, :id)
        )
        AND NOT EXISTS (SELECT FROM habit_logs WHERE id = :id AND id <> night.id)
    ON CONFLICT (id) DO UPDATE
    SET id = :id, value = :value, updated_at = :updated_at, is_deleted = :is_deleted
    WHERE stored.user_id = excluded.user_id
        AND stored.date = excluded.date
        AND stored.type = excluded.type
        AND stored.updated_at < excluded.updated_at
    RETURNING *
""")


def upsert_log(
    user_id: UUID, log: schemas.HabitLogInput, now: datetime, *, is_deleted: bool
) -> schemas.HabitLog | None:
    """Store `log`, or return None if it is any other case, which `write_log` decides.

    The caller holds the user's lock.
    """
    parameters = {
        **log.model_dump(),
        "user_id": user_id,
        "now": now,
        "is_deleted": is_deleted,
        # A sleep log competes with every other row of its date, so it must be the only one.
        "row_limit": 1 if log.type is HabitType.SLEEP else MAX_ROWS_PER_HABIT_DAY,
    }
    row = db.session.connection().execute(UPSERT_STATEMENT, parameters).one_or_none()
    return None if row is None else schemas.HabitLog.model_validate(row)
