"""Every write to a Purchase. Each one also refreshes the Entitlements that depend on it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from morrow.billing.entitlements import refresh_entitlement
from morrow.billing.models import Purchase, PurchaseStatus, Store
from morrow.billing.rules import SHORT_CHECK_INTERVAL, compute_next_check
from morrow.billing.verifier import PurchaseState
from morrow.database import db
from morrow.users.locking import lock_user, lock_users

PURCHASES_LOCK_KEY = 1


def lock_owners(store: Store, store_keys: list[str | None], other_ids: list[UUID | None]) -> None:
    """Serialize all purchase writes, then lock the owners of `store_keys` and `other_ids`.

    One statement locks them all in ID order, so it cannot deadlock with the close of a batch.
    Call it before taking any user lock, and never call a store while holding its locks.
    """
    db.session.execute(select(func.pg_advisory_xact_lock(PURCHASES_LOCK_KEY)))
    owner_ids = db.session.scalars(
        select(Purchase.user_id).where(Purchase.store == store, Purchase.store_key.in_(store_keys))
    )
    lock_users([user_id for user_id in [*owner_ids, *other_ids] if user_id])


def lock_purchase(store: Store, store_key: str) -> Purchase | None:
    lock_owners(store, [store_key], [])
    return db.session.get(Purchase, (store, store_key), populate_existing=True)


def is_new_sale(purchase: Purchase, state: PurchaseState) -> bool:
    return state.sold_at is not None and state.sold_at > purchase.assigned_at


def choose_owner_id(
    purchase: Purchase | None, state: PurchaseState, submitter_id: UUID | None, is_restore: bool
) -> UUID | None:
    if is_restore:
        return submitter_id
    if purchase is not None and state.buyer_id is None:
        return purchase.user_id or submitter_id
    if purchase is None or is_new_sale(purchase, state):
        # A sale outside the app, such as a redeemed code, names no buyer.
        return state.buyer_id or submitter_id
    return purchase.user_id


def copy_state(purchase: Purchase, state: PurchaseState, now: datetime) -> None:
    # Google may still report a voided order as active; only a new order ends the revocation.
    is_same_order = state.order_id is not None and state.order_id == purchase.order_id
    if not (is_same_order and purchase.status is PurchaseStatus.REVOKED):
        purchase.status = state.status
    purchase.plan = state.plan
    purchase.expires_at = state.expires_at
    purchase.will_renew = state.will_renew
    purchase.is_sandbox = state.is_sandbox
    purchase.order_id = state.order_id
    purchase.verified_at = now
    purchase.checked_at = now
    purchase.next_check_at = compute_next_check(state, now)


def record_purchase(
    state: PurchaseState,
    now: datetime,
    *,
    submitter_id: UUID | None = None,
    is_restore: bool = False,
) -> Purchase:
    """Store `state`, which the store was asked for at `now`, unless a newer one is stored."""
    store_keys = [state.store_key, state.replaced_store_key]
    lock_owners(state.store, store_keys, [submitter_id, state.buyer_id])
    purchase = db.session.get(Purchase, (state.store, state.store_key), populate_existing=True)
    previous_owner_id = purchase.user_id if purchase else None
    chosen_owner_id = choose_owner_id(purchase, state, submitter_id, is_restore)
    owner = lock_user(chosen_owner_id) if chosen_owner_id else None
    # A plan change made in the store can name the original buyer, whose account may be deleted.
    owner_id = owner.id if owner else previous_owner_id

    if purchase is None:
        purchase = Purchase(
            store=state.store, store_key=state.store_key, assigned_at=now, verified_at=now
        )
    if purchase.verified_at <= now:
        copy_state(purchase, state, now)
    if owner_id != previous_owner_id:
        purchase.user_id = owner_id
        purchase.assigned_at = now
    db.session.add(purchase)

    for user_id in {previous_owner_id, owner_id}:
        refresh_entitlement(user_id, now)
    if state.replaced_store_key is not None and state.status is PurchaseStatus.ACTIVE:
        revoke_purchase(state.store, state.replaced_store_key, now)
    return purchase


def revoke_purchase(store: Store, store_key: str, now: datetime) -> None:
    purchase = lock_purchase(store, store_key)
    if purchase is None or purchase.status is PurchaseStatus.REVOKED:
        return
    purchase.status = PurchaseStatus.REVOKED
    purchase.verified_at = now
    refresh_entitlement(purchase.user_id, now)


def record_failed_check(store: Store, store_key: str, now: datetime) -> None:
    """Keep the last known state, and schedule another check."""
    purchase = lock_purchase(store, store_key)
    if purchase is None:
        return
    purchase.checked_at = now
    purchase.next_check_at = now + SHORT_CHECK_INTERVAL
    refresh_entitlement(purchase.user_id, now)
