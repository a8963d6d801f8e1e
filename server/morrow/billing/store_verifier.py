from datetime import datetime

from morrow.billing.app_store import AppStoreClient, AppStoreSettings
from morrow.billing.models import Plan, Purchase, Store
from morrow.billing.play_store import PlayStoreClient, PlayStoreSettings
from morrow.billing.verifier import PurchaseState


class StorePurchaseVerifier:
    """The production `PurchaseVerifier`, over the App Store and Google Play."""

    def __init__(
        self, app_store_settings: AppStoreSettings, play_store_settings: PlayStoreSettings
    ) -> None:
        self._app_store = AppStoreClient(app_store_settings)
        self._play_store = PlayStoreClient(play_store_settings)

    def verify_receipt(
        self, store: Store, plan: Plan, receipt: str, now: datetime
    ) -> PurchaseState:
        if store is Store.APP_STORE:
            return self._app_store.verify_receipt(receipt, now)
        return self._play_store.fetch_state(receipt, plan, now)

    def verify_app_store_notification(
        self, signed_payload: str, now: datetime
    ) -> PurchaseState | None:
        return self._app_store.verify_notification(signed_payload, now)

    def fetch_purchase_state(self, purchase: Purchase, now: datetime) -> PurchaseState:
        if purchase.store is Store.APP_STORE:
            return self._app_store.fetch_state(
                purchase.store_key, purchase.plan, now, is_sandbox=purchase.is_sandbox
            )
        return self._play_store.fetch_state(purchase.store_key, purchase.plan, now)

    def acknowledge_purchase(self, state: PurchaseState, now: datetime) -> None:
        """Only Google's purchases need this; the app finishes Apple's transactions."""
        self._play_store.acknowledge_purchase(state.store_key, state.plan, now)

    def list_voided_order_ids(self, now: datetime) -> list[str]:
        return self._play_store.list_voided_order_ids(now)
