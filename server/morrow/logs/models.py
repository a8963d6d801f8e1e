import datetime as dt

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from morrow.columns import UserForeignKey, UuidPrimaryKey
from morrow.database import Base
from morrow.logs.habits import MAX_ENTRY_VALUES, HabitType

VALUE_RANGE_CONDITION = " OR ".join(
    f"(type = '{habit}' AND value BETWEEN 0 AND {maximum})"
    for habit, maximum in MAX_ENTRY_VALUES.items()
)


class HabitLog(Base):
    __tablename__ = "habit_logs"
    __table_args__ = (
        CheckConstraint(VALUE_RANGE_CONDITION, name="value_range"),
        Index(None, "user_id", "date"),
        Index(
            "uq_habit_logs_sleep_per_day",
            "user_id",
            "date",
            unique=True,
            postgresql_where=text("type = 'sleep' AND NOT is_deleted"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey]
    date: Mapped[dt.date]
    type: Mapped[HabitType]
    value: Mapped[float]
    created_at: Mapped[dt.datetime]
    # Stamped by the device; the later stamp wins.
    updated_at: Mapped[dt.datetime]
    # A deleted entry stays as a tombstone, so that a stale write cannot restore it.
    is_deleted: Mapped[bool] = mapped_column(default=False)
    # Synced after its week closed, and so absent from the week's frozen figures.
    is_late: Mapped[bool] = mapped_column(default=False)
