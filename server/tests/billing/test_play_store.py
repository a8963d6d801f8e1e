from datetime import timedelta

import pytest

from morrow.billing import tasks
from morrow.billing.rules import ROUTINE_CHECK_INTERVAL, SHORT_CHECK_INTERVAL
from tests.billing.helpers import is_pro, run_due_checks, submit_purchase
from tests.billing.stores import PERIOD


@pytest.mark.parametrize(
    ("state", "expected_is_pro"),
    [
        ("ACTIVE", True),
        ("IN_GRACE_PERIOD", True),
        ("CANCELED", True),
        ("PENDING", False),
        ("PAUSED", False),
        ("ON_HOLD", False),
        ("EXPIRED", False),
    ],
)
def test_subscription_state_decides_pro(client, user, play_store, state, expected_is_pro):
    sale = play_store.sell_plan(user, subscriptionState=f"SUBSCRIPTION_STATE_{state}")

    assert submit_purchase(client, user, sale).json["isPro"] is expected_is_pro


@pytest.mark.parametrize("state", ["PENDING", "CANCELLED"])
def test_unpaid_lifetime_is_neither_granted_nor_acknowledged(client, user, play_store, state):
    sale = play_store.sell_plan(user, "lifetime", purchaseStateContext={"purchaseState": state})

    submit_purchase(client, user, sale)

    assert (is_pro(user), play_store.acknowledged_paths) == (False, [])


def test_subscription_token_does_not_pass_as_lifetime(client, user, play_store):
    sale = play_store.sell_plan(user, "monthly")

    response = submit_purchase(client, user, sale, productId="app.morrow.pro.lifetime")

    assert response.json["code"] == "invalid_receipt"


@pytest.mark.parametrize(
    ("plan", "resource"), [("monthly", "subscriptions"), ("lifetime", "products")]
)
def test_stored_purchase_is_acknowledged_once(client, user, play_store, plan, resource):
    sale = play_store.sell_plan(user, plan)

    submit_purchase(client, user, sale)
    submit_purchase(client, user, sale)

    expected_path = f"{resource}/app.morrow.pro.{plan}/tokens/{sale.body['receipt']}:acknowledge"
    assert play_store.acknowledged_paths == [expected_path]


def test_failed_acknowledgement_does_not_withhold_pro(client, user, play_store):
    play_store.is_acknowledgement_down = True

    assert submit_purchase(client, user, play_store.sell_plan(user)).json["isPro"]


def test_failed_acknowledgement_is_retried(client, user, play_store, clock, task_queue):
    play_store.is_acknowledgement_down = True
    submit_purchase(client, user, play_store.sell_plan(user))
    play_store.is_acknowledgement_down = False

    clock.shift(SHORT_CHECK_INTERVAL)
    run_due_checks(task_queue)

    assert len(play_store.acknowledged_paths) == 1


def test_pending_payment_is_granted_without_the_app(client, user, play_store, clock, task_queue):
    sale = play_store.sell_plan(user, "lifetime", purchaseStateContext={"purchaseState": "PENDING"})
    submit_purchase(client, user, sale)
    sale.record["purchaseStateContext"]["purchaseState"] = "PURCHASED"

    clock.shift(SHORT_CHECK_INTERVAL)
    run_due_checks(task_queue)

    assert (is_pro(user), len(play_store.acknowledged_paths)) == (True, 1)


def test_recovery_from_account_hold_returns_pro(client, user, play_store, clock, task_queue):
    sale = play_store.sell_plan(user, subscriptionState="SUBSCRIPTION_STATE_ON_HOLD")
    submit_purchase(client, user, sale)
    sale.record["subscriptionState"] = "SUBSCRIPTION_STATE_ACTIVE"

    clock.shift(timedelta(days=1))
    run_due_checks(task_queue)

    assert is_pro(user)


def test_plan_change_revokes_the_linked_purchase(client, user, play_store, clock):
    clock.shift(PERIOD)
    annual_sale = play_store.sell_plan(user, "annual")
    clock.shift(-PERIOD)
    submit_purchase(client, user, annual_sale)

    monthly_sale = play_store.sell_plan(user, linkedPurchaseToken=annual_sale.body["receipt"])

    assert submit_purchase(client, user, monthly_sale).json["plan"] == "monthly"


@pytest.mark.parametrize("plan", ["monthly", "lifetime"])
def test_voided_order_on_any_page_removes_pro(client, user, play_store, plan):
    submit_purchase(client, user, play_store.sell_plan(user, plan))
    play_store.voided_order_ids = ["GPA.other", "GPA.0"]

    tasks.revoke_voided_purchases()

    assert not is_pro(user)


def test_voided_order_cannot_be_restored(client, user, play_store):
    sale = play_store.sell_plan(user, "lifetime")
    submit_purchase(client, user, sale)
    play_store.voided_order_ids = ["GPA.0"]
    tasks.revoke_voided_purchases()

    assert submit_purchase(client, user, sale, is_restore=True).json["isPro"] is False


def test_voided_earlier_order_keeps_the_current_period(client, user, play_store):
    sale = play_store.sell_plan(user)
    play_store.renew_subscription(sale)
    submit_purchase(client, user, sale)
    play_store.voided_order_ids = ["GPA.0"]

    tasks.revoke_voided_purchases()

    assert is_pro(user)


def test_renewal_after_a_voided_order_returns_pro(client, user, play_store, clock, task_queue):
    sale = play_store.sell_plan(user)
    submit_purchase(client, user, sale)
    play_store.voided_order_ids = ["GPA.0"]
    tasks.revoke_voided_purchases()

    play_store.renew_subscription(sale)
    clock.shift(ROUTINE_CHECK_INTERVAL)
    run_due_checks(task_queue)

    assert is_pro(user)
