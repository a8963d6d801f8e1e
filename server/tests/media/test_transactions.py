import pytest
from sqlalchemy import event

from morrow.database import db
from morrow.media.storage import get_media_storage
from morrow.media.tasks import delete_pending_files
from morrow.media.transactions import begin_file_transaction

STORAGE_KEY = "users/1/a.jpg"


@pytest.fixture
def file_path(app, media_directory):
    return media_directory / STORAGE_KEY


def write_file():
    begin_file_transaction(STORAGE_KEY)
    get_media_storage().write_file(STORAGE_KEY, b"content")


def test_committed_file_is_kept(file_path):
    write_file()

    db.session.commit()
    delete_pending_files()

    assert file_path.exists()


def test_rolled_back_file_is_deleted(file_path):
    write_file()

    db.session.rollback()
    delete_pending_files()

    assert not file_path.exists()


def test_periodic_deletion_skips_an_uncommitted_file(file_path):
    write_file()

    delete_pending_files()

    assert file_path.exists()


def test_deletion_that_precedes_the_lock_leaves_no_orphan(file_path):
    event.listen(db.session(), "after_commit", lambda _: delete_pending_files(), once=True)
    write_file()

    db.session.rollback()
    delete_pending_files()

    assert not file_path.exists()
