"""The App Store Server API.

A signed transaction still verifies after a refund, and notifications arrive in any order. Both
therefore only name a purchase, and its state always comes from the API.
"""

from dataclasses import replace
from datetime import datetime, timedelta

import httpx
import jwt
from cryptography import x509
from pydantic import FilePath

from morrow.billing.app_store_payloads import (
    LastTransaction,
    Notification,
    RenewalInfo,
    StatusResponse,
    SubscriptionStatus,
    Transaction,
    TransactionInfoResponse,
)
from morrow.billing.app_store_signatures import verify_signed_payload
from morrow.billing.models import Plan, PurchaseStatus, Store
from morrow.billing.products import APPLICATION_ID, get_product_plan
from morrow.billing.store_api import parse_store_response, send_store_request
from morrow.billing.verifier import InvalidReceiptError, PurchaseState, StoreUnavailableError
from morrow.settings import EnvironmentSettings

API_TOKEN_LIFETIME = timedelta(minutes=5)

PURCHASE_STATUSES = {
    SubscriptionStatus.ACTIVE: PurchaseStatus.ACTIVE,
    SubscriptionStatus.GRACE_PERIOD: PurchaseStatus.ACTIVE,
    SubscriptionStatus.BILLING_RETRY: PurchaseStatus.SUSPENDED,
    SubscriptionStatus.EXPIRED: PurchaseStatus.EXPIRED,
    SubscriptionStatus.REVOKED: PurchaseStatus.REVOKED,
}


class AppStoreSettings(EnvironmentSettings):
    app_store_app_apple_id: int
    app_store_issuer_id: str
    app_store_key_id: str
    app_store_private_key_path: FilePath
    # DER, as Apple publishes it.
    app_store_root_certificate_path: FilePath
    app_store_api_url: str = "https://api.storekit.apple.com"
    app_store_sandbox_api_url: str = "https://api.storekit-sandbox.apple.com"


def build_transaction_state(transaction: Transaction) -> PurchaseState:
    is_sale = transaction.transaction_reason == "PURCHASE"
    return PurchaseState(
        store=Store.APP_STORE,
        store_key=transaction.original_transaction_id,
        plan=get_product_plan(transaction.product_id),
        status=PurchaseStatus.REVOKED if transaction.revocation_date else PurchaseStatus.ACTIVE,
        expires_at=transaction.expires_date,
        will_renew=False,
        buyer_id=transaction.app_account_token,
        is_sandbox=transaction.environment == "Sandbox",
        sold_at=transaction.purchase_date if is_sale else None,
    )


class AppStoreClient:
    def __init__(self, settings: AppStoreSettings) -> None:
        self._settings = settings
        self._signing_key = jwt.Key.load(settings.app_store_private_key_path.read_bytes(), "ES256")
        self._root = x509.load_der_x509_certificate(
            settings.app_store_root_certificate_path.read_bytes()
        )

    def verify_receipt(self, signed_transaction: str, now: datetime) -> PurchaseState:
        signed_state = self._verify_transaction(signed_transaction)
        return self.fetch_state(
            signed_state.store_key, signed_state.plan, now, is_sandbox=signed_state.is_sandbox
        )

    def verify_notification(self, signed_payload: str, now: datetime) -> PurchaseState | None:
        data = verify_signed_payload(signed_payload, Notification, self._root).data
        if data is None or data.signed_transaction_info is None:
            return None
        has_expected_app_id = (
            data.environment == "Sandbox"
            or data.app_apple_id == self._settings.app_store_app_apple_id
        )
        if data.bundle_id != APPLICATION_ID or not has_expected_app_id:
            raise InvalidReceiptError("The notification's bundleId or appAppleId is another app's.")
        return self.verify_receipt(data.signed_transaction_info, now)

    def fetch_state(
        self, original_transaction_id: str, plan: Plan, now: datetime, *, is_sandbox: bool
    ) -> PurchaseState:
        if plan is Plan.LIFETIME:
            response = self._send_query(f"transactions/{original_transaction_id}", is_sandbox, now)
            info = parse_store_response(response, TransactionInfoResponse)
            return self._verify_transaction(info.signed_transaction_info)

        response = self._send_query(f"subscriptions/{original_transaction_id}", is_sandbox, now)
        # The answer covers all of the customer's subscriptions in this app.
        for group in parse_store_response(response, StatusResponse).data:
            for last_transaction in group.last_transactions:
                if last_transaction.original_transaction_id == original_transaction_id:
                    return self._verify_subscription(last_transaction)
        raise StoreUnavailableError("The App Store's answer omits the requested subscription.")

    def _verify_transaction(self, signed_transaction: str) -> PurchaseState:
        transaction = verify_signed_payload(signed_transaction, Transaction, self._root)
        if transaction.bundle_id != APPLICATION_ID:
            raise InvalidReceiptError(f"The transaction's bundleId is not {APPLICATION_ID}.")
        return build_transaction_state(transaction)

    def _verify_subscription(self, last_transaction: LastTransaction) -> PurchaseState:
        state = self._verify_transaction(last_transaction.signed_transaction_info)
        renewal = verify_signed_payload(
            last_transaction.signed_renewal_info, RenewalInfo, self._root
        )
        is_in_grace_period = last_transaction.status is SubscriptionStatus.GRACE_PERIOD
        grace_period_end = renewal.grace_period_expires_date if is_in_grace_period else None
        return replace(
            state,
            status=PURCHASE_STATUSES[last_transaction.status],
            expires_at=grace_period_end or state.expires_at,
            will_renew=renewal.auto_renew_status,
        )

    def _send_query(self, path: str, is_sandbox: bool, now: datetime) -> httpx.Response:
        settings = self._settings
        claims = {
            "iss": settings.app_store_issuer_id,
            "aud": "appstoreconnect-v1",
            "bid": APPLICATION_ID,
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME,
        }
        token = jwt.encode(claims, self._signing_key, headers={"kid": settings.app_store_key_id})
        base_url = settings.app_store_sandbox_api_url if is_sandbox else settings.app_store_api_url
        return send_store_request("GET", f"{base_url}/inApps/v1/{path}", token)
