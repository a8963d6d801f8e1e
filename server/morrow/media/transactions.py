"""Ties new files to the transaction that stores their row."""

from sqlalchemy import delete, insert

from morrow.database import db
from morrow.media.models import PendingFileDeletion


def begin_file_transaction(storage_key: str) -> None:
    """Commit, then begin a transaction in which to write the files under `storage_key`.

    Unless that transaction commits, the periodic deletion removes them. Both steps use the
    session's own connection, so concurrent callers cannot deadlock on the connection pool.
    """
    deleted_id = None
    # The periodic deletion can consume the row between the two statements.
    while deleted_id is None:
        deletion_id = db.session.scalar(
            insert(PendingFileDeletion)
            .values(storage_key=storage_key)
            .returning(PendingFileDeletion.id)
        )
        db.session.commit()
        # Locks the row until the transaction ends, so the periodic deletion skips it.
        deleted_id = db.session.scalar(
            delete(PendingFileDeletion).filter_by(id=deletion_id).returning(PendingFileDeletion.id)
        )
