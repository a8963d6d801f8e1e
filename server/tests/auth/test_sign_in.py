from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import Mock

import pytest
from flask.testing import FlaskClient
from pydantic import SecretStr
from sqlalchemy import func, select, text, update
from sqlalchemy.exc import IntegrityError

from morrow.auth.mailer import MailDeliveryError
from morrow.auth.models import SignInCode
from morrow.clock import get_now
from morrow.database import db
from morrow.users.models import User
from tests.factories import insert_user

EMAIL = "ada@example.com"
CODE = "012345"
WRONG_CODE = "999999"


@pytest.fixture(autouse=True)
def generate_code(monkeypatch):
    generator = Mock(return_value=CODE)
    monkeypatch.setattr("morrow.auth.codes.generate_code", generator)
    return generator


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def verify_code(client, code=CODE, email=EMAIL, timezone="UTC"):
    return client.post("/auth/verify", json={"email": email, "code": code, "timezone": timezone})


def sign_in(client, email=EMAIL, timezone="UTC"):
    """Sign in and return the body of `GET /me`."""
    request_code(client, email)
    token = verify_code(client, email=email, timezone=timezone).json["token"]
    return client.get("/me", headers={"Authorization": f"Bearer {token}"}).json


def verify_concurrently(app, code, request_count):
    with ThreadPoolExecutor(request_count) as executor:
        futures = [
            executor.submit(verify_code, FlaskClient(app, app.response_class), code)
            for _ in range(request_count)
        ]
    return Counter(future.result().json.get("code", "accepted") for future in futures)


def test_code_is_mailed(client, services):
    response = request_code(client)

    assert (response.status_code, services.mailer.codes_by_email) == (204, {EMAIL: CODE})


def test_first_sign_in_creates_the_account(client):
    assert sign_in(client)["email"] == EMAIL


def test_requesting_a_code_creates_no_account(client):
    request_code(client)

    assert db.session.scalar(select(func.count(User.id))) == 0


@pytest.mark.parametrize(
    "email", [" Ada@Example.COM ", "ada@example.com\n", "\u200eada@example.com"]
)
def test_email_ignores_case_and_surrounding_characters(client, email):
    user = insert_user(email=EMAIL)

    assert sign_in(client, email)["id"] == str(user.id)


def test_international_domain_is_stored_in_ascii(client):
    assert sign_in(client, "ada@bücher.example")["email"] == "ada@xn--bcher-kva.example"


@pytest.mark.parametrize(
    "email",
    ["", "ada", "ada@", "a b@example.com", "a@example.com\r\nBcc: b@example.com", "a\0@b.co"],
)
def test_invalid_email_names_the_field(client, email):
    response = request_code(client, email)

    assert (response.status_code, list(response.json["fields"])) == (422, ["email"])


def test_sign_in_stores_the_reported_timezone(client):
    insert_user(email=EMAIL, timezone="Europe/Berlin")

    assert sign_in(client, timezone="Asia/Calcutta")["timezone"] == "Asia/Calcutta"


def test_sign_in_records_its_time(client):
    user = insert_user(email=EMAIL, now=get_now() - timedelta(days=1))

    sign_in(client)

    assert user.last_signed_in_at > user.created_at


def test_response_does_not_show_whether_an_account_exists(client):
    insert_user(email=EMAIL)

    known, unknown = request_code(client), request_code(client, "new@example.com")

    assert (known.status, known.data) == (unknown.status, unknown.data)


@pytest.mark.parametrize(
    "code", [" 012 345 ", "012-345", "٠١٢٣٤٥", "۰۱۲۳۴۵", "\uff10\uff112345", "\u200f012\u00a0345"]
)
def test_pasted_code_is_accepted(client, code):
    request_code(client)

    assert verify_code(client, code).status_code == 200


@pytest.mark.parametrize("code", [WRONG_CODE, "12345", "", "abcdef"])
def test_wrong_code_is_invalid(client, code):
    request_code(client)

    response = verify_code(client, code)

    assert (response.status_code, response.json["code"]) == (400, "invalid_code")


def test_code_is_invalid_for_another_email(client):
    request_code(client)

    assert verify_code(client, email="eve@example.com").json["code"] == "invalid_code"


def test_code_works_once(client):
    sign_in(client)

    assert verify_code(client).json["code"] == "invalid_code"


def test_code_works_once_under_concurrency(app, client):
    request_code(client)

    assert verify_concurrently(app, CODE, 8) == {"accepted": 1, "invalid_code": 7}


def test_new_code_replaces_the_previous_code(client, generate_code):
    generate_code.side_effect = [CODE, "654321"]
    request_code(client)
    request_code(client)

    assert verify_code(client).json["code"] == "invalid_code"


def test_code_expires_after_ten_minutes(client, time_machine):
    time_machine.move_to(get_now(), tick=False)
    request_code(client)
    time_machine.shift(timedelta(minutes=10))

    response = verify_code(client)

    assert (response.status_code, response.json["code"]) == (400, "expired_code")


def test_fifth_attempt_can_succeed(client):
    request_code(client)
    for _ in range(4):
        verify_code(client, WRONG_CODE)

    assert verify_code(client).status_code == 200


def test_sixth_attempt_is_refused_even_with_the_correct_code(client):
    request_code(client)
    for _ in range(5):
        verify_code(client, WRONG_CODE)

    response = verify_code(client)

    assert (response.status_code, response.json["code"]) == (429, "too_many_attempts")


def test_new_code_resets_the_attempt_count(client):
    request_code(client)
    for _ in range(5):
        verify_code(client, WRONG_CODE)

    request_code(client)

    assert verify_code(client).status_code == 200


def test_concurrent_guesses_cannot_exceed_five_attempts(app, client):
    request_code(client)

    outcomes = verify_concurrently(app, WRONG_CODE, 12)

    assert outcomes == {"invalid_code": 5, "too_many_attempts": 7}


def test_database_rejects_a_sixth_attempt(client):
    request_code(client)

    with pytest.raises(IntegrityError, match="ck_sign_in_codes_attempts"):
        db.session.execute(update(SignInCode).values(attempt_count=6))


def test_stored_row_contains_neither_code_nor_email(client):
    request_code(client)

    row = db.session.execute(text("SELECT email_hash, code_hash FROM sign_in_codes")).one()

    assert [len(bytes.fromhex(value)) for value in row] == [32, 32]


def test_stored_hashes_depend_on_the_secret_key(client, settings, monkeypatch):
    request_code(client)
    monkeypatch.setattr(settings, "secret_key", SecretStr("another-key-of-at-least-32-characters"))
    request_code(client)

    assert len(set(db.session.scalars(select(SignInCode.code_hash)))) == 2


def test_mail_failure_returns_503(client, services):
    services.mailer.send_sign_in_code = Mock(side_effect=MailDeliveryError)

    response = request_code(client)

    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")


def test_mail_failure_keeps_the_previous_code(client, services, generate_code):
    generate_code.side_effect = [CODE, "654321"]
    request_code(client)
    services.mailer.send_sign_in_code = Mock(side_effect=MailDeliveryError)
    request_code(client)

    assert verify_code(client).status_code == 200
