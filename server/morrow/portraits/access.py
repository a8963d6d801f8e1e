"""Which portraits a user may see."""

from collections.abc import Sequence
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import bindparam, select

from morrow.api.errors import ApiError, NotFoundError
from morrow.billing.models import Entitlement
from morrow.database import db
from morrow.portraits.models import Portrait
from morrow.portraits.queries import IS_PUBLISHED
from morrow.portraits.rules import Horizon, Variant
from morrow.weeks.models import Week

# One round trip, built once: every image request runs it.
ACCESS_QUERY = (
    select(Portrait, Week.is_free_reveal, Entitlement)
    .join(Week, Week.id == Portrait.week_id)
    .join(Entitlement, Entitlement.user_id == Week.user_id)
    .where(
        Portrait.id == bindparam("portrait_id"), Week.user_id == bindparam("user_id"), IS_PUBLISHED
    )
)


class ProRequiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, "pro_required", "The request requires Pro.")


def list_visible_variants(horizon: int, *, is_pro: bool, is_free_reveal: bool) -> list[Variant]:
    """Return the variants in rendering order: the Prediction is first."""
    if is_pro:
        return list(Variant)
    if horizon != Horizon.ONE_YEAR:
        return []
    return list(Variant) if is_free_reveal else [Variant.PREDICTION]


def is_portrait_visible(portrait: Portrait, *, is_pro: bool, is_free_reveal: bool) -> bool:
    return portrait.variant in list_visible_variants(
        portrait.horizon, is_pro=is_pro, is_free_reveal=is_free_reveal
    )


def get_visible_portrait(user_id: UUID, portrait_id: UUID, now: datetime) -> Portrait:
    """Raise NotFoundError for another user's portrait, and ProRequiredError for a locked one."""
    row = db.session.execute(ACCESS_QUERY, {"portrait_id": portrait_id, "user_id": user_id}).first()
    if row is None:
        raise NotFoundError("Portrait")
    portrait, is_free_reveal, entitlement = row
    is_pro = entitlement.grants_pro(now)
    if not is_portrait_visible(portrait, is_pro=is_pro, is_free_reveal=is_free_reveal):
        raise ProRequiredError
    return portrait


def is_horizon_complete(
    week: Week, horizon: int, portraits: Sequence[Portrait], *, is_pro: bool
) -> bool:
    """Return whether `portraits` has every visible variant of `horizon` at the week's revision."""
    current_variants = {
        portrait.variant
        for portrait in portraits
        if portrait.horizon == horizon and portrait.revision == week.revision
    }
    return current_variants.issuperset(
        list_visible_variants(horizon, is_pro=is_pro, is_free_reveal=week.is_free_reveal)
    )
