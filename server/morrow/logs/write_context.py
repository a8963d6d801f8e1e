"""The stored state that decides a write, read in one statement."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, func, or_, select
from sqlalchemy.orm import aliased

from morrow.api.errors import NotFoundError
from morrow.database import db
from morrow.logs.errors import WeekClosedError
from morrow.logs.habits import HabitType
from morrow.logs.models import HabitLog
from morrow.logs.schemas import HabitLogInput
from morrow.weeks.models import Week, WeekStatus


@dataclass(frozen=True)
class WriteContext:
    # The week that contains the date, or the open week if the date lies after it.
    week_start_date: date
    week_ends_at: datetime
    is_week_closed: bool
    habit_day_row_count: int
    # Rows that the write competes with: the one with its ID, and that date's sleep logs.
    versions: list[HabitLog]


def match_habit_day(entity: type[HabitLog]) -> ColumnElement[bool]:
    return and_(
        entity.user_id == bindparam("user_id"),
        entity.date == bindparam("date"),
        entity.type == bindparam("type"),
    )


WEEK_SUBQUERY = (
    select(Week.start_date, Week.ends_at, Week.status)
    .where(Week.user_id == bindparam("user_id"), Week.start_date <= bindparam("date"))
    .order_by(Week.start_date.desc())
    .limit(1)
    .subquery()
)
ROW_COUNT_SUBQUERY = select(func.count()).where(match_habit_day(aliased(HabitLog)))
# Built once, because constructing it costs more than executing it.
WRITE_CONTEXT_QUERY = (
    select(WEEK_SUBQUERY, ROW_COUNT_SUBQUERY.label("row_count"), HabitLog)
    .select_from(WEEK_SUBQUERY)
    .outerjoin(
        HabitLog,
        or_(
            HabitLog.id == bindparam("id"),
            and_(match_habit_day(HabitLog), HabitLog.type == HabitType.SLEEP),
        ),
    )
)


def load_write_context(user_id: UUID, log: HabitLogInput) -> WriteContext:
    parameters = {"user_id": user_id, "id": log.id, "date": log.date, "type": log.type}
    rows = db.session.execute(WRITE_CONTEXT_QUERY, parameters).all()
    if not rows:
        # `log.date` precedes the account's first week.
        raise WeekClosedError(log.date)

    versions = [row.HabitLog for row in rows if row.HabitLog is not None]
    if any(version.user_id != user_id for version in versions):
        raise NotFoundError("Log")
    return WriteContext(
        week_start_date=rows[0].start_date,
        week_ends_at=rows[0].ends_at,
        is_week_closed=rows[0].status is not WeekStatus.OPEN,
        habit_day_row_count=rows[0].row_count,
        versions=versions,
    )
