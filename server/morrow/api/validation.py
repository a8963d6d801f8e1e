"""Strict request validation: APIFlask's own adapter accepts `true` and `"7"` as numbers."""

from apiflask.schema_adapters import registry
from apiflask.schema_adapters.pydantic import PydanticAdapter
from flask import Request
from pydantic import BaseModel, ValidationError

from morrow.api.errors import InvalidFieldsError


def describe_invalid_fields(error: ValidationError) -> dict[str, str]:
    return {
        ".".join(str(part) for part in detail["loc"]) or "body": detail["msg"]
        for detail in error.errors()
    }


class StrictPydanticAdapter(PydanticAdapter):
    def validate_input(self, request: Request, location: str, **kwargs: object) -> BaseModel:
        try:
            if location == "json":
                return self.model_class.model_validate_json(request.get_data(), strict=True)
            values = request.files if location == "files" else request.args
            return self.model_class.model_validate(values.to_dict())
        except ValidationError as error:
            raise InvalidFieldsError(describe_invalid_fields(error)) from error


def register_strict_adapter() -> None:
    registry.register("pydantic", StrictPydanticAdapter)
