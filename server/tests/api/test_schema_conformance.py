"""Schemathesis sends valid and invalid requests to every operation of openapi.json."""

from dataclasses import replace
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

import pytest
import schemathesis
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from redis import Redis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.harness.platform_server import run_platform_server
from dev.harness.production_environment import build_service_environment
from morrow.billing.app_store import AppStoreSettings
from morrow.billing.models import Plan
from morrow.billing.play_store import PlayStoreSettings
from morrow.billing.products import PRODUCT_IDS
from morrow.billing.store_verifier import StorePurchaseVerifier
from morrow.clock import get_now
from morrow.users.registration import find_user_by_email
from tests.factories import create_auth_headers, insert_user_with_photo
from tests.rendering.helpers import list_portraits, reveal_open_week

SEED = 1
SCHEMA = schemathesis.openapi.from_path(
    Path(__file__).parents[2] / "openapi.json", config=schemathesis.Config(seed=SEED)
)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
EMAIL = "ada@example.com"


@pytest.fixture(scope="module")
def purchase_verifier(tmp_path_factory):
    """The production verifier, so that generated receipts reach its parsers."""
    with run_platform_server() as server, pytest.MonkeyPatch.context() as monkeypatch:
        environment = build_service_environment(
            tmp_path_factory.mktemp("keys"),
            model_url=server.url,
            platform_url=server.url,
            smtp_port=0,
        )
        for name, value in environment.items():
            monkeypatch.setenv(name, value)
        yield StorePurchaseVerifier(AppStoreSettings(), PlayStoreSettings())


@pytest.fixture
def services(services, purchase_verifier):
    return replace(services, purchase_verifier=purchase_verifier)


@pytest.fixture
def accepted_strings(app):
    """Per field name, a value that passes the checks which the schema cannot express."""
    user = insert_user_with_photo(email=EMAIL, is_pro=True, now=get_now() - timedelta(weeks=1))
    week = reveal_open_week(user, sleep=[8])
    log_id = str(uuid4())
    return {
        "week_id": str(week.id),
        "portrait_id": str(list_portraits()[0].id),
        "log_id": log_id,
        "id": log_id,
        "date": week.start_date.isoformat(),
        "from": week.start_date.isoformat(),
        "to": week.start_date.isoformat(),
        "updatedAt": user.created_at.isoformat(),
        "email": EMAIL,
        "timezone": "Europe/Berlin",
        "productId": PRODUCT_IDS[Plan.MONTHLY],
    }


def replace_strings(value, replacements, name=None):
    if isinstance(value, dict):
        return {key: replace_strings(item, replacements, key) for key, item in value.items()}
    if isinstance(value, list):
        return [replace_strings(item, replacements) for item in value]
    return replacements.get(name, value) if isinstance(value, str) else value


def check_response(case, client, settings):
    # An earlier request may have deleted the account, revoked its token or spent a rate limit.
    user = find_user_by_email(EMAIL) or insert_user_with_photo(email=EMAIL)
    Redis.from_url(settings.redis_url).flushdb()
    response = case.call(app=client.application, session=client, headers=create_auth_headers(user))
    case.validate_response(response, checks=CHECKS)


@SCHEMA.parametrize()
@hypothesis_settings(
    max_examples=20, database=None, deadline=None, suppress_health_check=list(HealthCheck)
)
def test_response_conforms_to_the_schema(case, client, settings, accepted_strings):
    check_response(case, client, settings)

    # Generated IDs, dates and addresses rarely get past validation, so the case runs again.
    generated_parts = [case.path_parameters, case.query, case.body]
    accepted_parts = replace_strings(generated_parts, accepted_strings)
    if accepted_parts != generated_parts:
        case.path_parameters, case.query, case.body = accepted_parts
        check_response(case, client, settings)
