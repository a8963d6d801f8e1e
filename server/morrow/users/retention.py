"""The retention limit of face data. The privacy policy quotes it."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, or_, select

from morrow.database import db
from morrow.photos.service import remove_photo
from morrow.portraits.deletion import delete_portraits
from morrow.portraits.models import Portrait
from morrow.rendering.scheduling import cancel_rendering
from morrow.users.locking import lock_user
from morrow.users.models import User
from morrow.weeks.models import Week

# Counted from the last sign-in. Tokens expire far sooner, so an active user never reaches it.
FACE_DATA_RETENTION = timedelta(days=730)


def list_user_ids_with_expired_face_data(now: datetime) -> Sequence[UUID]:
    has_portrait = exists().where(Week.user_id == User.id, Portrait.week_id == Week.id)
    query = select(User.id).where(
        User.last_signed_in_at <= now - FACE_DATA_RETENTION, or_(User.photo.has(), has_portrait)
    )
    return db.session.scalars(query).all()


def delete_expired_face_data(user_id: UUID, now: datetime) -> None:
    """Delete the photo and portraits, unless the user has signed in since being listed."""
    user = lock_user(user_id)
    if user is None or user.last_signed_in_at > now - FACE_DATA_RETENTION:
        return
    remove_photo(user)
    cancel_rendering(user)
    delete_portraits(user)
