"""Push to iOS through APNs, with a token-based connection."""

from datetime import datetime, timedelta
from http import HTTPStatus
from threading import Lock

import httpx
import jwt
from pydantic import BaseModel, FilePath, ValidationError
from redis import Redis, RedisError

from morrow.billing.products import APPLICATION_ID
from morrow.clock import get_now
from morrow.push.models import Device
from morrow.push.sender import PushMessage, RetryablePushError, UnregisteredTokenError
from morrow.push.transport import PUSH_LIFETIME, build_rejection_error, post_json
from morrow.settings import EnvironmentSettings

# APNs requires a renewal at intervals of 20 to 60 minutes.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)


class ApnsSettings(EnvironmentSettings):
    apns_key_path: FilePath
    apns_key_id: str
    apns_team_id: str
    apns_url: str = "https://api.push.apple.com"
    apns_sandbox_url: str = "https://api.sandbox.push.apple.com"


class ApnsFailure(BaseModel):
    reason: str


def read_failure_reason(response: httpx.Response) -> str:
    try:
        return ApnsFailure.model_validate_json(response.content).reason
    except ValidationError:
        return ""


class ApnsSender:
    def __init__(self, settings: ApnsSettings, redis_url: str) -> None:
        self._settings = settings
        self._signing_key = jwt.Key.load(settings.apns_key_path.read_text(), "ES256")
        # All workers share one provider token, since APNs refuses frequent changes of it.
        self._redis = Redis.from_url(redis_url, decode_responses=True)
        self._cache_key = f"apns_provider_token:{settings.apns_key_id}"
        self._client = httpx.Client(http2=True)
        # A worker's threads share one HTTP/2 connection, whose header encoder is stateful.
        self._client_lock = Lock()

    def send_push(self, device: Device, message: PushMessage) -> None:
        try:
            response = self._post_message(device, message)
            if read_failure_reason(response) == "ExpiredProviderToken":
                self._redis.delete(self._cache_key)
                response = self._post_message(device, message)
        except RedisError as error:
            raise RetryablePushError("The provider token cache is unreachable") from error

        if response.status_code == HTTPStatus.GONE:
            raise UnregisteredTokenError
        if not response.is_success:
            raise build_rejection_error("APNs", response, read_failure_reason(response))

    def _get_provider_token(self, now: datetime) -> str:
        """Return the cached token, or atomically cache and return a new one."""
        claims = {"iss": self._settings.apns_team_id, "iat": now}
        token = jwt.encode(claims, self._signing_key, headers={"kid": self._settings.apns_key_id})
        with self._redis.pipeline() as pipeline:
            pipeline.set(self._cache_key, token, ex=PROVIDER_TOKEN_LIFETIME, nx=True)
            pipeline.get(self._cache_key)
            cached_token: str = pipeline.execute()[-1]
        return cached_token

    def _post_message(self, device: Device, message: PushMessage) -> httpx.Response:
        now = get_now()
        origin = self._settings.apns_sandbox_url if device.is_sandbox else self._settings.apns_url
        headers = {
            "authorization": f"bearer {self._get_provider_token(now)}",
            "apns-topic": APPLICATION_ID,
            "apns-push-type": "alert",
            "apns-priority": "10",
            "apns-expiration": str(int((now + PUSH_LIFETIME).timestamp())),
            "apns-collapse-id": message.collapse_id,
        }
        payload: dict[str, object] = {
            "aps": {"alert": {"title": message.title, "body": message.body}, "sound": "default"},
            # expo-notifications exposes this object as `content.data`.
            "body": {"weekId": str(message.week_id)},
        }
        with self._client_lock:
            return post_json(self._client, f"{origin}/3/device/{device.token}", headers, payload)
