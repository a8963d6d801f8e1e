"""Bodies that never end, sent to gunicorn: a response proves that it stopped reading."""

import json
from contextlib import closing, contextmanager
from dataclasses import dataclass
from http.client import HTTPConnection

import httpx
import pytest

from dev.harness.polling import TIMEOUT_SECONDS, wait_until
from dev.harness.production_stack import run_local_services
from morrow.app import MAX_BODY_BYTES
from morrow.photos.normalization import MAX_UPLOAD_BYTES
from morrow.photos.routes import MULTIPART_OVERHEAD_BYTES
from tests.factories import create_auth_headers, insert_user
from tests.faults.backing_services import count_connections

MULTIPART_START = b'--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n'
# gunicorn reads ahead of the application.
READ_AHEAD_BYTES = 16 * 1024


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    content_type: str
    body_start: bytes
    max_bytes: int
    error_code: str


JSON_ROUTE = Route(
    "PATCH", "/me", "application/json", b"{}", MAX_BODY_BYTES, "request_entity_too_large"
)
UPLOAD_ROUTE = Route(
    "PUT",
    "/photo",
    "multipart/form-data; boundary=b",
    MULTIPART_START,
    MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES,
    "photo_too_large",
)

pytestmark = [
    pytest.mark.usefixtures("app"),
    pytest.mark.parametrize("route", [JSON_ROUTE, UPLOAD_ROUTE], ids=["json", "upload"]),
]


@pytest.fixture(scope="module")
def origin(stack_environment):
    with run_local_services(stack_environment) as stack:
        yield stack.start_api().origin


@contextmanager
def start_request(origin, route, headers, body_start):
    headers = {"Content-Type": route.content_type, **create_auth_headers(insert_user()), **headers}
    host = origin.removeprefix("http://")
    with closing(HTTPConnection(host, timeout=TIMEOUT_SECONDS)) as connection:
        connection.request(route.method, route.path, body_start, headers)
        yield connection


def read_error(connection):
    """With `Connection: close`, gunicorn does not drain the rest of the body."""
    response = connection.getresponse()
    return response.status, json.load(response)["code"], response.headers["Connection"]


def test_declared_length_over_the_limit_is_rejected_unread(origin, route):
    with start_request(origin, route, {"Content-Length": 10**9}, b"") as connection:
        assert read_error(connection) == (413, route.error_code, "close")


def test_chunked_body_is_rejected_at_the_limit(origin, route):
    chunk = route.body_start.ljust(route.max_bytes + READ_AHEAD_BYTES)
    body_start = b"%x\r\n%b\r\n" % (len(chunk), chunk)

    with start_request(origin, route, {"Transfer-Encoding": "chunked"}, body_start) as connection:
        assert read_error(connection) == (413, route.error_code, "close")


def test_stalled_body_holds_no_database_connection(origin, route):
    with start_request(origin, route, {"Content-Length": 1000}, route.body_start):
        # The process has started the stalled request by the time it answers this later one.
        headers = create_auth_headers(insert_user())
        httpx.get(f"{origin}/me", headers=headers, trust_env=False).raise_for_status()

        wait_until(lambda: count_connections("state != 'idle'") == 0)
