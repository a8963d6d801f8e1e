"""Reads of portraits. The `build_` functions return columns for a query that selects `Week`."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Label, and_, exists, select

from morrow.database import db
from morrow.portraits.models import Portrait
from morrow.portraits.rules import Horizon, Variant
from morrow.rendering.models import JobStatus, RenderJob
from morrow.weeks.models import Week, WeekStatus

IS_PUBLISHED: ColumnElement[bool] = Portrait.render_job_id.is_(None)


def build_prediction_id_column() -> Label[UUID]:
    """The ID of the week's 1Y Prediction, or NULL."""
    query = select(Portrait.id).where(
        Portrait.week_id == Week.id,
        Portrait.horizon == Horizon.ONE_YEAR,
        Portrait.variant == Variant.PREDICTION,
        IS_PUBLISHED,
    )
    return query.scalar_subquery().label("prediction_id")


def build_is_delayed_column() -> Label[bool]:
    """Whether the week is failed and no automatic retry remains."""
    has_active_job = exists().where(
        RenderJob.week_id == Week.id, RenderJob.status != JobStatus.FAILED
    )
    return and_(Week.status == WeekStatus.FAILED, ~has_active_job).label("is_delayed")


def list_published_portraits(week: Week, horizon: int | None = None) -> Sequence[Portrait]:
    query = select(Portrait).where(Portrait.week_id == week.id, IS_PUBLISHED)
    if horizon is not None:
        query = query.where(Portrait.horizon == horizon)
    return db.session.scalars(query.order_by(Portrait.horizon, Portrait.variant)).all()


def list_staged_portraits(job: RenderJob) -> Sequence[Portrait]:
    return db.session.scalars(select(Portrait).where(Portrait.render_job_id == job.id)).all()
