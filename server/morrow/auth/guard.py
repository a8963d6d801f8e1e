"""Bearer authentication of routes, and access to the authenticated user."""

from apiflask import HTTPTokenAuth

from morrow.auth.models import AuthSession
from morrow.auth.tokens import AccountDeletedError, InvalidTokenError, authenticate_token
from morrow.database import db
from morrow.users.locking import lock_user
from morrow.users.models import User

token_auth = HTTPTokenAuth()
token_auth.verify_token(authenticate_token)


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
