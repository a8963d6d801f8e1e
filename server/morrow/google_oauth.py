"""Access tokens for Google APIs, from a service account (RFC 7523)."""

from datetime import datetime, timedelta
from pathlib import Path

import httpx
import jwt
from pydantic import BaseModel, ConfigDict, SecretStr, ValidationError

JWT_BEARER_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(hours=1)
RENEWAL_MARGIN = timedelta(minutes=5)
REQUEST_TIMEOUT_SECONDS = 10


class GoogleOAuthError(Exception):
    """The token endpoint is unreachable or issued no access token."""


class ServiceAccount(BaseModel):
    """The fields of a service account's JSON key file that Morrow uses."""

    model_config = ConfigDict(hide_input_in_errors=True)

    project_id: str
    client_email: str
    private_key: SecretStr
    token_uri: str


class TokenResponse(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    access_token: str
    expires_in: int


def load_service_account(key_file_path: Path) -> ServiceAccount:
    return ServiceAccount.model_validate_json(key_file_path.read_bytes())


class GoogleTokenProvider:
    """Caches the access token of one `scope` until shortly before it expires."""

    def __init__(self, account: ServiceAccount, scope: str) -> None:
        self._account = account
        self._scope = scope
        self._signing_key = jwt.Key.load(account.private_key.get_secret_value(), "RS256")
        self._cached_token: tuple[str, datetime] | None = None

    def get_access_token(self, now: datetime) -> str:
        if self._cached_token is not None:
            access_token, renew_at = self._cached_token
            if now < renew_at:
                return access_token
        response = self._request_token(now)
        renew_at = now + timedelta(seconds=response.expires_in) - RENEWAL_MARGIN
        self._cached_token = (response.access_token, renew_at)
        return response.access_token

    def discard_access_token(self) -> None:
        """Drop the cached token, after an API has answered it with 401."""
        self._cached_token = None

    def _request_token(self, now: datetime) -> TokenResponse:
        claims = {
            "iss": self._account.client_email,
            "scope": self._scope,
            "aud": self._account.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        form = {
            "grant_type": JWT_BEARER_GRANT_TYPE,
            "assertion": jwt.encode(claims, self._signing_key),
        }
        try:
            response = httpx.post(
                self._account.token_uri, data=form, timeout=REQUEST_TIMEOUT_SECONDS
            )
            return TokenResponse.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            raise GoogleOAuthError(f"Token request failed: {error}") from error
