import logging

from celery import shared_task
from sqlalchemy import select

from morrow.database import db
from morrow.media.models import PendingFileDeletion
from morrow.media.storage import get_media_storage

logger = logging.getLogger(__name__)


@shared_task
def delete_pending_files() -> None:
    """Delete scheduled files. A failed deletion keeps its row for the next periodic run."""
    query = select(PendingFileDeletion).with_for_update(skip_locked=True)
    for deletion in db.session.scalars(query).all():
        try:
            get_media_storage().delete_tree(deletion.storage_key)
        except Exception:
            logger.exception("Deletion failed for storage_key=%s", deletion.storage_key)
        else:
            db.session.delete(deletion)
    db.session.commit()
