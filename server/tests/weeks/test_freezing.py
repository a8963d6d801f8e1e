from datetime import timedelta

import pytest

from morrow.database import db
from morrow.logs.habits import HabitType
from morrow.weeks.figures import Drift
from morrow.weeks.freezing import apply_figures, build_figures
from tests.factories import insert_log, insert_user
from tests.weeks.helpers import MONDAY, close_open_week

FRIDAY = MONDAY + timedelta(days=4)


@pytest.fixture
def user(app):
    return insert_user(now=MONDAY)


def revise_with_late_log(user, week, habit, value):
    log = insert_log(user, habit=habit, value=value)
    log.date = week.start_date
    log.is_late = True
    apply_figures(week, build_figures(user, week))
    db.session.commit()


def test_close_stores_the_score_and_the_logged_count(user):
    week = close_open_week(user, sleep=[7, 8, 6], exercise=[60, 45], water=[2000, 3000])

    assert (week.score, week.logged_count) == (-0.125, 7)


def test_entries_of_one_day_add_up(user):
    insert_log(user, value=250)

    week = close_open_week(user, water=[500])

    assert week.figures.daily_totals[HabitType.WATER] == [750, *[None] * 6]


def test_sunday_is_the_last_day_of_the_week(user):
    insert_log(user, value=300, day_index=6)

    assert close_open_week(user).figures.daily_totals[HabitType.WATER] == [*[None] * 6, 300]


def test_entry_for_the_next_monday_counts_once_in_the_next_week(user):
    insert_log(user, value=300, day_index=7)

    weeks = [close_open_week(user), close_open_week(user)]

    assert [week.figures.list_logged_totals(HabitType.WATER) for week in weeks] == [[], [300]]


def test_deleted_entry_is_not_counted(user):
    insert_log(user).is_deleted = True

    assert close_open_week(user).logged_count == 0


def test_entry_of_another_user_is_not_counted(user):
    insert_log(insert_user(now=MONDAY))

    assert close_open_week(user).logged_count == 0


def test_first_week_divides_exercise_by_the_days_since_sign_up(app):
    user = insert_user(now=FRIDAY)
    insert_log(user, habit=HabitType.EXERCISE, value=90, day_index=5)

    assert close_open_week(user).figures.compute_actual(HabitType.EXERCISE) == 30


def test_log_before_sign_up_extends_the_first_week(app):
    user = insert_user(now=FRIDAY)
    insert_log(user, day_index=2)

    assert close_open_week(user).figures.tracked_day_count == 5


def test_second_week_tracks_seven_days(app):
    user = insert_user(now=FRIDAY)
    close_open_week(user)

    assert close_open_week(user).figures.tracked_day_count == 7


def test_sunday_sign_up_tracks_one_day_after_an_eastward_timezone_change(app):
    user = insert_user(now=MONDAY + timedelta(days=6, hours=10))
    user.timezone = "Asia/Tokyo"

    assert close_open_week(user).figures.tracked_day_count == 1


def test_first_week_has_no_drift(user):
    assert close_open_week(user, sleep=[8]).drift is None


def test_week_without_data_has_no_drift(user):
    close_open_week(user, sleep=[8])

    assert close_open_week(user).drift is None


def test_drift_compares_with_the_latest_earlier_week_with_data(user):
    close_open_week(user, sleep=[2])
    close_open_week(user, sleep=[8])
    close_open_week(user)

    assert close_open_week(user, sleep=[4]).drift is Drift.TOWARD_WORST


def test_revision_includes_late_logs(user):
    week = close_open_week(user, sleep=[8])

    revise_with_late_log(user, week, HabitType.WATER, 2000)

    assert (week.logged_count, week.score) == (2, pytest.approx(-1 / 3))


def test_revision_keeps_the_frozen_targets(user):
    user.targets.sleep_hours = 7
    week = close_open_week(user, sleep=[8])
    user.targets.sleep_hours = 9

    assert build_figures(user, week).targets[HabitType.SLEEP] == 7


def test_revision_refreshes_the_drift_of_the_next_week_with_data(user):
    week = close_open_week(user, sleep=[8])
    close_open_week(user)
    later_week = close_open_week(user, sleep=[8])

    revise_with_late_log(user, week, HabitType.WATER, 2000)

    assert later_week.drift is Drift.TOWARD_WORST
