from enum import IntEnum, StrEnum

MID_TIER_MIN_COMPLETENESS = 0.34
HIGH_TIER_MIN_COMPLETENESS = 0.67


class Horizon(IntEnum):
    ONE_YEAR = 1
    FIVE_YEARS = 5
    TEN_YEARS = 10


class Variant(StrEnum):
    PREDICTION = "prediction"
    WORST = "worst"
    BEST = "best"


class Tier(StrEnum):
    LOW = "low"
    MID = "mid"
    HIGH = "high"
    PRO = "pro"


class ImageSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class ReportReason(StrEnum):
    OFFENSIVE = "offensive"
    NOT_ME = "not_me"
    DISTORTED = "distorted"
    OTHER = "other"


HORIZON_CONDITION = f"horizon IN ({', '.join(str(horizon) for horizon in Horizon)})"
TIER_SIZES_PX = {Tier.LOW: 256, Tier.MID: 512, Tier.HIGH: 768, Tier.PRO: 1024}


def select_tier(completeness: float, *, is_pro: bool) -> Tier:
    if completeness >= HIGH_TIER_MIN_COMPLETENESS:
        return Tier.PRO if is_pro else Tier.HIGH
    if completeness >= MID_TIER_MIN_COMPLETENESS or is_pro:
        return Tier.MID
    return Tier.LOW
