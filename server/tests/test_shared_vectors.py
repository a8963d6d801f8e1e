"""The server's side of test-vectors.json; the app checks its offline rules against it too."""

import json
from datetime import date, datetime
from pathlib import Path
from uuid import uuid4

import pytest

from morrow.portraits.rules import TIER_SIZES_PX, select_tier
from morrow.weeks.calendar import compute_ends_at, compute_first_start_date
from morrow.weeks.figures import compute_completeness
from tests.factories import create_auth_headers, insert_user

VECTORS = json.loads((Path(__file__).parents[2] / "test-vectors.json").read_text("utf-8"))


@pytest.mark.parametrize("vector", VECTORS["valueRanges"], ids=str)
def test_value_range(client, vector):
    user = insert_user()
    log = {
        "id": str(uuid4()),
        "date": user.current_week.start_date.isoformat(),
        "type": vector["type"],
        "value": vector["value"],
        "updatedAt": user.created_at.isoformat(),
    }

    response = client.post("/logs", json=log, headers=create_auth_headers(user))

    assert response.status_code == (200 if vector["isValid"] else 422)


@pytest.mark.parametrize("vector", VECTORS["completeness"], ids=str)
def test_completeness_percent(vector):
    assert round(compute_completeness(vector["loggedCount"]) * 100) == vector["percent"]


@pytest.mark.parametrize("vector", VECTORS["tiers"], ids=str)
def test_tier_and_size(vector):
    tier = select_tier(compute_completeness(vector["loggedCount"]), is_pro=vector["isPro"])

    assert (tier, TIER_SIZES_PX[tier]) == (vector["tier"], vector["sizePx"])


@pytest.mark.parametrize("vector", VECTORS["weekRollover"], ids=str)
def test_week_rollover(vector):
    now = datetime.fromisoformat(vector["now"])

    start_date = compute_first_start_date(now, vector["timezone"])
    ends_at = compute_ends_at(start_date, vector["timezone"])

    assert start_date == date.fromisoformat(vector["startDate"])
    assert ends_at == datetime.fromisoformat(vector["endsAt"])
