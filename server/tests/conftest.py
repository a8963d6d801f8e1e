"""Fixtures on real PostgreSQL, built by the migrations, and real Redis."""

import contextvars
import os
import socket
from unittest.mock import create_autospec
from uuid import uuid4

import pytest
from flask.testing import FlaskClient
from flask_migrate import upgrade
from redis import Redis
from sqlalchemy import make_url

from dev.databases import create_database_if_missing, drop_database
from dev.harness.loopback import LOOPBACK_ADDRESS, get_port
from morrow.app import create_app
from morrow.billing.verifier import PurchaseVerifier
from morrow.database import Base, db
from morrow.media.storage import MediaStorage
from morrow.services import Services
from morrow.settings import Settings
from tests.fakes import FakeFaceDetector, FakeImageModel, FakeMailer, FakePushSender
from tests.task_queue import RecordingTaskQueue

DATABASE_SERVER_URL = os.environ.get("DATABASE_URL", "postgresql:///morrow")
REDIS_URL = os.environ.get("TEST_REDIS_URL", "redis://localhost:6379/15")


class IsolatedClient(FlaskClient):
    """Gives each request its own app context and session, as in production."""

    def open(self, *args, **kwargs):
        db.session.commit()
        response = contextvars.Context().run(super().open, *args, buffered=True, **kwargs)
        db.session.expire_all()
        return response


def create_fake_services():
    return Services(
        mailer=FakeMailer(),
        face_detector=FakeFaceDetector(),
        image_model=FakeImageModel(),
        push_sender=FakePushSender(),
        purchase_verifier=create_autospec(PurchaseVerifier, instance=True),
    )


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    run_name = f"morrow_test_{uuid4().hex[:8]}"
    database_url = make_url(DATABASE_SERVER_URL).set(database=run_name)
    return Settings(
        database_url=database_url.render_as_string(hide_password=False),
        redis_url=REDIS_URL,
        media_url=str(tmp_path_factory.mktemp("media")),
        secret_key="test-secret-key-of-at-least-32-characters",
        operator_name="Example Operator",
        operator_email="privacy@example.com",
        image_model_provider="Example Model Host",
        socket_channel=run_name,
        # The counter lives as long as the app, which every test shares.
        request_rate_limit="1000000/minute",
    )


@pytest.fixture(scope="session")
def migrated_app(settings):
    create_database_if_missing(settings.database_url)
    app = create_app(settings, create_fake_services())
    app.test_client_class = IsolatedClient
    with app.app_context():
        upgrade()
    yield app
    drop_database(settings.database_url)


@pytest.fixture
def services():
    return create_fake_services()


@pytest.fixture
def media_directory(tmp_path):
    return tmp_path / "media"


@pytest.fixture
def task_queue(migrated_app, monkeypatch):
    queue = RecordingTaskQueue()
    monkeypatch.setattr(migrated_app.extensions["celery"], "send_task", queue.publish_task)
    return queue


@pytest.fixture
def app(migrated_app, services, media_directory, task_queue):
    """The app inside an app context, with empty tables, Redis and media storage."""
    migrated_app.extensions["services"] = services
    migrated_app.extensions["media_storage"] = MediaStorage(str(media_directory))
    Redis.from_url(REDIS_URL).flushdb()
    with migrated_app.app_context():
        # Reads after a commit then see what requests and tasks wrote in their own sessions.
        db.session().expire_on_commit = True
        yield migrated_app
        db.session.rollback()
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture(scope="session")
def stack_environment(migrated_app, settings):
    """The variables with which a production process shares the state of `app`."""
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "SOCKET_CHANNEL": settings.socket_channel,
    }


@pytest.fixture
def refusing_port():
    """A loopback port that is bound but not listening, so that it refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind((LOOPBACK_ADDRESS, 0))
        yield get_port(bound_socket)
