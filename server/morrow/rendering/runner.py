"""The body of the render task. It commits after each step, as a task does."""

import logging
from collections.abc import Callable
from datetime import datetime, timedelta
from uuid import UUID

from morrow.context import get_services
from morrow.database import db
from morrow.media.transactions import begin_file_transaction
from morrow.portraits.files import encode_portrait
from morrow.rendering.attempts import Attempt, claim_attempt, fail_attempt
from morrow.rendering.image_model import PermanentModelError, RetryableModelError
from morrow.rendering.steps import advance_job, stage_portrait

logger = logging.getLogger(__name__)

Clock = Callable[[], datetime]


def render_portraits(attempt: Attempt, get_time: Clock) -> None:
    while True:
        call = advance_job(attempt, get_time())
        # Releases the lock and the connection for the duration of the model call.
        db.session.commit()
        if call is None:
            return
        image = get_services().image_model.render_portrait(call.photo_jpeg, call.summary)
        jpegs = encode_portrait(image, call.portrait.tier)
        begin_file_transaction(call.portrait.storage_key)
        stage_portrait(attempt, call.portrait, jpegs)
        db.session.commit()


def run_attempt(attempt_id: UUID, get_time: Clock) -> None:
    """Run the attempt if it is still queued; any error counts as its failure."""
    attempt = claim_attempt(attempt_id, get_time())
    db.session.commit()
    if attempt is None:
        return
    try:
        render_portraits(attempt, get_time)
    except Exception as error:
        logger.exception("Render failed for attempt_id=%s", attempt_id)
        db.session.rollback()
        is_retryable = not isinstance(error, PermanentModelError)
        retry_after = error.retry_after if isinstance(error, RetryableModelError) else timedelta()
        fail_attempt(attempt, get_time(), is_retryable=is_retryable, retry_after=retry_after)
        db.session.commit()
