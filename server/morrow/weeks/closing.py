from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from morrow.database import db
from morrow.rendering.scheduling import schedule_reveal
from morrow.users.locking import lock_user
from morrow.users.models import User
from morrow.weeks.calendar import compute_ends_at, compute_next_start_date
from morrow.weeks.freezing import apply_figures, build_figures
from morrow.weeks.models import Week, WeekStatus

# Loads in one round trip every row that the close and `schedule_reveal` read.
ACCOUNT_QUERY = (
    select(User)
    .where(User.id == bindparam("user_id"))
    .options(
        joinedload(User.consent),
        joinedload(User.targets),
        joinedload(User.entitlement),
        joinedload(User.photo),
        joinedload(User.current_week),
    )
)


def close_week(user: User, week: Week, now: datetime) -> Week:
    """Freeze the open `week`, schedule its reveal and return the week that opens."""
    apply_figures(week, build_figures(user, week))
    week.status = WeekStatus.CLOSED
    schedule_reveal(user, week, now)

    start_date = compute_next_start_date(week.start_date)
    ends_at = compute_ends_at(start_date, user.timezone)
    next_week = Week(user_id=user.id, start_date=start_date, ends_at=ends_at)
    db.session.add(next_week)
    db.session.flush()
    return next_week


def close_due_weeks(user_id: UUID, now: datetime) -> list[Week]:
    """Lock the user, then close and return, oldest first, each week that ended by `now`."""
    if lock_user(user_id) is None:
        return []
    # A separate statement, since joins in the locking one would read the state before the wait.
    user = db.session.scalars(ACCOUNT_QUERY, {"user_id": user_id}).one()

    closed_weeks = []
    week = user.current_week
    while week.ends_at <= now:
        closed_weeks.append(week)
        week = close_week(user, week, now)
    db.session.expire(user, ["current_week"])
    return closed_weeks
