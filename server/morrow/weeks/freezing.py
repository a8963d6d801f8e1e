"""Turns a week's logs into the figures that the close freezes and a revision replaces."""

from sqlalchemy import bindparam, func, select

from morrow.database import db
from morrow.logs.habits import HabitType
from morrow.logs.models import HabitLog
from morrow.users.models import User
from morrow.weeks.calendar import DAYS_PER_WEEK, compute_end_date, compute_local_date
from morrow.weeks.figures import Drift, WeekFigures, classify_drift
from morrow.weeks.models import Week, WeekStatus
from morrow.weeks.queries import find_next_week_with_data, find_previous_week_with_data

DAILY_TOTALS_QUERY = (
    select(HabitLog.type, HabitLog.date, func.sum(HabitLog.value))
    .where(
        HabitLog.user_id == bindparam("user_id"),
        HabitLog.date.between(bindparam("start_date"), bindparam("end_date")),
        ~HabitLog.is_deleted,
    )
    .group_by(HabitLog.type, HabitLog.date)
)


def load_daily_totals(week: Week) -> dict[HabitType, list[float | None]]:
    parameters = {
        "user_id": week.user_id,
        "start_date": week.start_date,
        "end_date": compute_end_date(week.start_date),
    }
    daily_totals: dict[HabitType, list[float | None]] = {
        habit: [None] * DAYS_PER_WEEK for habit in HabitType
    }
    for habit, day, total in db.session.execute(DAILY_TOTALS_QUERY, parameters):
        daily_totals[habit][(day - week.start_date).days] = total
    return daily_totals


def count_days_since_sign_up(user: User, week: Week) -> int:
    """Count the week's days from the sign-up date on; 7 except in an account's first week."""
    sign_up_date = compute_local_date(user.created_at, user.timezone)
    day_count = (compute_end_date(week.start_date) - sign_up_date).days + 1
    # An eastward timezone change can move a Sunday sign-up to the next Monday.
    return max(1, min(day_count, DAYS_PER_WEEK))


def build_figures(user: User, week: Week) -> WeekFigures:
    """Build figures from every entry dated in `week`, late logs included.

    An open week takes the user's current targets; a closed week keeps its frozen ones.
    """
    if week.figures is None:
        targets = {
            HabitType.SLEEP: user.targets.sleep_hours,
            HabitType.EXERCISE: user.targets.exercise_min,
            HabitType.WATER: user.targets.water_ml,
        }
        min_day_count = count_days_since_sign_up(user, week)
    else:
        targets = week.figures.targets
        min_day_count = week.figures.tracked_day_count

    daily_totals = load_daily_totals(week)
    day_counts_since_logs = [
        DAYS_PER_WEEK - day_index
        for totals in daily_totals.values()
        for day_index, total in enumerate(totals)
        if total is not None
    ]
    return WeekFigures(
        daily_totals=daily_totals,
        targets=targets,
        tracked_day_count=max([min_day_count, *day_counts_since_logs]),
    )


def compute_drift(week: Week, previous_week: Week | None) -> Drift | None:
    if previous_week is None or week.logged_count == 0:
        return None
    return classify_drift(week.score, previous_week.score)


def apply_figures(week: Week, figures: WeekFigures) -> None:
    """Store `figures` and what derives from them, including the drift of the next week with data.

    For an open week, the caller changes `status` before the next flush.
    """
    previous_week = find_previous_week_with_data(week)
    next_week = None if week.status is WeekStatus.OPEN else find_next_week_with_data(week)

    week.figures = figures
    week.logged_count = figures.count_logged_habit_days()
    week.score = figures.compute_score()
    week.drift = compute_drift(week, previous_week)
    if next_week is not None:
        next_week.drift = compute_drift(next_week, week if week.logged_count else previous_week)
