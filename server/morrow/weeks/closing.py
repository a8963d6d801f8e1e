"""Closes the due weeks of many users with a fixed number of statements."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import aliased, selectinload

from morrow.database import db
from morrow.rendering.scheduling import schedule_reveal
from morrow.users.locking import lock_users
from morrow.users.models import User
from morrow.weeks.calendar import compute_ends_at, compute_next_start_date
from morrow.weeks.freezing import compute_figures, load_daily_totals, store_figures
from morrow.weeks.models import Week, WeekStatus

EarlierWeek = aliased(Week)
PREVIOUS_SCORE_QUERY = (
    select(EarlierWeek.score)
    .where(
        EarlierWeek.user_id == Week.user_id,
        EarlierWeek.start_date < Week.start_date,
        EarlierWeek.logged_count > 0,
    )
    .order_by(EarlierWeek.start_date.desc())
    .limit(1)
)
# Loads what the close and `schedule_reveal` read. Joined, each relation would be a table scan.
DUE_WEEKS_QUERY = (
    select(User, Week, PREVIOUS_SCORE_QUERY.scalar_subquery())
    .join(User.current_week)
    .where(User.id.in_(bindparam("user_ids")), Week.ends_at <= bindparam("now"))
    .options(selectinload(User.consent), selectinload(User.targets), selectinload(User.photo))
)


def open_next_week(user: User, week: Week) -> None:
    start_date = compute_next_start_date(week.start_date)
    ends_at = compute_ends_at(start_date, user.timezone)
    db.session.add(Week(user_id=user.id, start_date=start_date, ends_at=ends_at))


def close_due_weeks_of_users(user_ids: Sequence[UUID], now: datetime) -> list[Week]:
    """Lock the users, then close and return, oldest first, each week that ended by `now`."""
    # A separate statement, since joins in the locking one would read the state before the wait.
    lock_users(user_ids)
    closed_weeks = []
    # After an outage, the week that opens is due as well.
    while rows := db.session.execute(DUE_WEEKS_QUERY, {"user_ids": user_ids, "now": now}).all():
        daily_totals = load_daily_totals([row.Week.id for row in rows])
        for user, week, previous_score in rows:
            store_figures(week, compute_figures(user, week, daily_totals[week.id]), previous_score)
            week.status = WeekStatus.CLOSED
            schedule_reveal(user, week, now)
            open_next_week(user, week)
            closed_weeks.append(week)
    return closed_weeks


def close_due_weeks(user_id: UUID, now: datetime) -> list[Week]:
    return close_due_weeks_of_users([user_id], now)
