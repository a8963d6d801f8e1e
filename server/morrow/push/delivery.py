"""Delivery of pending pushes, with retries counted in PostgreSQL."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import delete, or_, select

from morrow.context import get_services
from morrow.database import db
from morrow.push.models import Device, PendingPush
from morrow.push.sender import (
    PermanentPushError,
    PushMessage,
    RetryablePushError,
    UnregisteredTokenError,
)

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 6
FIRST_RETRY_DELAY = timedelta(minutes=1)

# A lock screen shows this text, so it says nothing about the week's habits.
REVEAL_TITLE = "Your Sunday portrait is ready"
REVEAL_BODY = "Come and see where this week points."


def claim_due_push(now: datetime) -> PendingPush | None:
    """Count an attempt and schedule its retry, which hides the push from other workers."""
    push = db.session.scalar(
        select(PendingPush)
        .where(or_(PendingPush.retry_at.is_(None), PendingPush.retry_at <= now))
        .limit(1)
        .with_for_update(of=PendingPush, skip_locked=True)
    )
    if push is not None:
        push.retry_at = now + FIRST_RETRY_DELAY * 2**push.attempt_count
        push.attempt_count += 1
    return push


def delete_push(push: PendingPush) -> None:
    # A statement tolerates a row that a concurrent sign-out has deleted.
    db.session.execute(
        delete(PendingPush).filter_by(device_token=push.device_token, week_id=push.week_id)
    )


def deliver_push(push: PendingPush) -> None:
    """Send a claimed push. Its row remains only if it is to be retried."""
    if push.attempt_count > MAX_ATTEMPT_COUNT:
        logger.error("Push for week_id=%s failed %d times", push.week_id, MAX_ATTEMPT_COUNT)
        delete_push(push)
        return

    message = PushMessage(week_id=push.week_id, title=REVEAL_TITLE, body=REVEAL_BODY)
    try:
        get_services().push_sender.send_push(push.device, message)
    except RetryablePushError as error:
        logger.warning("Push for week_id=%s failed: %s", push.week_id, error)
        return
    except PermanentPushError as error:
        logger.error("Push for week_id=%s was rejected: %s", push.week_id, error)
    except UnregisteredTokenError:
        db.session.execute(delete(Device).where(Device.token == push.device_token))
    delete_push(push)
