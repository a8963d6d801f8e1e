"""Runs the commands in docs/deployment.md, and uses the result only as the app does."""

import re
import shlex
import sys
from contextlib import ExitStack, closing, contextmanager
from string import Template
from uuid import uuid4

import httpx
import psycopg
import pytest
from websocket import create_connection

from dev.harness.loopback import build_origin, get_port, open_listener
from dev.harness.polling import TIMEOUT_SECONDS, wait_until
from dev.harness.production_stack import create_throwaway_database, run_local_services
from dev.harness.sockets import CONNECT, build_socket_url, receive_event, send_auth
from dev.settings import SERVER_DIRECTORY
from tests.faults.backing_services import write_overdue_schedule
from tests.photos.images import encode_image, load_portrait

DOCUMENT = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()
COMMANDS = dict(re.findall(r"^\| (\w+) +\|.+`poetry run (.+)`", DOCUMENT, re.MULTILINE))
EMAIL = "ada@example.com"


@pytest.fixture
def stack(app, settings):
    """On an empty database, which the migration command fills."""
    name = f"morrow_test_{uuid4().hex[:8]}"
    with create_throwaway_database(name) as database_url:
        environment = {"DATABASE_URL": database_url, "REDIS_URL": settings.redis_url}
        with run_local_services(environment | {"SOCKET_CHANNEL": name}) as stack:
            yield stack
            sys.stderr.write(stack.log_path.read_text())


def start_command(stack, process_name, pass_fds=(), **variables):
    command = Template(COMMANDS[process_name]).substitute(variables)
    return stack.start_python(["-m", *shlex.split(command)], pass_fds)


def start_api(stack):
    with open_listener() as listener:
        start_command(stack, "API", [listener.fileno()], API_ADDRESS=f"fd://{listener.fileno()}")
        return build_origin(get_port(listener))


def sign_in(stack, client):
    client.post("/auth/code", json={"email": EMAIL}).raise_for_status()
    code = stack.smtp_server.messages[0]["Subject"].split()[0]
    response = client.post("/auth/verify", json={"email": EMAIL, "code": code, "timezone": "UTC"})
    return response.raise_for_status().json()["token"]


def complete_onboarding(client):
    client.put("/consent", json={"aiPortraitGranted": True}).raise_for_status()
    client.put("/photo", files={"photo": encode_image(load_portrait())}).raise_for_status()


@contextmanager
def open_socket(origin, token):
    url = build_socket_url(origin)
    with closing(create_connection(url, timeout=TIMEOUT_SECONDS)) as connection:
        assert send_auth(connection, {"token": token}).startswith(CONNECT)
        yield connection


def receive_ready_payload(connection):
    while True:
        name, payload = receive_event(connection)
        if name != "week:updated":
            assert name == "week:ready"
            return payload


def make_week_due(stack):
    with psycopg.connect(stack.environment["DATABASE_URL"]) as connection:
        connection.execute("UPDATE weeks SET ends_at = now()")


def test_documented_commands_deliver_a_reveal_to_a_socket_on_each_api(stack, redis):
    assert start_command(stack, "Migration").wait(TIMEOUT_SECONDS) == 0
    origins = [start_api(stack), start_api(stack)]
    for worker_name in ("first", "second"):
        start_command(stack, "Worker", WORKER_NAME=worker_name)
    wait_until(lambda: stack.log_path.read_text().count(" ready.") == 2)

    with ExitStack() as cleanup:
        client = httpx.Client(base_url=origins[0], timeout=TIMEOUT_SECONDS, trust_env=False)
        token = sign_in(stack, cleanup.enter_context(client))
        client.headers["Authorization"] = f"Bearer {token}"
        complete_onboarding(client)
        sockets = [cleanup.enter_context(open_socket(origin, token)) for origin in origins]
        wait_until(lambda: redis.pubsub_numsub(stack.environment["SOCKET_CHANNEL"])[0][1] == 2)

        make_week_due(stack)
        schedule_path = write_overdue_schedule(stack.directory / "beat")
        start_command(stack, "Scheduler", SCHEDULE_PATH=schedule_path)
        payloads = [receive_ready_payload(socket) for socket in sockets]

        [week] = client.get("/weeks").json()["items"]
        image_response = client.get(f"{origins[1]}/portraits/{week['predictionId']}/image")

    assert payloads == [{"weekId": week["id"]}] * 2
    assert image_response.headers["Content-Type"] == "image/jpeg"
