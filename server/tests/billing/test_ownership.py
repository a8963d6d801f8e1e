from datetime import timedelta
from unittest.mock import Mock

from morrow.billing.purchases import record_purchase
from morrow.clock import get_now
from morrow.database import db
from morrow.users.deletion import delete_account
from morrow.users.locking import lock_users
from tests.billing.helpers import is_pro, run_due_checks, submit_purchase
from tests.billing.stores import PERIOD
from tests.factories import insert_user


def test_another_account_cannot_take_a_purchase_without_restore(client, user, store):
    sale = store.sell_plan(user)
    submit_purchase(client, user, sale)
    other_user = insert_user()

    response = submit_purchase(client, other_user, sale)

    assert (response.status_code, is_pro(user), is_pro(other_user)) == (409, True, False)


def test_purchase_replayed_by_another_account_goes_to_its_buyer(client, user, store):
    submit_purchase(client, insert_user(), store.sell_plan(user))

    assert is_pro(user)


def test_purchase_without_a_buyer_goes_to_its_submitter(client, user, store):
    assert submit_purchase(client, user, store.sell_plan(None)).json["isPro"]


def test_restore_moves_the_purchase(client, user, store):
    sale = store.sell_plan(user)
    submit_purchase(client, user, sale)
    other_user = insert_user()

    submit_purchase(client, other_user, sale, is_restore=True)

    assert (is_pro(user), is_pro(other_user)) == (False, True)


def test_restore_locks_both_users_in_one_statement(client, user, store, monkeypatch):
    sale = store.sell_plan(None)
    submit_purchase(client, user, sale)
    other_user = insert_user()
    lock_spy = Mock(wraps=lock_users)
    monkeypatch.setattr("morrow.billing.purchases.lock_users", lock_spy)

    submit_purchase(client, other_user, sale, is_restore=True)

    lock_spy.assert_called_once_with([user.id, other_user.id])


def test_restore_works_after_an_account_deletion(client, user, store):
    sale = store.sell_plan(user, "lifetime")
    submit_purchase(client, user, sale)
    delete_account(user)

    response = submit_purchase(client, insert_user(), sale, is_restore=True)

    assert response.json["plan"] == "lifetime"


def test_purchase_of_a_deleted_account_is_still_checked(client, user, store, clock, task_queue):
    sale = store.sell_plan(user)
    submit_purchase(client, user, sale)
    delete_account(user)
    db.session.commit()
    clock.shift(PERIOD)
    store.renew_subscription(sale)
    run_due_checks(task_queue)

    assert submit_purchase(client, insert_user(), sale).status_code == 409


def test_renewal_stays_with_the_account_that_restored(client, user, store, clock, task_queue):
    sale = store.sell_plan(user)
    other_user = insert_user()
    submit_purchase(client, other_user, sale, is_restore=True)

    clock.shift(PERIOD)
    store.renew_subscription(sale)
    run_due_checks(task_queue)

    assert (is_pro(user), is_pro(other_user)) == (False, True)


def test_new_sale_under_the_same_apple_id_goes_to_its_buyer(client, user, app_store, clock):
    first_sale = app_store.sell_plan(user)
    submit_purchase(client, user, first_sale)
    clock.shift(PERIOD + timedelta(days=10))
    other_user = insert_user()
    transaction_id = first_sale.record["transaction"]["originalTransactionId"]

    second_sale = app_store.sell_plan(other_user, originalTransactionId=transaction_id)
    submit_purchase(client, other_user, second_sale)

    assert (is_pro(user), is_pro(other_user)) == (False, True)


def test_older_store_answer_does_not_replace_a_newer_one(client, user, app_store, services, clock):
    sale = app_store.sell_plan(user)
    asked_at = get_now()
    verifier = services.purchase_verifier
    old_state = verifier.verify_app_store_notification(
        app_store.build_notification("SUBSCRIBED", sale)["signedPayload"], asked_at
    )
    clock.shift(timedelta(seconds=1))
    app_store.refund_sale(sale)
    submit_purchase(client, user, sale)

    record_purchase(old_state, asked_at)
    db.session.commit()

    assert not is_pro(user)


def test_plan_change_that_names_a_deleted_buyer_stays_with_the_owner(
    client, user, app_store, clock
):
    sale = app_store.sell_plan(user)
    transaction_id = sale.record["transaction"]["originalTransactionId"]
    buyer_id = str(user.id)
    delete_account(user)
    owner = insert_user()
    submit_purchase(client, owner, sale, is_restore=True)
    clock.shift(timedelta(days=1))
    plan_change = app_store.sell_plan(
        None, "annual", originalTransactionId=transaction_id, appAccountToken=buyer_id
    )

    client.post("/webhooks/app-store", json=app_store.build_notification("SUBSCRIBED", plan_change))

    assert (is_pro(owner), owner.entitlement.plan) == (True, "annual")
