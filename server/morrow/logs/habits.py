from enum import StrEnum

MAX_SLEEP_HOURS = 16
MAX_EXERCISE_MIN = 600
MAX_WATER_ML = 6000


class HabitType(StrEnum):
    SLEEP = "sleep"
    EXERCISE = "exercise"
    WATER = "water"


MAX_ENTRY_VALUES = {
    HabitType.SLEEP: MAX_SLEEP_HOURS,
    HabitType.EXERCISE: MAX_EXERCISE_MIN,
    HabitType.WATER: MAX_WATER_ML,
}
