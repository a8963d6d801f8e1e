from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from morrow.api.schemas import ApiSchema
from morrow.portraits.rules import Horizon, ImageSize, ReportReason, Tier, Variant


class Portrait(ApiSchema):
    id: UUID
    week_id: UUID
    horizon: Horizon
    variant: Variant
    tier: Tier
    completeness: float = Field(description="The completeness that it was rendered with.")
    revision: int
    created_at: datetime


class HorizonStatus(StrEnum):
    """`missing`: the user may ask for portraits that do not exist.

    While a horizon is `rendering` or `delayed`, its previous portraits are still listed.
    """

    LOCKED = "locked"
    MISSING = "missing"
    RENDERING = "rendering"
    DELAYED = "delayed"
    READY = "ready"


class HorizonState(ApiSchema):
    horizon: Horizon
    status: HorizonStatus


class RevisionStatus(StrEnum):
    """`unavailable`: the week is not the latest revealed week, or the user is not Pro."""

    UNAVAILABLE = "unavailable"
    AVAILABLE = "available"
    RENDERING = "rendering"
    FAILED = "failed"
    EXHAUSTED = "exhausted"


class WeekPortraits(ApiSchema):
    items: list[Portrait] = Field(description="Only the portraits that the user may see.")
    horizons: list[HorizonState]
    is_deleted: bool = Field(description="The user deleted this week's portraits.")
    logged_days: list[bool] = Field(description="Monday first; true where any habit is logged.")
    revision_status: RevisionStatus
    remaining_revision_count: int


class ImageQuery(ApiSchema):
    size: ImageSize = ImageSize.FULL


class PortraitReportInput(ApiSchema):
    reason: ReportReason
