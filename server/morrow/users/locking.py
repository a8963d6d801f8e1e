from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from morrow.database import db
from morrow.users.models import User

# One lock order, so that two callers cannot deadlock.
LOCK_USERS_QUERY = (
    select(User)
    .where(User.id.in_(bindparam("user_ids")))
    .order_by(User.id)
    .with_for_update(key_share=True)
)


def lock_user(user_id: UUID) -> User | None:
    """Lock the user's row until the transaction ends; return None if the account is deleted.

    Every change to consent, photo, entitlement, week status or portraits takes this lock
    first. Loaded objects are expired, so later reads see what the previous holder committed.
    """
    users = lock_users([user_id])
    return users[0] if users else None


def lock_users(user_ids: Sequence[UUID]) -> Sequence[User]:
    """Take the lock of `lock_user` for each of `user_ids`, and return the users that exist."""
    db.session.flush()
    db.session.expire_all()
    return db.session.scalars(LOCK_USERS_QUERY, {"user_ids": user_ids}).all()
