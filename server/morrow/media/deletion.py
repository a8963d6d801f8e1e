from collections.abc import Iterable

from morrow.database import db, run_after_commit
from morrow.media.models import PendingFileDeletion
from morrow.media.tasks import delete_pending_files


def schedule_file_deletion(storage_keys: Iterable[str]) -> None:
    """Delete these files or key prefixes if, and only if, the current transaction commits."""
    db.session.add_all(PendingFileDeletion(storage_key=key) for key in storage_keys)
    run_after_commit(delete_pending_files.delay)
