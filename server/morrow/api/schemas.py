"""The base class and field types of every request and response schema."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MIN_YEAR = 2020
MAX_YEAR = 2200

BoundedDate = Annotated[date, Field(ge=date(MIN_YEAR, 1, 1), lt=date(MAX_YEAR, 1, 1))]
BoundedDatetime = Annotated[
    AwareDatetime,
    Field(ge=datetime(MIN_YEAR, 1, 1, tzinfo=UTC), lt=datetime(MAX_YEAR, 1, 1, tzinfo=UTC)),
]
# PostgreSQL's text type cannot hold NUL.
StorableText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]


class ApiSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class ErrorBody(ApiSchema):
    code: str
    message: str
    fields: dict[str, str] | None = None
