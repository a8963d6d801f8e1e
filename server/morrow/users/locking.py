from uuid import UUID

from sqlalchemy import select

from morrow.database import db
from morrow.users.models import User


def lock_user(user_id: UUID) -> User | None:
    """Lock the user's row until the transaction ends; return None if the account is deleted.

    Every change to consent, photo, entitlement, week status or portraits takes this lock
    first. Loaded objects are expired, so later reads see what the previous holder committed.
    """
    db.session.flush()
    db.session.expire_all()
    return db.session.scalar(select(User).where(User.id == user_id).with_for_update(key_share=True))
