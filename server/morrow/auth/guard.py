"""Bearer authentication of routes, and access to the authenticated user."""

from collections.abc import Callable
from typing import ParamSpec, TypeVar

from apiflask import HTTPError, HTTPTokenAuth
from flask import Response, request

from morrow.api.errors import build_error_response
from morrow.auth.models import AuthSession
from morrow.auth.tokens import (
    AccountDeletedError,
    InvalidTokenError,
    TokenClaims,
    decode_token,
    load_auth_session,
    lock_token_user,
)
from morrow.database import db, enable_autocommit
from morrow.users.locking import lock_user
from morrow.users.models import User

Parameters = ParamSpec("Parameters")
Body = TypeVar("Body")

token_auth = HTTPTokenAuth()
locking_auth = HTTPTokenAuth()


def authenticate_request(token: str) -> AuthSession:
    claims = decode_token(token)
    # A GET route neither writes nor locks.
    if request.method == "GET":
        enable_autocommit()
    return load_auth_session(claims)


def build_missing_token_response(error: HTTPError) -> Response:
    return build_error_response(InvalidTokenError())


token_auth.verify_token(authenticate_request)
token_auth.error_processor(build_missing_token_response)
locking_auth.verify_token(lock_token_user)
locking_auth.error_processor(build_missing_token_response)


def require_locked_user(view: Callable[Parameters, Body]) -> Callable[Parameters, Body]:
    """Authenticate a hot write and take the user's lock, in one query instead of two."""
    protected_view: Callable[Parameters, Body] = locking_auth.login_required(view)
    return protected_view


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


def get_locked_user() -> User:
    """Return the user of a route behind `require_locked_user`."""
    user = locking_auth.current_user
    if not isinstance(user, User):
        raise InvalidTokenError
    return user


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
