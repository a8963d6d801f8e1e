"""Every error response has the shape of `ErrorBody`."""

from http import HTTPStatus

from apiflask import HTTPError
from flask import Response, jsonify
from werkzeug.http import HTTP_STATUS_CODES

from morrow.api.schemas import ErrorBody


class ApiError(HTTPError):
    """An error with a machine-readable `code`; `fields` maps a field name to its problem."""

    def __init__(
        self, status_code: int, code: str, message: str, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(status_code, message)
        self.code = code
        self.fields = fields


class NotFoundError(ApiError):
    """The resource does not exist or belongs to another user."""

    def __init__(self, resource_name: str) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "not_found", f"{resource_name} not found.")


class InvalidFieldsError(ApiError):
    def __init__(self, fields: dict[str, str]) -> None:
        message = f"Invalid fields: {', '.join(fields)}."
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_fields", message, fields)


def build_error_response(error: HTTPError) -> Response:
    # Werkzeug's phrases, because `HTTPStatus` renames 413 and 422 in Python 3.13.
    phrase = HTTP_STATUS_CODES[error.status_code]
    body = ErrorBody(code=phrase.lower().replace(" ", "_"), message=error.message or phrase)
    if isinstance(error, ApiError):
        body.code = error.code
        body.fields = error.fields
    response = jsonify(body.model_dump(exclude_none=True))
    response.status_code = error.status_code
    response.headers.extend(error.headers)
    return response
