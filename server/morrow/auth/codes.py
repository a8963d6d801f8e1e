"""One-time codes that prove control of an email address."""

import hmac
import logging
import secrets
from datetime import datetime, timedelta
from http import HTTPStatus

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from morrow.api.errors import ApiError
from morrow.api.rate_limits import enforce_rate_limit, limiter
from morrow.auth.mailer import MailDeliveryError
from morrow.auth.models import MAX_CODE_ATTEMPT_COUNT, SignInCode
from morrow.context import get_services, get_settings
from morrow.database import db

logger = logging.getLogger(__name__)

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 10

# Decorates every route that calls `mail_code`.
limit_code_requests_per_client = limiter.shared_limit(
    lambda: get_settings().sign_in_address_rate_limit, scope="sign_in_address"
)


class MailUnavailableError(ApiError):
    def __init__(self) -> None:
        message = "The mail server did not accept the message."
        super().__init__(HTTPStatus.SERVICE_UNAVAILABLE, "mail_unavailable", message)


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        message = "The code is incorrect, replaced or already used."
        super().__init__(HTTPStatus.BAD_REQUEST, "invalid_code", message)


class ExpiredCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.BAD_REQUEST, "expired_code", "The code has expired.")


class TooManyAttemptsError(ApiError):
    def __init__(self) -> None:
        message = f"The code allows {MAX_CODE_ATTEMPT_COUNT} attempts; request a new code."
        super().__init__(HTTPStatus.TOO_MANY_REQUESTS, "too_many_attempts", message)


def compute_keyed_hash(message: str) -> str:
    key = get_settings().secret_key.get_secret_value()
    return hmac.new(key.encode(), message.encode(), "sha256").hexdigest()


def hash_email(email: str) -> str:
    return compute_keyed_hash(f"email:{email}")


def hash_code(email: str, code: str) -> str:
    return compute_keyed_hash(f"code:{email}:{code}")


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)


def mail_code(email: str, now: datetime) -> None:
    """Mail a code that replaces the previous one. No step depends on whether an account exists."""
    email_hash = hash_email(email)
    enforce_rate_limit(get_settings().sign_in_email_rate_limit, "sign_in_email", email_hash)

    # Sending comes first: a slow mail server then holds no database connection.
    code = generate_code()
    try:
        get_services().mailer.send_sign_in_code(email, code)
    except MailDeliveryError as error:
        logger.error("Mail delivery failed: %s", error)
        raise MailUnavailableError from error

    values = {
        "code_hash": hash_code(email, code),
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "attempt_count": 0,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email_hash=email_hash, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
    )


def redeem_code(email: str, code: str, now: datetime) -> ApiError | None:
    """Consume the code, or return why it is rejected.

    The error is returned and not raised, because the caller must commit the counted attempt.
    The row lock serializes concurrent guesses.
    """
    stored_code = db.session.get(SignInCode, hash_email(email), with_for_update=True)
    if stored_code is None:
        return InvalidCodeError()
    if stored_code.expires_at <= now:
        return ExpiredCodeError()
    if stored_code.attempt_count >= MAX_CODE_ATTEMPT_COUNT:
        return TooManyAttemptsError()
    if not hmac.compare_digest(stored_code.code_hash, hash_code(email, code)):
        stored_code.attempt_count += 1
        return InvalidCodeError()
    db.session.delete(stored_code)
    return None


def delete_code(email: str) -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.email_hash == hash_email(email)))
