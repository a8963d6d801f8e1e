"""How long a purchase grants Pro, and when its store is asked again."""

from datetime import datetime, timedelta

from morrow.billing.models import Plan, Purchase, PurchaseStatus
from morrow.billing.verifier import PurchaseState

SHORT_CHECK_INTERVAL = timedelta(minutes=15)
SUSPENDED_CHECK_INTERVAL = timedelta(hours=6)
ROUTINE_CHECK_INTERVAL = timedelta(days=1)
# Longer than SHORT_CHECK_INTERVAL, so Pro does not lapse between two checks.
RENEWAL_LEEWAY = timedelta(hours=1)
MAX_UNCONFIRMED_RENEWAL_DURATION = timedelta(days=7)


def is_active_lifetime(purchase: Purchase) -> bool:
    return purchase.plan is Plan.LIFETIME and purchase.status is PurchaseStatus.ACTIVE


def compute_access_end(purchase: Purchase) -> datetime | None:
    """Return when a subscription stops granting Pro; None if it has no paid period.

    A store charges a renewal before the server can learn of it. Each check therefore extends a
    renewing subscription by RENEWAL_LEEWAY until the store reports the outcome.
    """
    if purchase.expires_at is None or purchase.status is PurchaseStatus.PENDING:
        return None
    if purchase.status is not PurchaseStatus.ACTIVE:
        return min(purchase.expires_at, purchase.verified_at)
    if not purchase.will_renew:
        return purchase.expires_at
    leeway_end = min(
        purchase.checked_at + RENEWAL_LEEWAY,
        purchase.expires_at + MAX_UNCONFIRMED_RENEWAL_DURATION,
    )
    return max(purchase.expires_at, leeway_end)


def compute_next_check(state: PurchaseState, now: datetime) -> datetime | None:
    """Return None for a purchase that changes only through a notification or a new receipt."""
    if state.needs_acknowledgement or state.status is PurchaseStatus.PENDING:
        return now + SHORT_CHECK_INTERVAL
    if state.status is PurchaseStatus.SUSPENDED:
        return now + SUSPENDED_CHECK_INTERVAL
    if state.status is not PurchaseStatus.ACTIVE:
        return None
    if state.expires_at is None:
        return now + ROUTINE_CHECK_INTERVAL
    renewal_check = max(state.expires_at - RENEWAL_LEEWAY, now + SHORT_CHECK_INTERVAL)
    return min(renewal_check, now + ROUTINE_CHECK_INTERVAL)
