from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from morrow.api.schemas import ApiSchema, BoundedDate
from morrow.logs.habits import HabitType
from morrow.weeks.figures import Drift
from morrow.weeks.models import SkipReason, WeekStatus

DEFAULT_PAGE_SIZE = 12
MAX_PAGE_SIZE = 52


class OpenWeek(ApiSchema):
    id: UUID
    start_date: date
    ends_at: datetime


class Week(ApiSchema):
    id: UUID
    start_date: date
    ends_at: datetime
    status: WeekStatus
    is_delayed: bool = Field(description="The status is `failed` and no automatic retry remains.")
    skip_reason: SkipReason | None
    logged_count: int = Field(description="Logged habit-days, 0 to 21.")
    completeness: float
    score: float
    drift: Drift | None
    revision: int
    is_free_reveal: bool
    prediction_id: UUID | None = Field(description="The 1Y Prediction portrait, if it exists.")


class WeekPage(ApiSchema):
    items: list[Week]
    next_cursor: date | None


class WeekPageQuery(ApiSchema):
    cursor: BoundedDate | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class HabitBreakdown(ApiSchema):
    type: HabitType
    daily_totals: list[float | None] = Field(description="Monday first; null where not logged.")
    actual: float | None = Field(description="The daily average; null if never logged.")
    previous_actual: float | None = Field(description="`actual` of the week that drift uses.")
    target: float
    ratio: float


class DeepDive(ApiSchema):
    week_id: UUID
    start_date: date
    drift: Drift | None
    top_habit: HabitType | None = Field(description="Null for a week without data.")
    habits: list[HabitBreakdown]
