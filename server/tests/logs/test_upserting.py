"""`upsert_log` is a fast path, so it must never disagree with `write_log`."""

from datetime import date, timedelta
from uuid import UUID

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from morrow.database import db
from morrow.logs import schemas
from morrow.logs.habits import HabitType
from morrow.logs.models import HabitLog
from morrow.logs.upserting import upsert_log
from morrow.logs.writing import write_log
from tests.logs.helpers import WEDNESDAY_NOON

# Few distinct values, so that writes collide.
LOGS = st.builds(
    schemas.HabitLogInput.model_construct,
    id=st.sampled_from([UUID(int=1), UUID(int=2)]),
    date=st.sampled_from([date(2027, 1, 13), date(2027, 1, 14)]),
    type=st.sampled_from([HabitType.SLEEP, HabitType.WATER]),
    value=st.integers(0, 9),
    updated_at=st.sampled_from([WEDNESDAY_NOON + timedelta(minutes=index) for index in range(4)]),
)


def write_with_fast_path(user, log, now, *, is_deleted):
    winner = upsert_log(user.id, log, now, is_deleted=is_deleted)
    return winner or write_log(user, log, now, is_deleted=is_deleted)


def list_stored_logs_after(write_function, user, writes):
    for log, is_deleted in writes:
        write_function(user, log, WEDNESDAY_NOON, is_deleted=is_deleted)
        db.session.flush()
        db.session.expire_all()
    rows = db.session.scalars(select(HabitLog).order_by(HabitLog.id))
    stored_logs = [schemas.HabitLog.model_validate(row) for row in rows]
    db.session.rollback()
    return stored_logs


@settings(
    deadline=None, derandomize=True, suppress_health_check=[HealthCheck.function_scoped_fixture]
)
@given(writes=st.lists(st.tuples(LOGS, st.booleans()), min_size=2, max_size=8))
def test_fast_path_stores_the_same_rows_as_the_general_path(user, writes):
    expected_logs = list_stored_logs_after(write_log, user, writes)

    assert list_stored_logs_after(write_with_fast_path, user, writes) == expected_logs
