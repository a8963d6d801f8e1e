from datetime import date, datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import CheckConstraint, Dialect, Index, TypeDecorator, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from morrow.columns import UserForeignKey, UuidPrimaryKey
from morrow.database import Base
from morrow.weeks.figures import HABIT_DAYS_PER_WEEK, Drift, WeekFigures

MAX_REVISION_COUNT = 2


class WeekStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    RENDERING = "rendering"
    READY = "ready"
    FAILED = "failed"
    SKIPPED = "skipped"


class SkipReason(StrEnum):
    NO_CONSENT = "no_consent"
    NO_PHOTO = "no_photo"


class FiguresColumn(TypeDecorator[WeekFigures]):
    impl = JSONB(none_as_null=True)
    cache_ok = True

    def process_bind_param(
        self, value: WeekFigures | None, dialect: Dialect
    ) -> dict[str, Any] | None:
        return None if value is None else value.model_dump(mode="json")

    def process_result_value(self, value: object, dialect: Dialect) -> WeekFigures | None:
        return None if value is None else WeekFigures.model_validate(value)


class Week(Base):
    __tablename__ = "weeks"
    __table_args__ = (
        UniqueConstraint("user_id", "start_date"),
        Index(
            "uq_weeks_open_per_user",
            "user_id",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
        Index("ix_weeks_due", "ends_at", postgresql_where=text("status = 'open'")),
        CheckConstraint("EXTRACT(ISODOW FROM start_date) = 1", name="starts_on_monday"),
        CheckConstraint("(status = 'open') = (figures IS NULL)", name="frozen_once_closed"),
        CheckConstraint("(status = 'skipped') = (skip_reason IS NOT NULL)", name="skip_reason"),
        CheckConstraint("status = 'ready' OR NOT is_free_reveal", name="free_reveal_is_ready"),
        CheckConstraint(f"logged_count BETWEEN 0 AND {HABIT_DAYS_PER_WEEK}", name="logged_count"),
        CheckConstraint("score BETWEEN -1 AND 1", name="score"),
        CheckConstraint(f"revision BETWEEN 0 AND {MAX_REVISION_COUNT}", name="revision"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey]
    start_date: Mapped[date]
    ends_at: Mapped[datetime]
    status: Mapped[WeekStatus] = mapped_column(default=WeekStatus.OPEN)
    skip_reason: Mapped[SkipReason | None]

    figures: Mapped[WeekFigures | None] = mapped_column(FiguresColumn)
    # Derived from `figures` whenever it is set, so that lists need not recompute them.
    logged_count: Mapped[int] = mapped_column(default=0)
    score: Mapped[float] = mapped_column(default=0)
    drift: Mapped[Drift | None]

    revision: Mapped[int] = mapped_column(default=0)
    is_free_reveal: Mapped[bool] = mapped_column(default=False)

    def get_frozen_figures(self) -> WeekFigures:
        if self.figures is None:
            raise ValueError(f"week_id={self.id} is open and has no figures")
        return self.figures
