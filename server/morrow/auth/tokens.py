"""Session tokens: a JWT that names a revocable `AuthSession` row."""

from datetime import datetime, timedelta
from http import HTTPStatus
from uuid import UUID

import jwt

from morrow.api.errors import ApiError
from morrow.auth.models import AuthSession
from morrow.context import get_settings
from morrow.database import db
from morrow.users.models import User

TOKEN_LIFETIME = timedelta(days=180)


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        message = "The bearer token is missing, invalid, expired or revoked."
        super().__init__(HTTPStatus.UNAUTHORIZED, "invalid_token", message)


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        message = "The account of the bearer token was deleted."
        super().__init__(HTTPStatus.UNAUTHORIZED, "account_deleted", message)


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), "HS256")


def issue_token(user: User, now: datetime) -> str:
    auth_session = AuthSession(user_id=user.id, expires_at=now + TOKEN_LIFETIME)
    db.session.add(auth_session)
    db.session.flush()
    claims = {"sub": str(user.id), "jti": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, load_signing_key())


def authenticate_token(token: str) -> AuthSession:
    try:
        claims = jwt.decode(token, load_signing_key())
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error

    auth_session = db.session.get(AuthSession, UUID(claims["jti"]))
    if auth_session is not None:
        return auth_session
    if db.session.get(User, UUID(claims["sub"])) is None:
        raise AccountDeletedError
    raise InvalidTokenError
