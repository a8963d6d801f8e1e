"""What the clients of both stores' HTTP APIs share."""

from http import HTTPStatus
from typing import TypeVar

import httpx
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from morrow.billing.verifier import StoreUnavailableError

REQUEST_TIMEOUT_SECONDS = 5


class StorePayload(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, hide_input_in_errors=True)


Payload = TypeVar("Payload", bound=StorePayload)


def send_store_request(method: str, url: httpx.URL | str, bearer_token: str) -> httpx.Response:
    try:
        return httpx.request(
            method,
            url,
            headers={"Authorization": f"Bearer {bearer_token}"},
            json={} if method == "POST" else None,
            timeout=REQUEST_TIMEOUT_SECONDS,
        )
    except httpx.HTTPError as error:
        raise StoreUnavailableError(f"Store request failed: {type(error).__name__}.") from error


def require_success(response: httpx.Response) -> None:
    # The message leaves out the path, which may hold a purchase token.
    if response.status_code not in {HTTPStatus.OK, HTTPStatus.NO_CONTENT}:
        raise StoreUnavailableError(f"{response.url.host} answered {response.status_code}.")


def parse_store_response(response: httpx.Response, payload_class: type[Payload]) -> Payload:
    require_success(response)
    try:
        return payload_class.model_validate_json(response.content)
    except ValidationError as error:
        raise StoreUnavailableError(f"Unexpected store response: {error}") from error
