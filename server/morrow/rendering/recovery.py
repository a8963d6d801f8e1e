"""Recovery of jobs whose worker was killed or whose broker message was lost."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from celery import current_app as celery_app
from kombu.exceptions import ChannelError
from sqlalchemy import func, select
from sqlalchemy.orm import defer

from morrow.database import db
from morrow.rendering.attempts import Attempt
from morrow.rendering.jobs import publish_job
from morrow.rendering.models import JobStatus, RenderJob
from morrow.task_queue import RENDER_QUEUE_NAME
from morrow.weeks.models import Week

# A younger job's message may still be in transit to the broker or to a worker's thread.
DELIVERY_GRACE_PERIOD = timedelta(seconds=30)
MAX_REPUBLISHED_JOB_COUNT = 1000


def list_expired_attempts(now: datetime) -> Sequence[Attempt]:
    query = (
        select(RenderJob.attempt_id, Week.user_id)
        .join(RenderJob.week)
        .where(RenderJob.lease_expires_at <= now)
    )
    return [Attempt(attempt_id, user_id) for attempt_id, user_id in db.session.execute(query)]


def count_broker_messages() -> int:
    with celery_app.connection_for_read() as connection:
        try:
            return connection.SimpleQueue(RENDER_QUEUE_NAME).qsize()
        except ChannelError:
            # In Redis, an empty queue does not exist.
            return 0


def republish_lost_jobs(now: datetime) -> None:
    """Publish as many jobs as the broker lacks messages, so that a backlog adds no duplicates.

    The broker delivers the oldest first, so the lost jobs are the oldest that still wait.
    """
    is_queued = RenderJob.status == JobStatus.QUEUED
    count_query = select(func.count()).where(is_queued, RenderJob.run_at <= now)
    lost_count = db.session.scalars(count_query).one() - count_broker_messages()
    if lost_count <= 0:
        return

    query = (
        select(RenderJob)
        # Invalid figures of one job must not fail the query for every other.
        .options(defer(RenderJob.revised_figures))
        .where(is_queued, RenderJob.run_at <= now - DELIVERY_GRACE_PERIOD)
        .order_by(RenderJob.horizon, RenderJob.run_at)
        .limit(min(lost_count, MAX_REPUBLISHED_JOB_COUNT))
    )
    for job in db.session.scalars(query):
        publish_job(job)
