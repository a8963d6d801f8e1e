"""The HTTP behaviour that APNs and FCM have in common."""

from datetime import timedelta
from http import HTTPStatus

import httpx

from morrow.push.sender import PermanentPushError, RetryablePushError

REQUEST_TIMEOUT_SECONDS = 10
# A phone that is offline for longer sees the reveal when the app opens.
PUSH_LIFETIME = timedelta(days=1)


def post_json(
    client: httpx.Client, url: str, headers: dict[str, str], payload: dict[str, object]
) -> httpx.Response:
    try:
        return client.post(url, headers=headers, json=payload, timeout=REQUEST_TIMEOUT_SECONDS)
    except httpx.RequestError as error:
        raise RetryablePushError(f"Request failed with {type(error).__name__}") from error


def build_rejection_error(service_name: str, response: httpx.Response, reason: str) -> Exception:
    message = f"{service_name} answered status={response.status_code} reason={reason!r}"
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS or response.is_server_error:
        return RetryablePushError(message)
    return PermanentPushError(message)
