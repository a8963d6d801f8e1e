from dataclasses import dataclass
from datetime import datetime
from uuid import uuid4

from morrow.context import get_services
from morrow.database import db
from morrow.media.deletion import schedule_file_deletion
from morrow.media.storage import build_user_prefix, get_media_storage
from morrow.photos.errors import ConsentRequiredError, NoFaceError
from morrow.photos.models import BaselinePhoto
from morrow.photos.normalization import encode_photo, normalize_photo
from morrow.users.models import User


@dataclass(frozen=True)
class NewPhoto:
    # Not yet in the session.
    row: BaselinePhoto
    jpeg: bytes


def require_consent(user: User) -> None:
    if not user.consent.ai_portrait_granted:
        raise ConsentRequiredError


def remove_photo(user: User) -> None:
    """Delete the photo of the locked `user`, if any: the row now, the file after the commit."""
    if user.photo is None:
        return
    schedule_file_deletion([user.photo.storage_key])
    db.session.delete(user.photo)
    db.session.flush()
    db.session.expire(user, ["photo"])


def prepare_photo(user: User, upload_bytes: bytes, now: datetime) -> NewPhoto:
    """Validate and encode the upload. It is slow, so call it without the user lock."""
    require_consent(user)
    image = normalize_photo(upload_bytes)
    if not get_services().face_detector.contains_face(image):
        raise NoFaceError
    row = BaselinePhoto(
        user_id=user.id,
        storage_key=f"{build_user_prefix(user.id)}/photos/{uuid4()}.jpg",
        width=image.width,
        height=image.height,
        uploaded_at=now,
    )
    return NewPhoto(row, encode_photo(image))


def replace_photo(user: User, photo: NewPhoto) -> None:
    """Store the photo of the locked `user`. Call `begin_file_transaction` first."""
    require_consent(user)
    remove_photo(user)
    db.session.add(photo.row)
    get_media_storage().write_file(photo.row.storage_key, photo.jpeg)
    db.session.flush()
    db.session.expire(user, ["photo"])
