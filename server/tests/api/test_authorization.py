"""Walks every operation of openapi.json, so that a new route is covered without a new test."""

import json
from collections import defaultdict
from pathlib import Path
from uuid import uuid4

import pytest
from sqlalchemy import select

from morrow.clock import get_now
from morrow.database import db
from morrow.portraits.models import Portrait
from tests.factories import create_auth_headers, insert_log, insert_user_with_photo
from tests.weeks.helpers import close_open_week

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
OPERATIONS = [
    (method.upper(), path)
    for path, path_item in OPENAPI_DOCUMENT["paths"].items()
    for method in path_item
]
PUBLIC_OPERATIONS = {
    ("POST", "/auth/code"),
    ("POST", "/auth/verify"),
    ("POST", "/crash-reports"),
    ("POST", "/webhooks/app-store"),
    ("GET", "/health"),
}
PROTECTED_OPERATIONS = [operation for operation in OPERATIONS if operation not in PUBLIC_OPERATIONS]
OPERATIONS_WITH_IDS = [(method, path) for method, path in OPERATIONS if "{" in path]


@pytest.fixture
def owner(app):
    return insert_user_with_photo(is_pro=True)


@pytest.fixture
def send_request(client, owner, task_queue):
    """Return a function that sends a valid request with the IDs of `owner`, as any user."""
    week = close_open_week(owner)
    task_queue.run_all_tasks()
    log = insert_log(owner)
    ids = {
        "week_id": week.id,
        "log_id": log.id,
        "portrait_id": db.session.scalar(select(Portrait.id)),
    }
    bodies = {
        "/logs/{log_id}": {
            "id": str(log.id),
            "date": log.date.isoformat(),
            "type": "water",
            "value": 500,
            "updatedAt": get_now().isoformat(),
        },
        "/portraits/{portrait_id}/reports": {"reason": "other"},
        "/weeks/{week_id}/renders": {"horizon": 1},
        "/weeks/{week_id}/revisions": {"logs": []},
    }

    def send_request_as(user, method, path):
        headers = create_auth_headers(user)
        return client.open(
            path.format(**ids), method=method, json=bodies.get(path), headers=headers
        )

    return send_request_as


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_operation_without_a_token_returns_401(client, method, path):
    response = client.open(path.format_map(defaultdict(uuid4)), method=method)

    assert (response.status_code, response.json["code"]) == (401, "invalid_token")


@pytest.mark.parametrize(("method", "path"), OPERATIONS_WITH_IDS)
def test_operation_with_ids_of_another_user_returns_404(send_request, method, path):
    response = send_request(insert_user_with_photo(is_pro=True), method, path)

    assert (response.status_code, response.json["code"]) == (404, "not_found")


@pytest.mark.parametrize(("method", "path"), OPERATIONS_WITH_IDS)
def test_same_request_of_the_owner_finds_the_resource(send_request, owner, method, path):
    assert send_request(owner, method, path).status_code in {200, 202, 204, 409}
