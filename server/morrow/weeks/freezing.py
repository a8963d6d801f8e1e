"""Turns a week's logs into the figures that the close freezes and a revision replaces."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Integer, bindparam, func, select, type_coerce

from morrow.database import db
from morrow.logs.habits import HabitType
from morrow.logs.models import HabitLog
from morrow.users.models import User
from morrow.weeks.calendar import DAYS_PER_WEEK, compute_end_date, compute_local_date
from morrow.weeks.figures import Drift, WeekFigures, classify_drift
from morrow.weeks.models import Week
from morrow.weeks.queries import find_next_week_with_data, find_previous_week_with_data

DailyTotals = dict[HabitType, list[float | None]]

DAY_INDEX = type_coerce(HabitLog.date - Week.start_date, Integer)
DAILY_TOTALS_QUERY = (
    select(Week.id, HabitLog.type, DAY_INDEX, func.sum(HabitLog.value))
    .join(HabitLog, HabitLog.user_id == Week.user_id)
    .where(
        Week.id.in_(bindparam("week_ids")),
        HabitLog.date >= Week.start_date,
        HabitLog.date < Week.start_date + DAYS_PER_WEEK,
        ~HabitLog.is_deleted,
    )
    .group_by(Week.id, HabitLog.type, HabitLog.date)
)


def load_daily_totals(week_ids: Sequence[UUID]) -> dict[UUID, DailyTotals]:
    """Sum every entry dated in each week, late logs included."""
    totals_by_week: dict[UUID, DailyTotals] = {
        week_id: {habit: [None] * DAYS_PER_WEEK for habit in HabitType} for week_id in week_ids
    }
    rows = db.session.execute(DAILY_TOTALS_QUERY, {"week_ids": week_ids})
    for week_id, habit, day_index, total in rows:
        totals_by_week[week_id][habit][day_index] = total
    return totals_by_week


def count_days_since_sign_up(user: User, week: Week) -> int:
    """Count the week's days from the sign-up date on; 7 except in an account's first week."""
    sign_up_date = compute_local_date(user.created_at, user.timezone)
    day_count = (compute_end_date(week.start_date) - sign_up_date).days + 1
    # An eastward timezone change can move a Sunday sign-up to the next Monday.
    return max(1, min(day_count, DAYS_PER_WEEK))


def build_figures(user: User, week: Week) -> WeekFigures:
    return compute_figures(user, week, load_daily_totals([week.id])[week.id])


def compute_figures(user: User, week: Week, daily_totals: DailyTotals) -> WeekFigures:
    """An open week takes the user's current targets; a closed week keeps its frozen ones."""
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


def compute_drift(week: Week, previous_score: float | None) -> Drift | None:
    if previous_score is None or week.logged_count == 0:
        return None
    return classify_drift(week.score, previous_score)


def store_figures(week: Week, figures: WeekFigures, previous_score: float | None) -> None:
    """`previous_score` is that of the latest earlier week with data.

    For an open week, the caller changes `status` before the next flush.
    """
    week.figures = figures
    week.logged_count = figures.count_logged_habit_days()
    week.score = figures.compute_score()
    week.drift = compute_drift(week, previous_score)


def apply_figures(week: Week, figures: WeekFigures) -> None:
    """Replace the figures of a closed `week`, and update the drift of the next week with data."""
    previous_week = find_previous_week_with_data(week)
    next_week = find_next_week_with_data(week)

    previous_score = None if previous_week is None else previous_week.score
    store_figures(week, figures, previous_score)
    if next_week is not None:
        latest_score = week.score if week.logged_count else previous_score
        next_week.drift = compute_drift(next_week, latest_score)
