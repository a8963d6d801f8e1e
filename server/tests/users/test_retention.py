from datetime import timedelta

import pytest
from sqlalchemy import func, select

from morrow.clock import get_now
from morrow.database import db
from morrow.logs.models import HabitLog
from morrow.photos.service import remove_photo
from morrow.users.retention import delete_expired_face_data
from morrow.users.tasks import purge_expired_face_data
from tests.factories import insert_user_with_photo
from tests.weeks.helpers import close_open_week


@pytest.fixture
def user(app, task_queue):
    """A user with a photo, a log and portraits."""
    user = insert_user_with_photo()
    close_open_week(user, water=[250])
    task_queue.run_all_tasks()
    return user


def purge_after_inactivity(user, task_queue, day_count):
    user.last_signed_in_at = get_now() - timedelta(days=day_count)
    db.session.commit()
    purge_expired_face_data()
    task_queue.run_all_tasks()
    db.session.expire_all()


def test_face_data_is_deleted_730_days_after_the_last_sign_in(user, task_queue, media_directory):
    purge_after_inactivity(user, task_queue, 730)

    assert (user.photo, list(media_directory.rglob("*.jpg"))) == (None, [])


def test_portraits_expire_without_a_photo(user, task_queue, media_directory):
    remove_photo(user)

    purge_after_inactivity(user, task_queue, 730)

    assert list(media_directory.rglob("*.jpg")) == []


def test_face_data_is_kept_before_the_limit(user, task_queue):
    purge_after_inactivity(user, task_queue, 729)

    assert user.photo is not None


def test_purge_keeps_the_logs(user, task_queue):
    purge_after_inactivity(user, task_queue, 730)

    assert db.session.scalar(select(func.count(HabitLog.id))) == 1


def test_user_who_signed_in_after_being_listed_keeps_the_photo(user):
    delete_expired_face_data(user.id, get_now())

    assert user.photo is not None
