"""What takes effect, in one transaction, when a job has staged every portrait."""

from collections.abc import Sequence
from datetime import datetime

from morrow.database import db
from morrow.portraits.files import discard_portraits
from morrow.portraits.models import Portrait
from morrow.portraits.queries import list_published_portraits
from morrow.portraits.rules import Horizon
from morrow.push.service import schedule_reveal_push
from morrow.rendering.events import WeekEvent, schedule_week_event
from morrow.rendering.jobs import create_job, discard_job, list_week_jobs
from morrow.rendering.models import RenderJob
from morrow.rendering.planning import RenderPlan
from morrow.users.models import User
from morrow.weeks.calendar import compute_next_start_date
from morrow.weeks.freezing import apply_figures
from morrow.weeks.models import Week, WeekStatus

LATER_HORIZONS = (Horizon.FIVE_YEARS, Horizon.TEN_YEARS)


def publish_portraits(job: RenderJob, staged_portraits: Sequence[Portrait]) -> None:
    """Replace the horizon's previous portraits, and delete the finished job."""
    discard_portraits(list_published_portraits(job.week, job.horizon))
    for portrait in staged_portraits:
        portrait.render_job_id = None
    db.session.flush()
    db.session.delete(job)


def is_newest_ended_week(user: User, week: Week, now: datetime) -> bool:
    open_week = user.current_week
    is_last_closed = open_week.start_date == compute_next_start_date(week.start_date)
    return is_last_closed and open_week.ends_at > now


def schedule_later_horizons(week: Week, now: datetime) -> None:
    for horizon in LATER_HORIZONS:
        create_job(week, horizon, now)


def reveal_week(user: User, week: Week, plan: RenderPlan, now: datetime) -> None:
    week.status = WeekStatus.READY
    if plan.is_free_reveal:
        week.is_free_reveal = True
        user.entitlement.free_reveals_used += 1
    if is_newest_ended_week(user, week, now):
        schedule_reveal_push(week)
    if plan.is_pro:
        schedule_later_horizons(week, now)


def apply_revision(week: Week, plan: RenderPlan, now: datetime) -> None:
    week.revision += 1
    apply_figures(week, plan.figures)
    for outdated_job in list_week_jobs(week):
        discard_job(outdated_job)
    schedule_later_horizons(week, now)


def finish_job(
    user: User,
    job: RenderJob,
    plan: RenderPlan,
    staged_portraits: Sequence[Portrait],
    now: datetime,
) -> None:
    week = job.week
    publish_portraits(job, staged_portraits)
    if week.status is not WeekStatus.READY:
        reveal_week(user, week, plan, now)
        schedule_week_event(week.user_id, week.id, WeekEvent.READY)
        return

    if job.is_revision:
        apply_revision(week, plan, now)
    schedule_week_event(week.user_id, week.id, WeekEvent.UPDATED)
