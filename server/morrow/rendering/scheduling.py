"""The entry points for other packages. Each needs the user lock, and none commits."""

from datetime import datetime

from sqlalchemy import select

from morrow.database import db
from morrow.portraits.access import is_horizon_complete
from morrow.portraits.queries import list_published_portraits
from morrow.portraits.rules import Horizon, select_tier
from morrow.rendering.events import WeekEvent, schedule_week_event
from morrow.rendering.jobs import create_job, discard_job, ensure_job
from morrow.rendering.models import RenderJob
from morrow.users.models import User
from morrow.weeks.figures import compute_completeness
from morrow.weeks.models import SkipReason, Week, WeekStatus

UNREVEALED_STATUSES = (WeekStatus.CLOSED, WeekStatus.RENDERING, WeekStatus.FAILED)


def find_skip_reason(user: User) -> SkipReason | None:
    if not user.consent.ai_portrait_granted:
        return SkipReason.NO_CONSENT
    if user.photo is None:
        return SkipReason.NO_PHOTO
    return None


def find_latest_revealed_week(user: User) -> Week | None:
    query = select(Week).filter_by(user_id=user.id, status=WeekStatus.READY)
    return db.session.scalar(query.order_by(Week.start_date.desc()).limit(1))


def skip_week(week: Week, reason: SkipReason) -> None:
    week.status = WeekStatus.SKIPPED
    week.skip_reason = reason
    schedule_week_event(week.user_id, week.id, WeekEvent.UPDATED)


def schedule_reveal(user: User, week: Week, now: datetime) -> None:
    """Skip a week that just closed, or queue its 1Y job; a Pro user's 5Y and 10Y follow it."""
    skip_reason = find_skip_reason(user)
    if skip_reason is None:
        create_job(week, Horizon.ONE_YEAR, now)
        schedule_week_event(user.id, week.id, WeekEvent.UPDATED)
    else:
        skip_week(week, skip_reason)


def cancel_rendering(user: User) -> None:
    """Stop all rendering for a user whose consent was revoked or whose photo was deleted."""
    # `User.photo` is view-only, so it shows a deletion in this transaction only once reloaded.
    db.session.flush()
    db.session.expire(user, ["photo"])
    skip_reason = find_skip_reason(user)
    if skip_reason is None:
        return

    job_query = select(RenderJob).join(RenderJob.week).where(Week.user_id == user.id)
    for job in db.session.scalars(job_query).all():
        if job.week.status is WeekStatus.READY:
            schedule_week_event(user.id, job.week_id, WeekEvent.UPDATED)
        discard_job(job)

    week_query = select(Week).where(Week.user_id == user.id, Week.status.in_(UNREVEALED_STATUSES))
    for week in db.session.scalars(week_query).all():
        skip_week(week, skip_reason)


def schedule_upgrade_renders(user: User, now: datetime) -> None:
    """Queue each triptych of the latest revealed week that is not yet complete at the Pro tier."""
    week = find_latest_revealed_week(user)
    if week is None or find_skip_reason(user) is not None:
        return
    portraits = list_published_portraits(week)
    if not portraits:
        # The user deleted them.
        return

    pro_tier = select_tier(compute_completeness(week.logged_count), is_pro=True)
    pro_portraits = [portrait for portrait in portraits if portrait.tier is pro_tier]
    for horizon in Horizon:
        if not is_horizon_complete(week, horizon, pro_portraits, is_pro=True):
            ensure_job(week, horizon, now)
    schedule_week_event(week.user_id, week.id, WeekEvent.UPDATED)
