"""What a job renders. Consent, photo and entitlement may change, so each step recomputes it."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import func, select

from morrow.billing.models import FREE_REVEAL_COUNT
from morrow.database import db
from morrow.photos.models import BaselinePhoto
from morrow.portraits.access import list_visible_variants
from morrow.portraits.models import Portrait
from morrow.portraits.queries import list_published_portraits
from morrow.portraits.rules import Tier, Variant, select_tier
from morrow.rendering.models import JobStatus, RenderJob
from morrow.users.models import User
from morrow.weeks.figures import WeekFigures, compute_completeness
from morrow.weeks.models import Week, WeekStatus


@dataclass(frozen=True)
class RenderPlan:
    photo: BaselinePhoto
    figures: WeekFigures
    tier: Tier
    variants: list[Variant]
    is_pro: bool
    is_free_reveal: bool

    def includes_portrait(self, portrait: Portrait) -> bool:
        return (
            portrait.photo_id == self.photo.id
            and portrait.tier is self.tier
            and portrait.variant in self.variants
        )


def has_remaining_free_reveal(user: User, week: Week) -> bool:
    """Each earlier week that is still rendering reserves one of the remaining free reveals."""
    remaining_count = FREE_REVEAL_COUNT - user.entitlement.free_reveals_used
    if remaining_count == 0:
        return False
    query = (
        select(func.count())
        .select_from(RenderJob)
        .join(RenderJob.week)
        .where(
            Week.user_id == user.id,
            Week.start_date < week.start_date,
            Week.status != WeekStatus.READY,
            RenderJob.status != JobStatus.FAILED,
        )
    )
    return db.session.scalars(query).one() < remaining_count


def requires_pro(job: RenderJob) -> bool:
    """Without Pro, a job may only fill an empty 1Y: replacing would delete what Pro rendered."""
    if job.is_revision or not job.is_one_year:
        return True
    is_revealed = job.week.status is WeekStatus.READY
    return is_revealed and bool(list_published_portraits(job.week, job.horizon))


def build_plan(user: User, job: RenderJob, now: datetime) -> RenderPlan | None:
    """Return None if the job may no longer run."""
    is_pro = user.entitlement.grants_pro(now)
    if not user.consent.ai_portrait_granted or user.photo is None:
        return None
    if not is_pro and requires_pro(job):
        return None

    week = job.week
    if week.status is WeekStatus.READY:
        is_free_reveal = week.is_free_reveal
    else:
        is_free_reveal = not is_pro and has_remaining_free_reveal(user, week)

    figures = job.revised_figures or week.get_frozen_figures()
    return RenderPlan(
        photo=user.photo,
        figures=figures,
        tier=select_tier(compute_completeness(figures.count_logged_habit_days()), is_pro=is_pro),
        variants=list_visible_variants(job.horizon, is_pro=is_pro, is_free_reveal=is_free_reveal),
        is_pro=is_pro,
        is_free_reveal=is_free_reveal,
    )
