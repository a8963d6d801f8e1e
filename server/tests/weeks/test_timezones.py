from datetime import UTC, datetime, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo, available_timezones

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from morrow.database import db
from morrow.users.registration import create_user
from morrow.weeks.calendar import compute_ends_at, compute_first_start_date
from morrow.weeks.closing import close_due_weeks
from tests.weeks.helpers import list_weeks

SEED = 20270111
TIMEZONES = sorted(available_timezones())

timezones = st.sampled_from(TIMEZONES)
instants = st.integers(0, 10 * 365 * 24 * 60).map(
    lambda minutes: datetime(2026, 1, 1, tzinfo=UTC) + timedelta(minutes=minutes)
)
delays = st.integers(0, 20 * 24).map(lambda hours: timedelta(hours=hours))


def assert_closes_on_sunday_evening(start_date, ends_at, timezone):
    local_close = ends_at.astimezone(ZoneInfo(timezone))
    assert start_date.weekday() == 0
    assert (local_close.date(), local_close.time()) == (start_date + timedelta(days=6), time(19))


@seed(SEED)
@settings(max_examples=100, deadline=None, database=None)
@given(now=instants)
def test_first_week_has_the_next_sunday_evening_in_every_timezone(now):
    for timezone in TIMEZONES:
        start_date = compute_first_start_date(now, timezone)
        ends_at = compute_ends_at(start_date, timezone)

        assert_closes_on_sunday_evening(start_date, ends_at, timezone)
        assert compute_ends_at(start_date - timedelta(weeks=1), timezone) <= now < ends_at


# Each example first rolls back the previous one, so the examples can share the `app` fixture.
@seed(SEED)
@settings(
    max_examples=60,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(
    now=instants,
    first_timezone=timezones,
    steps=st.lists(st.tuples(timezones, delays), min_size=1, max_size=8),
)
def test_each_week_closes_once_across_timezone_changes(app, now, first_timezone, steps):
    db.session.rollback()
    user = create_user("traveller@example.com", first_timezone, now)
    closed_weeks = []
    week_timezones = [first_timezone]

    for timezone, delay in steps:
        user.timezone = timezone
        now += delay
        due_weeks = close_due_weeks(user.id, now)
        closed_weeks += due_weeks
        week_timezones += [timezone] * len(due_weeks)
        assert all(week.ends_at <= now for week in due_weeks)
        assert user.current_week.ends_at > now

    weeks = list_weeks(user)
    assert weeks == [*closed_weeks, user.current_week]
    for week, timezone in zip(weeks, week_timezones, strict=True):
        assert_closes_on_sunday_evening(week.start_date, week.ends_at, timezone)
    for week, next_week in pairwise(weeks):
        assert next_week.start_date - week.start_date == timedelta(weeks=1)
        assert next_week.ends_at > week.ends_at
