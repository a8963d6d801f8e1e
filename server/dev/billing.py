"""A stand-in for both stores. Once a purchase is stored, its row is the store's record."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from pydantic import AwareDatetime, ValidationError
from sqlalchemy import select

from morrow.api.schemas import ApiSchema, StorableText
from morrow.billing.models import Plan, Purchase, PurchaseStatus, Store
from morrow.billing.purchases import record_purchase, revoke_purchase
from morrow.billing.verifier import InvalidReceiptError, PurchaseState
from morrow.database import db
from morrow.users.models import User

PLAN_DURATIONS = {Plan.MONTHLY: timedelta(days=30), Plan.ANNUAL: timedelta(days=365)}


class FakeReceipt(ApiSchema):
    """The JSON that the app's FakeBilling sends as a receipt."""

    transaction_id: StorableText
    account_id: UUID
    # Ends a subscription at this time, without a renewal.
    expires_at: AwareDatetime | None = None


def build_new_state(store: Store, plan: Plan, receipt: FakeReceipt, now: datetime) -> PurchaseState:
    duration = PLAN_DURATIONS.get(plan)
    return PurchaseState(
        store=store,
        store_key=receipt.transaction_id,
        plan=plan,
        status=PurchaseStatus.ACTIVE,
        expires_at=(receipt.expires_at or now + duration) if duration else None,
        will_renew=duration is not None and receipt.expires_at is None,
        buyer_id=receipt.account_id,
    )


class FakePurchaseVerifier:
    def verify_receipt(
        self, store: Store, plan: Plan, receipt: str, now: datetime
    ) -> PurchaseState:
        try:
            fake_receipt = FakeReceipt.model_validate_json(receipt)
        except ValidationError as error:
            raise InvalidReceiptError("The receipt is not from FakeBilling.") from error
        purchase = db.session.get(Purchase, (store, fake_receipt.transaction_id))
        if purchase is None:
            return build_new_state(store, plan, fake_receipt, now)
        return self.fetch_purchase_state(purchase, now)

    def verify_app_store_notification(
        self, signed_payload: str, now: datetime
    ) -> PurchaseState | None:
        raise InvalidReceiptError("The development server accepts no notifications.")

    def fetch_purchase_state(self, purchase: Purchase, now: datetime) -> PurchaseState:
        """Renew a subscription that is due, or let it expire."""
        status, expires_at = purchase.status, purchase.expires_at
        if status is PurchaseStatus.ACTIVE and expires_at is not None and expires_at <= now:
            if purchase.will_renew:
                expires_at = now + PLAN_DURATIONS[purchase.plan]
            else:
                status = PurchaseStatus.EXPIRED
        return PurchaseState(
            store=purchase.store,
            store_key=purchase.store_key,
            plan=purchase.plan,
            status=status,
            expires_at=expires_at,
            will_renew=purchase.will_renew,
            buyer_id=purchase.user_id,
        )

    def acknowledge_purchase(self, state: PurchaseState, now: datetime) -> None:
        """Do nothing: no state of this verifier needs an acknowledgement."""

    def list_voided_order_ids(self, now: datetime) -> list[str]:
        return []


def set_dev_plan(user: User, plan: Plan | None, now: datetime) -> None:
    """Let every purchase of `user` lapse, then grant `plan` unless it is None. Does not commit."""
    for purchase in db.session.scalars(select(Purchase).where(Purchase.user_id == user.id)).all():
        revoke_purchase(purchase.store, purchase.store_key, now)
    if plan is not None:
        receipt = FakeReceipt(transaction_id=str(uuid4()), account_id=user.id)
        record_purchase(build_new_state(Store.APP_STORE, plan, receipt, now), now)
