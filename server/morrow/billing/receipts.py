"""From a receipt to a stored and acknowledged purchase."""

import logging
from datetime import datetime

from sqlalchemy import delete

from morrow.billing.models import Purchase, UnverifiedReceipt
from morrow.billing.purchases import record_purchase
from morrow.billing.verifier import PurchaseState, StoreUnavailableError
from morrow.context import get_services
from morrow.database import db, run_after_commit

logger = logging.getLogger(__name__)


def acknowledge_after_commit(state: PurchaseState, now: datetime) -> None:
    """Acknowledge the purchase once it is stored. After a failure, its next check does so."""
    verifier = get_services().purchase_verifier

    def acknowledge_purchase() -> None:
        try:
            verifier.acknowledge_purchase(state, now)
        except StoreUnavailableError as error:
            logger.warning("Acknowledgement failed for order_id=%s: %s", state.order_id, error)

    if state.needs_acknowledgement:
        run_after_commit(acknowledge_purchase)


def discard_receipt(receipt: UnverifiedReceipt) -> None:
    db.session.execute(
        delete(UnverifiedReceipt).filter_by(
            user_id=receipt.user_id, store=receipt.store, receipt=receipt.receipt
        )
    )


def redeem_receipt(receipt: UnverifiedReceipt, now: datetime) -> Purchase:
    """Verify `receipt` with its store and store the purchase; raises the verifier's errors."""
    verifier = get_services().purchase_verifier
    state = verifier.verify_receipt(receipt.store, receipt.plan, receipt.receipt, now)
    purchase = record_purchase(
        state, now, submitter_id=receipt.user_id, is_restore=receipt.is_restore
    )
    discard_receipt(receipt)
    acknowledge_after_commit(state, now)
    return purchase
