from celery import shared_task

from morrow.clock import get_now
from morrow.database import db
from morrow.users.retention import delete_expired_face_data, list_user_ids_with_expired_face_data


@shared_task
def purge_expired_face_data() -> None:
    now = get_now()
    for user_id in list_user_ids_with_expired_face_data(now):
        delete_expired_face_data(user_id, now)
        db.session.commit()
