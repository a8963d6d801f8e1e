from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from morrow.columns import UserForeignKey
from morrow.database import Base

FREE_REVEAL_COUNT = 2


class Plan(StrEnum):
    MONTHLY = "monthly"
    ANNUAL = "annual"
    LIFETIME = "lifetime"


class Store(StrEnum):
    APP_STORE = "app_store"
    PLAY_STORE = "play_store"


class Entitlement(Base):
    """A lapsed subscription keeps its `plan`, with `expires_at` in the past."""

    __tablename__ = "entitlements"
    __table_args__ = (
        CheckConstraint(f"free_reveals_used BETWEEN 0 AND {FREE_REVEAL_COUNT}", name="reveals"),
        CheckConstraint(
            "COALESCE(plan IN ('monthly', 'annual'), false) = (expires_at IS NOT NULL)",
            name="only_subscriptions_expire",
        ),
    )

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    plan: Mapped[Plan | None]
    store: Mapped[Store | None]
    expires_at: Mapped[datetime | None]
    will_renew: Mapped[bool] = mapped_column(default=False)
    free_reveals_used: Mapped[int] = mapped_column(default=0)

    def grants_pro(self, now: datetime) -> bool:
        if self.expires_at is None:
            return self.plan is Plan.LIFETIME
        return self.expires_at > now
