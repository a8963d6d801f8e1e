import pytest

from tests.factories import create_auth_headers, insert_user, insert_user_with_photo
from tests.weeks.helpers import close_open_week

TARGETS = {"sleepHours": 7.5, "exerciseMin": 45, "waterMl": 2500}


@pytest.fixture
def headers(app):
    return create_auth_headers(insert_user())


def test_new_account_has_default_targets(client, headers):
    targets = client.get("/me", headers=headers).json["targets"]

    assert targets == {"sleepHours": 8, "exerciseMin": 30, "waterMl": 2000}


def test_new_account_has_neither_consent_nor_photo(client, headers):
    profile = client.get("/me", headers=headers).json

    assert (profile["consent"]["aiPortraitGranted"], profile["photo"]) == (False, None)


def test_profile_names_the_image_model_provider(client, headers):
    assert client.get("/me", headers=headers).json["imageModelProvider"] == "Example Model Host"


def test_profile_includes_the_photo(client):
    user = insert_user_with_photo()

    profile = client.get("/me", headers=create_auth_headers(user)).json

    assert profile["photo"]["id"] == str(user.photo.id)


def test_current_week_is_the_open_week(client):
    user = insert_user()
    closed_week = close_open_week(user)

    profile = client.get("/me", headers=create_auth_headers(user)).json

    assert profile["currentWeek"]["startDate"] > closed_week.start_date.isoformat()


@pytest.mark.parametrize(
    "patch", [{"timezone": "US/Pacific"}, {"onboardingDone": True}, {"reminderTime": "21:00"}]
)
def test_patch_changes_only_the_given_field(client, headers, patch):
    client.patch("/me", json={"reminderTime": "08:00"}, headers=headers)
    previous_profile = client.get("/me", headers=headers).json

    client.patch("/me", json=patch, headers=headers)

    assert client.get("/me", headers=headers).json == previous_profile | patch


def test_null_reminder_time_turns_the_reminder_off(client, headers):
    client.patch("/me", json={"reminderTime": "21:00"}, headers=headers)

    response = client.patch("/me", json={"reminderTime": None}, headers=headers)

    assert response.json["reminderTime"] is None


@pytest.mark.parametrize(
    "patch", [{"timezone": "Mars/Olympus"}, {"reminderTime": "24:00"}, {"reminderTime": "21:00\n"}]
)
def test_invalid_patch_names_the_field(client, headers, patch):
    response = client.patch("/me", json=patch, headers=headers)

    assert (response.status_code, list(response.json["fields"])) == (422, list(patch))


def test_targets_are_stored(client, headers):
    client.put("/targets", json=TARGETS, headers=headers)

    assert client.get("/me", headers=headers).json["targets"] == TARGETS


@pytest.mark.parametrize(
    "target", [{"sleepHours": 0}, {"sleepHours": 16.5}, {"exerciseMin": 601}, {"waterMl": -1}]
)
def test_target_out_of_range_names_the_field(client, headers, target):
    response = client.put("/targets", json=TARGETS | target, headers=headers)

    assert (response.status_code, list(response.json["fields"])) == (422, list(target))
