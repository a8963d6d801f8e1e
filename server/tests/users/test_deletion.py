from unittest.mock import Mock

import pytest
from sqlalchemy import func, select

from morrow.database import Base, db
from morrow.media.storage import MediaStorage
from morrow.media.tasks import delete_pending_files
from morrow.portraits.models import Portrait
from tests.factories import create_auth_headers, insert_user_with_photo
from tests.weeks.helpers import close_open_week

EMAIL = "ada@example.com"


@pytest.fixture
def user(app):
    return insert_user_with_photo(email=EMAIL)


@pytest.fixture
def headers(user):
    return create_auth_headers(user)


def list_files(directory):
    return sorted(path for path in directory.rglob("*") if path.is_file())


def list_non_empty_tables():
    return [
        name
        for name, table in Base.metadata.tables.items()
        if db.session.scalar(select(func.count()).select_from(table))
    ]


def test_deletion_leaves_no_row(client, user, headers, task_queue):
    device = {"token": "device-token", "platform": "ios", "isSandbox": False}
    client.post("/devices", json=device, headers=headers)
    client.post("/auth/code", json={"email": EMAIL})
    close_open_week(user, water=[250])
    task_queue.run_all_tasks()
    report_path = f"/portraits/{db.session.scalar(select(Portrait.id))}/reports"
    client.post(report_path, json={"reason": "other"}, headers=headers)
    close_open_week(user)
    populated_tables = set(list_non_empty_tables())

    client.delete("/me", headers=headers)
    task_queue.run_all_tasks()

    assert {"devices", "sign_in_codes", "portrait_reports", "render_jobs"} <= populated_tables
    assert list_non_empty_tables() == []


def test_deletion_leaves_no_file(client, user, headers, task_queue, media_directory):
    close_open_week(user)
    task_queue.run_all_tasks()

    client.delete("/me", headers=headers)
    task_queue.run_all_tasks()

    assert list_files(media_directory) == []


def test_files_are_deleted_after_a_storage_failure(
    client, headers, task_queue, media_directory, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(MediaStorage, "delete_tree", Mock(side_effect=OSError))
        client.delete("/me", headers=headers)
        task_queue.run_all_tasks()
    assert len(list_files(media_directory)) == 1

    delete_pending_files()

    assert list_files(media_directory) == []


def test_deletion_during_a_render_stops_calls_and_leaves_no_file(
    client, user, headers, services, task_queue, media_directory
):
    services.image_model.side_effects = [None, lambda: client.delete("/me", headers=headers)]
    close_open_week(user)

    task_queue.run_all_tasks()

    assert len(services.image_model.summaries) == 2
    assert (list_files(media_directory), list_non_empty_tables()) == ([], [])


def test_deletion_keeps_the_photo_of_another_user(client, headers, task_queue):
    other_headers = create_auth_headers(insert_user_with_photo())

    client.delete("/me", headers=headers)
    task_queue.run_all_tasks()

    assert client.get("/photo", headers=other_headers).status_code == 200


def test_token_of_another_device_reports_the_deletion(client, user, headers):
    other_headers = create_auth_headers(user)

    client.delete("/me", headers=headers)

    response = client.get("/me", headers=other_headers)
    assert (response.status_code, response.json["code"]) == (401, "account_deleted")


def test_deletion_closes_the_sockets_of_the_user(client, user, headers, monkeypatch):
    disconnect = Mock()
    monkeypatch.setattr("morrow.users.deletion.disconnect_user", disconnect)
    user_id = user.id

    client.delete("/me", headers=headers)

    disconnect.assert_called_once_with(user_id)


def test_signing_in_again_starts_an_empty_account(client, headers, services):
    client.delete("/me", headers=headers)
    client.post("/auth/code", json={"email": EMAIL})
    body = {"email": EMAIL, "code": services.mailer.codes_by_email[EMAIL], "timezone": "UTC"}

    token = client.post("/auth/verify", json=body).json["token"]

    profile = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json
    assert (profile["photo"], profile["consent"]["aiPortraitGranted"]) == (None, False)
