from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from uuid import uuid4

import jwt
import pytest
from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import RequestReceived, StreamEnded

from dev.harness.credentials import APPLE_KEY, write_apple_key
from dev.harness.loopback import LOOPBACK_ADDRESS, get_port, open_listener
from morrow.push.apns_sender import ApnsSender, ApnsSettings
from morrow.push.models import Device
from morrow.push.sender import (
    PermanentPushError,
    PushMessage,
    RetryablePushError,
    UnregisteredTokenError,
)
from tests.tls import create_tls_context, create_trusted_authority

DEVICE = Device(token="abc123", is_sandbox=False)
DEVICE_PATH = "/3/device/abc123"
MESSAGE = PushMessage(week_id=uuid4(), title="Title", body="Body")


@pytest.fixture
def create_sender(app, settings, tmp_path, httpserver):
    def create_local_sender(url=None):
        apns_settings = ApnsSettings(
            apns_key_path=write_apple_key(tmp_path),
            apns_key_id="KEY_ID",
            apns_team_id="TEAM_ID",
            apns_url=url or httpserver.url_for("/").rstrip("/"),
            apns_sandbox_url=httpserver.url_for("/sandbox"),
        )
        return ApnsSender(apns_settings, settings.redis_url)

    return create_local_sender


def expect_success(httpserver, path=DEVICE_PATH):
    httpserver.expect_ordered_request(path, method="POST").respond_with_data("")


def expect_failure(httpserver, status, reason):
    httpserver.expect_ordered_request(DEVICE_PATH).respond_with_json({"reason": reason}, status)


def list_provider_tokens(httpserver):
    return [request.authorization.token for request, _ in httpserver.log]


def serve_http2_request(listener, context, stack):
    """Answer one HTTP/2 request with 200, and return its headers. `stack` closes the socket."""
    listener.settimeout(10)
    stream = stack.enter_context(context.wrap_socket(listener.accept()[0], server_side=True))
    connection = H2Connection(H2Configuration(client_side=False, header_encoding="ascii"))
    connection.initiate_connection()
    events = []
    while data := stream.recv(65536):
        events += connection.receive_data(data)
        if any(isinstance(event, StreamEnded) for event in events):
            break
    [request] = [event for event in events if isinstance(event, RequestReceived)]
    connection.send_headers(request.stream_id, [(":status", "200")], end_stream=True)
    stream.sendall(connection.data_to_send())
    return dict(request.headers)


def test_payload_has_the_shape_that_the_app_reads(create_sender, httpserver):
    expect_success(httpserver)

    create_sender().send_push(DEVICE, MESSAGE)

    assert httpserver.log[0][0].json == {
        "aps": {"alert": {"title": "Title", "body": "Body"}, "sound": "default"},
        "body": {"weekId": str(MESSAGE.week_id)},
    }


def test_request_uses_http2_with_the_required_headers(create_sender, tmp_path, monkeypatch):
    context = create_tls_context(create_trusted_authority(tmp_path, monkeypatch))
    context.set_alpn_protocols(["h2"])

    with open_listener() as listener, ExitStack() as stack, ThreadPoolExecutor() as executor:
        future = executor.submit(serve_http2_request, listener, context, stack)
        create_sender(f"https://{LOOPBACK_ADDRESS}:{get_port(listener)}").send_push(DEVICE, MESSAGE)

    expected_headers = {
        ":path": DEVICE_PATH,
        "apns-topic": "app.morrow.mobile",
        "apns-push-type": "alert",
        "apns-collapse-id": f"week-{MESSAGE.week_id}",
    }
    assert expected_headers.items() <= future.result().items()


def test_provider_token_is_signed_for_the_team(create_sender, httpserver):
    expect_success(httpserver)

    create_sender().send_push(DEVICE, MESSAGE)

    [token] = list_provider_tokens(httpserver)
    assert jwt.get_unverified_header(token)["kid"] == "KEY_ID"
    assert jwt.decode(token, jwt.Key.load(APPLE_KEY.public_key(), "ES256"))["iss"] == "TEAM_ID"


def test_workers_share_one_provider_token(create_sender, httpserver):
    httpserver.expect_request(DEVICE_PATH).respond_with_data("")

    create_sender().send_push(DEVICE, MESSAGE)
    create_sender().send_push(DEVICE, MESSAGE)

    first_token, second_token = list_provider_tokens(httpserver)
    assert first_token == second_token


def test_sandbox_device_uses_the_sandbox_host(create_sender, httpserver):
    expect_success(httpserver, f"/sandbox{DEVICE_PATH}")

    create_sender().send_push(Device(token=DEVICE.token, is_sandbox=True), MESSAGE)

    assert httpserver.log[0][0].path == f"/sandbox{DEVICE_PATH}"


def test_expired_provider_token_is_renewed(create_sender, httpserver):
    expect_failure(httpserver, 403, "ExpiredProviderToken")
    expect_success(httpserver)

    create_sender().send_push(DEVICE, MESSAGE)

    expired_token, renewed_token = list_provider_tokens(httpserver)
    assert renewed_token != expired_token


@pytest.mark.parametrize(
    ("status", "reason", "expected_error"),
    [
        (410, "Unregistered", UnregisteredTokenError),
        (410, "ExpiredToken", UnregisteredTokenError),
        (429, "TooManyRequests", RetryablePushError),
        (503, "ServiceUnavailable", RetryablePushError),
        (400, "BadDeviceToken", PermanentPushError),
        (403, "InvalidProviderToken", PermanentPushError),
    ],
)
def test_failure_is_classified(create_sender, httpserver, status, reason, expected_error):
    expect_failure(httpserver, status, reason)

    with pytest.raises(expected_error):
        create_sender().send_push(DEVICE, MESSAGE)


def test_gateway_error_without_json_is_retryable(create_sender, httpserver):
    httpserver.expect_request(DEVICE_PATH).respond_with_data("<html>", 502)

    with pytest.raises(RetryablePushError):
        create_sender().send_push(DEVICE, MESSAGE)


def test_timeout_is_retryable(create_sender, monkeypatch):
    monkeypatch.setattr("morrow.push.transport.REQUEST_TIMEOUT_SECONDS", 0.05)

    with open_listener() as listener, pytest.raises(RetryablePushError, match="Timeout"):
        create_sender(f"http://{LOOPBACK_ADDRESS}:{get_port(listener)}").send_push(DEVICE, MESSAGE)
