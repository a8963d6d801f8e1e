"""Access to the test's own database and broker from outside the production processes."""

from contextlib import contextmanager
from datetime import timedelta

from celery import current_app as celery_app
from celery.beat import PersistentScheduler
from sqlalchemy import func, select, text

from dev.harness.polling import wait_until
from morrow.clock import get_now
from morrow.database import db
from morrow.push.models import PendingPush
from morrow.rendering.models import JobStatus, RenderJob
from morrow.task_queue import PERIODIC_TASK_INTERVALS
from morrow.users.models import User
from morrow.weeks.tasks import close_all_due_weeks

# Makes each task with an interval of one minute due.
SHORT_DOWNTIME = timedelta(minutes=2)
APPLICATION_NAME = "morrow-fault-test"
OWN_CONNECTIONS = (
    "pg_stat_activity WHERE datname = current_database()"
    f" AND application_name = '{APPLICATION_NAME}'"
)


def fetch_scalar(statement):
    """Run `statement` in a transaction of its own, so that polling sees each commit."""
    with db.engine.begin() as connection:
        return connection.scalar(statement)


def execute_statement(statement):
    db.session.execute(statement)
    db.session.commit()


def count_rows(model, *conditions):
    return fetch_scalar(select(func.count()).select_from(model).where(*conditions))


def count_connections(condition):
    return fetch_scalar(text(f"SELECT count(*) FROM {OWN_CONNECTIONS} AND {condition}"))


def count_lock_waiters():
    return count_connections("wait_event_type = 'Lock'")


def terminate_connections():
    """Return once every connection of the production processes has ended."""
    statement = f"SELECT count(pg_terminate_backend(pid, 60000)) FROM {OWN_CONNECTIONS}"
    assert fetch_scalar(text(statement)) > 0


@contextmanager
def hold_user_lock(user):
    with db.engine.begin() as connection:
        connection.execute(select(User.id).where(User.id == user.id).with_for_update())
        yield


def write_overdue_schedule(path, downtime=SHORT_DOWNTIME):
    """Write the file that beat leaves behind, as it is `downtime` after beat stopped."""
    scheduler = PersistentScheduler(celery_app, schedule_filename=str(path))
    for name in PERIODIC_TASK_INTERVALS:
        scheduler.schedule[name].last_run_at = get_now() - downtime
    scheduler.close()
    return path


def start_overdue_beat(stack, name="beat", downtime=SHORT_DOWNTIME):
    stack.start_beat(write_overdue_schedule(stack.directory / name, downtime))


def start_close(stack, concurrency=2):
    """Publish the scan for due weeks, as beat does, and return the worker that runs it."""
    close_all_due_weeks.delay()
    return stack.start_worker(concurrency)


def wait_for_model_calls(stack, call_count):
    wait_until(lambda: len(stack.model_server.calls) >= call_count)


def wait_for_jobs():
    wait_until(lambda: count_rows(RenderJob, RenderJob.status != JobStatus.FAILED) == 0)


def wait_for_pushes():
    wait_until(lambda: count_rows(PendingPush) == 0)
