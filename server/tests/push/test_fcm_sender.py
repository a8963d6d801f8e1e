import json
from datetime import timedelta
from itertools import count
from uuid import uuid4

import jwt
import pytest
from werkzeug import Response

from dev.harness.credentials import GOOGLE_CLIENT_EMAIL, GOOGLE_KEY, write_service_account
from morrow.clock import get_now
from morrow.push.fcm_sender import FcmSender, FcmSettings
from morrow.push.models import Device
from morrow.push.sender import (
    PermanentPushError,
    PushMessage,
    RetryablePushError,
    UnregisteredTokenError,
)

DEVICE = Device(token="abc:123", is_sandbox=False)
MESSAGE = PushMessage(week_id=uuid4(), title="Title", body="Body")
SEND_PATH = "/v1/projects/example-project/messages:send"
TOKEN_PATH = "/token"


@pytest.fixture
def sender(tmp_path, httpserver):
    token_numbers = count(1)

    def issue_access_token(request):
        body = {"access_token": f"token-{next(token_numbers)}", "expires_in": 3600}
        return Response(json.dumps(body))

    httpserver.expect_request(TOKEN_PATH, method="POST").respond_with_handler(issue_access_token)
    httpserver.expect_request(SEND_PATH, method="POST").respond_with_json({"name": "message-1"})
    account_path = write_service_account(tmp_path, httpserver.url_for(TOKEN_PATH))
    origin = httpserver.url_for("/").rstrip("/")
    return FcmSender(FcmSettings(fcm_service_account_path=account_path, fcm_url=origin))


def expect_failure(httpserver, status, error_code=None):
    error = {"code": status, "message": "Failure"}
    if error_code is not None:
        error["details"] = [{"@type": "google.firebase.fcm.v1.FcmError", "errorCode": error_code}]
    httpserver.expect_oneshot_request(SEND_PATH).respond_with_json({"error": error}, status)


def list_requests(httpserver, path):
    return [request for request, _ in httpserver.log if request.path == path]


def list_access_tokens(httpserver):
    return [request.authorization.token for request in list_requests(httpserver, SEND_PATH)]


def test_payload_has_the_shape_that_the_app_reads(sender, httpserver):
    sender.send_push(DEVICE, MESSAGE)

    [request] = list_requests(httpserver, SEND_PATH)
    assert request.json["message"] == {
        "token": "abc:123",
        "android": {"priority": "high", "ttl": "86400s"},
        "data": {
            "title": "Title",
            "message": "Body",
            "channelId": "reveals",
            "tag": f"week-{MESSAGE.week_id}",
            "body": f'{{"weekId": "{MESSAGE.week_id}"}}',
        },
    }


def test_assertion_is_signed_for_the_messaging_scope(sender, httpserver):
    sender.send_push(DEVICE, MESSAGE)

    [request] = list_requests(httpserver, TOKEN_PATH)
    claims = jwt.decode(
        request.form["assertion"],
        jwt.Key.load(GOOGLE_KEY.public_key(), "RS256"),
        audience=httpserver.url_for(TOKEN_PATH),
        issuer=GOOGLE_CLIENT_EMAIL,
    )
    assert claims["scope"] == "https://www.googleapis.com/auth/firebase.messaging"


@pytest.mark.parametrize(("minute_count", "expected_token"), [(50, "token-1"), (56, "token-2")])
def test_access_token_is_cached_until_shortly_before_expiry(
    sender, httpserver, time_machine, minute_count, expected_token
):
    sender.send_push(DEVICE, MESSAGE)
    time_machine.move_to(get_now() + timedelta(minutes=minute_count))

    sender.send_push(DEVICE, MESSAGE)

    assert list_access_tokens(httpserver) == ["token-1", expected_token]


def test_expired_access_token_is_renewed(sender, httpserver):
    expect_failure(httpserver, 401)

    sender.send_push(DEVICE, MESSAGE)

    assert list_access_tokens(httpserver) == ["token-1", "token-2"]


@pytest.mark.parametrize(
    ("status", "error_code", "expected_error"),
    [
        (404, "UNREGISTERED", UnregisteredTokenError),
        (404, None, PermanentPushError),
        (429, "QUOTA_EXCEEDED", RetryablePushError),
        (503, "UNAVAILABLE", RetryablePushError),
        (400, "INVALID_ARGUMENT", PermanentPushError),
        (403, "SENDER_ID_MISMATCH", PermanentPushError),
    ],
)
def test_failure_is_classified(sender, httpserver, status, error_code, expected_error):
    expect_failure(httpserver, status, error_code)

    with pytest.raises(expected_error):
        sender.send_push(DEVICE, MESSAGE)


@pytest.mark.parametrize("status", [200, 503])
def test_token_endpoint_without_a_token_is_retryable(sender, httpserver, status):
    httpserver.expect_oneshot_request(TOKEN_PATH).respond_with_json({}, status)

    with pytest.raises(RetryablePushError):
        sender.send_push(DEVICE, MESSAGE)
