"""The fields of Apple's payloads that Morrow reads. Apple's dates are Unix milliseconds."""

from enum import IntEnum
from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime

from morrow.billing.store_api import StorePayload

# Apple does not sign data of its other environments, `Xcode` and `LocalTesting`.
Environment = Literal["Production", "Sandbox"]


class SignedPayload(StorePayload):
    signed_date: AwareDatetime


class Transaction(SignedPayload):
    bundle_id: str
    environment: Environment
    original_transaction_id: str
    product_id: str
    purchase_date: AwareDatetime
    transaction_reason: str | None = None
    app_account_token: UUID | None = None
    expires_date: AwareDatetime | None = None
    revocation_date: AwareDatetime | None = None


class RenewalInfo(SignedPayload):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(StorePayload):
    bundle_id: str
    environment: Environment
    app_apple_id: int | None = None
    signed_transaction_info: str | None = None


class Notification(SignedPayload):
    data: NotificationData | None = None


class SubscriptionStatus(IntEnum):
    ACTIVE = 1
    EXPIRED = 2
    BILLING_RETRY = 3
    GRACE_PERIOD = 4
    REVOKED = 5


class LastTransaction(StorePayload):
    original_transaction_id: str
    status: SubscriptionStatus
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(StorePayload):
    last_transactions: list[LastTransaction]


class StatusResponse(StorePayload):
    data: list[SubscriptionGroup]


class TransactionInfoResponse(StorePayload):
    signed_transaction_info: str
