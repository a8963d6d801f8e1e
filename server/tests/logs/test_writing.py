from concurrent.futures import ThreadPoolExecutor
from itertools import permutations
from uuid import uuid4

import pytest
from flask.testing import FlaskClient
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from morrow.database import db
from morrow.logs.habits import HabitType
from morrow.logs.models import HabitLog
from morrow.logs.writing import MAX_ROWS_PER_HABIT_DAY
from tests.factories import create_auth_headers, insert_log, insert_user
from tests.logs.helpers import (
    build_body,
    build_later_body,
    delete_log,
    list_logs,
    list_values,
    post_log,
    put_log,
)


def test_retry_after_lost_response_stores_one_row(device):
    body = build_body()

    first_response = device.post("/logs", json=body)
    second_response = device.post("/logs", json=body)

    assert second_response.json == first_response.json
    assert list_logs(device) == [first_response.json]


def test_water_entries_of_one_day_are_all_kept(device):
    post_log(device, value=250)
    post_log(device, value=500)

    assert list_values(device) == [250, 500]


def test_later_edit_replaces_value(device):
    body = post_log(device)

    put_log(device, build_later_body(body, value=400))

    assert list_values(device) == [400]


def test_stale_edit_returns_stored_version(device):
    body = post_log(device, value=250)

    response = put_log(device, build_later_body(body, minutes=-1, value=400))

    assert response.json["value"] == 250
    assert list_values(device) == [250]


def test_edit_moves_entry_to_another_day(device):
    body = post_log(device)

    put_log(device, build_later_body(body, date="2027-01-12"))

    assert [log["date"] for log in list_logs(device)] == ["2027-01-12"]


def test_deletion_wins_tie(device):
    body = post_log(device)

    delete_log(device, body)

    assert list_values(device) == []


def test_stale_deletion_keeps_entry(device):
    body = post_log(device, value=250)

    delete_log(device, build_later_body(body, minutes=-1))

    assert list_values(device) == [250]


def test_creation_that_arrives_after_its_deletion_stays_deleted(device):
    body = build_body()
    delete_log(device, build_later_body(body))

    response = device.post("/logs", json=body)

    assert response.json["isDeleted"] is True
    assert list_values(device) == []


def test_later_write_restores_deleted_entry(device):
    body = post_log(device, value=250)
    delete_log(device, build_later_body(body))

    put_log(device, build_later_body(body, minutes=2))

    assert list_values(device) == [250]


@pytest.mark.parametrize("order", list(permutations(range(3))))
def test_latest_sleep_write_wins_in_any_arrival_order(device, order):
    first = build_body(type="sleep", value=6)
    second = build_later_body(first, id=str(uuid4()), value=7)
    third = build_later_body(first, minutes=2, value=8)

    for index in order:
        put_log(device, [first, second, third][index])

    assert list_values(device) == [8]


@pytest.mark.parametrize("order", list(permutations(range(3))))
def test_latest_sleep_deletion_clears_day_in_any_arrival_order(device, order):
    first = build_body(type="sleep", value=6)
    second = build_later_body(first, id=str(uuid4()), value=7)
    writes = [(put_log, first), (put_log, second), (delete_log, build_later_body(first, minutes=2))]

    for index in order:
        send_request, body = writes[index]
        send_request(device, body)

    assert list_values(device) == []


def test_replacing_sleep_keeps_one_row_with_the_new_id(device):
    replacement = build_later_body(post_log(device, type="sleep", value=7), id=str(uuid4()))

    put_log(device, replacement)

    assert str(db.session.scalars(select(HabitLog.id)).one()) == replacement["id"]


def test_losing_sleep_write_returns_winner(device):
    winner = post_log(device, type="sleep", value=7)

    response = put_log(device, build_later_body(winner, minutes=-1, id=str(uuid4()), value=6))

    assert (response.json["id"], response.json["value"]) == (winner["id"], 7)


def test_concurrent_sleep_writes_leave_latest_entry(app, user, device):
    headers = create_auth_headers(user)
    first = build_body(type="sleep")
    bodies = [build_later_body(first, hours, id=str(uuid4()), value=hours) for hours in range(8)]

    def send_body(body):
        return FlaskClient(app).post("/logs", json=body, headers=headers).status_code

    with ThreadPoolExecutor(len(bodies)) as executor:
        status_codes = set(executor.map(send_body, bodies))

    assert status_codes == {200}
    assert list_values(device) == [7]


@pytest.mark.parametrize("send_request", [put_log, delete_log])
def test_id_of_another_user_is_not_found(device, send_request):
    other_log = insert_log(insert_user(), value=250)

    response = send_request(device, build_later_body(build_body(id=str(other_log.id), value=1)))

    assert response.status_code == 404
    assert (other_log.value, other_log.is_deleted) == (250, False)


def test_sleep_of_another_user_is_not_superseded(device):
    other_log = insert_log(insert_user(), habit=HabitType.SLEEP, value=6, day_index=2)

    put_log(device, build_later_body(build_body(type="sleep", value=7)))

    assert other_log.is_deleted is False


def test_full_habit_day_refuses_new_entry(user, device):
    for _ in range(MAX_ROWS_PER_HABIT_DAY):
        insert_log(user, day_index=2)

    response = device.post("/logs", json=build_body())

    assert (response.status_code, response.json["code"]) == (409, "too_many_logs")


def test_full_habit_day_accepts_edit(user, device):
    logs = [insert_log(user, day_index=2) for _ in range(MAX_ROWS_PER_HABIT_DAY)]

    response = put_log(device, build_later_body(build_body(id=str(logs[0].id), value=1)))

    assert response.json["value"] == 1


def test_database_refuses_second_live_sleep_log_of_day(user):
    insert_log(user, habit=HabitType.SLEEP, value=7)

    with pytest.raises(IntegrityError, match="uq_habit_logs_sleep_per_day"):
        insert_log(user, habit=HabitType.SLEEP, value=8)


def test_database_refuses_value_out_of_range(user):
    with pytest.raises(IntegrityError, match="value_range"):
        insert_log(user, habit=HabitType.SLEEP, value=17)
