"""Derivation of the Entitlement from a user's purchases."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from morrow.billing.models import Purchase, PurchaseStatus
from morrow.billing.rules import compute_access_end, is_active_lifetime
from morrow.database import db
from morrow.rendering.scheduling import schedule_upgrade_renders
from morrow.users.locking import lock_user


def select_longest_purchase(purchases: Sequence[Purchase]) -> Purchase | None:
    """Return an active lifetime unlock, or else the subscription whose access ends last."""
    access_ends = {}
    for purchase in purchases:
        if is_active_lifetime(purchase):
            return purchase
        if access_end := compute_access_end(purchase):
            access_ends[purchase] = access_end
    return max(access_ends, key=lambda purchase: access_ends[purchase], default=None)


def refresh_entitlement(user_id: UUID | None, now: datetime) -> None:
    """Recompute the Entitlement of `user_id`, unless it is None or a deleted account."""
    user = lock_user(user_id) if user_id else None
    if user is None:
        return
    entitlement = user.entitlement
    was_pro = entitlement.grants_pro(now)
    purchases = db.session.scalars(select(Purchase).where(Purchase.user_id == user.id)).all()
    purchase = select_longest_purchase(purchases)

    entitlement.plan = purchase.plan if purchase else None
    entitlement.store = purchase.store if purchase else None
    entitlement.expires_at = compute_access_end(purchase) if purchase else None
    entitlement.will_renew = (
        purchase is not None and purchase.status is PurchaseStatus.ACTIVE and purchase.will_renew
    )
    if entitlement.grants_pro(now) and not was_pro:
        schedule_upgrade_renders(user, now)
