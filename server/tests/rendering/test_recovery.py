from datetime import timedelta

import pytest
from celery import Celery
from sqlalchemy import select, text

from morrow.database import db
from morrow.rendering.models import RenderJob
from morrow.rendering.tasks import requeue_lost_jobs
from morrow.weeks.models import WeekStatus
from morrow.weeks.tasks import close_all_due_weeks
from tests.factories import insert_user_with_photo
from tests.rendering.helpers import (
    build_model_errors,
    list_jobs,
    list_portraits,
    reveal_open_week,
)
from tests.weeks.helpers import close_open_week

PAST_LEASE = timedelta(minutes=11)


@pytest.fixture
def week(user, time_machine):
    """A week that closed this instant."""
    time_machine.move_to(user.current_week.ends_at, tick=False)
    return close_open_week(user)


def kill_worker():
    raise SystemExit


def run_until_killed(model, task_queue):
    model.side_effects.append(kill_worker)
    with pytest.raises(SystemExit):
        task_queue.run_all_tasks()


def test_killed_worker_loses_no_finished_portrait(week, model, task_queue, time_machine):
    model.side_effects = [None]
    run_until_killed(model, task_queue)
    time_machine.shift(PAST_LEASE)

    requeue_lost_jobs()
    task_queue.run_all_tasks()

    assert week.status is WeekStatus.READY
    assert [summary.variant for summary in model.summaries].count("prediction") == 1


def test_job_that_kills_every_worker_ends_failed(week, model, task_queue, time_machine):
    for _ in range(4):
        run_until_killed(model, task_queue)
        time_machine.shift(PAST_LEASE)
        requeue_lost_jobs()

    assert [job.status for job in list_jobs()] == ["failed"]


def test_job_within_its_lease_is_not_requeued(week, model, task_queue, time_machine):
    run_until_killed(model, task_queue)
    time_machine.shift(timedelta(minutes=9))

    requeue_lost_jobs()

    assert task_queue.messages == []


def test_worker_past_its_lease_stores_nothing(week, model, task_queue, time_machine):
    def exceed_lease():
        time_machine.shift(PAST_LEASE)
        requeue_lost_jobs()

    model.side_effects = [exceed_lease]

    task_queue.run_next_task()

    assert list_portraits() == []


def test_emptied_broker_loses_no_job(week, task_queue, time_machine):
    task_queue.messages.clear()
    time_machine.shift(timedelta(minutes=1))

    requeue_lost_jobs()
    task_queue.run_all_tasks()

    assert week.status is WeekStatus.READY


def test_backlog_is_not_published_again(app, week, task_queue, time_machine):
    Celery.send_task(app.extensions["celery"], **task_queue.messages.pop())
    time_machine.shift(timedelta(hours=5))

    requeue_lost_jobs()

    assert task_queue.messages == []


def test_message_of_another_task_does_not_hide_a_lost_job(app, week, task_queue, time_machine):
    task_queue.messages.clear()
    Celery.send_task(app.extensions["celery"], close_all_due_weeks.name)
    time_machine.shift(timedelta(minutes=1))

    requeue_lost_jobs()
    task_queue.run_all_tasks()

    assert week.status is WeekStatus.READY


def test_backoff_is_not_shortened_by_recovery(week, model, task_queue, time_machine):
    model.side_effects = build_model_errors(1)
    task_queue.run_next_task()
    task_queue.messages.clear()
    time_machine.shift(timedelta(seconds=29))

    requeue_lost_jobs()

    assert task_queue.messages == []


def test_one_year_job_has_priority_over_later_horizons(pro_user, user, model, task_queue):
    close_open_week(pro_user)
    task_queue.run_next_task()
    close_open_week(user)

    task_queue.run_all_tasks()

    assert [summary.horizon_years for summary in model.summaries] == [1] * 6 + [5] * 3 + [10] * 3


def test_later_horizon_yields_to_one_year_job_without_message(week, model, task_queue):
    task_queue.messages.clear()
    close_open_week(insert_user_with_photo(is_pro=True))

    task_queue.run_all_tasks()

    assert [summary.horizon_years for summary in model.summaries] == [1] * 6 + [5] * 3 + [10] * 3


def test_corrupt_revision_does_not_stop_recovery(week, pro_user, pro_api, task_queue, time_machine):
    pro_api.request_revision(reveal_open_week(pro_user))
    db.session.execute(text("UPDATE render_jobs SET revised_figures = '{}' WHERE revision = 1"))
    db.session.commit()
    task_queue.messages.clear()
    time_machine.shift(timedelta(minutes=1))

    requeue_lost_jobs()
    task_queue.run_all_tasks()

    assert week.status is WeekStatus.READY
    assert db.session.scalars(select(RenderJob.status)).all() == ["failed"]
