from pydantic import Field

from morrow.api.schemas import ApiSchema
from morrow.logs.schemas import HabitLogInput
from morrow.portraits.rules import Horizon
from morrow.weeks.figures import HABIT_DAYS_PER_WEEK


class RenderRequest(ApiSchema):
    horizon: Horizon


class RevisionRequest(ApiSchema):
    logs: list[HabitLogInput] = Field(
        max_length=HABIT_DAYS_PER_WEEK, description="Entries for the week's empty habit-days."
    )
