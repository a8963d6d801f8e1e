from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from morrow.auth.tokens import AccountDeletedError
from morrow.billing.schemas import serialize_entitlement
from morrow.context import get_settings
from morrow.database import db
from morrow.photos.schemas import BaselinePhoto
from morrow.users import schemas
from morrow.users.models import User
from morrow.weeks.schemas import OpenWeek

PROFILE_QUERY = (
    select(User)
    .where(User.id == bindparam("user_id"))
    .options(
        joinedload(User.consent, innerjoin=True),
        joinedload(User.targets, innerjoin=True),
        joinedload(User.entitlement, innerjoin=True),
        joinedload(User.current_week, innerjoin=True),
        joinedload(User.photo),
    )
)


def load_profile(user_id: UUID, now: datetime) -> schemas.User:
    """Return the body of `GET /me`, in one query."""
    user = db.session.scalar(PROFILE_QUERY, {"user_id": user_id})
    if user is None:
        raise AccountDeletedError
    return schemas.User(
        id=user.id,
        email=user.email,
        created_at=user.created_at,
        timezone=user.timezone,
        onboarding_done=user.onboarding_done,
        reminder_time=user.reminder_time,
        consent=schemas.Consent.model_validate(user.consent),
        photo=None if user.photo is None else BaselinePhoto.model_validate(user.photo),
        targets=schemas.HabitTargets.model_validate(user.targets),
        entitlement=serialize_entitlement(user.entitlement, now),
        current_week=OpenWeek.model_validate(user.current_week),
        image_model_provider=get_settings().image_model_provider,
    )


def apply_patch(user: User, patch: schemas.UserPatch) -> None:
    if patch.timezone is not None:
        user.timezone = patch.timezone
    if patch.onboarding_done is not None:
        user.onboarding_done = patch.onboarding_done
    if "reminder_time" in patch.model_fields_set:
        user.reminder_time = patch.reminder_time


def apply_targets(user: User, targets: schemas.HabitTargets) -> None:
    user.targets.sleep_hours = targets.sleep_hours
    user.targets.exercise_min = targets.exercise_min
    user.targets.water_ml = targets.water_ml
