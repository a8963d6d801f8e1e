"""The Reveal screen's view of a week."""

from collections.abc import Sequence
from datetime import datetime

from morrow.portraits import schemas
from morrow.portraits.access import is_horizon_complete, is_portrait_visible
from morrow.portraits.models import Portrait
from morrow.portraits.queries import list_published_portraits
from morrow.portraits.rules import Horizon
from morrow.portraits.schemas import HorizonStatus
from morrow.rendering.jobs import list_week_jobs
from morrow.rendering.models import RenderJob
from morrow.rendering.planning import requires_pro
from morrow.rendering.revisions import compute_revision_status
from morrow.users.models import User
from morrow.weeks.models import MAX_REVISION_COUNT, Week, WeekStatus


def compute_horizon_status(
    week: Week,
    horizon: Horizon,
    jobs: dict[int, RenderJob],
    portraits: Sequence[Portrait],
    *,
    is_pro: bool,
) -> HorizonStatus:
    if horizon is not Horizon.ONE_YEAR and not is_pro:
        return HorizonStatus.LOCKED
    if week.status is WeekStatus.SKIPPED:
        return HorizonStatus.MISSING
    if week.status is not WeekStatus.READY:
        # Every horizon waits for the reveal.
        is_rendering = any(job.is_active for job in jobs.values())
        return HorizonStatus.RENDERING if is_rendering else HorizonStatus.DELAYED

    job = jobs.get(horizon)
    if job is not None and job.is_active:
        return HorizonStatus.RENDERING
    # `RevisionStatus` reports a failed revision.
    if job is not None and not job.is_revision:
        return HorizonStatus.DELAYED
    if is_horizon_complete(week, horizon, portraits, is_pro=is_pro):
        return HorizonStatus.READY
    return HorizonStatus.MISSING


def build_week_portraits(user: User, week: Week, now: datetime) -> schemas.WeekPortraits:
    is_pro = user.entitlement.grants_pro(now)
    # Jobs are read first: one that finishes in between then shows as rendering, not missing.
    jobs = {job.horizon: job for job in list_week_jobs(week) if is_pro or not requires_pro(job)}
    portraits = list_published_portraits(week)
    return schemas.WeekPortraits(
        items=[
            schemas.Portrait.model_validate(portrait)
            for portrait in portraits
            if is_portrait_visible(portrait, is_pro=is_pro, is_free_reveal=week.is_free_reveal)
        ],
        horizons=[
            schemas.HorizonState(
                horizon=horizon,
                status=compute_horizon_status(week, horizon, jobs, portraits, is_pro=is_pro),
            )
            for horizon in Horizon
        ],
        # A week is revealed with its portraits, and only their deletion leaves it without any.
        is_deleted=week.status is WeekStatus.READY and not portraits and not jobs,
        logged_days=week.get_frozen_figures().list_logged_days(),
        revision_status=compute_revision_status(
            user, week, jobs.get(Horizon.ONE_YEAR), is_pro=is_pro
        ),
        remaining_revision_count=MAX_REVISION_COUNT - week.revision,
    )
