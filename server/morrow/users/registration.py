from datetime import datetime

from sqlalchemy import select

from morrow.billing.models import Entitlement
from morrow.database import db
from morrow.users.locking import lock_user
from morrow.users.models import Consent, HabitTargets, User
from morrow.weeks.calendar import compute_ends_at, compute_first_start_date
from morrow.weeks.models import Week


def create_user(email: str, timezone: str, now: datetime) -> User:
    """Create an account with default targets, no consent and its first open week."""
    user = User(
        email=email,
        timezone=timezone,
        created_at=now,
        last_signed_in_at=now,
        consent=Consent(),
        targets=HabitTargets(),
        entitlement=Entitlement(),
    )
    db.session.add(user)
    db.session.flush()

    start_date = compute_first_start_date(now, timezone)
    ends_at = compute_ends_at(start_date, timezone)
    db.session.add(Week(user_id=user.id, start_date=start_date, ends_at=ends_at))
    db.session.flush()
    return user


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def sign_in_user(email: str, timezone: str, now: datetime) -> User:
    """Record a sign-in to the account of `email`, creating the account if it does not exist."""
    existing_user = find_user_by_email(email)
    user = None if existing_user is None else lock_user(existing_user.id)
    if user is None:
        return create_user(email, timezone, now)
    user.timezone = timezone
    user.last_signed_in_at = now
    return user
