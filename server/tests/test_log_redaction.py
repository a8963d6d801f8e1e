import base64
import logging
from unittest.mock import Mock

import pytest
from sqlalchemy.exc import IntegrityError

from morrow.database import db
from morrow.log_redaction import RedactingFormatter, redact_text
from tests.factories import build_jpeg, create_auth_headers, insert_user


@pytest.fixture
def log(caplog):
    caplog.handler.setFormatter(RedactingFormatter())
    return caplog


@pytest.mark.parametrize(
    "secret",
    [
        pytest.param("ada.l+tag@mail.example.com", id="email"),
        pytest.param("ada%40example.com", id="url_encoded_email"),
        pytest.param("012345", id="sign_in_code"),
        pytest.param("Bearer ya29.a0AfH6SMBx-3_example", id="access_token"),
        pytest.param("0f" * 32, id="apns_token"),
        pytest.param("fid:APA91b" + "Gx_-9" * 27, id="fcm_token"),
        pytest.param(repr(build_jpeg()), id="image_bytes"),
        pytest.param(base64.b64encode(build_jpeg()).decode(), id="base64_image"),
    ],
)
def test_secret_is_redacted(secret):
    assert redact_text(f"value={secret} failed") == "value=[redacted] failed"


def test_session_token_is_redacted(app):
    token = create_auth_headers(insert_user())["Authorization"].removeprefix("Bearer ")

    assert redact_text(token) == "[redacted]"


@pytest.mark.parametrize(
    "text",
    [
        "week_id=12345678-1234-4234-8234-123456789012 succeeded in 0.123456s",
        'File "/srv/morrow/venv/lib/python3.11/site-packages/sqlalchemy/orm/session.py", line 9',
        "at HomeScreen (address at main.jsbundle:1:482913)",
        "celery@worker-1 ready.",
    ],
)
def test_diagnostic_text_is_kept(text):
    assert redact_text(text) == text


def test_database_error_keeps_the_constraint_and_drops_the_row(app, log):
    user = insert_user(email="ada@example.com", timezone="Europe/Berlin")
    user.reminder_time = "first line\nsecond line"
    with pytest.raises(IntegrityError) as failure:
        db.session.flush()

    logging.getLogger(__name__).error("Flush failed", exc_info=failure.value)

    assert "ck_users_reminder_time" in log.text
    assert [text for text in ("ada@", "Berlin", "second line") if text in log.text] == []


def test_unhandled_error_logs_neither_email_nor_code(client, services, log):
    def raise_with_arguments(email, code):
        raise RuntimeError(f"email={email} code={code}")

    services.mailer.send_sign_in_code = Mock(side_effect=raise_with_arguments)

    client.post("/auth/code", json={"email": "ada@example.com"})

    assert "RuntimeError: email=[redacted] code=[redacted]" in log.text
