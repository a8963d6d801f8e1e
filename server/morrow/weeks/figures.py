"""The figures that closing freezes, and the scores derived from them."""

from enum import StrEnum
from statistics import fmean

from pydantic import BaseModel, ConfigDict

from morrow.logs.habits import HabitType
from morrow.weeks.calendar import DAYS_PER_WEEK

HABIT_DAYS_PER_WEEK = DAYS_PER_WEEK * len(HabitType)
MAX_TARGET_MULTIPLE = 1.5
DRIFT_THRESHOLD = 0.1
# Rounding a score difference keeps floating-point error from crossing DRIFT_THRESHOLD.
DRIFT_DECIMAL_PLACES = 9


class Drift(StrEnum):
    TOWARD_BEST = "toward_best"
    STEADY = "steady"
    TOWARD_WORST = "toward_worst"


class WeekFigures(BaseModel):
    """Stored as JSON, so a change to these fields needs a data migration."""

    model_config = ConfigDict(frozen=True)

    # Monday first; None where the habit was not logged.
    daily_totals: dict[HabitType, list[float | None]]
    targets: dict[HabitType, float]
    # The divisor of the exercise total: 7, or fewer in an account's first week.
    tracked_day_count: int

    def list_logged_totals(self, habit: HabitType) -> list[float]:
        return [total for total in self.daily_totals[habit] if total is not None]

    def list_logged_days(self) -> list[bool]:
        days = zip(*self.daily_totals.values(), strict=True)
        return [any(total is not None for total in totals) for totals in days]

    def count_logged_habit_days(self) -> int:
        return sum(len(self.list_logged_totals(habit)) for habit in HabitType)

    def compute_actual(self, habit: HabitType) -> float:
        totals = self.list_logged_totals(habit)
        if habit is HabitType.EXERCISE:
            return sum(totals) / self.tracked_day_count
        return fmean(totals) if totals else 0

    def compute_ratio(self, habit: HabitType) -> float:
        return min(self.compute_actual(habit) / self.targets[habit], MAX_TARGET_MULTIPLE) - 1

    def compute_score(self) -> float:
        return fmean(self.compute_ratio(habit) for habit in HabitType)


def compute_completeness(logged_count: int) -> float:
    return logged_count / HABIT_DAYS_PER_WEEK


def classify_drift(score: float, previous_score: float) -> Drift:
    change = round(score - previous_score, DRIFT_DECIMAL_PLACES)
    if change > DRIFT_THRESHOLD:
        return Drift.TOWARD_BEST
    if change < -DRIFT_THRESHOLD:
        return Drift.TOWARD_WORST
    return Drift.STEADY
