import datetime as dt
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from morrow.api.schemas import ApiSchema, BoundedDate, BoundedDatetime
from morrow.logs.habits import MAX_ENTRY_VALUES, HabitType


class HabitLogInput(ApiSchema):
    id: UUID
    date: BoundedDate
    type: HabitType
    value: float = Field(ge=0)
    updated_at: BoundedDatetime

    @field_validator("value")
    @classmethod
    def validate_maximum(cls, value: float, info: ValidationInfo) -> float:
        habit = info.data.get("type")
        if habit is not None and value > MAX_ENTRY_VALUES[habit]:
            raise ValueError(f"value must be at most {MAX_ENTRY_VALUES[habit]} for type {habit}")
        return value


class HabitLog(ApiSchema):
    id: UUID
    date: dt.date
    type: HabitType
    value: float
    created_at: dt.datetime
    updated_at: dt.datetime
    is_deleted: bool
    is_late: bool


class HabitLogList(ApiSchema):
    items: list[HabitLog]


class DateRangeQuery(ApiSchema):
    from_date: BoundedDate = Field(alias="from")
    to_date: BoundedDate = Field(alias="to")
