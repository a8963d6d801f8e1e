"""The routes whose cost docs/performance.md bounds, and the guarantees that they keep."""

from datetime import timedelta

import pytest
from sqlalchemy import func, select

from dev.harness.statements import record_statements
from morrow.database import db
from morrow.logs.models import HabitLog
from morrow.portraits.models import Portrait
from tests.factories import create_auth_headers, insert_log, insert_user_with_photo
from tests.logs.helpers import build_body
from tests.weeks.helpers import MONDAY, close_open_week

EXPECTED_QUERY_COUNTS = {
    "water": 2,
    "sleep": 2,
    "edit": 2,
    "deletion": 2,
    "profile": 1,
    "weeks": 2,
    "image": 2,
}


@pytest.fixture
def prepare_request(app, task_queue, time_machine):
    """Return a function that inserts an account and returns the arguments of `client.open`."""

    def prepare_request_with_history(name, week_count=1):
        user = insert_user_with_photo(now=MONDAY - timedelta(weeks=week_count))
        time_machine.move_to(MONDAY)
        for _ in range(week_count):
            close_open_week(user, water=[250] * 7)
        task_queue.run_all_tasks()
        logs = [insert_log(user) for _ in range(week_count)]
        edit = build_body(id=str(logs[0].id), date=str(logs[0].date))
        portrait_id = db.session.scalar(select(Portrait.id).filter_by(variant="prediction"))
        requests = {
            "water": ("POST", "/logs", build_body()),
            "sleep": ("POST", "/logs", build_body(type="sleep", value=7)),
            "edit": ("PUT", f"/logs/{logs[0].id}", edit),
            "deletion": ("DELETE", f"/logs/{logs[0].id}", edit),
            "profile": ("GET", "/me", None),
            "weeks": ("GET", "/weeks", None),
            "image": ("GET", f"/portraits/{portrait_id}/image", None),
        }
        method, path, body = requests[name]
        return {"method": method, "path": path, "json": body, "headers": create_auth_headers(user)}

    return prepare_request_with_history


@pytest.mark.parametrize("week_count", [1, 6])
@pytest.mark.parametrize(("name", "expected_count"), EXPECTED_QUERY_COUNTS.items())
def test_query_count_does_not_grow_with_rows(
    client, prepare_request, name, expected_count, week_count
):
    request = prepare_request(name, week_count)

    with record_statements() as statements:
        response = client.open(**request)

    assert (response.status_code, len(statements)) == (200, expected_count)


@pytest.mark.parametrize("name", EXPECTED_QUERY_COUNTS)
def test_revoked_token_is_refused_at_once(client, prepare_request, name):
    request = prepare_request(name)
    client.open(**request)
    client.delete("/auth/session", headers=request["headers"])

    response = client.open(**request)

    assert (response.status_code, response.json["code"]) == (401, "invalid_token")


@pytest.mark.parametrize("name", EXPECTED_QUERY_COUNTS)
def test_token_of_a_deleted_account_is_refused_as_such(client, prepare_request, name):
    request = prepare_request(name)
    client.delete("/me", headers=request["headers"])

    response = client.open(**request)

    assert (response.status_code, response.json["code"]) == (401, "account_deleted")


@pytest.mark.parametrize("name", EXPECTED_QUERY_COUNTS)
def test_request_succeeds_after_its_pooled_connection_is_dropped(client, prepare_request, name):
    request = prepare_request(name)
    db.engine.dispose()
    with db.engine.connect() as other_connection:
        pooled_process_id = db.session.scalar(select(func.pg_backend_pid()))
        db.session.commit()
        other_connection.execute(select(func.pg_terminate_backend(pooled_process_id, 60_000)))

        response = client.open(**request)

    assert response.status_code == 200


def test_connection_is_transactional_again_after_a_read(client, prepare_request):
    request = prepare_request("weeks")
    # The pool then holds a single connection.
    db.engine.dispose()
    client.open(**request)

    db.session.execute(HabitLog.__table__.delete())
    db.session.rollback()

    assert db.session.scalars(select(HabitLog)).all() != []
