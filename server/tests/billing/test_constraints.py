import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from morrow.billing.models import Entitlement, Plan, Purchase
from morrow.database import db
from tests.billing.helpers import submit_purchase


@pytest.mark.parametrize(
    ("model", "values", "constraint_name"),
    [
        (Purchase, {"plan": Plan.LIFETIME}, "lifetime_never_expires"),
        (Purchase, {"expires_at": None}, "active_subscription_expires"),
        (Entitlement, {"expires_at": None}, "only_subscriptions_expire"),
        (Entitlement, {"free_reveals_used": 3}, "reveals"),
    ],
)
def test_constraint_rejects_a_violation(client, user, app_store, model, values, constraint_name):
    submit_purchase(client, user, app_store.sell_plan(user))

    with pytest.raises(IntegrityError, match=constraint_name):
        db.session.execute(update(model).values(values))
