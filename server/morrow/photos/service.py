from datetime import datetime
from uuid import uuid4

from sqlalchemy import delete, insert

from morrow.auth.tokens import AccountDeletedError
from morrow.context import get_services
from morrow.database import db
from morrow.media.deletion import schedule_file_deletion
from morrow.media.models import PendingFileDeletion
from morrow.media.storage import build_user_prefix, get_media_storage
from morrow.photos.errors import ConsentRequiredError, NoFaceError
from morrow.photos.models import BaselinePhoto
from morrow.photos.normalization import encode_photo, normalize_photo
from morrow.users.locking import lock_user
from morrow.users.models import User


def require_consent(user: User) -> None:
    if not user.consent.ai_portrait_granted:
        raise ConsentRequiredError


def write_file_in_transaction(storage_key: str, content: bytes) -> None:
    """Write a file that the periodic deletion removes unless the current transaction commits."""
    with db.engine.begin() as connection:
        connection.execute(insert(PendingFileDeletion).values(storage_key=storage_key))
    # Locks the row until the transaction ends, so the periodic deletion skips it.
    db.session.execute(delete(PendingFileDeletion).filter_by(storage_key=storage_key))
    get_media_storage().write_file(storage_key, content)


def remove_photo(user: User) -> None:
    """Delete the photo of the locked `user`, if any: the row now, the file after the commit."""
    if user.photo is None:
        return
    schedule_file_deletion([user.photo.storage_key])
    db.session.delete(user.photo)
    db.session.flush()
    db.session.expire(user, ["photo"])


def replace_photo(user: User, upload_bytes: bytes, now: datetime) -> BaselinePhoto:
    """Validate and store the upload. Takes the user lock itself, after the image processing."""
    require_consent(user)
    image = normalize_photo(upload_bytes)
    if not get_services().face_detector.contains_face(image):
        raise NoFaceError
    photo_jpeg = encode_photo(image)

    if lock_user(user.id) is None:
        raise AccountDeletedError
    require_consent(user)
    remove_photo(user)
    photo = BaselinePhoto(
        user_id=user.id,
        storage_key=f"{build_user_prefix(user.id)}/photos/{uuid4()}.jpg",
        width=image.width,
        height=image.height,
        uploaded_at=now,
    )
    db.session.add(photo)
    write_file_in_transaction(photo.storage_key, photo_jpeg)
    db.session.expire(user, ["photo"])
    return photo
