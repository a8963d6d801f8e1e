import logging
from collections.abc import Iterator
from datetime import datetime
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from morrow.clock import get_now
from morrow.database import db
from morrow.weeks.closing import close_due_weeks
from morrow.weeks.models import Week, WeekStatus

logger = logging.getLogger(__name__)

SCAN_BATCH_SIZE = 500


def iterate_due_user_ids(now: datetime) -> Iterator[UUID]:
    """Page by `user_id`, so that memory is constant and a failing user is visited once."""
    query = (
        select(Week.user_id)
        .where(Week.status == WeekStatus.OPEN, Week.ends_at <= now)
        .order_by(Week.user_id)
        .limit(SCAN_BATCH_SIZE)
    )
    user_ids = db.session.scalars(query).all()
    while user_ids:
        yield from user_ids
        user_ids = db.session.scalars(query.where(Week.user_id > user_ids[-1])).all()


@shared_task
def close_all_due_weeks() -> None:
    """Close due weeks in one transaction per user. A failed user is retried by the next run."""
    for user_id in iterate_due_user_ids(get_now()):
        try:
            close_due_weeks(user_id, get_now())
            db.session.commit()
        except Exception:
            db.session.rollback()
            logger.exception("Closing due weeks failed for user_id=%s", user_id)
