from datetime import date

import pytest
from sqlalchemy.exc import IntegrityError

from morrow.database import db
from morrow.weeks.models import Week, WeekStatus
from tests.factories import insert_user
from tests.weeks.helpers import MONDAY, close_open_week


@pytest.mark.parametrize(
    ("column", "value", "constraint"),
    [
        ("start_date", date(2027, 1, 12), "ck_weeks_starts_on_monday"),
        ("start_date", date(2027, 1, 18), "uq_weeks_user_id_start_date"),
        ("figures", None, "ck_weeks_frozen_once_closed"),
        ("skip_reason", None, "ck_weeks_skip_reason"),
        ("status", WeekStatus.READY, "ck_weeks_skip_reason"),
        ("is_free_reveal", True, "ck_weeks_free_reveal_is_ready"),
        ("logged_count", 22, "ck_weeks_logged_count"),
        ("score", -1.1, "ck_weeks_score"),
        ("revision", 3, "ck_weeks_revision"),
    ],
)
def test_invalid_value_in_a_skipped_week_is_rejected(app, column, value, constraint):
    week = close_open_week(insert_user(now=MONDAY))

    setattr(week, column, value)

    with pytest.raises(IntegrityError, match=constraint):
        db.session.flush()


def test_second_open_week_is_rejected(app):
    user = insert_user(now=MONDAY)

    db.session.add(Week(user_id=user.id, start_date=date(2027, 1, 18), ends_at=MONDAY))

    with pytest.raises(IntegrityError, match="uq_weeks_open_per_user"):
        db.session.flush()
