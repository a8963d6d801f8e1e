"""Runs the production verifier against local store servers."""

import json
from dataclasses import replace

import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from morrow.billing.app_store import AppStoreSettings
from morrow.billing.play_store import PlayStoreSettings
from morrow.billing.store_verifier import StorePurchaseVerifier
from morrow.clock import get_now
from tests.billing.certificates import CertificateChain
from tests.billing.stores import APP_APPLE_ID, LocalAppStore, LocalPlayStore
from tests.factories import insert_user


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())


@pytest.fixture(scope="session")
def chain():
    return CertificateChain()


@pytest.fixture(scope="session")
def app_store_api_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture(scope="session")
def service_account_pem():
    return encode_private_key(rsa.generate_private_key(65537, 2048)).decode()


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
def app_store_settings(httpserver, tmp_path, chain, app_store_api_key):
    (tmp_path / "key.p8").write_bytes(encode_private_key(app_store_api_key))
    (tmp_path / "root.cer").write_bytes(chain.root.public_bytes(Encoding.DER))
    return AppStoreSettings(
        app_store_app_apple_id=APP_APPLE_ID,
        app_store_issuer_id="issuer-id",
        app_store_key_id="KEYID",
        app_store_private_key_path=tmp_path / "key.p8",
        app_store_root_certificate_path=tmp_path / "root.cer",
        app_store_api_url=httpserver.url_for("/Production"),
        app_store_sandbox_api_url=httpserver.url_for("/Sandbox"),
    )


@pytest.fixture
def play_store_settings(httpserver, tmp_path, service_account_pem):
    account = {
        "project_id": "morrow",
        "client_email": "billing@example.com",
        "private_key": service_account_pem,
        "token_uri": httpserver.url_for("/token"),
    }
    (tmp_path / "account.json").write_text(json.dumps(account))
    return PlayStoreSettings(
        play_store_service_account_path=tmp_path / "account.json",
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
