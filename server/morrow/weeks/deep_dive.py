from morrow.logs.habits import HabitType
from morrow.weeks import schemas
from morrow.weeks.figures import Drift, WeekFigures
from morrow.weeks.models import Week
from morrow.weeks.queries import find_previous_week_with_data


def select_top_habit(
    figures: WeekFigures, previous_figures: WeekFigures | None, drift: Drift | None
) -> HabitType | None:
    """Return the habit that moved furthest in the drift's direction.

    Without a direction, return the habit furthest from its target.
    """
    if figures.count_logged_habit_days() == 0:
        return None
    if previous_figures is None or drift in (None, Drift.STEADY):
        return max(HabitType, key=lambda habit: abs(figures.compute_ratio(habit)))

    ratio_changes = {
        habit: figures.compute_ratio(habit) - previous_figures.compute_ratio(habit)
        for habit in HabitType
    }
    select_extreme = max if drift is Drift.TOWARD_BEST else min
    return select_extreme(HabitType, key=lambda habit: ratio_changes[habit])


def compute_logged_actual(figures: WeekFigures | None, habit: HabitType) -> float | None:
    if figures is None or not figures.list_logged_totals(habit):
        return None
    return figures.compute_actual(habit)


def build_deep_dive(week: Week) -> schemas.DeepDive:
    figures = week.get_frozen_figures()
    previous_week = find_previous_week_with_data(week)
    previous_figures = previous_week.figures if previous_week else None
    return schemas.DeepDive(
        week_id=week.id,
        start_date=week.start_date,
        drift=week.drift,
        top_habit=select_top_habit(figures, previous_figures, week.drift),
        habits=[
            schemas.HabitBreakdown(
                type=habit,
                daily_totals=figures.daily_totals[habit],
                actual=compute_logged_actual(figures, habit),
                previous_actual=compute_logged_actual(previous_figures, habit),
                target=figures.targets[habit],
                ratio=figures.compute_ratio(habit),
            )
            for habit in HabitType
        ],
    )
