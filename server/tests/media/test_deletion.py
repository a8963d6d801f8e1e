from unittest.mock import Mock

import pytest
from sqlalchemy import select

from morrow.database import db
from morrow.media.deletion import schedule_file_deletion
from morrow.media.models import PendingFileDeletion
from morrow.media.storage import MediaStorage, get_media_storage
from morrow.media.tasks import delete_pending_files

KEYS = ["users/1/a.jpg", "users/1/b/c.jpg", "users/10/a.jpg"]


@pytest.fixture(autouse=True)
def stored_files(app):
    for key in KEYS:
        get_media_storage().write_file(key, b"content")


def list_stored_keys(directory):
    return sorted(str(path.relative_to(directory)) for path in directory.rglob("*.jpg"))


def list_pending_keys():
    return db.session.scalars(select(PendingFileDeletion.storage_key)).all()


def test_file_is_deleted_after_the_commit(task_queue, media_directory):
    schedule_file_deletion([KEYS[0]])

    db.session.commit()
    task_queue.run_all_tasks()

    assert list_stored_keys(media_directory) == KEYS[1:]


def test_prefix_deletion_keeps_a_longer_sibling_prefix(task_queue, media_directory):
    schedule_file_deletion(["users/1"])

    db.session.commit()
    task_queue.run_all_tasks()

    assert list_stored_keys(media_directory) == ["users/10/a.jpg"]


def test_rollback_keeps_the_file(media_directory):
    schedule_file_deletion([KEYS[0]])

    db.session.rollback()
    delete_pending_files()

    assert list_stored_keys(media_directory) == KEYS


def test_missing_file_counts_as_deleted(task_queue):
    schedule_file_deletion(["users/2"])

    db.session.commit()
    task_queue.run_all_tasks()

    assert list_pending_keys() == []


def test_only_a_failed_deletion_stays_pending(task_queue, monkeypatch):
    monkeypatch.setattr(MediaStorage, "delete_tree", Mock(side_effect=[OSError, None]))
    schedule_file_deletion(KEYS[:2])

    db.session.commit()
    task_queue.run_all_tasks()

    assert len(list_pending_keys()) == 1


def test_periodic_run_deletes_a_file_whose_task_was_lost(task_queue, media_directory):
    schedule_file_deletion([KEYS[0]])
    db.session.commit()
    task_queue.messages.clear()

    delete_pending_files()

    assert list_stored_keys(media_directory) == KEYS[1:]
