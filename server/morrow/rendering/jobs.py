"""Creating, queueing and discarding render jobs. Changes need the user lock."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import partial
from uuid import uuid4

from celery import current_app as celery_app
from sqlalchemy import select

from morrow.database import db, run_after_commit
from morrow.portraits.files import discard_portraits
from morrow.portraits.queries import list_staged_portraits
from morrow.portraits.rules import Horizon
from morrow.rendering.models import JobStatus, RenderJob
from morrow.task_queue import RENDER_QUEUE_NAME
from morrow.weeks.figures import WeekFigures
from morrow.weeks.models import Week

# Published by name, because the task's own code queues jobs.
RENDER_TASK_NAME = "morrow.rendering.tasks.run_render_job"
# 0 is the highest priority. Every other task has it, so a push never waits for a backlog.
HORIZON_PRIORITIES = {Horizon.ONE_YEAR: 3, Horizon.FIVE_YEARS: 6, Horizon.TEN_YEARS: 9}


def find_job(week: Week, horizon: int) -> RenderJob | None:
    return db.session.scalar(select(RenderJob).filter_by(week_id=week.id, horizon=horizon))


def list_week_jobs(week: Week) -> Sequence[RenderJob]:
    return db.session.scalars(select(RenderJob).filter_by(week_id=week.id)).all()


def publish_job(job: RenderJob, delay: timedelta = timedelta()) -> None:
    """Send the job's current attempt to the broker once the transaction commits."""
    run_after_commit(
        partial(
            celery_app.send_task,
            RENDER_TASK_NAME,
            args=(str(job.attempt_id),),
            queue=RENDER_QUEUE_NAME,
            priority=HORIZON_PRIORITIES[Horizon(job.horizon)],
            countdown=delay.total_seconds() or None,
        )
    )


def queue_attempt(job: RenderJob, now: datetime, delay: timedelta = timedelta()) -> None:
    job.status = JobStatus.QUEUED
    job.attempt_id = uuid4()
    job.run_at = now + delay
    publish_job(job, delay)


def create_job(
    week: Week, horizon: int, now: datetime, revised_figures: WeekFigures | None = None
) -> None:
    job = RenderJob(
        week_id=week.id,
        horizon=horizon,
        revision=week.revision if revised_figures is None else week.revision + 1,
        revised_figures=revised_figures,
    )
    queue_attempt(job, now)
    db.session.add(job)


def retry_job(job: RenderJob, now: datetime) -> None:
    """Reset the `attempt_count` of a failed job and queue it. It keeps its staged portraits."""
    job.attempt_count = 0
    queue_attempt(job, now)


def ensure_job(week: Week, horizon: int, now: datetime) -> None:
    """Make sure that `horizon` is being rendered; an active job, revision or not, continues."""
    job = find_job(week, horizon)
    if job is None:
        create_job(week, horizon, now)
    elif job.is_active:
        return
    elif job.is_revision:
        discard_job(job)
        create_job(week, horizon, now)
    else:
        retry_job(job, now)


def discard_job(job: RenderJob) -> None:
    """Delete the job and its staged portraits. A worker that runs it stops at its next step."""
    discard_portraits(list_staged_portraits(job))
    db.session.delete(job)
    db.session.flush()
