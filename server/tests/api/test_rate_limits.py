from datetime import UTC, datetime, timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest
from redis import Redis, RedisError

from morrow.api.rate_limits import RequestCounter, get_client_key, limiter

PROXY_ADDRESS = "192.0.2.1"
CLIENT_ADDRESS = "198.51.100.7"


@pytest.fixture
def one_request_per_minute(app, monkeypatch, time_machine):
    monkeypatch.setitem(app.extensions, "request_counter", RequestCounter("1/minute"))
    time_machine.move_to(datetime(2027, 1, 11, 8, 0, 15, tzinfo=UTC), tick=False)


def request_code(client, email=None, address=CLIENT_ADDRESS, forwarded_for=None):
    return client.post(
        "/auth/code",
        json={"email": email or f"{uuid4().hex}@example.com"},
        headers={"X-Forwarded-For": forwarded_for} if forwarded_for else {},
        environ_base={"REMOTE_ADDR": address},
    )


@pytest.mark.parametrize(
    ("proxy_count", "forwarded_for", "expected_key"),
    [
        (0, CLIENT_ADDRESS, PROXY_ADDRESS),
        (1, CLIENT_ADDRESS, CLIENT_ADDRESS),
        (1, f"203.0.113.9, {CLIENT_ADDRESS}", CLIENT_ADDRESS),
        (1, f'"unclosed quote, {CLIENT_ADDRESS}', CLIENT_ADDRESS),
        (2, f"203.0.113.9, {CLIENT_ADDRESS}, 192.0.2.2", CLIENT_ADDRESS),
        (2, CLIENT_ADDRESS, PROXY_ADDRESS),
        (1, "", PROXY_ADDRESS),
        (1, "2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
        (1, f"::ffff:{CLIENT_ADDRESS}", CLIENT_ADDRESS),
        (1, f"{CLIENT_ADDRESS}:50123", CLIENT_ADDRESS),
        (1, "[2001:db8:1:2::6]:50123", "2001:db8:1:2::/64"),
    ],
)
def test_client_key_uses_only_trusted_entries(
    app, settings, monkeypatch, proxy_count, forwarded_for, expected_key
):
    monkeypatch.setattr(settings, "trusted_proxy_count", proxy_count)

    with app.test_request_context(
        headers={"X-Forwarded-For": forwarded_for}, environ_base={"REMOTE_ADDR": PROXY_ADDRESS}
    ):
        assert get_client_key() == expected_key


def test_email_limit_spans_addresses_and_spellings(client):
    for index in range(5):
        request_code(client, "ada@example.com", address=f"198.51.100.{index}")

    response = request_code(client, " ADA@example.com")

    assert (response.status_code, response.json["code"]) == (429, "too_many_requests")
    assert 0 < int(response.headers["Retry-After"]) <= 3601


def test_email_limit_does_not_affect_other_emails(client):
    for _ in range(6):
        request_code(client, "ada@example.com")

    assert request_code(client).status_code == 204


def test_address_limit_spans_emails(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "sign_in_address_rate_limit", "1/hour")
    request_code(client)

    response = request_code(client)

    assert (response.status_code, response.json["code"]) == (429, "too_many_requests")
    assert 0 < int(response.headers["Retry-After"]) <= 3601


@pytest.mark.parametrize("proxy_count", [0, 1])
def test_forged_header_does_not_evade_the_address_limit(client, settings, monkeypatch, proxy_count):
    monkeypatch.setattr(settings, "sign_in_address_rate_limit", "1/hour")
    monkeypatch.setattr(settings, "trusted_proxy_count", proxy_count)
    request_code(client, forwarded_for=f"203.0.113.1, {CLIENT_ADDRESS}")

    response = request_code(client, forwarded_for=f"203.0.113.2, {CLIENT_ADDRESS}")

    assert response.status_code == 429


def test_clients_behind_a_proxy_have_separate_limits(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "sign_in_address_rate_limit", "1/hour")
    monkeypatch.setattr(settings, "trusted_proxy_count", 1)
    request_code(client, address=PROXY_ADDRESS, forwarded_for="203.0.113.1")

    response = request_code(client, address=PROXY_ADDRESS, forwarded_for="203.0.113.2")

    assert response.status_code == 204


def test_redis_keys_contain_no_email(client, settings):
    request_code(client, "ada@example.com")

    keys = Redis.from_url(settings.redis_url).keys("*sign_in_email*")

    assert [b"example.com" in key for key in keys] == [False]


def test_email_limit_holds_while_redis_is_unreachable(client, monkeypatch):
    # Restores the limiter's own record of the outage after the test.
    monkeypatch.setattr(limiter, "_storage_dead", False)
    monkeypatch.setattr(Redis, "execute_command", Mock(side_effect=RedisError))

    statuses = [request_code(client, "outage@example.com").status_code for _ in range(6)]

    assert statuses == [204, 204, 204, 204, 204, 429]


def test_request_limit_names_the_end_of_its_window(client, one_request_per_minute):
    client.get("/health")

    response = client.get("/me")

    assert (response.status_code, response.headers["Retry-After"]) == (429, "45")


def test_request_limit_resets_in_the_next_window(client, one_request_per_minute, time_machine):
    client.get("/health")

    time_machine.shift(timedelta(seconds=45))

    assert client.get("/health").status_code == 204


def test_request_limit_is_per_client(client, one_request_per_minute):
    client.get("/health")

    assert client.get("/health", environ_base={"REMOTE_ADDR": CLIENT_ADDRESS}).status_code == 204


def test_request_limit_sends_no_redis_command(client, monkeypatch):
    execute_command = Mock()
    monkeypatch.setattr(Redis, "execute_command", execute_command)

    client.get("/health")

    execute_command.assert_not_called()
