import logging
from http import HTTPStatus

from apiflask import APIBlueprint, EmptySchema

from morrow.api.errors import ApiError
from morrow.api.rate_limits import limiter
from morrow.auth.guard import get_current_user, lock_current_user, token_auth
from morrow.billing import schemas
from morrow.billing.models import UnverifiedReceipt
from morrow.billing.products import get_product_plan
from morrow.billing.purchases import record_purchase
from morrow.billing.receipts import redeem_receipt
from morrow.billing.verifier import InvalidReceiptError, StoreUnavailableError
from morrow.clock import get_now
from morrow.context import get_services
from morrow.database import db

logger = logging.getLogger(__name__)

# Each submission spends the stores' API quota.
PURCHASE_RATE_LIMIT = "60/hour"

blueprint = APIBlueprint("billing", __name__)


class ReceiptRejectedError(ApiError):
    def __init__(self, cause: InvalidReceiptError) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_receipt", str(cause))


class VerificationDelayedError(ApiError):
    def __init__(self) -> None:
        message = "The store is unavailable, so the purchase is not verified yet."
        super().__init__(HTTPStatus.SERVICE_UNAVAILABLE, "store_unavailable", message)


class OtherOwnerError(ApiError):
    def __init__(self) -> None:
        message = "The purchase is stored for another account; isRestore=true moves it."
        super().__init__(HTTPStatus.CONFLICT, "purchase_owned_by_other_account", message)


@blueprint.post("/purchases")
@blueprint.auth_required(token_auth)
@limiter.limit(PURCHASE_RATE_LIMIT, key_func=lambda: str(get_current_user().id))
@blueprint.input(schemas.PurchaseInput)
@blueprint.output(schemas.Entitlement)
def submit_purchase(json_data: schemas.PurchaseInput) -> schemas.Entitlement:
    """Verify a purchase with its store. After 200 or 409 it is stored, and may be finished."""
    now = get_now()
    user_id = get_current_user().id
    try:
        receipt = UnverifiedReceipt(
            user_id=user_id,
            store=json_data.store,
            plan=get_product_plan(json_data.product_id),
            receipt=json_data.receipt,
            is_restore=json_data.is_restore,
        )
        purchase = redeem_receipt(receipt, now)
    except InvalidReceiptError as error:
        raise ReceiptRejectedError(error) from error
    except StoreUnavailableError as error:
        logger.warning("Receipt queued for store=%s: %s", json_data.store, error)
        lock_current_user()
        db.session.merge(receipt)
        db.session.commit()
        raise VerificationDelayedError from error

    db.session.commit()
    if purchase.user_id != user_id:
        raise OtherOwnerError
    return schemas.serialize_entitlement(get_current_user().entitlement, now)


@blueprint.post("/webhooks/app-store")
@blueprint.input(schemas.AppStoreNotification)
@blueprint.output(EmptySchema, status_code=HTTPStatus.OK.value)
def receive_app_store_notification(json_data: schemas.AppStoreNotification) -> dict[str, str]:
    """Receive an App Store Server Notification, version 2. Apple resends it after an error."""
    now = get_now()
    verifier = get_services().purchase_verifier
    try:
        state = verifier.verify_app_store_notification(json_data.signed_payload, now)
    except InvalidReceiptError as error:
        raise ReceiptRejectedError(error) from error
    except StoreUnavailableError as error:
        logger.warning("App Store notification deferred: %s", error)
        raise VerificationDelayedError from error

    if state is not None:
        record_purchase(state, now)
        db.session.commit()
    return {}
