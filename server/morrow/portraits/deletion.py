from uuid import UUID

from sqlalchemy import select

from morrow.database import db
from morrow.portraits.files import discard_portraits
from morrow.portraits.models import Portrait
from morrow.rendering.jobs import discard_job
from morrow.rendering.models import RenderJob
from morrow.users.models import User
from morrow.weeks.models import Week, WeekStatus


def delete_portraits(user: User, week_id: UUID | None = None) -> None:
    """Delete the portraits of one week or of all, and the jobs that would recreate them.

    A week whose reveal was rendering becomes failed, so it renders again only on Retry.
    """
    week_ids = select(Week.id).where(Week.user_id == user.id)
    if week_id is not None:
        week_ids = week_ids.where(Week.id == week_id)

    for job in db.session.scalars(select(RenderJob).where(RenderJob.week_id.in_(week_ids))).all():
        if job.week.status is not WeekStatus.READY:
            job.week.status = WeekStatus.FAILED
        discard_job(job)
    portrait_query = select(Portrait).where(Portrait.week_id.in_(week_ids))
    discard_portraits(db.session.scalars(portrait_query).all())
