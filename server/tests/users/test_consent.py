from morrow.weeks.models import SkipReason
from tests.factories import create_auth_headers, insert_user, insert_user_with_photo
from tests.weeks.helpers import close_open_week


def put_consent(client, user, is_granted):
    body = {"aiPortraitGranted": is_granted}
    return client.put("/consent", json=body, headers=create_auth_headers(user)).json["consent"]


def test_grant_records_time_and_text_version(client):
    consent = put_consent(client, insert_user(), True)

    assert (consent["aiPortraitGranted"], consent["version"]) == (True, 1)
    assert consent["grantedAt"] is not None


def test_repeated_grant_changes_nothing(client):
    user = insert_user()
    first_consent = put_consent(client, user, True)

    assert put_consent(client, user, True) == first_consent


def test_declining_records_no_revocation(client):
    assert put_consent(client, insert_user(), False)["revokedAt"] is None


def test_revocation_records_its_time(client):
    consent = put_consent(client, insert_user_with_photo(), False)

    assert consent["aiPortraitGranted"] is False
    assert consent["revokedAt"] is not None


def test_revocation_skips_a_queued_week(client):
    user = insert_user_with_photo()
    week = close_open_week(user)

    put_consent(client, user, False)

    assert week.skip_reason is SkipReason.NO_CONSENT


def test_revocation_prevents_queued_model_calls(client, services, task_queue):
    user = insert_user_with_photo()
    close_open_week(user)

    put_consent(client, user, False)
    task_queue.run_all_tasks()

    assert services.image_model.summaries == []


def test_revocation_keeps_existing_portraits(client, task_queue):
    user = insert_user_with_photo()
    week = close_open_week(user)
    task_queue.run_all_tasks()

    put_consent(client, user, False)

    response = client.get(f"/weeks/{week.id}/portraits", headers=create_auth_headers(user))
    assert len(response.json["items"]) == 3
