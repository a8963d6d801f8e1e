"""The demo accounts' logs. Each row starts on Monday; None is a day without an entry."""

from morrow.logs.habits import HabitType

DemoWeek = dict[HabitType, list[float | None]]

# Oldest first. Together they cover every tier, every drift and a week without data.
PAST_WEEKS: list[DemoWeek] = [
    {
        HabitType.SLEEP: [6.5, 6, None, 7, 6, None, 7.5],
        HabitType.EXERCISE: [20, None, None, 30, None, 25, None],
        HabitType.WATER: [1250, 1500, None, 1000, None, 1500, None],
    },
    {
        HabitType.SLEEP: [7, 7.5, 7, 6.5, 7, 8.5, 8],
        HabitType.EXERCISE: [30, 0, 40, None, 30, 60, None],
        HabitType.WATER: [1750, 2000, 1500, 2000, 1750, None, 2000],
    },
    {
        HabitType.SLEEP: [7, 6.5, 7, None, 7.5, None, 8],
        HabitType.EXERCISE: [45, None, 30, None, None, 70, None],
        HabitType.WATER: [1750, None, 1500, 2000, None, None, None],
    },
    {
        HabitType.SLEEP: [5.5, None, 5, None, 6, None, None],
        HabitType.EXERCISE: [None, 15, None, None, None, None, None],
        HabitType.WATER: [750, None, None, 1000, None, None, None],
    },
    {},
    {
        HabitType.SLEEP: [6.5, 7, None, 6.5, 7, 8, None],
        HabitType.EXERCISE: [20, None, 25, None, 20, 45, None],
        HabitType.WATER: [1500, 1250, None, 1750, None, 1500, None],
    },
    {
        HabitType.SLEEP: [7.5, 7, 8, 7.5, 7, 8.5, 8],
        HabitType.EXERCISE: [30, 25, 0, 40, 20, 60, 20],
        HabitType.WATER: [2000, 1750, 2250, 2000, 1750, 2000, 2250],
    },
    {
        HabitType.SLEEP: [8, 7.5, 8, 8.5, 7.5, 9, 8.5],
        HabitType.EXERCISE: [45, 30, None, 60, 35, 90, None],
        HabitType.WATER: [2250, 2500, 2000, None, 2500, 2750, 2250],
    },
]

# Only the days up to today are logged.
OPEN_WEEK: DemoWeek = {
    HabitType.SLEEP: [7.5, 7, 8, 6.5, 7.5, 8.5, 8],
    HabitType.EXERCISE: [None, 35, None, 45, None, 60, None],
    HabitType.WATER: [1250, 2000, 1750, None, 2250, 1500, None],
}
