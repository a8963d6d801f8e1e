import json
from dataclasses import replace
from datetime import timedelta

import pytest

from dev.billing import FakePurchaseVerifier, set_dev_plan
from morrow.billing.models import Plan
from morrow.clock import get_now
from morrow.database import db
from tests.billing.helpers import is_pro, run_due_checks, submit_purchase
from tests.billing.stores import Sale


@pytest.fixture
def services(services):
    return replace(services, purchase_verifier=FakePurchaseVerifier())


def build_fake_sale(user, **receipt_fields):
    receipt = json.dumps({"transactionId": "1", "accountId": str(user.id)} | receipt_fields)
    return Sale("app_store", "app.morrow.pro.monthly", receipt, record=None)


def test_fake_receipt_grants_pro(client, user):
    assert submit_purchase(client, user, build_fake_sale(user)).json["isPro"]


def test_fake_receipt_expires_at_its_own_time(client, user, clock):
    expires_at = get_now() + timedelta(seconds=10)
    submit_purchase(client, user, build_fake_sale(user, expiresAt=expires_at.isoformat()))

    clock.move_to(expires_at)

    assert not is_pro(user)


def test_fake_subscription_renews(client, user, clock, task_queue):
    submit_purchase(client, user, build_fake_sale(user))

    clock.shift(timedelta(days=40))
    run_due_checks(task_queue)

    assert is_pro(user)


@pytest.mark.parametrize("plan", list(Plan))
def test_set_dev_plan_replaces_the_current_plan(user, plan):
    set_dev_plan(user, Plan.LIFETIME, get_now())

    set_dev_plan(user, plan, get_now())
    db.session.commit()

    assert (is_pro(user), user.entitlement.plan) == (True, plan)


@pytest.mark.parametrize("plan", list(Plan))
def test_set_dev_plan_lets_every_plan_lapse(user, plan):
    set_dev_plan(user, plan, get_now())

    set_dev_plan(user, None, get_now())
    db.session.commit()

    assert not is_pro(user)


def test_lapsed_fake_receipt_restores_nothing(client, user):
    sale = build_fake_sale(user)
    submit_purchase(client, user, sale)
    set_dev_plan(user, None, get_now())

    assert submit_purchase(client, user, sale, is_restore=True).json["isPro"] is False
