import base64
from threading import Event

import pytest
from PIL import Image
from pydantic import ValidationError
from pytest_httpserver import HTTPServer
from werkzeug import Response

from morrow.photos.normalization import encode_photo, normalize_photo
from morrow.rendering.http_image_model import HttpImageModel, ImageModelSettings
from morrow.rendering.image_model import PermanentModelError, RetryableModelError
from morrow.rendering.prompt import build_prompt
from tests.factories import build_jpeg, build_week_summary
from tests.photos.images import build_jpeg_with_metadata, encode_image, list_jpeg_segments

API_KEY = "test-api-key"
PHOTO_JPEG = build_jpeg()
RESULT_COLOR = (10, 20, 30)
RESULT_PNG = encode_image(Image.new("RGBA", (8, 8), RESULT_COLOR), "PNG")


@pytest.fixture
def server():
    with HTTPServer(host="127.0.0.1", threaded=True) as model_server:
        yield model_server


@pytest.fixture
def other_server():
    with HTTPServer(host="127.0.0.1") as unrelated_server:
        yield unrelated_server


def expect_edit(server):
    return server.expect_request("/v1/images/edits", method="POST")


def build_inline_result(content=RESULT_PNG):
    return {"data": [{"b64_json": base64.b64encode(content).decode()}]}


def render_portrait(server, photo_jpeg=PHOTO_JPEG, **overrides):
    defaults = {
        "image_model_url": server.url_for("/"),
        "image_model_name": "test-model",
        "image_model_api_key": API_KEY,
    }
    model = HttpImageModel(ImageModelSettings(**(defaults | overrides)))
    return model.render_portrait(photo_jpeg, build_week_summary())


def get_first_request(server):
    request, _response = server.log[0]
    return request


def test_model_receives_only_the_photo_without_metadata_and_the_prompt(server):
    expect_edit(server).respond_with_json(build_inline_result())

    render_portrait(server, encode_photo(normalize_photo(build_jpeg_with_metadata())))

    request = get_first_request(server)
    assert request.query_string == b""
    assert set(request.headers.keys()) == {
        *("Host", "Accept", "Accept-Encoding", "Connection", "User-Agent"),
        *("Authorization", "Content-Length", "Content-Type"),
    }
    # This summary has another week_id than the rendered one.
    expected_prompt = build_prompt(build_week_summary())
    assert request.form.to_dict() == {
        "model": "test-model",
        "size": "1024x1024",
        "prompt": expected_prompt,
    }
    assert {name: file.filename for name, file in request.files.items()} == {"image": "photo.jpg"}
    assert list_jpeg_segments(request.files["image"].read()) == ["APP0"]


@pytest.mark.parametrize(
    ("api_key", "expected_header"), [("key", "Bearer key"), ("key\n", "Bearer key"), (None, None)]
)
def test_api_key_is_an_optional_bearer_token(server, api_key, expected_header):
    expect_edit(server).respond_with_json(build_inline_result())

    render_portrait(server, image_model_api_key=api_key)

    assert get_first_request(server).headers.get("Authorization") == expected_header


def test_extra_fields_from_the_environment_are_sent(server, monkeypatch):
    monkeypatch.setenv("IMAGE_MODEL_EXTRA_FIELDS", '{"seed": 7}')
    expect_edit(server).respond_with_json(build_inline_result())

    render_portrait(server)

    assert get_first_request(server).form["seed"] == "7"


def test_url_and_model_name_have_no_default(monkeypatch):
    monkeypatch.delenv("IMAGE_MODEL_URL", raising=False)
    monkeypatch.delenv("IMAGE_MODEL_NAME", raising=False)

    with pytest.raises(ValidationError, match=r"(?s)image_model_url.*image_model_name"):
        ImageModelSettings()


@pytest.mark.parametrize("base_path", ["/", "/v1", "/v1/"])
def test_inline_result_is_decoded_to_rgb(server, base_path):
    expect_edit(server).respond_with_json(build_inline_result())

    portrait = render_portrait(server, image_model_url=server.url_for(base_path))

    assert portrait.getpixel((0, 0)) == RESULT_COLOR


@pytest.mark.parametrize("url_template", ["{origin}generated/1.png", "/generated/1.png"])
def test_result_url_is_downloaded(server, url_template):
    url = url_template.format(origin=server.url_for("/"))
    expect_edit(server).respond_with_json({"data": [{"b64_json": None, "url": url}]})
    server.expect_request("/generated/1.png").respond_with_data(RESULT_PNG)

    assert render_portrait(server).getpixel((0, 0)) == RESULT_COLOR


def test_result_url_of_another_origin_is_not_requested(server, other_server):
    expect_edit(server).respond_with_json({"data": [{"url": other_server.url_for("/1.png")}]})

    with pytest.raises(PermanentModelError, match="outside the origin"):
        render_portrait(server)

    assert other_server.log == []


