from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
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


class PurchaseStatus(StrEnum):
    PENDING = "pending"
    # Paid up, or in the store's grace period.
    ACTIVE = "active"
    # Paused or in billing retry: grants nothing, and may become active again.
    SUSPENDED = "suspended"
    EXPIRED = "expired"
    REVOKED = "revoked"


class Entitlement(Base):
    """Derived from the user's purchases, except for `free_reveals_used`.

    A lapsed subscription keeps its `plan`, with `expires_at` in the past.
    """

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


class Purchase(Base):
    """A store's latest answer about one subscription, with its renewals, or one lifetime unlock."""

    __tablename__ = "purchases"
    __table_args__ = (
        CheckConstraint("plan <> 'lifetime' OR expires_at IS NULL", name="lifetime_never_expires"),
        CheckConstraint(
            "plan = 'lifetime' OR status <> 'active' OR expires_at IS NOT NULL",
            name="active_subscription_expires",
        ),
    )

    store: Mapped[Store] = mapped_column(primary_key=True)
    # Apple's original transaction ID, or Google's purchase token.
    store_key: Mapped[str] = mapped_column(primary_key=True)
    # The row outlives its account, so a later account can restore it.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    assigned_at: Mapped[datetime]
    plan: Mapped[Plan]
    status: Mapped[PurchaseStatus]
    expires_at: Mapped[datetime | None]
    will_renew: Mapped[bool]
    is_sandbox: Mapped[bool]
    # Google's latest order, by which it reports a refund.
    order_id: Mapped[str | None] = mapped_column(index=True)
    # When the store last answered, and when it was last asked.
    verified_at: Mapped[datetime]
    checked_at: Mapped[datetime]
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)


class UnverifiedReceipt(Base):
    """A receipt that arrived during a store outage. It grants nothing until it is verified."""

    __tablename__ = "unverified_receipts"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    store: Mapped[Store] = mapped_column(primary_key=True)
    plan: Mapped[Plan] = mapped_column(primary_key=True)
    receipt: Mapped[str]
    is_restore: Mapped[bool]
