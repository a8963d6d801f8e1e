from datetime import UTC, datetime

from sqlalchemy import select

from morrow.database import db
from morrow.logs.habits import HabitType
from morrow.weeks.closing import close_due_weeks
from morrow.weeks.models import Week
from tests.factories import insert_log

MONDAY = datetime(2027, 1, 11, 8, tzinfo=UTC)


def list_weeks(user):
    query = select(Week).filter_by(user_id=user.id).order_by(Week.start_date)
    return db.session.scalars(query).all()


def close_open_week(user, **daily_values):
    """Log `daily_values` by habit name, Monday first, then close the open week on time."""
    for habit, values in daily_values.items():
        for day_index, value in enumerate(values):
            insert_log(user, habit=HabitType(habit), value=value, day_index=day_index)
    [week] = close_due_weeks(user.id, user.current_week.ends_at)
    db.session.commit()
    return week
