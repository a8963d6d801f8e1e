import pytest
from sqlalchemy import select

from morrow.billing.models import Plan
from morrow.clock import get_now
from morrow.database import db
from morrow.portraits.models import Portrait
from morrow.portraits.rules import Variant
from morrow.rendering.image_model import RetryableModelError
from tests.factories import create_auth_headers, insert_user, insert_user_with_photo
from tests.weeks.helpers import MONDAY, close_open_week


@pytest.fixture(autouse=True)
def start_on_monday(time_machine):
    time_machine.move_to(MONDAY)


@pytest.fixture
def user(app):
    return insert_user(now=MONDAY, is_pro=True)


def get_as(client, user, path):
    return client.get(path, headers=create_auth_headers(user))


def list_start_dates(page):
    return [week["startDate"] for week in page["items"]]


def test_new_account_has_no_history(client, user):
    assert get_as(client, user, "/weeks").json == {"items": [], "nextCursor": None}


def test_history_omits_weeks_of_other_users(client, user):
    close_open_week(insert_user(now=MONDAY))

    assert get_as(client, user, "/weeks").json["items"] == []


def test_history_pages_from_the_newest_week(client, user):
    for _ in range(4):
        close_open_week(user)

    first_page = get_as(client, user, "/weeks?limit=2").json
    last_page = get_as(client, user, f"/weeks?limit=2&cursor={first_page['nextCursor']}").json

    assert list_start_dates(first_page) == ["2027-02-01", "2027-01-25"]
    assert list_start_dates(last_page) == ["2027-01-18", "2027-01-11"]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(("field", "value"), [("limit", 0), ("limit", 53), ("cursor", "next")])
def test_invalid_page_parameter_is_named(client, user, field, value):
    response = get_as(client, user, f"/weeks?{field}={value}")

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_week_shows_its_frozen_values(client, user):
    week = close_open_week(user, sleep=[7, 8, 6], exercise=[60, 45], water=[2000, 3000])

    assert get_as(client, user, f"/weeks/{week.id}").json == {
        "id": str(week.id),
        "startDate": "2027-01-11",
        "endsAt": "2027-01-17T19:00:00Z",
        "status": "skipped",
        "isDelayed": False,
        "skipReason": "no_consent",
        "loggedCount": 7,
        "completeness": 7 / 21,
        "score": -0.125,
        "drift": None,
        "revision": 0,
        "isFreeReveal": False,
        "predictionId": None,
    }


def test_revealed_week_names_its_prediction(client, task_queue, time_machine):
    user = insert_user_with_photo(now=MONDAY)
    time_machine.move_to(close_open_week(user).ends_at)
    task_queue.run_all_tasks()

    [week] = get_as(client, user, "/weeks").json["items"]

    prediction_id = db.session.scalar(select(Portrait.id).filter_by(variant=Variant.PREDICTION))
    assert week["predictionId"] == str(prediction_id)


@pytest.mark.parametrize(("attempt_count", "expected"), [(3, False), (4, True)])
def test_week_is_delayed_once_no_retry_remains(
    client, services, task_queue, time_machine, attempt_count, expected
):
    user = insert_user_with_photo(now=MONDAY)
    time_machine.move_to(close_open_week(user).ends_at)
    services.image_model.side_effects = [RetryableModelError("HTTP 503")] * attempt_count
    while services.image_model.side_effects:
        task_queue.run_next_task()

    [week] = get_as(client, user, "/weeks").json["items"]

    assert (week["status"], week["isDelayed"]) == ("failed", expected)


@pytest.mark.parametrize("suffix", ["", "/deep-dive"])
def test_week_of_another_user_is_not_found(client, user, suffix):
    week = close_open_week(insert_user(now=MONDAY))

    assert get_as(client, user, f"/weeks/{week.id}{suffix}").status_code == 404


@pytest.mark.parametrize("suffix", ["", "/deep-dive"])
def test_open_week_is_not_found(client, user, suffix):
    assert get_as(client, user, f"/weeks/{user.current_week.id}{suffix}").status_code == 404


def test_deep_dive_requires_pro(client):
    user = insert_user(now=MONDAY)

    response = get_as(client, user, f"/weeks/{close_open_week(user).id}/deep-dive")

    assert (response.status_code, response.json["code"]) == (403, "pro_required")


def test_deep_dive_locks_when_pro_lapses(client, user):
    user.entitlement.plan = Plan.MONTHLY
    user.entitlement.expires_at = get_now()

    assert get_as(client, user, f"/weeks/{close_open_week(user).id}/deep-dive").status_code == 403


def test_deep_dive_compares_a_habit_with_its_frozen_target_and_the_previous_week(client, user):
    close_open_week(user, sleep=[6])
    week = close_open_week(user, sleep=[7, 8, 6])
    user.targets.sleep_hours = 9

    assert get_as(client, user, f"/weeks/{week.id}/deep-dive").json["habits"][0] == {
        "type": "sleep",
        "dailyTotals": [7, 8, 6, None, None, None, None],
        "actual": 7,
        "previousActual": 6,
        "target": 8,
        "ratio": -0.125,
    }


def test_deep_dive_has_no_average_for_a_habit_without_entries(client, user):
    week = close_open_week(user, exercise=[0])

    habits = get_as(client, user, f"/weeks/{week.id}/deep-dive").json["habits"]

    assert [habit["actual"] for habit in habits] == [None, 0, None]


def test_deep_dive_names_the_habit_behind_the_drift(client, user):
    close_open_week(user, sleep=[8], water=[500])
    week = close_open_week(user, sleep=[8], water=[2000])

    deep_dive = get_as(client, user, f"/weeks/{week.id}/deep-dive").json

    assert (deep_dive["drift"], deep_dive["topHabit"]) == ("toward_best", "water")
