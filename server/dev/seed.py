"""Demo accounts, whose history is replayed through the production services."""

from datetime import datetime, timedelta
from uuid import uuid4

from dev.billing import set_dev_plan
from dev.demo_portrait import load_demo_photo
from dev.demo_weeks import OPEN_WEEK, PAST_WEEKS, DemoWeek
from dev.rendering import run_queued_jobs
from morrow.billing.models import Plan
from morrow.database import db
from morrow.logs.schemas import HabitLogInput
from morrow.logs.writing import write_log
from morrow.photos.service import prepare_photo, replace_photo
from morrow.users.consent import grant_consent
from morrow.users.models import User
from morrow.users.registration import create_user, find_user_by_email
from morrow.weeks.calendar import compute_ends_at, compute_first_start_date
from morrow.weeks.closing import close_due_weeks

DEMO_PLANS = {"free@example.com": None, "pro@example.com": Plan.ANNUAL}
DEMO_TIMEZONE = "UTC"


def write_demo_logs(user: User, demo_week: DemoWeek, now: datetime) -> None:
    """Log the days of `demo_week` up to `now` in the user's open week."""
    start_date = user.current_week.start_date
    last_date = max(start_date, now.date())
    for habit, values in demo_week.items():
        for day_index, value in enumerate(values):
            day = start_date + timedelta(days=day_index)
            if value is not None and day <= last_date:
                log = HabitLogInput(id=uuid4(), date=day, type=habit, value=value, updated_at=now)
                write_log(user, log, now, is_deleted=False)


def replay_week(user: User, demo_week: DemoWeek) -> None:
    ends_at = user.current_week.ends_at
    write_demo_logs(user, demo_week, ends_at - timedelta(hours=1))
    close_due_weeks(user.id, ends_at)


def create_demo_account(email: str, plan: Plan | None, now: datetime) -> User:
    open_start_date = compute_first_start_date(now, DEMO_TIMEZONE)
    previous_start_date = open_start_date - timedelta(weeks=len(PAST_WEEKS) + 1)
    signed_up_at = compute_ends_at(previous_start_date, DEMO_TIMEZONE)
    user = create_user(email, DEMO_TIMEZONE, signed_up_at)
    user.onboarding_done = True
    if plan is not None:
        set_dev_plan(user, plan, signed_up_at)

    # The first week closes before consent is granted, and so is skipped.
    first_week, *later_weeks = PAST_WEEKS
    consented_at = user.current_week.ends_at
    replay_week(user, first_week)
    grant_consent(user, consented_at)
    replace_photo(user, prepare_photo(user, load_demo_photo(), consented_at))
    for demo_week in later_weeks:
        replay_week(user, demo_week)
    write_demo_logs(user, OPEN_WEEK, now)
    return user


def seed_demo_accounts(now: datetime) -> None:
    """Create each missing account in one transaction, so that none is left half seeded."""
    for email, plan in DEMO_PLANS.items():
        if find_user_by_email(email) is None:
            print(f"Seeding {email}", flush=True)
            user = create_demo_account(email, plan, now)
            db.session.commit()
            run_queued_jobs(user.id, now)
