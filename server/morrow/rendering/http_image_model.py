"""Client of any server that implements the multipart `POST /v1/images/edits`."""

import asyncio
import io
import re
from datetime import timedelta
from http import HTTPStatus

import httpx
from PIL import Image
from pydantic import (
    AliasChoices,
    AliasPath,
    Base64Bytes,
    BaseModel,
    Field,
    HttpUrl,
    SecretStr,
    ValidationError,
)

from morrow.log_redaction import PLACEHOLDER
from morrow.rendering.image_model import PermanentModelError, RetryableModelError, WeekSummary
from morrow.rendering.prompt import build_prompt
from morrow.settings import EnvironmentSettings

# The only size that every known server accepts.
REQUEST_SIZE = "1024x1024"
CONNECT_TIMEOUT_SECONDS = 10
MAX_RESULT_PIXELS = 4096 * 4096
MAX_ERROR_DETAIL_LENGTH = 200
# Below the one hour after which the broker redelivers a delayed message.
MAX_RETRY_AFTER_SECONDS = 15 * 60
RETRYABLE_CLIENT_STATUSES = {HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.TOO_MANY_REQUESTS}
# An error may echo the request. No word is this long, but encoded images and masked keys are.
OPAQUE_TOKEN_PATTERN = re.compile(r"\S{32,}")


class ImageModelSettings(EnvironmentSettings):
    image_model_url: HttpUrl
    image_model_name: str
    image_model_api_key: SecretStr | None = None
    # Further form fields, as a JSON object: {"seed": 7, "response_format": "b64_json"}.
    image_model_extra_fields: dict[str, str | int | float] = Field(default_factory=dict)
    # The deadline of one portrait, including the download of a result URL.
    image_model_timeout_seconds: float = Field(default=120, gt=0)
    image_model_max_response_bytes: int = Field(default=20 * 1024 * 1024, gt=0)


class EditResult(BaseModel):
    b64_json: Base64Bytes | None = Field(None, validation_alias=AliasPath("data", 0, "b64_json"))
    url: str | None = Field(None, validation_alias=AliasPath("data", 0, "url"))


class EditFailure(BaseModel):
    code: str | int | None = Field(None, validation_alias=AliasPath("error", "code"))
    message: str = Field(
        validation_alias=AliasChoices(
            AliasPath("error", "message"), "error", AliasPath("detail", 0, "msg"), "detail"
        )
    )


def get_origin(url: httpx.URL) -> tuple[str, str, int | None]:
    return url.scheme, url.host, url.port


def parse_retry_after(response: httpx.Response) -> timedelta:
    """Return the `Retry-After` header's seconds, or zero for any other form of it."""
    header = response.headers.get("Retry-After", "")
    seconds = float(header) if header.isdecimal() else 0
    return timedelta(seconds=min(seconds, MAX_RETRY_AFTER_SECONDS))


def decode_result_image(content: bytes) -> Image.Image:
    try:
        image = Image.open(io.BytesIO(content), formats=["PNG", "JPEG", "WEBP"])
        if image.width * image.height > MAX_RESULT_PIXELS:
            raise PermanentModelError(f"The result exceeds {MAX_RESULT_PIXELS} pixels.")
        return image.convert("RGB")
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise PermanentModelError("The result is not a valid PNG, JPEG or WebP image.") from error


class HttpImageModel:
    def __init__(self, settings: ImageModelSettings) -> None:
        self._settings = settings
        # Servers document their base URL both with and without "/v1".
        base_url = str(settings.image_model_url).rstrip("/").removesuffix("/v1")
        self._edits_url = httpx.URL(f"{base_url}/v1/images/edits")
        api_key = settings.image_model_api_key
        self._api_key = api_key.get_secret_value().strip() if api_key else ""
        # Loading the CA bundle takes tens of milliseconds, so every call's client shares it.
        self._ssl_context = httpx.create_ssl_context()

    def render_portrait(self, photo_jpeg: bytes, summary: WeekSummary) -> Image.Image:
        timeout_seconds = self._settings.image_model_timeout_seconds
        # httpx limits each read, not their sum; cancellation enforces a total deadline.
        request = self._request_edit(photo_jpeg, build_prompt(summary))
        try:
            content = asyncio.run(asyncio.wait_for(request, timeout_seconds))
        except TimeoutError:
            raise RetryableModelError(f"No result within {timeout_seconds} seconds.") from None
        except httpx.RequestError as error:
            # The exception's own message can quote the Authorization header.
            raise RetryableModelError(f"The request failed: {type(error).__name__}.") from None
        return decode_result_image(content)

    async def _request_edit(self, photo_jpeg: bytes, prompt: str) -> bytes:
        # Without compression, the response size limit also bounds memory.
        headers = {"Accept-Encoding": "identity"}
        if self._api_key:
            headers["Authorization"] = f"Bearer {self._api_key}"
        fields = {
            "size": REQUEST_SIZE,
            **self._settings.image_model_extra_fields,
            "model": self._settings.image_model_name,
            "prompt": prompt,
        }
        files = {"image": ("photo.jpg", photo_jpeg, "image/jpeg")}
        timeout = httpx.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS)

        async with httpx.AsyncClient(
            headers=headers, timeout=timeout, verify=self._ssl_context
        ) as client:
            async with client.stream("POST", self._edits_url, data=fields, files=files) as response:
                body = await self._read_body(response)
            try:
                result = EditResult.model_validate_json(body)
            except ValidationError:
                raise PermanentModelError("The response is not an image edit result.") from None
            if result.b64_json:
                return result.b64_json
            async with client.stream("GET", self._resolve_result_url(result.url)) as response:
                return await self._read_body(response)

    def _resolve_result_url(self, url: str | None) -> httpx.URL:
        if not url:
            raise PermanentModelError("The response has neither data[0].b64_json nor data[0].url.")
        try:
            result_url = self._edits_url.join(url)
        except (httpx.InvalidURL, ValueError):
            raise PermanentModelError("data[0].url is not a valid URL.") from None
        if get_origin(result_url) != get_origin(self._edits_url):
            raise PermanentModelError("data[0].url is outside the origin of IMAGE_MODEL_URL.")
        return result_url

    async def _read_body(self, response: httpx.Response) -> bytes:
        """Return the body of a successful response. A redirect is a permanent error."""
        max_bytes = self._settings.image_model_max_response_bytes
        body = bytearray()
        async for chunk in response.aiter_raw():
            body += chunk
            if len(body) > max_bytes:
                raise PermanentModelError(f"The response exceeds {max_bytes} bytes.")
        if response.is_success:
            return bytes(body)

        message = f"HTTP {response.status_code}: {self._describe_failure(bytes(body))}"
        if response.is_server_error or response.status_code in RETRYABLE_CLIENT_STATUSES:
            raise RetryableModelError(message, parse_retry_after(response))
        raise PermanentModelError(message)

    def _describe_failure(self, body: bytes) -> str:
        try:
            failure = EditFailure.model_validate_json(body)
        except ValidationError:
            return "no error detail"
        detail = f"{failure.message} ({failure.code})" if failure.code else failure.message
        if self._api_key:
            detail = detail.replace(self._api_key, PLACEHOLDER)
        return OPAQUE_TOKEN_PATTERN.sub(PLACEHOLDER, detail)[:MAX_ERROR_DETAIL_LENGTH]
