"""Adjustments that make APIFlask's OpenAPI document a good input for client generators."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic.alias_generators import to_camel

from morrow.api.schemas import ErrorBody

NESTED_SCHEMA_PREFIX = re.compile(r"(?<=#/components/schemas/)\w+\.")
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/HTTPError"}}},
}


def merge_nested_schemas(spec: dict[str, Any]) -> dict[str, Any]:
    """Rename each `Parent.Child` schema to `Child`, so that a type is generated once."""
    merged: dict[str, Any] = json.loads(NESTED_SCHEMA_PREFIX.sub("", json.dumps(spec)))
    schemas = merged["components"]["schemas"]
    merged["components"]["schemas"] = {
        name.rpartition(".")[2]: schema for name, schema in schemas.items()
    }
    return merged


def complete_operation(operation: dict[str, Any]) -> None:
    # APIFlask generates `<method>_<blueprint>_<function>`; blueprint names have no underscore.
    operation["operationId"] = to_camel(operation["operationId"].split("_", 2)[2])
    operation["responses"] = {
        status: response for status, response in operation["responses"].items() if status < "400"
    } | {"default": ERROR_RESPONSE}
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True


def process_spec(spec: dict[str, Any] | str) -> dict[str, Any]:
    if isinstance(spec, str):
        raise TypeError("spec must be a dict; SPEC_FORMAT must be 'json'")
    merged = merge_nested_schemas(spec)
    for path_item in merged["paths"].values():
        for operation in path_item.values():
            complete_operation(operation)
    return merged


def configure_openapi(app: APIFlask) -> None:
    app.config["AUTO_OPERATION_ID"] = True
    app.config["AUTO_SERVERS"] = False
    app.config["AUTO_VALIDATION_ERROR_RESPONSE"] = False
    app.config["HTTP_ERROR_SCHEMA"] = ErrorBody.model_json_schema()
    app.spec_processor(process_spec)
