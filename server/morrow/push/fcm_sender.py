"""Push to Android through the FCM HTTP v1 API."""

import json
from http import HTTPStatus

import httpx
from pydantic import AliasPath, BaseModel, Field, FilePath, ValidationError

from morrow.clock import get_now
from morrow.google_oauth import GoogleOAuthError, GoogleTokenProvider, load_service_account
from morrow.push.models import Device
from morrow.push.sender import PushMessage, RetryablePushError, UnregisteredTokenError
from morrow.push.transport import PUSH_LIFETIME, build_rejection_error, post_json
from morrow.settings import EnvironmentSettings

FCM_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
# The app creates a notification channel with this ID.
CHANNEL_ID = "reveals"


class FcmSettings(EnvironmentSettings):
    fcm_service_account_path: FilePath
    fcm_url: str = "https://fcm.googleapis.com"


class FcmFailureDetail(BaseModel):
    error_code: str = Field(default="", validation_alias="errorCode")


class FcmFailure(BaseModel):
    details: list[FcmFailureDetail] = Field(validation_alias=AliasPath("error", "details"))


def read_error_code(response: httpx.Response) -> str:
    try:
        details = FcmFailure.model_validate_json(response.content).details
    except ValidationError:
        return ""
    return next((detail.error_code for detail in details if detail.error_code), "")


def build_payload(device: Device, message: PushMessage) -> dict[str, object]:
    """Return a data-only message, which expo-notifications displays; `body` is `content.data`."""
    data = {
        "title": message.title,
        "message": message.body,
        "channelId": CHANNEL_ID,
        "tag": message.collapse_id,
        "body": json.dumps({"weekId": str(message.week_id)}),
    }
    android = {"priority": "high", "ttl": f"{PUSH_LIFETIME.total_seconds():.0f}s"}
    return {"message": {"token": device.token, "android": android, "data": data}}


class FcmSender:
    def __init__(self, settings: FcmSettings) -> None:
        account = load_service_account(settings.fcm_service_account_path)
        self._token_provider = GoogleTokenProvider(account, FCM_SCOPE)
        self._url = f"{settings.fcm_url}/v1/projects/{account.project_id}/messages:send"
        self._client = httpx.Client()

    def send_push(self, device: Device, message: PushMessage) -> None:
        payload = build_payload(device, message)
        response = self._post_payload(payload)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self._token_provider.discard_access_token()
            response = self._post_payload(payload)
        if response.is_success:
            return

        # A 404 without this code means a wrong project ID, and must not delete the token.
        error_code = read_error_code(response)
        if error_code == "UNREGISTERED":
            raise UnregisteredTokenError
        raise build_rejection_error("FCM", response, error_code)

    def _post_payload(self, payload: dict[str, object]) -> httpx.Response:
        try:
            access_token = self._token_provider.get_access_token(get_now())
        except GoogleOAuthError as error:
            raise RetryablePushError(str(error)) from error
        headers = {"Authorization": f"Bearer {access_token}"}
        return post_json(self._client, self._url, headers, payload)
