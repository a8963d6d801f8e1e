import logging
from datetime import datetime
from uuid import UUID

from celery import shared_task
from sqlalchemy import select
from sqlalchemy.orm import defer

from morrow.clock import get_now
from morrow.database import db
from morrow.portraits.rules import Horizon
from morrow.rendering.attempts import fail_attempt
from morrow.rendering.jobs import RENDER_TASK_NAME, publish_job
from morrow.rendering.models import JobStatus, RenderJob
from morrow.rendering.recovery import list_expired_attempts, republish_lost_jobs
from morrow.rendering.runner import run_attempt

logger = logging.getLogger(__name__)


def find_waiting_one_year_attempt_id(now: datetime) -> UUID | None:
    query = select(RenderJob.attempt_id).where(
        RenderJob.status == JobStatus.QUEUED,
        RenderJob.horizon == Horizon.ONE_YEAR,
        RenderJob.run_at <= now,
    )
    return db.session.scalar(query.order_by(RenderJob.run_at).limit(1))


@shared_task(name=RENDER_TASK_NAME)
def run_render_job(attempt_id: str) -> None:
    job = db.session.scalar(
        select(RenderJob)
        .filter_by(attempt_id=UUID(attempt_id), status=JobStatus.QUEUED)
        # Invalid figures must fail inside the attempt, where the failure is counted.
        .options(defer(RenderJob.revised_figures))
    )
    if job is None:
        return

    # Broker priorities miss a 1Y job whose message is lost or held by another worker.
    waiting_attempt_id = None if job.is_one_year else find_waiting_one_year_attempt_id(get_now())
    if waiting_attempt_id is None:
        run_attempt(UUID(attempt_id), get_now)
    else:
        publish_job(job)
        run_attempt(waiting_attempt_id, get_now)


@shared_task
def requeue_lost_jobs() -> None:
    now = get_now()
    for attempt in list_expired_attempts(now):
        try:
            fail_attempt(attempt, now, is_retryable=True)
            db.session.commit()
        except Exception:
            logger.exception("Recovery failed for attempt_id=%s", attempt.id)
            db.session.rollback()
    republish_lost_jobs(now)
    db.session.commit()
