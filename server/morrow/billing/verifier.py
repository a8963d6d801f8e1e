"""The interface to the stores, and the store-neutral form of their answers."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from morrow.billing.models import Plan, Purchase, PurchaseStatus, Store


class InvalidReceiptError(Exception):
    """The data does not prove a purchase of this app's products; a retry gives the same result."""


class StoreUnavailableError(Exception):
    """The store gave no usable answer; a retry may succeed."""


@dataclass(frozen=True, kw_only=True)
class PurchaseState:
    """A purchase as its store currently reports it. `Purchase` describes the shared fields."""

    store: Store
    store_key: str
    plan: Plan
    status: PurchaseStatus
    expires_at: datetime | None
    will_renew: bool
    # The account that the app named when it started the purchase.
    buyer_id: UUID | None
    is_sandbox: bool = False
    # Apple reuses `store_key` when a user subscribes again; this is the time of that sale.
    sold_at: datetime | None = None
    order_id: str | None = None
    replaced_store_key: str | None = None
    needs_acknowledgement: bool = False


class PurchaseVerifier(Protocol):
    """Every method may raise `InvalidReceiptError` or `StoreUnavailableError`."""

    def verify_receipt(
        self, store: Store, plan: Plan, receipt: str, now: datetime
    ) -> PurchaseState:
        """Return the state of the purchase behind `receipt`; `plan` is only the app's claim."""

    def verify_app_store_notification(
        self, signed_payload: str, now: datetime
    ) -> PurchaseState | None:
        """Return the state of the purchase that the notification is about, if there is one."""

    def fetch_purchase_state(self, purchase: Purchase, now: datetime) -> PurchaseState: ...

    def acknowledge_purchase(self, state: PurchaseState, now: datetime) -> None: ...

    def list_voided_order_ids(self, now: datetime) -> list[str]: ...