def test_redirect_of_a_result_url_is_not_followed(server, other_server):
    expect_edit(server).respond_with_json({"data": [{"url": "/1.png"}]})
    headers = {"Location": other_server.url_for("/1.png")}
    server.expect_request("/1.png").respond_with_data(status=302, headers=headers)

    with pytest.raises(PermanentModelError, match="HTTP 302"):
        render_portrait(server)

    assert other_server.log == []


@pytest.mark.parametrize(
    "body", ["<html>", "[]", '{"data": []}', '{"data": [{}]}', '{"data": [{"b64_json": "a"}]}']
)
def test_response_without_a_result_is_permanent(server, body):
    expect_edit(server).respond_with_data(body)

    with pytest.raises(PermanentModelError, match="The response"):
        render_portrait(server)


@pytest.mark.parametrize("content", [b"<html>", PHOTO_JPEG[:1000]], ids=["text", "truncated"])
def test_result_that_is_not_an_image_is_permanent(server, content):
    expect_edit(server).respond_with_json(build_inline_result(content))

    with pytest.raises(PermanentModelError, match="not a valid"):
        render_portrait(server)


def test_result_over_the_pixel_limit_is_permanent(server):
    content = encode_image(Image.new("1", (5000, 5000)), "PNG")
    expect_edit(server).respond_with_json(build_inline_result(content))

    with pytest.raises(PermanentModelError, match="pixels"):
        render_portrait(server)


def test_response_over_the_size_limit_is_permanent(server):
    expect_edit(server).respond_with_json(build_inline_result())

    with pytest.raises(PermanentModelError, match="exceeds 50 bytes"):
        render_portrait(server, image_model_max_response_bytes=50)


@pytest.mark.parametrize("status", [408, 429, 500, 502, 503])
def test_overload_or_server_error_is_retryable(server, status):
    expect_edit(server).respond_with_data("<html>", status, {"Retry-After": "1"})

    with pytest.raises(RetryableModelError, match=f"HTTP {status}"):
        render_portrait(server)


@pytest.mark.parametrize(
    ("header", "expected_seconds"),
    [("90", 90), ("9" * 400, 900), ("-1", 0), ("Mon, 11 Jan 2027 08:00:00 GMT", 0)],
    ids=["seconds", "over-limit", "negative", "date"],
)
def test_retry_after_is_read_as_bounded_seconds(server, header, expected_seconds):
    expect_edit(server).respond_with_data("", 429, {"Retry-After": header})

    with pytest.raises(RetryableModelError) as raised:
        render_portrait(server)

    assert raised.value.retry_after.total_seconds() == expected_seconds


@pytest.mark.parametrize(
    ("status", "body", "expected_detail"),
    [
        (400, {"error": "prompt required"}, "prompt required"),
        (400, {"detail": "Model mismatch"}, "Model mismatch"),
        (422, {"detail": [{"msg": "Field required", "input": "x"}]}, "Field required"),
        (404, {"error": {"code": 404, "message": "No model"}}, "No model (404)"),
        (401, {"error": {"code": None, "message": "Invalid key"}}, "Invalid key"),
        (
            400,
            {"error": {"code": "moderation_blocked", "message": "Rejected"}},
            "Rejected (moderation_blocked)",
        ),
        (403, {}, "no error detail"),
    ],
)
def test_client_error_is_permanent_and_quotes_the_detail(server, status, body, expected_detail):
    expect_edit(server).respond_with_json(body, status)

    with pytest.raises(PermanentModelError) as error:
        render_portrait(server)

    assert str(error.value) == f"HTTP {status}: {expected_detail}"


@pytest.mark.parametrize(
    "echoed_text", [API_KEY, base64.b64encode(PHOTO_JPEG).decode()], ids=["key", "image"]
)
def test_error_message_omits_an_echoed_key_or_image(server, echoed_text):
    expect_edit(server).respond_with_json({"error": f"Invalid: {echoed_text}"}, 400)

    with pytest.raises(PermanentModelError) as error:
        render_portrait(server)

    assert str(error.value) == "HTTP 400: Invalid: [redacted]"


def test_refused_connection_is_retryable(server, refusing_port):
    with pytest.raises(RetryableModelError, match="ConnectError"):
        render_portrait(server, image_model_url=f"http://127.0.0.1:{refusing_port}")


def test_deadline_ends_a_response_that_keeps_sending_bytes(server):
    test_finished = Event()

    def stream_whitespace():
        while not test_finished.wait(0.01):
            yield b" "

    expect_edit(server).respond_with_response(Response(stream_whitespace()))

    try:
        with pytest.raises(RetryableModelError, match="No result within"):
            render_portrait(server, image_model_timeout_seconds=0.3)
    finally:
        test_finished.set()
