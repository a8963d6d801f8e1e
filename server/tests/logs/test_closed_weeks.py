from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
from flask.testing import FlaskClient
from sqlalchemy import text

from dev.harness.polling import wait_until
from morrow.api.errors import InvalidFieldsError
from morrow.database import db
from morrow.logs.schemas import HabitLogInput
from morrow.logs.writing import insert_late_logs, write_log
from morrow.users.locking import lock_user
from morrow.weeks.closing import close_due_weeks
from tests.factories import create_auth_headers
from tests.logs.helpers import (
    ENDS_AT,
    build_body,
    build_later_body,
    delete_log,
    list_logs,
    list_values,
    post_log,
    put_log,
)

AFTER_CLOSE = ENDS_AT + timedelta(hours=1)
BLOCKED_BY_THIS_SESSION_QUERY = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


@pytest.fixture
def close_week(user, clock):
    def close_open_week():
        clock.move_to(AFTER_CLOSE)
        [week] = close_due_weeks(user.id, AFTER_CLOSE)
        db.session.commit()
        return week

    return close_open_week


def test_write_made_before_close_is_stored_as_late(device, close_week):
    week = close_week()

    response = device.post("/logs", json=build_body())

    assert response.json["isLate"] is True
    assert week.figures.count_logged_habit_days() == 0


def test_late_log_is_exported(device, close_week):
    close_week()
    post_log(device)

    assert device.get("/logs/export").text.endswith("water,250,ml,2027-01-13 12:00:00,yes\r\n")


@pytest.mark.parametrize("send_request", [put_log, delete_log])
def test_write_made_after_close_is_refused(device, close_week, send_request):
    body = post_log(device, value=250)
    close_week()

    response = send_request(device, {**body, "value": 1, "updatedAt": ENDS_AT.isoformat()})

    assert (response.status_code, response.json["code"]) == (409, "week_closed")
    assert list_values(device) == [250]


def test_retry_after_close_does_not_mark_frozen_entry_late(device, close_week):
    body = post_log(device)
    close_week()

    assert device.post("/logs", json=body).json["isLate"] is False


def test_write_made_after_ends_at_is_refused_before_close_runs(device, clock):
    clock.move_to(AFTER_CLOSE)

    response = device.post("/logs", json=build_body(updated_at=AFTER_CLOSE))

    assert response.json["code"] == "week_closed"


def test_fast_device_clock_does_not_close_week_early(device):
    response = device.post("/logs", json=build_body(updated_at=AFTER_CLOSE))

    assert response.json["isLate"] is False


def test_date_before_first_week_is_refused(device):
    assert device.post("/logs", json=build_body(date="2027-01-10")).json["code"] == "week_closed"


def test_last_date_of_next_week_is_accepted(device):
    assert device.post("/logs", json=build_body(date="2027-01-24")).json["isLate"] is False


def test_today_is_accepted_while_closes_are_overdue(device, clock):
    now = ENDS_AT + timedelta(weeks=3)
    clock.move_to(now)

    response = device.post("/logs", json=build_body(updated_at=now, date=now.date().isoformat()))

    assert response.status_code == 200


def test_sunday_evening_log_counts_once_on_monday(device, close_week):
    close_week()

    post_log(device, updated_at=AFTER_CLOSE, date="2027-01-18", value=300)

    assert [(log["date"], log["isLate"]) for log in list_logs(device)] == [("2027-01-18", False)]


def test_frozen_entry_cannot_move_into_open_week(device, close_week):
    body = post_log(device)
    close_week()

    assert put_log(device, build_later_body(body, date="2027-01-18")).json["code"] == "week_closed"


def wait_for_blocked_request(request):
    wait_until(lambda: request.done() or db.session.scalar(BLOCKED_BY_THIS_SESSION_QUERY))


@pytest.mark.parametrize("habit", ["sleep", "water"])
def test_write_that_waits_for_close_is_late(app, user, habit):
    headers = create_auth_headers(user)
    body = build_body(type=habit, value=7)
    lock_user(user.id)

    with ThreadPoolExecutor() as executor:
        request = executor.submit(FlaskClient(app).post, "/logs", json=body, headers=headers)
        wait_for_blocked_request(request)
        close_due_weeks(user.id, AFTER_CLOSE)
        db.session.commit()

    assert request.result().json["isLate"] is True


def test_sleep_log_that_waits_for_a_later_deletion_loses(app, user):
    headers = create_auth_headers(user)
    body = build_body(type="sleep", value=7)
    deletion = HabitLogInput.model_validate(build_later_body(body, id=str(uuid4())))
    lock_user(user.id)

    with ThreadPoolExecutor() as executor:
        request = executor.submit(FlaskClient(app).post, "/logs", json=body, headers=headers)
        wait_for_blocked_request(request)
        write_log(user, deletion, deletion.updated_at, is_deleted=True)
        db.session.commit()

    assert request.result().json["isDeleted"] is True


def insert_revision_log(user, body):
    insert_late_logs(user, [HabitLogInput.model_validate(body)], AFTER_CLOSE)
    db.session.commit()


def test_repeated_revision_log_is_stored_once_as_late(user, device, close_week):
    close_week()
    body = build_body(updated_at=AFTER_CLOSE)

    insert_revision_log(user, body)
    insert_revision_log(user, body)

    assert [log["isLate"] for log in list_logs(device)] == [True]


def test_revision_log_does_not_replace_existing_sleep(user, device, close_week):
    post_log(device, type="sleep", value=7)
    close_week()

    with pytest.raises(InvalidFieldsError):
        insert_revision_log(user, build_body(type="sleep", value=8))
