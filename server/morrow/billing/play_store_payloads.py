"""The fields of the Google Play Developer API's answers that Morrow reads.

Google omits a field that is false or empty.
"""

from uuid import UUID

from pydantic import AwareDatetime, Field

from morrow.billing.store_api import StorePayload


class AutoRenewingPlan(StorePayload):
    auto_renew_enabled: bool = False


class SubscriptionLineItem(StorePayload):
    product_id: str
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()
    latest_successful_order_id: str | None = None


class ExternalAccountIdentifiers(StorePayload):
    obfuscated_external_account_id: UUID | None = None


class SubscriptionPurchase(StorePayload):
    subscription_state: str
    line_items: list[SubscriptionLineItem] = Field(min_length=1)
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    external_account_identifiers: ExternalAccountIdentifiers = ExternalAccountIdentifiers()
    test_purchase: object = None


class ProductLineItem(StorePayload):
    product_id: str


class PurchaseStateContext(StorePayload):
    purchase_state: str


class ProductPurchase(StorePayload):
    purchase_state_context: PurchaseStateContext
    product_line_item: list[ProductLineItem] = Field(min_length=1)
    acknowledgement_state: str | None = None
    order_id: str | None = None
    obfuscated_external_account_id: UUID | None = None
    test_purchase_context: object = None


class VoidedPurchase(StorePayload):
    order_id: str | None = None


class TokenPagination(StorePayload):
    next_page_token: str | None = None


class VoidedPurchasePage(StorePayload):
    voided_purchases: list[VoidedPurchase] = Field(default_factory=list)
    token_pagination: TokenPagination = TokenPagination()
