"""The production entry point, in processes of its own."""

import os
import re
import subprocess
import sys
from contextlib import contextmanager
from threading import Timer

import httpx
import pytest
from celery import Celery
from gunicorn.arbiter import Arbiter

from dev.harness.loopback import build_origin, get_port, open_listener
from dev.harness.polling import TIMEOUT_SECONDS
from dev.harness.production_environment import build_service_environment
from dev.settings import SERVER_DIRECTORY

OPTIONAL_SETTING_NAMES = {
    "APNS_SANDBOX_URL",
    "APNS_URL",
    "APP_STORE_API_URL",
    "APP_STORE_SANDBOX_API_URL",
    "FCM_URL",
    "PLAY_STORE_API_URL",
    "SMTP_PORT",
    "SMTP_SECURITY",
    "SOCKET_CHANNEL",
}
EMAIL = "ada@example.com"


@pytest.fixture
def environment(app, stack_environment, tmp_path, httpserver):
    origin = build_origin(httpserver.port)
    service_environment = build_service_environment(
        tmp_path, model_url=origin, platform_url=origin, smtp_port=0
    )
    return service_environment | stack_environment


@contextmanager
def start_python(arguments, environment, **options):
    # libpq reads its connection defaults from PG* variables.
    inherited = {name: value for name, value in os.environ.items() if name.startswith("PG")}
    with subprocess.Popen(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=inherited | environment,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
        **options,
    ) as process:
        # Ends the output of a process that hangs, so that its test fails.
        watchdog = Timer(TIMEOUT_SECONDS, process.terminate)
        watchdog.start()
        try:
            yield process
        finally:
            watchdog.cancel()
            process.terminate()


@contextmanager
def start_gunicorn(environment):
    """Yield the process and its origin. Requests wait in the backlog until a worker has booted."""
    with open_listener() as listener:
        arguments = ["-m", "gunicorn", "--no-control-socket", "--bind", f"fd://{listener.fileno()}"]
        with start_python(arguments, environment, pass_fds=[listener.fileno()]) as process:
            yield process, build_origin(get_port(listener))


def test_start_is_refused_with_the_name_of_every_missing_setting(environment):
    with start_gunicorn({}) as (process, _):
        output, _ = process.communicate()

    assert process.returncode == Arbiter.WORKER_BOOT_ERROR
    reported_names = set(re.findall(r" (\w+): Field required", output))
    assert reported_names == set(environment) - OPTIONAL_SETTING_NAMES


def test_invalid_setting_is_named_without_its_value(environment):
    environment["SECRET_KEY"] = "short-secret"

    with start_python(["-c", "import morrow.production"], environment) as process:
        output = process.stdout.read()

    assert "SECRET_KEY: " in output
    assert "short-secret" not in output


def test_production_has_no_dev_route(environment):
    arguments = ["-m", "flask", "--app", "morrow.production", "routes"]

    with start_python(arguments, environment) as process:
        paths = [line.split()[-1] for line in process.stdout.read().splitlines()]

    assert "/me" in paths
    assert [path for path in paths if path.split("/")[1:2] == ["dev"]] == []


def test_gunicorn_logs_no_request_data(environment):
    with open_listener() as silent_smtp_listener:
        environment["SMTP_PORT"] = str(get_port(silent_smtp_listener))
        environment["SMTP_TIMEOUT_SECONDS"] = "0.05"
        with start_gunicorn(environment) as (process, origin):
            response = httpx.post(
                f"{origin}/auth/code?marker=query",
                json={"email": EMAIL},
                timeout=TIMEOUT_SECONDS,
            )
            process.terminate()
            output = process.stdout.read()

    assert response.json()["code"] == "mail_unavailable"
    assert "morrow.auth.codes: Mail delivery failed" in output
    assert [text for text in (EMAIL, "marker=query") if text in output] == []


def test_celery_log_is_redacted(environment, settings):
    # Celery logs the whole message of a task that it does not know.
    with Celery(broker=settings.redis_url, set_as_current=False) as publisher:
        publisher.send_task("unknown_task", args=[EMAIL])
    arguments = ["-m", "celery", "--app", "morrow.production:celery_app", "worker", "--pool=solo"]

    with start_python([*arguments, "--without-mingle"], environment) as process:
        lines = []
        for line in process.stdout:
            lines.append(line)
            if line.startswith("KeyError: 'unknown_task'"):
                break

    output = "".join(lines)
    assert "[redacted]" in output
    assert EMAIL not in output
