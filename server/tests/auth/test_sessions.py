from datetime import timedelta
from unittest.mock import Mock

import jwt
import pytest
from sqlalchemy import select

from morrow.auth.codes import generate_code, mail_code
from morrow.auth.models import AuthSession, SignInCode
from morrow.auth.tasks import purge_expired_credentials
from morrow.clock import get_now
from morrow.database import db
from tests.factories import create_auth_headers, insert_user


@pytest.fixture
def user(app):
    return insert_user()


def test_token_stops_working_at_sign_out(client, user):
    headers = create_auth_headers(user)

    client.delete("/auth/session", headers=headers)

    response = client.get("/me", headers=headers)
    assert (response.status_code, response.json["code"]) == (401, "invalid_token")


def test_sign_out_keeps_other_sessions(client, user):
    other_headers = create_auth_headers(user)

    client.delete("/auth/session", headers=create_auth_headers(user))

    assert client.get("/me", headers=other_headers).status_code == 200


def test_sign_out_closes_the_sockets_of_the_session(client, user, monkeypatch):
    disconnect = Mock()
    monkeypatch.setattr("morrow.auth.routes.disconnect_auth_session", disconnect)
    headers = create_auth_headers(user)
    auth_session_id = db.session.scalar(select(AuthSession.id))

    client.delete("/auth/session", headers=headers)

    disconnect.assert_called_once_with(auth_session_id)


@pytest.mark.parametrize(("age_days", "expected_status"), [(179, 200), (181, 401)])
def test_token_lasts_180_days(client, user, time_machine, age_days, expected_status):
    headers = create_auth_headers(user)

    time_machine.move_to(get_now() + timedelta(days=age_days))

    assert client.get("/me", headers=headers).status_code == expected_status


def test_token_signed_with_another_key_is_refused(client, user):
    create_auth_headers(user)
    claims = {"sub": str(user.id), "jti": str(db.session.scalar(select(AuthSession.id)))}
    token = jwt.encode(claims, jwt.Key.load("another-key-of-at-least-32-characters", "HS256"))

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


@pytest.mark.parametrize("header", ["Bearer", "Bearer a.b.c", "Bearer a=b", "Basic YTpi", "é"])
def test_malformed_authorization_header_is_refused(client, header):
    assert client.get("/me", headers={"Authorization": header}).status_code == 401


def test_small_code_is_padded_to_six_digits(monkeypatch):
    monkeypatch.setattr("secrets.randbelow", Mock(return_value=42))

    assert generate_code() == "000042"


def test_purge_deletes_only_expired_sessions(user, time_machine):
    create_auth_headers(user)
    time_machine.move_to(get_now() + timedelta(days=181))
    create_auth_headers(user)

    purge_expired_credentials()

    assert db.session.scalars(select(AuthSession)).one().expires_at > get_now()


def test_purge_deletes_only_expired_codes(app):
    mail_code("expired@example.com", get_now() - timedelta(hours=2))
    mail_code("valid@example.com", get_now())
    db.session.commit()

    purge_expired_credentials()

    assert db.session.scalars(select(SignInCode)).one().expires_at > get_now()
