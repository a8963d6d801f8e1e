"""The two transactions around a model call. Each holds the user lock."""

from dataclasses import dataclass
from datetime import datetime

from morrow.media.storage import get_media_storage
from morrow.portraits.files import discard_portraits, generate_storage_key, store_portrait
from morrow.portraits.models import Portrait
from morrow.portraits.queries import list_staged_portraits
from morrow.portraits.rules import ImageSize, Variant
from morrow.rendering.attempts import Attempt, compute_lease_expiry, lock_attempt
from morrow.rendering.completion import finish_job
from morrow.rendering.events import WeekEvent, schedule_week_event
from morrow.rendering.image_model import WeekSummary
from morrow.rendering.jobs import discard_job
from morrow.rendering.models import RenderJob
from morrow.rendering.planning import RenderPlan, build_plan
from morrow.rendering.scheduling import cancel_rendering
from morrow.rendering.summary import build_summary
from morrow.users.models import User
from morrow.weeks.models import WeekStatus


@dataclass(frozen=True)
class ModelCall:
    photo_jpeg: bytes
    summary: WeekSummary
    # Not yet in the session.
    portrait: Portrait


def abandon_job(user: User, job: RenderJob) -> None:
    schedule_week_event(user.id, job.week_id, WeekEvent.UPDATED)
    discard_job(job)
    cancel_rendering(user)


def prepare_call(job: RenderJob, plan: RenderPlan, variant: Variant, now: datetime) -> ModelCall:
    if job.week.status is not WeekStatus.READY:
        job.week.status = WeekStatus.RENDERING
    job.lease_expires_at = compute_lease_expiry(now)

    summary = build_summary(job.week_id, plan.figures, job.horizon, variant)
    portrait = Portrait(
        week_id=job.week_id,
        render_job_id=job.id,
        horizon=job.horizon,
        variant=variant,
        tier=plan.tier,
        completeness=summary.completeness,
        revision=job.revision,
        photo_id=plan.photo.id,
        storage_key=generate_storage_key(job.week.user_id),
        created_at=now,
    )
    return ModelCall(get_media_storage().read_file(plan.photo.storage_key), summary, portrait)


def advance_job(attempt: Attempt, now: datetime) -> ModelCall | None:
    """Return the next model call, or end the job and return None."""
    locked = lock_attempt(attempt)
    if locked is None:
        return None
    user, job = locked
    plan = build_plan(user, job, now)
    if plan is None:
        abandon_job(user, job)
        return None

    staged_portraits = list_staged_portraits(job)
    kept_portraits = [portrait for portrait in staged_portraits if plan.includes_portrait(portrait)]
    discard_portraits([portrait for portrait in staged_portraits if portrait not in kept_portraits])

    finished_variants = {portrait.variant for portrait in kept_portraits}
    for variant in plan.variants:
        if variant not in finished_variants:
            return prepare_call(job, plan, variant, now)
    finish_job(user, job, plan, kept_portraits, now)
    return None


def stage_portrait(attempt: Attempt, portrait: Portrait, jpegs: dict[ImageSize, bytes]) -> None:
    """Store a call's result, unless the job, consent or photo was removed during the call."""
    locked = lock_attempt(attempt)
    if locked is None:
        return
    user, _ = locked
    is_photo_current = user.photo is not None and user.photo.id == portrait.photo_id
    if user.consent.ai_portrait_granted and is_photo_current:
        store_portrait(portrait, jpegs)
