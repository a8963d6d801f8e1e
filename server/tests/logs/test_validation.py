import json
from uuid import uuid4

import pytest

from tests.logs.helpers import build_body, list_values, post_log


@pytest.mark.parametrize(
    ("habit", "value"), [("sleep", 16), ("exercise", 600), ("water", 6000), ("exercise", 0)]
)
def test_value_at_range_boundary_is_stored(device, habit, value):
    post_log(device, type=habit, value=value)

    assert list_values(device) == [value]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"type": "sleep", "value": 16.01}, "value"),
        ({"type": "exercise", "value": 601}, "value"),
        ({"type": "water", "value": 6001}, "value"),
        ({"value": -1}, "value"),
        ({"value": float("nan")}, "value"),
        ({"value": float("inf")}, "value"),
        ({"value": "7"}, "value"),
        ({"value": True}, "value"),
        ({"value": None}, "value"),
        ({"type": "steps"}, "type"),
        ({"id": "1"}, "id"),
        ({"date": "2027-02-30"}, "date"),
        ({"date": "2027-01-25"}, "date"),
        ({"updatedAt": "2027-01-13T12:00:00"}, "updatedAt"),
    ],
)
def test_invalid_field_is_named(device, fields, expected_field):
    body = json.dumps(build_body(**fields))

    response = device.post("/logs", data=body, content_type="application/json")

    assert response.status_code == 422
    assert list(response.json["fields"]) == [expected_field]


def test_id_must_match_path(device):
    response = device.put(f"/logs/{uuid4()}", json=build_body())

    assert (response.status_code, list(response.json["fields"])) == (422, ["id"])


@pytest.mark.parametrize("to_date", ["2026-12-31", "2028-01-02"])
def test_reversed_or_oversized_range_is_refused(device, to_date):
    response = device.get("/logs", query_string={"from": "2027-01-01", "to": to_date})

    assert (response.status_code, list(response.json["fields"])) == (422, ["to"])
