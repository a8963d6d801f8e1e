"""The WSGI entry of the API process that the socket tests start."""

from morrow.app import create_app
from morrow.settings import Settings
from tests.conftest import create_fake_services

app = create_app(Settings(), create_fake_services())
