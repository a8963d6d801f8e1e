"""Production processes on the test database, with every external service on loopback."""

import sys

import pytest
from redis import Redis

from dev.harness.production_stack import run_local_services
from tests.faults.accounts import insert_due_account
from tests.faults.backing_services import APPLICATION_NAME


@pytest.fixture
def task_queue():
    """Replaces the recording queue with nothing, so that tasks reach the broker."""


@pytest.fixture(scope="session")
def stack_environment(stack_environment):
    return stack_environment | {"RENDER_BACKOFF_SECONDS": "0.01", "PGAPPNAME": APPLICATION_NAME}


@pytest.fixture
def stack(app, stack_environment, media_directory):
    with run_local_services(stack_environment | {"MEDIA_URL": str(media_directory)}) as stack:
        yield stack
        # pytest shows it if the test failed.
        sys.stderr.write(stack.log_path.read_text())


@pytest.fixture
def model(stack):
    return stack.model_server


@pytest.fixture
def redis(settings):
    with Redis.from_url(settings.redis_url) as client:
        yield client


@pytest.fixture
def account(app, stack):
    return insert_due_account(app, stack)
