"""Bearer authentication of routes, and access to the authenticated user."""

from apiflask import HTTPTokenAuth
from flask import request

from morrow.api.errors import build_error_response
from morrow.auth.models import AuthSession
from morrow.auth.tokens import (
    AccountDeletedError,
    InvalidTokenError,
    TokenClaims,
    authenticate_token,
    decode_token,
)
from morrow.database import db
from morrow.users.locking import lock_user
from morrow.users.models import User

token_auth = HTTPTokenAuth()
token_auth.verify_token(authenticate_token)
token_auth.error_processor(lambda error: build_error_response(InvalidTokenError()))


def get_token_claims() -> TokenClaims:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise InvalidTokenError
    return decode_token(authorization.token)


def get_current_session() -> AuthSession:
    auth_session = token_auth.current_user
    if not isinstance(auth_session, AuthSession):
        raise InvalidTokenError
    return auth_session


def get_current_user() -> User:
    return get_current_session().user


def lock_current_user() -> User:
    user = lock_user(get_current_session().user_id)
    if user is None:
        raise AccountDeletedError
    return user


def lock_current_session() -> AuthSession:
    """Take the user's lock, and return the session unless a sign-out has revoked it meanwhile."""
    auth_session_id = get_current_session().id
    lock_current_user()
    auth_session = db.session.get(AuthSession, auth_session_id)
    if auth_session is None:
        raise InvalidTokenError
    return auth_session
