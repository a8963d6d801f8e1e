from datetime import UTC, datetime, timedelta
from uuid import uuid4

WEDNESDAY_NOON = datetime(2027, 1, 13, 12, tzinfo=UTC)
ENDS_AT = datetime(2027, 1, 17, 19, tzinfo=UTC)


def build_body(updated_at=WEDNESDAY_NOON, **fields):
    defaults = {"id": str(uuid4()), "date": "2027-01-13", "type": "water", "value": 250}
    return {**defaults, "updatedAt": updated_at.isoformat(), **fields}


def build_later_body(body, minutes=1, **fields):
    updated_at = datetime.fromisoformat(body["updatedAt"]) + timedelta(minutes=minutes)
    return {**body, "updatedAt": updated_at.isoformat(), **fields}


def post_log(device, **fields):
    body = build_body(**fields)
    assert device.post("/logs", json=body).status_code == 200
    return body


def put_log(device, body):
    return device.put(f"/logs/{body['id']}", json=body)


def delete_log(device, body):
    return device.delete(f"/logs/{body['id']}", json=body)


def list_logs(device, **query):
    query = {"from": "2027-01-01", "to": "2027-03-01", **query}
    return device.get("/logs", query_string=query).json["items"]


def list_values(device):
    return sorted(log["value"] for log in list_logs(device))
