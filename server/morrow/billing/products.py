"""The identifiers under which both stores know the app and its plans."""

from morrow.billing.models import Plan
from morrow.billing.verifier import InvalidReceiptError

APPLICATION_ID = "app.morrow.mobile"

PRODUCT_IDS = {
    Plan.MONTHLY: "app.morrow.pro.monthly",
    Plan.ANNUAL: "app.morrow.pro.annual",
    Plan.LIFETIME: "app.morrow.pro.lifetime",
}


def get_product_plan(product_id: str) -> Plan:
    for plan, known_product_id in PRODUCT_IDS.items():
        if product_id == known_product_id:
            return plan
    raise InvalidReceiptError(f"Unknown product ID {product_id!r}.")
