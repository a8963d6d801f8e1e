import datetime as dt
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from morrow.api.schemas import ApiSchema, BoundedDate, BoundedDatetime
from morrow.logs.habits import MAX_ENTRY_VALUES, HabitType

MAX_RANGE_DAYS = 366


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
    include_deleted: bool = Field(default=False, description="Also list tombstones.")

    @field_validator("to_date")
    @classmethod
    def validate_range(cls, to_date: dt.date, info: ValidationInfo) -> dt.date:
        from_date = info.data.get("from_date")
        if from_date is not None and not 0 <= (to_date - from_date).days < MAX_RANGE_DAYS:
            raise ValueError(f"the range from..to must span 1 to {MAX_RANGE_DAYS} days")
        return to_date
