"""Session tokens: a JWT that names a revocable `AuthSession` row."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select

from morrow.api.errors import ApiError
from morrow.auth.models import AuthSession
from morrow.context import get_settings
from morrow.database import db
from morrow.users.models import User

TOKEN_LIFETIME = timedelta(days=180)

AUTH_SESSION_QUERY = select(AuthSession).where(AuthSession.id == bindparam("auth_session_id"))
LOCK_TOKEN_USER_QUERY = (
    select(User)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("auth_session_id"))
    .with_for_update(key_share=True, of=User)
)


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        message = "The bearer token is missing, invalid, expired or revoked."
        super().__init__(HTTPStatus.UNAUTHORIZED, "invalid_token", message)


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        message = "The account of the bearer token was deleted."
        super().__init__(HTTPStatus.UNAUTHORIZED, "account_deleted", message)


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    auth_session_id: UUID


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), "HS256")


def issue_token(user: User, now: datetime) -> str:
    auth_session = AuthSession(user_id=user.id, expires_at=now + TOKEN_LIFETIME)
    db.session.add(auth_session)
    db.session.flush()
    claims = {"sub": str(user.id), "jti": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, load_signing_key())


def decode_token(token: str) -> TokenClaims:
    """Check signature and expiry. The caller must still check that the session exists."""
    try:
        claims = jwt.decode(token, load_signing_key())
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return TokenClaims(user_id=UUID(claims["sub"]), auth_session_id=UUID(claims["jti"]))


def build_revocation_error(claims: TokenClaims) -> ApiError:
    """Tell a deleted account from a sign-out, for a token whose session no longer exists."""
    if db.session.get(User, claims.user_id) is None:
        return AccountDeletedError()
    return InvalidTokenError()


def authenticate_token(token: str) -> AuthSession:
    return load_auth_session(decode_token(token))


def load_auth_session(claims: TokenClaims) -> AuthSession:
    parameters = {"auth_session_id": claims.auth_session_id}
    auth_session = db.session.scalar(AUTH_SESSION_QUERY, parameters)
    if auth_session is None:
        raise build_revocation_error(claims)
    return auth_session


def lock_token_user(token: str) -> User:
    """Authenticate and take the lock of `lock_user` in one statement, which must be the first."""
    claims = decode_token(token)
    user = db.session.scalar(LOCK_TOKEN_USER_QUERY, {"auth_session_id": claims.auth_session_id})
    if user is None:
        raise build_revocation_error(claims)
    return user
