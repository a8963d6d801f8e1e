from uuid import UUID

from morrow.logs.habits import HabitType
from morrow.portraits.rules import Variant
from morrow.rendering.image_model import WeekSummary
from morrow.weeks.figures import WeekFigures, compute_completeness

FIXED_SCORES = {Variant.WORST: -1.0, Variant.BEST: 1.0}


def build_summary(
    week_id: UUID, figures: WeekFigures, horizon: int, variant: Variant
) -> WeekSummary:
    ratios = {habit: FIXED_SCORES.get(variant, figures.compute_ratio(habit)) for habit in HabitType}
    return WeekSummary(
        week_id=week_id,
        avg_sleep_h=figures.compute_actual(HabitType.SLEEP),
        exercise_min_total=round(sum(figures.list_logged_totals(HabitType.EXERCISE))),
        avg_water_ml=round(figures.compute_actual(HabitType.WATER)),
        days_logged=sum(figures.list_logged_days()),
        completeness=compute_completeness(figures.count_logged_habit_days()),
        score=FIXED_SCORES.get(variant, figures.compute_score()),
        sleep_ratio=ratios[HabitType.SLEEP],
        exercise_ratio=ratios[HabitType.EXERCISE],
        water_ratio=ratios[HabitType.WATER],
        horizon_years=horizon,
        variant=variant,
    )
