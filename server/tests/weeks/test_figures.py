import pytest

from morrow.logs.habits import HabitType
from morrow.weeks.deep_dive import select_top_habit
from morrow.weeks.figures import Drift, WeekFigures, classify_drift


def create_figures(*, sleep=(), exercise=(), water=()):
    totals = {HabitType.SLEEP: sleep, HabitType.EXERCISE: exercise, HabitType.WATER: water}
    return WeekFigures(
        daily_totals={habit: [*days, *[None] * (7 - len(days))] for habit, days in totals.items()},
        targets={HabitType.SLEEP: 8, HabitType.EXERCISE: 30, HabitType.WATER: 2000},
        tracked_day_count=7,
    )


def test_score_is_the_mean_of_the_three_ratios():
    figures = create_figures(sleep=[7, 8, 6], exercise=[105], water=[2000, 3000])

    assert [figures.compute_ratio(habit) for habit in HabitType] == [-0.125, -0.5, 0.25]
    assert figures.compute_score() == -0.125


def test_ratio_is_capped_at_one_and_a_half_targets():
    assert create_figures(water=[6000]).compute_ratio(HabitType.WATER) == 0.5


def test_week_without_data_has_the_lowest_score():
    assert create_figures().compute_score() == -1


def test_rest_day_counts_as_logged():
    assert create_figures(exercise=[0]).count_logged_habit_days() == 1


def test_rest_day_does_not_lower_the_score():
    with_rest_day = create_figures(exercise=[60, 0])

    assert with_rest_day.compute_score() == create_figures(exercise=[60]).compute_score()


def test_day_is_logged_if_any_habit_has_an_entry():
    figures = create_figures(sleep=[7], water=[500, None, 0])

    assert figures.list_logged_days() == [True, False, True, False, False, False, False]


@pytest.mark.parametrize(
    ("previous_score", "score", "expected"),
    [
        (0.3, 0.4, Drift.STEADY),
        (0.4, 0.3, Drift.STEADY),
        (0.3, 0.4001, Drift.TOWARD_BEST),
        (0.4001, 0.3, Drift.TOWARD_WORST),
    ],
)
def test_drift_needs_a_change_of_more_than_a_tenth(previous_score, score, expected):
    assert classify_drift(score, previous_score) is expected


def test_top_habit_toward_best_ignores_a_larger_decrease():
    previous = create_figures(sleep=[4], exercise=[105], water=[3000])
    current = create_figures(sleep=[8], exercise=[231], water=[1600])

    assert select_top_habit(current, previous, Drift.TOWARD_BEST) is HabitType.EXERCISE


def test_top_habit_toward_worst_ignores_a_larger_increase():
    previous = create_figures(sleep=[8], exercise=[231], water=[1600])
    current = create_figures(sleep=[4], exercise=[105], water=[3000])

    assert select_top_habit(current, previous, Drift.TOWARD_WORST) is HabitType.EXERCISE


def test_top_habit_of_a_first_week_is_furthest_from_its_target():
    figures = create_figures(sleep=[7], exercise=[210], water=[2800])

    assert select_top_habit(figures, None, None) is HabitType.WATER


def test_top_habit_of_a_steady_week_is_furthest_from_its_target():
    previous = create_figures(sleep=[8], exercise=[70], water=[2000])
    current = create_figures(sleep=[7], exercise=[70], water=[2000])

    assert select_top_habit(current, previous, Drift.STEADY) is HabitType.EXERCISE


def test_week_without_data_has_no_top_habit():
    assert select_top_habit(create_figures(), create_figures(sleep=[8]), None) is None
