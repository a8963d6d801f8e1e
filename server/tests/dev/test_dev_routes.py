from unittest.mock import Mock

import pytest
from apiflask import APIFlask

from dev import push_sender
from dev.app import configure_dev_routes, create_image_model
from dev.image_model import InstrumentedImageModel
from dev.mailer import PrintingMailer
from morrow.api.errors import build_error_response
from morrow.app import configure_database
from morrow.clock import get_now
from morrow.database import db
from morrow.push.models import Device
from morrow.push.sender import PushMessage
from morrow.rendering.http_image_model import HttpImageModel
from morrow.rendering.image_model import RetryableModelError
from morrow.weeks.models import WeekStatus
from tests.factories import insert_user
from tests.fakes import FakeImageModel

EMAIL = "ada@example.com"


@pytest.fixture
def dev_app(app, settings, monkeypatch):
    """Not built by `create_app`, which would rebind the Celery and Socket.IO of `app`."""
    dev_app = APIFlask(__name__)
    dev_app.test_client_class = app.test_client_class
    dev_app.error_processor(build_error_response)
    configure_database(dev_app, settings)
    configure_dev_routes(dev_app, settings)
    monkeypatch.setitem(app.extensions, "stand_in_state", dev_app.extensions["stand_in_state"])
    dev_app.extensions = app.extensions | dev_app.extensions
    yield dev_app
    with dev_app.app_context():
        db.engine.dispose()


@pytest.fixture
def client(dev_app):
    return dev_app.test_client()


@pytest.fixture
def user(dev_app):
    return insert_user(email=EMAIL)


def call_model(user):
    summary = Mock(week_id=user.current_week.id)
    return InstrumentedImageModel(FakeImageModel()).render_portrait(b"", summary)


def test_sign_in_code_is_the_last_one_mailed(client):
    PrintingMailer().send_sign_in_code(EMAIL, "111111")
    PrintingMailer().send_sign_in_code(EMAIL, "012345")

    assert client.get("/dev/sign-in-code?email=Ada@Example.com").json == {"code": "012345"}


@pytest.mark.parametrize("path", ["/dev/sign-in-code", "/dev/call-counts"])
def test_unknown_email_is_not_found(client, path):
    assert client.get(path, query_string={"email": EMAIL}).status_code == 404


def test_client_on_another_host_is_refused(client):
    response = client.get("/dev", environ_base={"REMOTE_ADDR": "192.0.2.1"})

    assert response.status_code == 403


def test_close_week_closes_the_open_week_now(client, user):
    week = user.current_week

    client.post("/dev/close-week", json={"email": EMAIL})

    assert week.status is WeekStatus.SKIPPED
    assert week.ends_at <= get_now() < user.current_week.ends_at


def test_plan_grants_pro(client, user):
    client.put("/dev/entitlement", json={"email": EMAIL, "plan": "monthly"})

    assert user.entitlement.grants_pro(get_now())


def test_null_plan_lets_pro_lapse(client, user):
    client.put("/dev/entitlement", json={"email": EMAIL, "plan": "monthly"})

    client.put("/dev/entitlement", json={"email": EMAIL, "plan": None})

    assert not user.entitlement.grants_pro(get_now())


def test_model_recovers_after_the_requested_failures(client, user):
    client.put("/dev/image-model", json={"email": EMAIL, "failureCount": 1})

    with pytest.raises(RetryableModelError):
        call_model(user)
    assert call_model(user).size == (1024, 1024)


def test_model_failures_do_not_affect_other_users(client, user):
    client.put("/dev/image-model", json={"email": EMAIL, "failureCount": 1})

    assert call_model(insert_user()).size == (1024, 1024)


def test_model_calls_are_counted_per_user(client, user):
    call_model(user)
    call_model(insert_user())

    response = client.get("/dev/call-counts", query_string={"email": EMAIL})

    assert response.json == {"modelCallCount": 1, "pushCount": 0}


def test_push_is_counted_and_emitted_to_its_user(client, user, monkeypatch):
    emit_to_user = Mock()
    monkeypatch.setattr(push_sender, "emit_to_user", emit_to_user)
    message = PushMessage(week_id=user.current_week.id, title="Title", body="Body")

    push_sender.SocketPushSender().send_push(Device(user_id=user.id), message)

    payload = {"weekId": str(message.week_id), "title": "Title", "body": "Body"}
    emit_to_user.assert_called_once_with(user.id, "dev:push", payload)
    assert client.get("/dev/call-counts", query_string={"email": EMAIL}).json["pushCount"] == 1


def test_image_model_url_selects_the_http_adapter(monkeypatch):
    monkeypatch.setenv("IMAGE_MODEL_URL", "https://model.example.com")
    monkeypatch.setenv("IMAGE_MODEL_NAME", "example")

    assert isinstance(create_image_model(), HttpImageModel)


def test_page_lists_codes_and_accounts(client, user):
    PrintingMailer().send_sign_in_code("new@example.com", "012345")

    page = client.get("/dev").text

    assert "012345" in page
    assert EMAIL in page


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://localhost:8081", True), ("http://localhost.example.com", False)],
)
def test_only_local_origins_may_read_responses(client, origin, is_allowed):
    response = client.get("/dev", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


def test_dev_routes_are_absent_from_the_openapi_document(dev_app):
    with dev_app.app_context():
        assert dev_app.spec["paths"] == {}
