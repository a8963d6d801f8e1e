import logging
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from morrow.database import db
from morrow.portraits.models import PortraitReport
from morrow.portraits.rules import ReportReason

logger = logging.getLogger(__name__)


def store_report(user_id: UUID, portrait_id: UUID, reason: ReportReason, now: datetime) -> None:
    """Keep one report per portrait, with its latest reason, and log it for the operator."""
    db.session.execute(
        insert(PortraitReport)
        .values(user_id=user_id, portrait_id=portrait_id, reason=reason, created_at=now)
        .on_conflict_do_update(index_elements=[PortraitReport.portrait_id], set_={"reason": reason})
    )
    logger.warning("Portrait reported: portrait_id=%s reason=%s", portrait_id, reason)
