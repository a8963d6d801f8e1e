"""Starting, holding and failing an attempt of a job."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import defer, joinedload

from morrow.context import get_settings
from morrow.database import db
from morrow.rendering.events import WeekEvent, schedule_week_event
from morrow.rendering.jobs import queue_attempt
from morrow.rendering.models import MAX_ATTEMPT_COUNT, JobStatus, RenderJob
from morrow.rendering.scheduling import UNREVEALED_STATUSES
from morrow.users.locking import lock_user
from morrow.users.models import User
from morrow.weeks.models import Week, WeekStatus

BACKOFF_FACTOR = 2

# One round trip, built once: it runs before and after every model call.
RUNNING_ATTEMPT_QUERY = (
    select(User, RenderJob)
    .join(Week, Week.user_id == User.id)
    .join(RenderJob, RenderJob.week_id == Week.id)
    .where(RenderJob.attempt_id == bindparam("attempt_id"), RenderJob.status == JobStatus.RUNNING)
    .options(joinedload(User.consent), joinedload(User.photo), joinedload(User.entitlement))
)


@dataclass(frozen=True)
class Attempt:
    id: UUID
    user_id: UUID


def compute_lease_expiry(now: datetime) -> datetime:
    return now + timedelta(seconds=get_settings().render_lease_seconds)


def compute_backoff(attempt_count: int) -> timedelta:
    first_delay = timedelta(seconds=get_settings().render_backoff_seconds)
    multiplier: int = BACKOFF_FACTOR ** (attempt_count - 1)
    return first_delay * multiplier


def claim_attempt(attempt_id: UUID, now: datetime) -> Attempt | None:
    """Start and count a queued attempt. Of concurrent callers, exactly one gets it."""
    user_id = db.session.scalar(
        update(RenderJob)
        .where(RenderJob.attempt_id == attempt_id, RenderJob.status == JobStatus.QUEUED)
        .values(
            status=JobStatus.RUNNING,
            attempt_count=RenderJob.attempt_count + 1,
            lease_expires_at=compute_lease_expiry(now),
        )
        .returning(select(Week.user_id).where(Week.id == RenderJob.week_id).scalar_subquery())
    )
    return None if user_id is None else Attempt(attempt_id, user_id)


def lock_attempt(attempt: Attempt) -> tuple[User, RenderJob] | None:
    """Take the user lock. Return None if the attempt was cancelled or has ended."""
    lock_user(attempt.user_id)
    row = db.session.execute(RUNNING_ATTEMPT_QUERY, {"attempt_id": attempt.id}).first()
    if row is None:
        return None
    user, job = row
    return user, job


def fail_attempt(
    attempt: Attempt, now: datetime, *, is_retryable: bool, retry_after: timedelta = timedelta()
) -> None:
    """Queue the next attempt after the longer of its backoff and `retry_after`, or fail the job."""
    lock_user(attempt.user_id)
    # No stored figures are loaded, so that a failure that they caused is recorded too.
    job = db.session.scalar(
        select(RenderJob)
        .filter_by(attempt_id=attempt.id, status=JobStatus.RUNNING)
        .options(defer(RenderJob.revised_figures))
    )
    if job is None:
        return

    failed_week_id = db.session.scalar(
        update(Week)
        .where(Week.id == job.week_id, Week.status.in_(UNREVEALED_STATUSES))
        .values(status=WeekStatus.FAILED)
        .returning(Week.id)
    )
    job.lease_expires_at = None
    if is_retryable and job.attempt_count < MAX_ATTEMPT_COUNT:
        queue_attempt(job, now, max(compute_backoff(job.attempt_count), retry_after))
        return

    job.status = JobStatus.FAILED
    event = WeekEvent.UPDATED if failed_week_id is None else WeekEvent.FAILED
    schedule_week_event(attempt.user_id, job.week_id, event)
