import logging
from collections.abc import Sequence
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from morrow.clock import get_now
from morrow.database import db
from morrow.weeks.closing import close_due_weeks_of_users
from morrow.weeks.models import Week, WeekStatus

logger = logging.getLogger(__name__)

# Users per transaction: enough to amortize its statements, few enough to hold locks briefly.
BATCH_SIZE = 50


def close_batch(user_ids: Sequence[UUID]) -> None:
    """Close the users' due weeks in one transaction; after a failure, in one per user."""
    try:
        close_due_weeks_of_users(user_ids, get_now())
        db.session.commit()
    except Exception:
        db.session.rollback()
        if len(user_ids) == 1:
            logger.exception("Closing due weeks failed for user_id=%s", user_ids[0])
            return
        for user_id in user_ids:
            close_batch([user_id])


@shared_task
def close_all_due_weeks() -> None:
    """Visit each user with a due week once. The next run retries a user who failed."""
    query = (
        select(Week.user_id)
        .where(Week.status == WeekStatus.OPEN, Week.ends_at <= get_now())
        .order_by(Week.user_id)
        .limit(BATCH_SIZE)
    )
    user_ids = db.session.scalars(query).all()
    while user_ids:
        close_batch(user_ids)
        user_ids = db.session.scalars(query.where(Week.user_id > user_ids[-1])).all()
