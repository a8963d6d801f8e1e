import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from morrow.database import db
from morrow.photos.models import BaselinePhoto
from morrow.users.models import Consent, HabitTargets, User
from tests.factories import insert_user_with_photo


@pytest.fixture
def users(app):
    return [insert_user_with_photo() for _ in range(2)]


@pytest.mark.parametrize(
    ("model", "values", "constraint_name"),
    [
        (User, {"email": "ada@example.com"}, "uq_users_email"),
        (User, {"reminder_time": "24:00"}, "ck_users_reminder_time"),
        (Consent, {"granted_at": None}, "ck_consents_grant_is_dated"),
        (HabitTargets, {"sleep_hours": 0}, "ck_habit_targets_sleep"),
        (HabitTargets, {"exercise_min": 601}, "ck_habit_targets_exercise"),
        (HabitTargets, {"water_ml": 0}, "ck_habit_targets_water"),
    ],
)
def test_constraint_rejects_a_violation(users, model, values, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        db.session.execute(update(model).values(values))


def test_user_has_one_photo(users):
    with pytest.raises(IntegrityError, match="uq_baseline_photos_user_id"):
        db.session.execute(update(BaselinePhoto).values(user_id=users[0].id))
