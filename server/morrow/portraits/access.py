"""Which portraits a user may see."""

from collections.abc import Sequence

from morrow.portraits.models import Portrait
from morrow.portraits.rules import Horizon, Variant
from morrow.weeks.models import Week


def list_visible_variants(horizon: int, *, is_pro: bool, is_free_reveal: bool) -> list[Variant]:
    """Return the variants in rendering order: the Prediction comes first."""
    if is_pro:
        return list(Variant)
    if horizon != Horizon.ONE_YEAR:
        return []
    return list(Variant) if is_free_reveal else [Variant.PREDICTION]


def is_portrait_visible(portrait: Portrait, *, is_pro: bool, is_free_reveal: bool) -> bool:
    return portrait.variant in list_visible_variants(
        portrait.horizon, is_pro=is_pro, is_free_reveal=is_free_reveal
    )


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
