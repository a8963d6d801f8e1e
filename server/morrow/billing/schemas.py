from datetime import datetime

from pydantic import Field

from morrow.api.schemas import ApiSchema, StorableText
from morrow.billing import models
from morrow.billing.models import Plan, Store


class Entitlement(ApiSchema):
    is_pro: bool
    plan: Plan | None = Field(description="Still set after a subscription lapses.")
    store: Store | None
    expires_at: datetime | None
    will_renew: bool
    free_reveals_used: int


def serialize_entitlement(entitlement: models.Entitlement, now: datetime) -> Entitlement:
    return Entitlement(
        is_pro=entitlement.grants_pro(now),
        plan=entitlement.plan,
        store=entitlement.store,
        expires_at=entitlement.expires_at,
        will_renew=entitlement.will_renew,
        free_reveals_used=entitlement.free_reveals_used,
    )


class PurchaseInput(ApiSchema):
    store: Store
    product_id: StorableText = Field(max_length=200)
    receipt: StorableText = Field(
        min_length=1, description="Apple's signed transaction or Google's token."
    )
    is_restore: bool


class AppStoreNotification(ApiSchema):
    signed_payload: str
