from concurrent.futures import ThreadPoolExecutor
from datetime import date, datetime, timedelta
from threading import Barrier
from uuid import uuid4

import time_machine
from sqlalchemy import func, select

from dev.harness.statements import record_statements
from morrow.database import db
from morrow.logs.habits import HabitType
from morrow.rendering.models import RenderJob
from morrow.weeks import tasks
from morrow.weeks.closing import close_due_weeks
from morrow.weeks.figures import Drift
from morrow.weeks.models import SkipReason, WeekStatus
from tests.factories import insert_log, insert_user, insert_user_with_photo
from tests.weeks.helpers import MONDAY, close_open_week, list_weeks

NEXT_MONDAY = MONDAY + timedelta(weeks=1)


def count_render_jobs():
    return db.session.scalar(select(func.count()).select_from(RenderJob))


def run_scan(now):
    with time_machine.travel(now, tick=False):
        tasks.close_all_due_weeks()
    db.session.expire_all()


def test_week_stays_open_until_its_end(app):
    user = insert_user(now=MONDAY)

    assert close_due_weeks(user.id, user.current_week.ends_at - timedelta(seconds=1)) == []


def test_close_opens_the_next_week(app):
    user = insert_user(now=MONDAY)

    close_due_weeks(user.id, user.current_week.ends_at)

    assert user.current_week.start_date == date(2027, 1, 18)


def test_close_queues_the_reveal(app):
    week = close_open_week(insert_user_with_photo(now=MONDAY))

    assert week.status is WeekStatus.CLOSED
    assert db.session.scalars(select(RenderJob.week_id)).all() == [week.id]


def test_close_without_consent_skips_the_week(app):
    week = close_open_week(insert_user(now=MONDAY))

    assert (week.status, week.skip_reason) == (WeekStatus.SKIPPED, SkipReason.NO_CONSENT)


def test_close_of_a_deleted_account_does_nothing(app):
    assert close_due_weeks(uuid4(), MONDAY) == []


def test_timezone_change_applies_from_the_next_week(app):
    user = insert_user(timezone="Europe/Berlin", now=MONDAY)
    user.timezone = "America/Los_Angeles"

    week = close_open_week(user)

    assert week.ends_at == datetime.fromisoformat("2027-01-17T18:00Z")
    assert user.current_week.ends_at == datetime.fromisoformat("2027-01-25T03:00Z")


def test_week_in_which_summer_time_ends_lasts_169_hours(app):
    user = insert_user(timezone="Europe/Berlin", now=datetime.fromisoformat("2026-10-14T12:00Z"))

    previous_week = close_open_week(user)

    assert user.current_week.ends_at == datetime.fromisoformat("2026-10-25T18:00Z")
    assert user.current_week.ends_at - previous_week.ends_at == timedelta(hours=169)


def test_scan_closes_every_week_missed_in_an_outage(app):
    user = insert_user_with_photo(now=MONDAY)

    run_scan(MONDAY + timedelta(weeks=3))

    assert [week.status for week in list_weeks(user)] == [*[WeekStatus.CLOSED] * 3, WeekStatus.OPEN]
    assert count_render_jobs() == 3


def test_scan_leaves_a_later_timezone_open(app):
    user = insert_user(timezone="America/Chicago", now=MONDAY)

    run_scan(datetime.fromisoformat("2027-01-17T19:00Z"))

    assert len(list_weeks(user)) == 1


def test_scan_continues_past_the_first_batch(app, monkeypatch):
    monkeypatch.setattr(tasks, "BATCH_SIZE", 2)
    users = [insert_user(now=MONDAY) for _ in range(5)]

    run_scan(NEXT_MONDAY)

    assert [len(list_weeks(user)) for user in users] == [2] * 5


def count_scan_statements(user_count):
    for _ in range(user_count):
        insert_log(insert_user_with_photo(now=MONDAY))
    with record_statements() as statements:
        run_scan(NEXT_MONDAY)
    return len(statements)


def test_statement_count_of_a_batch_does_not_grow_with_its_users(app):
    assert count_scan_statements(2) == count_scan_statements(10)


def test_batch_freezes_the_logs_of_each_user_separately(app):
    users = [insert_user(now=MONDAY) for _ in range(2)]
    insert_log(users[0], value=250)
    insert_log(users[1], value=500)

    run_scan(NEXT_MONDAY)

    totals = [list_weeks(user)[0].figures.list_logged_totals(HabitType.WATER) for user in users]
    assert totals == [[250], [500]]


def test_weeks_missed_in_an_outage_drift_from_each_other(app):
    user = insert_user(now=MONDAY)
    insert_log(user, value=250)
    insert_log(user, value=2000, day_index=7)

    run_scan(MONDAY + timedelta(weeks=2))

    assert [week.drift for week in list_weeks(user)] == [None, Drift.TOWARD_BEST, None]


def test_invalid_data_of_one_user_does_not_stop_the_scan(app):
    users = sorted((insert_user(now=MONDAY) for _ in range(3)), key=lambda user: user.id)
    users[1].timezone = "Invalid/Zone"
    db.session.commit()

    run_scan(NEXT_MONDAY)

    assert [len(list_weeks(user)) for user in users] == [2, 1, 2]


def test_concurrent_schedulers_close_a_week_once(app):
    user_id = insert_user_with_photo(now=MONDAY).id
    barrier = Barrier(2)

    def close_in_own_session():
        with app.app_context():
            barrier.wait()
            closed_count = len(close_due_weeks(user_id, NEXT_MONDAY))
            db.session.commit()
            return closed_count

    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(close_in_own_session) for _ in range(2)]

    assert sorted(future.result() for future in futures) == [0, 1]
    assert count_render_jobs() == 1


def test_beat_schedules_the_scan_every_minute(app):
    entry = app.extensions["celery"].conf.beat_schedule[tasks.close_all_due_weeks.name]

    assert entry["schedule"] == timedelta(minutes=1)
