from datetime import UTC, datetime

import pytest
from sqlalchemy import func, select

from dev import seed
from morrow.database import db
from morrow.logs.models import HabitLog
from morrow.portraits.models import Portrait
from morrow.portraits.rules import Tier
from morrow.users.registration import find_user_by_email
from morrow.weeks.figures import Drift
from morrow.weeks.models import WeekStatus
from tests.factories import insert_user
from tests.weeks.helpers import MONDAY, list_weeks

SUNDAY_EVENING = datetime(2027, 1, 17, 20, tzinfo=UTC)


def test_past_weeks_cover_every_status_drift_and_tier(app):
    seed.seed_demo_accounts(MONDAY)

    for email in seed.DEMO_PLANS:
        *weeks, _open_week = list_weeks(find_user_by_email(email))
        assert [week.status for week in weeks] == [WeekStatus.SKIPPED, *[WeekStatus.READY] * 7]
        assert {week.drift for week in weeks} == {None, *Drift}
        assert min(week.logged_count for week in weeks) == 0
    assert set(db.session.scalars(select(Portrait.tier))) == set(Tier)


@pytest.mark.parametrize("now", [MONDAY, SUNDAY_EVENING])
def test_open_week_is_current_and_has_logs(app, now):
    week = seed.create_demo_account("demo@example.com", None, now).current_week

    log_count = db.session.scalar(select(func.count()).where(HabitLog.date >= week.start_date))
    assert (now < week.ends_at, log_count) == (True, 2)


def test_existing_accounts_are_not_seeded_again(app):
    users = [insert_user(email=email) for email in seed.DEMO_PLANS]

    seed.seed_demo_accounts(MONDAY)

    assert [len(list_weeks(user)) for user in users] == [1, 1]
