"""Sockets on gunicorn's gevent worker, with this process as the Celery worker or a second API."""

from contextlib import ExitStack

import pytest
from redis import Redis
from websocket import create_connection

from dev.harness.polling import TIMEOUT_SECONDS, wait_until
from dev.harness.production_stack import run_local_services
from dev.harness.sockets import (
    CONNECT,
    CONNECT_ERROR,
    DISCONNECT,
    build_socket_url,
    receive_event,
    send_auth,
)
from morrow.auth.tokens import authenticate_token
from morrow.realtime import disconnect_auth_session, disconnect_user, emit_to_user
from tests.factories import create_auth_headers, insert_user


@pytest.fixture(scope="module")
def socket_url(stack_environment):
    with run_local_services(stack_environment) as stack:
        yield build_socket_url(stack.start_api().origin)


@pytest.fixture
def open_socket(app, socket_url):
    """A function that connects with `auth` and returns the socket and the server's answer."""
    with ExitStack() as stack:

        def connect_socket(auth, **options):
            connection = create_connection(socket_url, timeout=TIMEOUT_SECONDS, **options)
            stack.callback(connection.close)
            return connection, send_auth(connection, auth)

        yield connect_socket


@pytest.fixture
def connect_token(open_socket, settings):
    def connect_and_wait(token):
        connection, _ = open_socket({"token": token})
        # The server subscribes in the background when its first socket connects.
        redis = Redis.from_url(settings.redis_url)
        wait_until(lambda: redis.pubsub_numsub(settings.socket_channel)[0][1] > 0)
        return connection

    return connect_and_wait


def create_token(user):
    return create_auth_headers(user)["Authorization"].removeprefix("Bearer ")


@pytest.mark.parametrize(
    "options", [{}, {"suppress_origin": True}, {"origin": "http://localhost:8081"}]
)
def test_token_connects_from_any_origin(open_socket, options):
    _, answer = open_socket({"token": create_token(insert_user())}, **options)

    assert answer.startswith(CONNECT)


@pytest.mark.parametrize("auth", [{}, {"token": 7}, {"token": "not-a-token"}])
def test_invalid_token_is_refused(open_socket, auth):
    _, answer = open_socket(auth)

    assert answer == CONNECT_ERROR + '{"message":"invalid_token"}'


def test_event_reaches_only_its_user(connect_token):
    user, other_user = insert_user(), insert_user()
    connection = connect_token(create_token(user))

    emit_to_user(other_user.id, "week:ready", {"weekId": "other"})
    emit_to_user(user.id, "week:ready", {"weekId": "own"})

    assert receive_event(connection) == ["week:ready", {"weekId": "own"}]


def test_disconnect_user_closes_every_socket(connect_token):
    user = insert_user()
    connections = [connect_token(create_token(user)) for _ in range(2)]

    disconnect_user(user.id)

    assert [connection.recv() for connection in connections] == [DISCONNECT, DISCONNECT]


def test_disconnect_auth_session_keeps_other_devices(connect_token):
    user = insert_user()
    token = create_token(user)
    signed_out_connection = connect_token(token)
    other_connection = connect_token(create_token(user))

    disconnect_auth_session(authenticate_token(token).id)
    emit_to_user(user.id, "week:ready", {})

    assert signed_out_connection.recv() == DISCONNECT
    assert receive_event(other_connection) == ["week:ready", {}]


def test_closed_socket_leaves_the_registry(connect_token, settings):
    user = insert_user()
    connect_token(create_token(user))
    redis = Redis.from_url(settings.redis_url)
    assert redis.keys("*:sockets:*")

    disconnect_user(user.id)

    wait_until(lambda: not redis.keys("*:sockets:*"))
