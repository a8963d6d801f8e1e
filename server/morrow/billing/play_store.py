"""The Google Play Developer API."""

from datetime import datetime
from http import HTTPStatus
from urllib.parse import quote, urlencode

import httpx
from pydantic import FilePath

from morrow.billing.models import Plan, PurchaseStatus, Store
from morrow.billing.play_store_payloads import (
    ProductPurchase,
    SubscriptionPurchase,
    VoidedPurchasePage,
)
from morrow.billing.products import APPLICATION_ID, PRODUCT_IDS, get_product_plan
from morrow.billing.store_api import parse_store_response, require_success, send_store_request
from morrow.billing.verifier import InvalidReceiptError, PurchaseState, StoreUnavailableError
from morrow.google_oauth import GoogleOAuthError, GoogleTokenProvider, load_service_account
from morrow.settings import EnvironmentSettings

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
MAX_PURCHASE_TOKEN_LENGTH = 2000
ACKNOWLEDGEMENT_PENDING = "ACKNOWLEDGEMENT_STATE_PENDING"
UNKNOWN_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}

PURCHASE_STATUSES = {
    "SUBSCRIPTION_STATE_ACTIVE": PurchaseStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": PurchaseStatus.ACTIVE,
    # Renewal is off, and the paid period is still running.
    "SUBSCRIPTION_STATE_CANCELED": PurchaseStatus.ACTIVE,
    "SUBSCRIPTION_STATE_PENDING": PurchaseStatus.PENDING,
    "SUBSCRIPTION_STATE_PAUSED": PurchaseStatus.SUSPENDED,
    "SUBSCRIPTION_STATE_ON_HOLD": PurchaseStatus.SUSPENDED,
    "SUBSCRIPTION_STATE_EXPIRED": PurchaseStatus.EXPIRED,
    "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED": PurchaseStatus.EXPIRED,
    "PURCHASED": PurchaseStatus.ACTIVE,
    "PENDING": PurchaseStatus.PENDING,
    "CANCELLED": PurchaseStatus.REVOKED,
}


class PlayStoreSettings(EnvironmentSettings):
    play_store_service_account_path: FilePath
    play_store_api_url: str = "https://androidpublisher.googleapis.com"


def get_purchase_status(google_state: str) -> PurchaseStatus:
    if google_state not in PURCHASE_STATUSES:
        raise StoreUnavailableError(f"Unknown Google Play purchase state {google_state!r}.")
    return PURCHASE_STATUSES[google_state]


def build_subscription_state(token: str, purchase: SubscriptionPurchase) -> PurchaseState:
    # A deferred plan change lists both plans; the one that is paid for expires last.
    line_item = max(
        purchase.line_items,
        key=lambda item: item.expiry_time.timestamp() if item.expiry_time else 0,
    )
    status = get_purchase_status(purchase.subscription_state)
    is_unacknowledged = purchase.acknowledgement_state == ACKNOWLEDGEMENT_PENDING
    return PurchaseState(
        store=Store.PLAY_STORE,
        store_key=token,
        plan=get_product_plan(line_item.product_id),
        status=status,
        expires_at=line_item.expiry_time,
        will_renew=line_item.auto_renewing_plan.auto_renew_enabled,
        buyer_id=purchase.external_account_identifiers.obfuscated_external_account_id,
        is_sandbox=purchase.test_purchase is not None,
        order_id=line_item.latest_successful_order_id,
        replaced_store_key=purchase.linked_purchase_token,
        needs_acknowledgement=is_unacknowledged and status is PurchaseStatus.ACTIVE,
    )


def build_product_state(token: str, purchase: ProductPurchase) -> PurchaseState:
    status = get_purchase_status(purchase.purchase_state_context.purchase_state)
    is_unacknowledged = purchase.acknowledgement_state == ACKNOWLEDGEMENT_PENDING
    return PurchaseState(
        store=Store.PLAY_STORE,
        store_key=token,
        plan=get_product_plan(purchase.product_line_item[0].product_id),
        status=status,
        expires_at=None,
        will_renew=False,
        buyer_id=purchase.obfuscated_external_account_id,
        is_sandbox=purchase.test_purchase_context is not None,
        order_id=purchase.order_id,
        needs_acknowledgement=is_unacknowledged and status is PurchaseStatus.ACTIVE,
    )


class PlayStoreClient:
    def __init__(self, settings: PlayStoreSettings) -> None:
        account = load_service_account(settings.play_store_service_account_path)
        self._token_provider = GoogleTokenProvider(account, OAUTH_SCOPE)
        self._base_url = (
            f"{settings.play_store_api_url}/androidpublisher/v3/applications/{APPLICATION_ID}"
        )

    def fetch_state(self, token: str, plan: Plan, now: datetime) -> PurchaseState:
        """`plan` selects the endpoint only; the returned plan is the one that Google reports."""
        if len(token) > MAX_PURCHASE_TOKEN_LENGTH:
            raise InvalidReceiptError(f"The token exceeds {MAX_PURCHASE_TOKEN_LENGTH} characters.")
        resource = "productsv2" if plan is Plan.LIFETIME else "subscriptionsv2"
        response = self._send_request("GET", f"{resource}/tokens/{quote(token, safe='')}", now)
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidReceiptError(f"Google Play answered {response.status_code} for the token.")
        if plan is Plan.LIFETIME:
            return build_product_state(token, parse_store_response(response, ProductPurchase))
        return build_subscription_state(token, parse_store_response(response, SubscriptionPurchase))

    def acknowledge_purchase(self, token: str, plan: Plan, now: datetime) -> None:
        resource = "products" if plan is Plan.LIFETIME else "subscriptions"
        path = f"{resource}/{PRODUCT_IDS[plan]}/tokens/{quote(token, safe='')}:acknowledge"
        require_success(self._send_request("POST", path, now))

    def list_voided_order_ids(self, now: datetime) -> list[str]:
        """Return the orders that were refunded or charged back in the last 30 days."""
        order_ids = []
        # `type=1` includes subscriptions.
        query = {"type": "1"}
        while True:
            response = self._send_request("GET", f"voidedpurchases?{urlencode(query)}", now)
            page = parse_store_response(response, VoidedPurchasePage)
            order_ids += [voided.order_id for voided in page.voided_purchases if voided.order_id]
            if not page.token_pagination.next_page_token:
                return order_ids
            query["token"] = page.token_pagination.next_page_token

    def _send_request(self, method: str, path: str, now: datetime) -> httpx.Response:
        try:
            access_token = self._token_provider.get_access_token(now)
        except GoogleOAuthError as error:
            raise StoreUnavailableError(str(error)) from error
        response = send_store_request(method, f"{self._base_url}/purchases/{path}", access_token)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self._token_provider.discard_access_token()
        return response
