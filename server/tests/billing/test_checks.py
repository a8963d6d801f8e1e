"""The periodic check, and store outages."""

from datetime import timedelta

import pytest
from sqlalchemy import select

from morrow.billing import tasks
from morrow.billing.models import UnverifiedReceipt
from morrow.billing.rules import MAX_UNCONFIRMED_RENEWAL_DURATION
from morrow.database import db
from tests.billing.helpers import is_pro, run_due_checks, submit_purchase
from tests.billing.stores import PERIOD

BEAT_INTERVAL = timedelta(minutes=5)


@pytest.fixture
def sale(client, user, store):
    sale = store.sell_plan(user)
    submit_purchase(client, user, sale)
    return sale


def test_check_finds_a_renewal(user, store, sale, clock, task_queue):
    clock.shift(PERIOD)
    store.renew_subscription(sale)

    run_due_checks(task_queue)
    clock.shift(PERIOD - timedelta(days=1))

    assert is_pro(user)


def test_check_finds_an_expiry(client, user, play_store, clock, task_queue):
    sale = play_store.sell_plan(user)
    submit_purchase(client, user, sale)
    clock.shift(PERIOD)
    sale.record["subscriptionState"] = "SUBSCRIPTION_STATE_EXPIRED"

    run_due_checks(task_queue)

    assert (is_pro(user), user.entitlement.will_renew) == (False, False)


def test_check_finds_a_refund_whose_notification_was_lost(
    client, user, app_store, clock, task_queue
):
    sale = app_store.sell_plan(user, "lifetime")
    submit_purchase(client, user, sale)
    app_store.refund_sale(sale)

    clock.shift(timedelta(days=1))
    run_due_checks(task_queue)

    assert not is_pro(user)


def test_cancelled_subscription_lapses_without_a_check(client, user, app_store, clock):
    sale = app_store.sell_plan(user)
    sale.record["renewal"]["autoRenewStatus"] = 0
    submit_purchase(client, user, sale)

    clock.shift(PERIOD)

    assert not is_pro(user)


def test_purchase_that_is_not_due_is_not_queued(sale, task_queue):
    tasks.queue_due_purchase_checks()

    assert task_queue.messages == []


def test_lost_check_is_queued_again(sale, clock, task_queue):
    clock.shift(timedelta(days=1))
    tasks.queue_due_purchase_checks()
    task_queue.messages.clear()

    clock.shift(timedelta(minutes=15))
    tasks.queue_due_purchase_checks()

    assert len(task_queue.messages) == 1


@pytest.mark.parametrize("is_down", [False, True], ids=["renewal not reported yet", "outage"])
def test_pro_has_no_gap_across_the_renewal_date(user, store, sale, clock, task_queue, is_down):
    store.is_down = is_down
    clock.shift(PERIOD - timedelta(hours=2))

    pro_states = set()
    for _ in range(timedelta(hours=4) // BEAT_INTERVAL):
        run_due_checks(task_queue)
        clock.shift(BEAT_INTERVAL)
        pro_states.add(is_pro(user))

    assert pro_states == {True}


def test_unconfirmed_renewal_does_not_grant_pro_indefinitely(user, store, sale, clock, task_queue):
    store.is_down = True
    clock.shift(PERIOD + MAX_UNCONFIRMED_RENEWAL_DURATION)

    run_due_checks(task_queue)

    assert not is_pro(user)


def test_store_that_denies_a_verified_purchase_removes_nothing(
    user, store, sale, clock, task_queue
):
    store.records.clear()
    clock.shift(timedelta(days=1))

    run_due_checks(task_queue)

    assert is_pro(user)


def test_receipt_grants_nothing_during_an_outage(client, user, store):
    store.is_down = True

    response = submit_purchase(client, user, store.sell_plan(user))

    assert (response.json["code"], is_pro(user)) == ("store_unavailable", False)


def test_receipt_from_an_outage_is_granted_without_the_app(client, user, store):
    sale = store.sell_plan(user)
    store.is_down = True
    submit_purchase(client, user, sale)
    submit_purchase(client, user, sale)
    tasks.retry_unverified_receipts()
    store.is_down = False

    tasks.retry_unverified_receipts()

    assert (is_pro(user), db.session.scalar(select(UnverifiedReceipt))) == (True, None)


def test_invalid_receipt_from_an_outage_is_discarded(client, user, play_store):
    play_store.is_down = True
    submit_purchase(client, user, play_store.sell_plan(user), receipt="invented")
    play_store.is_down = False

    tasks.retry_unverified_receipts()

    assert (is_pro(user), db.session.scalar(select(UnverifiedReceipt))) == (False, None)


def test_google_token_endpoint_failure_counts_as_an_outage(client, user, play_store, httpserver):
    httpserver.expect_oneshot_request("/token").respond_with_data(status=500)

    assert submit_purchase(client, user, play_store.sell_plan(user)).status_code == 503
