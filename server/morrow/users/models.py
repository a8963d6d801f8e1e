from datetime import datetime

from sqlalchemy import CheckConstraint, and_
from sqlalchemy.orm import Mapped, mapped_column, relationship

from morrow.billing.models import Entitlement
from morrow.columns import UserForeignKey, UuidPrimaryKey
from morrow.database import Base
from morrow.logs.habits import MAX_EXERCISE_MIN, MAX_SLEEP_HOURS, MAX_WATER_ML
from morrow.photos.models import BaselinePhoto
from morrow.weeks.models import Week, WeekStatus

REMINDER_TIME_PATTERN = "^([01][0-9]|2[0-3]):[0-5][0-9]$"


class Consent(Base):
    __tablename__ = "consents"
    __table_args__ = (
        CheckConstraint("NOT ai_portrait_granted OR granted_at IS NOT NULL", name="grant_is_dated"),
    )

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    ai_portrait_granted: Mapped[bool] = mapped_column(default=False)
    granted_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
    # The version of the consent text that the user accepted; 0 before the first grant.
    version: Mapped[int] = mapped_column(default=0)


class HabitTargets(Base):
    __tablename__ = "habit_targets"
    __table_args__ = (
        CheckConstraint(f"sleep_hours > 0 AND sleep_hours <= {MAX_SLEEP_HOURS}", name="sleep"),
        CheckConstraint(f"exercise_min BETWEEN 1 AND {MAX_EXERCISE_MIN}", name="exercise"),
        CheckConstraint(f"water_ml BETWEEN 1 AND {MAX_WATER_ML}", name="water"),
    )

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    sleep_hours: Mapped[float] = mapped_column(default=8)
    exercise_min: Mapped[int] = mapped_column(default=30)
    water_ml: Mapped[int] = mapped_column(default=2000)


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint(f"reminder_time ~ '{REMINDER_TIME_PATTERN}'", name="reminder_time"),
    )

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    last_signed_in_at: Mapped[datetime]
    timezone: Mapped[str]
    onboarding_done: Mapped[bool] = mapped_column(default=False)
    reminder_time: Mapped[str | None]

    consent: Mapped[Consent] = relationship(passive_deletes="all")
    targets: Mapped[HabitTargets] = relationship(passive_deletes="all")
    entitlement: Mapped[Entitlement] = relationship(passive_deletes="all")
    photo: Mapped[BaselinePhoto | None] = relationship(viewonly=True)
    current_week: Mapped[Week] = relationship(
        primaryjoin=lambda: and_(User.id == Week.user_id, Week.status == WeekStatus.OPEN),
        viewonly=True,
    )
