from dataclasses import dataclass
from datetime import timedelta
from typing import Protocol
from uuid import UUID

from PIL.Image import Image

from morrow.portraits.rules import Variant


class RetryableModelError(Exception):
    """The call failed in a way that a later attempt may not."""

    def __init__(self, message: str, retry_after: timedelta = timedelta()) -> None:
        super().__init__(message)
        self.retry_after = retry_after


class PermanentModelError(Exception):
    """The model rejected the request; repeating it cannot succeed."""


@dataclass(frozen=True)
class WeekSummary:
    week_id: UUID
    avg_sleep_h: float
    exercise_min_total: int
    avg_water_ml: int
    days_logged: int
    completeness: float
    # The variant's score: -1 for Worst, +1 for Best, the week's own for Prediction.
    score: float
    # Each habit's ratio to its target, -1..1, chosen per variant like `score`.
    sleep_ratio: float
    exercise_ratio: float
    water_ratio: float
    horizon_years: int
    variant: Variant


class ImageModel(Protocol):
    def render_portrait(self, photo_jpeg: bytes, summary: WeekSummary) -> Image:
        """Return a decoded RGB image, or raise one of this module's errors."""
