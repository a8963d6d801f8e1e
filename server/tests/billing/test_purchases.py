"""Rules that hold for both stores."""

from concurrent.futures import ThreadPoolExecutor
from contextvars import Context
from datetime import timedelta
from unittest.mock import Mock

import pytest
from flask.testing import FlaskClient
from sqlalchemy import func, select

from morrow.billing import entitlements
from morrow.billing.models import Purchase
from morrow.clock import get_now
from morrow.database import db
from tests.billing.helpers import is_pro, run_due_checks, submit_purchase
from tests.billing.stores import PERIOD
from tests.factories import create_auth_headers, insert_user


def count_purchases():
    return db.session.scalar(select(func.count()).select_from(Purchase))


@pytest.mark.parametrize("plan", ["monthly", "annual", "lifetime"])
def test_verified_purchase_grants_its_plan(client, user, store, plan):
    response = submit_purchase(client, user, store.sell_plan(user, plan))

    assert (response.json["isPro"], response.json["plan"]) == (True, plan)


def test_subscription_expires_at_the_store_expiry_date(client, user, store):
    submit_purchase(client, user, store.sell_plan(user))

    assert user.entitlement.expires_at == get_now() + PERIOD


@pytest.mark.parametrize("receipt", ["invented", "a.b.c", "a/b?c#d", "é", "x" * 3000])
def test_request_body_alone_grants_nothing(client, user, store, receipt):
    response = submit_purchase(client, user, store.sell_plan(user, "lifetime"), receipt=receipt)

    assert (response.json["code"], is_pro(user)) == ("invalid_receipt", False)


def test_plan_comes_from_the_store_and_not_from_the_request(client, user, store):
    sale = store.sell_plan(user, "monthly")

    response = submit_purchase(client, user, sale, productId="app.morrow.pro.annual")

    assert response.json["plan"] == "monthly"


def test_unknown_product_in_the_request_is_rejected(client, user, store):
    response = submit_purchase(client, user, store.sell_plan(user), productId="app.morrow.coins")

    assert response.json["code"] == "invalid_receipt"


def test_unknown_product_in_the_store_is_rejected(client, user, store):
    sale = store.sell_plan(user, "weekly")

    response = submit_purchase(client, user, sale, productId="app.morrow.pro.monthly")

    assert response.json["code"] == "invalid_receipt"


def test_repeated_submission_changes_nothing(client, user, store):
    sale = store.sell_plan(user)

    responses = [submit_purchase(client, user, sale).json for _ in range(2)]

    assert (responses[1], count_purchases()) == (responses[0], 1)


def test_concurrent_restores_leave_one_owner(app, user, app_store):
    users = [user, insert_user(), insert_user(), insert_user()]
    body = app_store.sell_plan(user).body | {"isRestore": True}
    all_headers = [create_auth_headers(each_user) for each_user in users]

    def restore_purchase(headers):
        return Context().run(FlaskClient(app).post, "/purchases", json=body, headers=headers)

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(restore_purchase, all_headers))

    assert {response.status_code for response in responses} == {200}
    assert sum(is_pro(each_user) for each_user in users) == 1


def test_lifetime_outlives_an_expired_subscription(client, user, app_store, clock, task_queue):
    subscription = app_store.sell_plan(user)
    submit_purchase(client, user, app_store.sell_plan(user, "lifetime"))
    submit_purchase(client, user, subscription)

    subscription.record["status"] = 2
    clock.shift(PERIOD + timedelta(days=1))
    run_due_checks(task_queue)

    assert (is_pro(user), user.entitlement.plan) == (True, "lifetime")


def test_purchase_keeps_the_count_of_free_reveals(client, store):
    user = insert_user(free_reveals_used=2)

    assert submit_purchase(client, user, store.sell_plan(user)).json["freeRevealsUsed"] == 2


def test_upgrade_renders_are_scheduled_once(client, user, store, monkeypatch):
    schedule_upgrade_renders = Mock()
    monkeypatch.setattr(entitlements, "schedule_upgrade_renders", schedule_upgrade_renders)

    submit_purchase(client, user, store.sell_plan(user))
    submit_purchase(client, user, store.sell_plan(user, "lifetime"))

    assert schedule_upgrade_renders.call_count == 1


def test_submissions_are_rate_limited_per_account(client, user, app_store):
    sale = app_store.sell_plan(user)
    for _ in range(60):
        submit_purchase(client, user, sale, receipt="invented")

    assert submit_purchase(client, user, sale).status_code == 429
    assert submit_purchase(client, insert_user(), sale, is_restore=True).status_code == 200
