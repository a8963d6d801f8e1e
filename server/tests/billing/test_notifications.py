from datetime import timedelta

import pytest

from morrow.clock import get_now
from tests.billing.certificates import CertificateChain
from tests.billing.helpers import is_pro, submit_purchase
from tests.billing.stores import PERIOD

WEBHOOK_PATH = "/webhooks/app-store"


@pytest.fixture
def sale(client, user, app_store):
    sale = app_store.sell_plan(user)
    submit_purchase(client, user, sale)
    return sale


def test_notification_grants_a_purchase_that_the_app_never_submitted(client, user, app_store):
    notification = app_store.build_notification(
        "ONE_TIME_CHARGE", app_store.sell_plan(user, "lifetime")
    )

    response = client.post(WEBHOOK_PATH, json=notification)

    assert (response.status_code, is_pro(user)) == (200, True)


def test_renewal_extends_the_entitlement(client, user, app_store, sale):
    app_store.renew_subscription(sale)

    client.post(WEBHOOK_PATH, json=app_store.build_notification("DID_RENEW", sale))

    assert user.entitlement.expires_at == get_now() + 2 * PERIOD


def test_cancellation_keeps_the_paid_period(client, user, app_store, sale):
    sale.record["renewal"]["autoRenewStatus"] = 0

    client.post(WEBHOOK_PATH, json=app_store.build_notification("DID_CHANGE_RENEWAL_STATUS", sale))

    assert (is_pro(user), user.entitlement.will_renew) == (True, False)


def test_refund_removes_pro(client, user, app_store, sale):
    app_store.refund_sale(sale)

    client.post(WEBHOOK_PATH, json=app_store.build_notification("REFUND", sale))

    assert not is_pro(user)


def test_reversed_refund_returns_pro(client, user, app_store, sale):
    app_store.refund_sale(sale)
    client.post(WEBHOOK_PATH, json=app_store.build_notification("REFUND", sale))
    sale.record["status"] = 1
    del sale.record["transaction"]["revocationDate"]

    client.post(WEBHOOK_PATH, json=app_store.build_notification("REFUND_REVERSED", sale))

    assert is_pro(user)


def test_renewal_delivered_after_a_later_refund_grants_nothing(
    client, user, app_store, sale, clock
):
    app_store.renew_subscription(sale)
    renewal = app_store.build_notification("DID_RENEW", sale)
    clock.shift(timedelta(hours=1))
    app_store.refund_sale(sale)

    client.post(WEBHOOK_PATH, json=app_store.build_notification("REFUND", sale))
    client.post(WEBHOOK_PATH, json=renewal)

    assert not is_pro(user)


def test_failure_delivered_after_a_later_renewal_removes_nothing(
    client, user, app_store, sale, clock
):
    clock.shift(PERIOD)
    failure = app_store.build_notification("DID_FAIL_TO_RENEW", sale)
    clock.shift(timedelta(days=1))
    app_store.renew_subscription(sale)

    client.post(WEBHOOK_PATH, json=app_store.build_notification("DID_RENEW", sale))
    client.post(WEBHOOK_PATH, json=failure)

    assert is_pro(user)


def test_repeated_notification_extends_nothing(client, user, app_store, sale):
    app_store.renew_subscription(sale)
    notification = app_store.build_notification("DID_RENEW", sale)

    client.post(WEBHOOK_PATH, json=notification)
    client.post(WEBHOOK_PATH, json=notification)

    assert user.entitlement.expires_at == get_now() + 2 * PERIOD


def test_notification_under_another_root_is_rejected(client, app_store, sale):
    app_store.chain = CertificateChain()

    response = client.post(WEBHOOK_PATH, json=app_store.build_notification("REFUND", sale))

    assert response.status_code == 422


@pytest.mark.parametrize("fields", [{"bundleId": "com.example.other"}, {"appAppleId": 1}])
def test_notification_for_another_app_is_rejected(client, app_store, sale, fields):
    notification = app_store.build_notification("DID_RENEW", sale, **fields)

    assert client.post(WEBHOOK_PATH, json=notification).status_code == 422


def test_notification_without_a_transaction_is_accepted(client, app_store, sale):
    notification = app_store.build_notification("TEST", sale, signedTransactionInfo=None)

    assert client.post(WEBHOOK_PATH, json=notification).status_code == 200


def test_notification_during_an_outage_asks_apple_to_resend(client, user, app_store, sale):
    app_store.is_down = True

    response = client.post(WEBHOOK_PATH, json=app_store.build_notification("DID_RENEW", sale))

    assert (response.status_code, is_pro(user)) == (503, True)
