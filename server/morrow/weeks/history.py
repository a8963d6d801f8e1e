"""Closed weeks as the API shows them, each read in one query that leaves out `figures`.

The queries select no entity, so they run on the connection and skip the ORM's loading.
"""

from datetime import date
from uuid import UUID

from sqlalchemy import Integer, RowMapping, bindparam, select

from morrow.api.errors import NotFoundError
from morrow.database import db
from morrow.portraits.queries import build_is_delayed_column, build_prediction_id_column
from morrow.weeks import schemas
from morrow.weeks.figures import compute_completeness
from morrow.weeks.models import Week, WeekStatus

CLOSED_WEEKS_QUERY = select(
    Week.id,
    Week.start_date,
    Week.ends_at,
    Week.status,
    Week.skip_reason,
    Week.logged_count,
    Week.score,
    Week.drift,
    Week.revision,
    Week.is_free_reveal,
    build_is_delayed_column(),
    build_prediction_id_column(),
).where(Week.user_id == bindparam("user_id"), Week.status != WeekStatus.OPEN)
WEEK_QUERY = CLOSED_WEEKS_QUERY.where(Week.id == bindparam("week_id"))
PAGE_QUERY = (
    CLOSED_WEEKS_QUERY.where(Week.start_date < bindparam("cursor"))
    .order_by(Week.start_date.desc())
    .limit(bindparam("row_count", type_=Integer))
)


def serialize_week(row: RowMapping) -> schemas.Week:
    completeness = compute_completeness(row["logged_count"])
    return schemas.Week.model_validate({**row, "completeness": completeness})


def load_week(user_id: UUID, week_id: UUID) -> schemas.Week:
    parameters = {"user_id": user_id, "week_id": week_id}
    row = db.session.connection().execute(WEEK_QUERY, parameters).mappings().one_or_none()
    if row is None:
        raise NotFoundError("Week")
    return serialize_week(row)


def load_week_page(user_id: UUID, cursor: date | None, limit: int) -> schemas.WeekPage:
    """Return up to `limit` weeks that start before `cursor`, newest first."""
    # The extra row shows whether another page follows.
    parameters = {"user_id": user_id, "cursor": cursor or date.max, "row_count": limit + 1}
    rows = db.session.connection().execute(PAGE_QUERY, parameters).mappings().all()
    items = [serialize_week(row) for row in rows[:limit]]
    next_cursor = items[-1].start_date if len(rows) > limit else None
    return schemas.WeekPage(items=items, next_cursor=next_cursor)
