from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from morrow.api.schemas import ApiSchema
from morrow.billing.schemas import Entitlement
from morrow.logs.habits import MAX_EXERCISE_MIN, MAX_SLEEP_HOURS, MAX_WATER_ML
from morrow.photos.schemas import BaselinePhoto
from morrow.users.models import REMINDER_TIME_PATTERN
from morrow.weeks.schemas import OpenWeek

TIMEZONE_NAMES = frozenset(available_timezones())


def validate_timezone(name: str) -> str:
    if name not in TIMEZONE_NAMES:
        raise ValueError("timezone must be an IANA timezone name")
    return name


TimezoneName = Annotated[str, AfterValidator(validate_timezone)]
ReminderTime = Annotated[str, Field(pattern=REMINDER_TIME_PATTERN)]


class Consent(ApiSchema):
    ai_portrait_granted: bool
    granted_at: datetime | None
    revoked_at: datetime | None
    version: int


class ConsentInput(ApiSchema):
    ai_portrait_granted: bool


class HabitTargets(ApiSchema):
    sleep_hours: float = Field(gt=0, le=MAX_SLEEP_HOURS)
    exercise_min: int = Field(gt=0, le=MAX_EXERCISE_MIN)
    water_ml: int = Field(gt=0, le=MAX_WATER_ML)


class User(ApiSchema):
    id: UUID
    email: str
    created_at: datetime
    timezone: str
    onboarding_done: bool
    reminder_time: str | None
    consent: Consent
    photo: BaselinePhoto | None
    targets: HabitTargets
    entitlement: Entitlement
    current_week: OpenWeek
    image_model_provider: str = Field(description="Who receives the photo under consent.")


class UserPatch(ApiSchema):
    """An omitted field keeps its value. A null `reminderTime` turns the daily reminder off."""

    timezone: TimezoneName | None = None
    onboarding_done: bool | None = None
    reminder_time: ReminderTime | None = None
