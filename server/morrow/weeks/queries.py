from uuid import UUID

from sqlalchemy import bindparam, select

from morrow.api.errors import NotFoundError
from morrow.database import db
from morrow.weeks.models import Week, WeekStatus

WEEK_WITH_DATA_QUERY = (
    select(Week).where(Week.user_id == bindparam("user_id"), Week.logged_count > 0).limit(1)
)
PREVIOUS_WEEK_QUERY = WEEK_WITH_DATA_QUERY.where(
    Week.start_date < bindparam("start_date")
).order_by(Week.start_date.desc())
NEXT_WEEK_QUERY = WEEK_WITH_DATA_QUERY.where(Week.start_date > bindparam("start_date")).order_by(
    Week.start_date
)


def get_closed_week(user_id: UUID, week_id: UUID) -> Week:
    """Raise NotFoundError if the week is missing, open or another user's."""
    week = db.session.get(Week, week_id)
    if week is None or week.user_id != user_id or week.status is WeekStatus.OPEN:
        raise NotFoundError("Week")
    return week


def find_previous_week_with_data(week: Week) -> Week | None:
    parameters = {"user_id": week.user_id, "start_date": week.start_date}
    return db.session.scalar(PREVIOUS_WEEK_QUERY, parameters)


def find_next_week_with_data(week: Week) -> Week | None:
    parameters = {"user_id": week.user_id, "start_date": week.start_date}
    return db.session.scalar(NEXT_WEEK_QUERY, parameters)
