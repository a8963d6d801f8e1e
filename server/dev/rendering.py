from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from morrow.database import db
from morrow.rendering.models import JobStatus, RenderJob
from morrow.rendering.runner import run_attempt
from morrow.weeks.models import Week


def run_queued_jobs(user_id: UUID, now: datetime) -> None:
    """Run a user's jobs in this process, without backoff, until none is queued."""
    query = (
        select(RenderJob.attempt_id)
        .join(RenderJob.week)
        .where(Week.user_id == user_id, RenderJob.status == JobStatus.QUEUED)
        .order_by(RenderJob.horizon, Week.start_date)
        .limit(1)
    )
    while attempt_id := db.session.scalar(query):
        run_attempt(attempt_id, lambda: now)
