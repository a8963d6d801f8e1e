import pytest

from tests.factories import insert_user_with_photo
from tests.rendering.helpers import UserClient


@pytest.fixture
def user(app):
    return insert_user_with_photo()


@pytest.fixture
def api(app, user):
    return UserClient(app, user)


@pytest.fixture
def pro_user(app):
    return insert_user_with_photo(is_pro=True)


@pytest.fixture
def pro_api(app, pro_user):
    return UserClient(app, pro_user)


@pytest.fixture
def model(services):
    return services.image_model


@pytest.fixture
def events(monkeypatch):
    """The socket events that rendering emits, as (user ID, name, payload)."""
    emitted = []
    monkeypatch.setattr("morrow.rendering.events.emit_to_user", lambda *args: emitted.append(args))
    return emitted
