"""Local servers that answer as the App Store Server API and the Google Play Developer API."""

import json
import re
from datetime import timedelta
from uuid import uuid4

from werkzeug import Response

from morrow.clock import get_now
from tests.billing.certificates import convert_to_milliseconds

APP_APPLE_ID = 1234567890
PERIOD = timedelta(days=30)
PLAY_PATH = "/androidpublisher/v3/applications/app.morrow.mobile/purchases"


def build_json_response(body, status=200):
    return Response(json.dumps(body), status, content_type="application/json")


class Sale:
    """A purchase as its store records it; a test changes `record` to change the store's answer."""

    def __init__(self, store, product_id, receipt, record):
        self.record = record
        self.body = {"store": store, "productId": product_id, "receipt": receipt}


class LocalAppStore:
    def __init__(self, httpserver, chain):
        self.chain = chain
        self.is_down = False
        self.records = {}
        self.requests = []
        pattern = re.compile(r"/(Production|Sandbox)/inApps/v1/(subscriptions|transactions)/\w+$")
        httpserver.expect_request(pattern).respond_with_handler(self.handle_request)

    def sell_plan(self, user, plan="monthly", **transaction_fields):
        now = get_now()
        transaction = {
            "bundleId": "app.morrow.mobile",
            "environment": "Production",
            "originalTransactionId": str(2000000000 + len(self.records)),
            "productId": f"app.morrow.pro.{plan}",
            "purchaseDate": convert_to_milliseconds(now),
            "transactionReason": "PURCHASE",
            "appAccountToken": str(user.id) if user else None,
            "expiresDate": None if plan == "lifetime" else convert_to_milliseconds(now + PERIOD),
        } | transaction_fields
        record = {"transaction": transaction, "status": 1, "renewal": {"autoRenewStatus": 1}}
        self.records[transaction["originalTransactionId"]] = record
        receipt = self.chain.sign_payload(transaction)
        return Sale("app_store", transaction["productId"], receipt, record)

    def renew_subscription(self, sale):
        transaction = sale.record["transaction"]
        transaction["transactionReason"] = "RENEWAL"
        transaction["purchaseDate"] = transaction["expiresDate"]
        transaction["expiresDate"] += PERIOD // timedelta(milliseconds=1)

    def refund_sale(self, sale):
        sale.record["status"] = 5
        sale.record["transaction"]["revocationDate"] = convert_to_milliseconds(get_now())

    def build_notification(self, notification_type, sale, **data_fields):
        data = {
            "bundleId": "app.morrow.mobile",
            "appAppleId": APP_APPLE_ID,
            "environment": sale.record["transaction"]["environment"],
            "signedTransactionInfo": self.chain.sign_payload(sale.record["transaction"]),
        } | data_fields
        payload = {"notificationType": notification_type, "notificationUUID": str(uuid4())}
        return {"signedPayload": self.chain.sign_payload(payload | {"data": data})}

    def handle_request(self, request):
        self.requests.append(request)
        if self.is_down:
            return build_json_response({"errorCode": 5000001}, 500)
        environment, *_, resource, transaction_id = request.path.strip("/").split("/")
        record = self.records.get(transaction_id)
        if record is None or record["transaction"]["environment"] != environment:
            return build_json_response({"errorCode": 4040010}, 404)
        if resource == "transactions":
            signed_transaction = self.chain.sign_payload(record["transaction"])
            return build_json_response({"signedTransactionInfo": signed_transaction})
        groups = [
            {"lastTransactions": [self.build_last_transaction(subscription)]}
            for subscription in self.records.values()
            if subscription["transaction"]["expiresDate"]
        ]
        return build_json_response({"data": groups})

    def build_last_transaction(self, record):
        return {
            "originalTransactionId": record["transaction"]["originalTransactionId"],
            "status": record["status"],
            "signedTransactionInfo": self.chain.sign_payload(record["transaction"]),
            "signedRenewalInfo": self.chain.sign_payload(record["renewal"]),
        }


class LocalPlayStore:
    def __init__(self, httpserver):
        self.is_down = False
        self.is_acknowledgement_down = False
        self.records = {}
        self.acknowledged_paths = []
        self.voided_order_ids = []
        httpserver.expect_request("/token").respond_with_json(
            {"access_token": "access-token", "expires_in": 3600}
        )
        httpserver.expect_request(
            re.compile(f"{PLAY_PATH}/"), headers={"Authorization": "Bearer access-token"}
        ).respond_with_handler(self.handle_request)

    def sell_plan(self, user, plan="monthly", **record_fields):
        token = f"token.{uuid4().hex}"
        product_id = f"app.morrow.pro.{plan}"
        order_id = f"GPA.{len(self.records)}"
        account = {"obfuscatedExternalAccountId": str(user.id)} if user else {}
        record = {"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING"}
        if plan == "lifetime":
            record |= account | {
                "purchaseStateContext": {"purchaseState": "PURCHASED"},
                "productLineItem": [{"productId": product_id}],
                "orderId": order_id,
            }
        else:
            line_item = {
                "productId": product_id,
                "expiryTime": (get_now() + PERIOD).isoformat(),
                "autoRenewingPlan": {"autoRenewEnabled": True},
                "latestSuccessfulOrderId": order_id,
            }
            record |= {
                "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
                "lineItems": [line_item],
                "externalAccountIdentifiers": account,
            }
        self.records[token] = record | record_fields
        return Sale("play_store", product_id, token, self.records[token])

    def renew_subscription(self, sale):
        line_item = sale.record["lineItems"][0]
        line_item["expiryTime"] = (get_now() + PERIOD).isoformat()
        line_item["latestSuccessfulOrderId"] += "..0"

    def handle_request(self, request):
        path = request.path.removeprefix(f"{PLAY_PATH}/")
        if self.is_down or (request.method == "POST" and self.is_acknowledgement_down):
            return build_json_response({"error": {"code": 503}}, 503)
        if path == "voidedpurchases" and request.args["type"] == "1":
            return self.list_voided_page(int(request.args.get("token", 0)))

        record = self.records.get(path.rpartition("/")[2].removesuffix(":acknowledge"))
        if record is None or path.startswith("subscriptions") != ("lineItems" in record):
            return build_json_response({"error": {"code": 400}}, 400)
        if request.method == "POST":
            self.acknowledged_paths.append(path)
            record["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
            return Response(status=204)
        return build_json_response(record)

    def list_voided_page(self, index):
        """Answer with one order per page."""
        if index >= len(self.voided_order_ids):
            return build_json_response({})
        return build_json_response(
            {
                "voidedPurchases": [{"orderId": self.voided_order_ids[index]}],
                "tokenPagination": {"nextPageToken": str(index + 1)},
            }
        )
