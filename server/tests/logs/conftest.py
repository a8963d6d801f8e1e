import pytest
import time_machine

from tests.factories import create_auth_headers, insert_user
from tests.logs.helpers import WEDNESDAY_NOON


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(WEDNESDAY_NOON, tick=False) as traveller:
        yield traveller


@pytest.fixture
def user(app, clock):
    return insert_user()


@pytest.fixture
def device(app, user):
    """A client that is signed in as `user`."""
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = create_auth_headers(user)["Authorization"]
    return client
