"""An account whose week is due, and what its user observes once the workers have finished."""

from dataclasses import dataclass, replace
from datetime import timedelta

from sqlalchemy import select

from dev.harness.polling import wait_until
from dev.harness.production_stack import ProductionStack
from morrow.clock import get_now
from morrow.database import db
from morrow.logs.habits import HabitType
from morrow.push.models import Device
from morrow.users.models import User
from morrow.weeks.models import Week, WeekStatus
from tests.factories import insert_log, insert_user_with_photo
from tests.faults.backing_services import count_rows, wait_for_jobs, wait_for_pushes
from tests.rendering.helpers import UserClient, list_portraits, register_device
from tests.weeks.helpers import list_weeks


@dataclass(frozen=True)
class Outcome:
    # Per closed week, oldest first. "delayed" is failed with Retry on offer.
    week_statuses: list[str]
    logged_counts: list[int]
    portrait_count: int
    free_reveal_count: int
    push_count: int


REVEALED_ONCE = Outcome(
    week_statuses=["ready"], logged_counts=[2], portrait_count=3, free_reveal_count=1, push_count=1
)
DELAYED = replace(
    REVEALED_ONCE, week_statuses=["delayed"], portrait_count=0, free_reveal_count=0, push_count=0
)


@dataclass(frozen=True)
class Account:
    user: User
    api: UserClient
    stack: ProductionStack

    def request_retry(self):
        assert self.api.request_render(list_weeks(self.user)[0]).status_code == 204

    def wait_for_outcome(self):
        is_due = (Week.status == WeekStatus.OPEN) & (Week.ends_at <= get_now())
        wait_until(lambda: count_rows(Week, Week.user_id == self.user.id, is_due) == 0)
        wait_for_jobs()
        wait_for_pushes()

        closed_weeks = list_weeks(self.user)[:-1]
        bodies = [self.api.get_week(week) for week in closed_weeks]
        device_token = db.session.scalar(select(Device.token).filter_by(user_id=self.user.id))
        return Outcome(
            week_statuses=["delayed" if body["isDelayed"] else body["status"] for body in bodies],
            logged_counts=[body["loggedCount"] for body in bodies],
            portrait_count=sum(len(list_portraits(week_id=week.id)) for week in closed_weeks),
            free_reveal_count=self.user.entitlement.free_reveals_used,
            push_count=self.stack.platform_server.pushed_device_tokens.count(device_token),
        )


def choose_timezone(now):
    """Return a timezone in which no week closes within hours of `now`."""
    return "UTC" if now.hour < 12 else "Etc/GMT+12"


def insert_due_account(app, stack, due_week_count=1):
    """Insert a free user with a photo, a device and two logged habit-days in each due week."""
    now = get_now()
    signed_up_at = now - timedelta(weeks=due_week_count)
    user = insert_user_with_photo(now=signed_up_at, timezone=choose_timezone(now))
    for week_index in range(due_week_count):
        insert_log(user, day_index=week_index * 7)
        insert_log(user, habit=HabitType.SLEEP, value=8, day_index=week_index * 7)
    register_device(user)
    return Account(user, UserClient(app, user), stack)
