from pydantic import Field

from morrow.api.schemas import ApiSchema, StorableText


class CrashReportInput(ApiSchema):
    error_type: StorableText = Field(max_length=100)
    stack: StorableText = Field(max_length=8000)
    app_version: StorableText = Field(max_length=40)
