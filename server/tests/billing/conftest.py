"""Runs the production verifier against local store servers."""

from dataclasses import replace

import pytest

from dev.harness.credentials import write_apple_key, write_root_certificate, write_service_account
from morrow.billing.app_store import AppStoreSettings
from morrow.billing.play_store import PlayStoreSettings
from morrow.billing.store_verifier import StorePurchaseVerifier
from morrow.clock import get_now
from tests.billing.certificates import CertificateChain
from tests.billing.stores import APP_APPLE_ID, LocalAppStore, LocalPlayStore
from tests.factories import insert_user


@pytest.fixture(scope="session")
def chain():
    return CertificateChain()


@pytest.fixture
def app_store(httpserver, chain):
    return LocalAppStore(httpserver, chain)


@pytest.fixture
def play_store(httpserver):
    return LocalPlayStore(httpserver)


@pytest.fixture(params=["app_store", "play_store"])
def store(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def app_store_settings(httpserver, tmp_path, chain):
    return AppStoreSettings(
        app_store_app_apple_id=APP_APPLE_ID,
        app_store_issuer_id="issuer-id",
        app_store_key_id="KEYID",
        app_store_private_key_path=write_apple_key(tmp_path),
        app_store_root_certificate_path=write_root_certificate(tmp_path, chain.root),
        app_store_api_url=httpserver.url_for("/Production"),
        app_store_sandbox_api_url=httpserver.url_for("/Sandbox"),
    )


@pytest.fixture
def play_store_settings(httpserver, tmp_path):
    account_path = write_service_account(tmp_path, httpserver.url_for("/token"))
    return PlayStoreSettings(
        play_store_service_account_path=account_path,
        play_store_api_url=httpserver.url_for("/").rstrip("/"),
    )


@pytest.fixture
def services(services, app_store_settings, play_store_settings):
    verifier = StorePurchaseVerifier(app_store_settings, play_store_settings)
    return replace(services, purchase_verifier=verifier)


@pytest.fixture
def clock(time_machine):
    """Stops the time on a whole second, which Apple's millisecond dates represent exactly."""
    time_machine.move_to(get_now().replace(microsecond=0), tick=False)
    return time_machine


@pytest.fixture
def user(app, clock):
    return insert_user()
