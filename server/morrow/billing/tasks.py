"""Periodic checks, which keep Entitlements current while the app is closed."""

import logging

from celery import shared_task
from sqlalchemy import select, update

from morrow.billing.models import Purchase, Store, UnverifiedReceipt
from morrow.billing.purchases import (
    lock_purchase,
    record_failed_check,
    record_purchase,
    revoke_purchase,
)
from morrow.billing.receipts import acknowledge_after_commit, discard_receipt, redeem_receipt
from morrow.billing.rules import SHORT_CHECK_INTERVAL
from morrow.billing.verifier import InvalidReceiptError, StoreUnavailableError
from morrow.clock import get_now
from morrow.context import get_services
from morrow.database import db

logger = logging.getLogger(__name__)

# The highest priority: a check that waits behind Sunday's renders would let paid-up Pro lapse.
CHECK_PRIORITY = 0


@shared_task
def queue_due_purchase_checks() -> None:
    """Queue one task per due purchase. If that task is lost, the purchase becomes due again."""
    now = get_now()
    due_purchases = db.session.execute(
        update(Purchase)
        .where(Purchase.next_check_at <= now)
        .values(next_check_at=now + SHORT_CHECK_INTERVAL)
        .returning(Purchase.store, Purchase.store_key)
    ).all()
    db.session.commit()
    for store, store_key in due_purchases:
        check_purchase.apply_async((store.value, store_key), priority=CHECK_PRIORITY)


@shared_task
def check_purchase(store_name: str, store_key: str) -> None:
    now = get_now()
    purchase = db.session.get_one(Purchase, (Store(store_name), store_key))
    try:
        state = get_services().purchase_verifier.fetch_purchase_state(purchase, now)
    except (InvalidReceiptError, StoreUnavailableError) as error:
        # A store that denies a purchase it once verified is misconfigured; nothing is revoked.
        logger.warning("Purchase check failed for store=%s: %s", store_name, error)
        record_failed_check(purchase.store, store_key, now)
    else:
        record_purchase(state, now)
        acknowledge_after_commit(state, now)
    db.session.commit()


@shared_task
def retry_unverified_receipts() -> None:
    receipts = db.session.scalars(select(UnverifiedReceipt)).all()
    # Detached, a receipt stays readable if its account is deleted during the loop.
    db.session.expunge_all()
    for receipt in receipts:
        try:
            redeem_receipt(receipt, get_now())
        except StoreUnavailableError as error:
            logger.warning("Receipt still unverified for store=%s: %s", receipt.store, error)
        except InvalidReceiptError:
            discard_receipt(receipt)
        db.session.commit()


@shared_task
def revoke_voided_purchases() -> None:
    """Revoke each Google purchase whose latest order is voided."""
    now = get_now()
    order_ids = get_services().purchase_verifier.list_voided_order_ids(now)
    query = select(Purchase.store_key).where(Purchase.order_id.in_(order_ids))
    for store_key in db.session.scalars(query).all():
        purchase = lock_purchase(Store.PLAY_STORE, store_key)
        # A renewal may have replaced the order before the lock was taken.
        if purchase is not None and purchase.order_id in order_ids:
            revoke_purchase(Store.PLAY_STORE, store_key, now)
        db.session.commit()
