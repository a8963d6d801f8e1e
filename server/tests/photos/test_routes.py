import io

import pytest
from PIL import Image
from sqlalchemy import delete, event, update

from morrow.database import db
from morrow.media.tasks import delete_pending_files
from morrow.photos.normalization import MAX_UPLOAD_BYTES
from morrow.users.models import Consent, User
from morrow.weeks.closing import close_due_weeks
from morrow.weeks.models import SkipReason
from tests.factories import build_jpeg, create_auth_headers, insert_user, insert_user_with_photo
from tests.media.helpers import fail_after_each_write

HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"
JPEG = build_jpeg((500, 500))


@pytest.fixture
def user(app):
    return insert_user_with_photo()


def upload_photo(client, user, content=JPEG, filename="photo.jpg"):
    form = {"photo": (io.BytesIO(content), filename)}
    return client.put("/photo", data=form, headers=create_auth_headers(user))


def list_stored_keys(media_directory):
    return [str(path.relative_to(media_directory)) for path in media_directory.rglob("*.jpg")]


def execute_during_face_check(services, statement):
    def contains_face(image):
        with db.engine.begin() as connection:
            connection.execute(statement)
        return True

    services.face_detector.contains_face = contains_face


def test_upload_returns_the_stored_photo(client, user):
    response = upload_photo(client, user, build_jpeg((1500, 2000)))

    assert response.status_code == 200
    assert response.json["id"] == str(user.photo.id)
    assert (response.json["width"], response.json["height"]) == (1024, 1024)


def test_first_photo_can_be_downloaded(client, user):
    headers = create_auth_headers(user)
    client.delete("/photo", headers=headers)
    upload_photo(client, user)

    response = client.get("/photo", headers=headers)

    assert response.mimetype == "image/jpeg"
    assert Image.open(io.BytesIO(response.data)).size == (500, 500)


def test_download_is_not_cached(client, user):
    assert client.get("/photo", headers=create_auth_headers(user)).cache_control.no_store


def test_user_without_a_photo_gets_404(client, user):
    assert client.get("/photo", headers=create_auth_headers(insert_user())).status_code == 404


def test_photo_whose_file_was_just_deleted_gets_404(client, user, media_directory):
    (media_directory / user.photo.storage_key).unlink()

    assert client.get("/photo", headers=create_auth_headers(user)).status_code == 404


def test_upload_requires_consent(client):
    response = upload_photo(client, insert_user())

    assert (response.status_code, response.json["code"]) == (403, "consent_required")


def test_upload_requires_the_photo_field(client, user):
    response = client.put("/photo", data={"image": "x"}, headers=create_auth_headers(user))

    assert (response.status_code, list(response.json["fields"])) == (422, ["photo"])


def test_file_of_exactly_the_size_limit_is_accepted(client, user):
    assert upload_photo(client, user, JPEG.ljust(MAX_UPLOAD_BYTES, b"\0")).status_code == 200


def test_jpeg_with_a_heic_filename_is_accepted(client, user):
    assert upload_photo(client, user, filename="a.heic").status_code == 200


def test_heic_with_a_jpeg_filename_is_named_in_the_error(client, user):
    assert "HEIC" in upload_photo(client, user, HEIC_HEADER, "b.jpg").json["message"]


@pytest.mark.parametrize(
    ("content", "expected_status", "expected_code"),
    [
        pytest.param(JPEG.ljust(MAX_UPLOAD_BYTES + 1), 413, "photo_too_large", id="file-limit"),
        pytest.param(JPEG.ljust(MAX_UPLOAD_BYTES * 2), 413, "photo_too_large", id="body-limit"),
        pytest.param(HEIC_HEADER, 415, "unsupported_format", id="heic"),
        pytest.param(b"", 415, "unsupported_format", id="empty"),
        pytest.param(JPEG[:1000], 422, "corrupt_photo", id="truncated"),
        pytest.param(JPEG, 422, "no_face", id="no-face"),
    ],
)
def test_rejected_upload_keeps_the_previous_photo(
    client, user, services, media_directory, content, expected_status, expected_code
):
    services.face_detector.is_face_present = False
    previous_key = user.photo.storage_key

    response = upload_photo(client, user, content)

    assert (response.status_code, response.json["code"]) == (expected_status, expected_code)
    assert list_stored_keys(media_directory) == [previous_key] == [user.photo.storage_key]


def test_replacement_deletes_the_previous_file(client, user, task_queue, media_directory):
    previous_key = user.photo.storage_key

    upload_photo(client, user)
    task_queue.run_all_tasks()

    assert list_stored_keys(media_directory) == [user.photo.storage_key] != [previous_key]


def test_failed_replacement_leaves_only_the_previous_file(
    client, user, media_directory, monkeypatch
):
    previous_key = user.photo.storage_key
    fail_after_each_write(monkeypatch)

    upload_photo(client, user)
    delete_pending_files()

    assert list_stored_keys(media_directory) == [previous_key] == [user.photo.storage_key]


def test_upload_uses_one_connection_at_a_time(client, user):
    connection_counts = []

    def record_connection_count(*_):
        connection_counts.append(pool.checkedout())

    pool = db.engine.pool
    event.listen(pool, "checkout", record_connection_count)
    upload_photo(client, user)
    event.remove(pool, "checkout", record_connection_count)

    assert max(connection_counts) == 1


def test_consent_revoked_during_the_face_check_rejects_the_upload(client, user, services):
    execute_during_face_check(services, update(Consent).values(ai_portrait_granted=False))

    assert upload_photo(client, user).json["code"] == "consent_required"


def test_account_deleted_during_the_face_check_gets_no_new_file(
    client, user, services, media_directory
):
    previous_keys = list_stored_keys(media_directory)
    execute_during_face_check(services, delete(User))

    response = upload_photo(client, user)

    assert response.json["code"] == "account_deleted"
    assert list_stored_keys(media_directory) == previous_keys


def test_deletion_removes_the_row_and_the_file(client, user, task_queue, media_directory):
    client.delete("/photo", headers=create_auth_headers(user))
    task_queue.run_all_tasks()

    assert user.photo is None
    assert list_stored_keys(media_directory) == []


def test_deletion_without_a_photo_succeeds(client):
    assert client.delete("/photo", headers=create_auth_headers(insert_user())).status_code == 204


def test_deletion_cancels_rendering(client, user):
    week = user.current_week
    close_due_weeks(user.id, week.ends_at)

    client.delete("/photo", headers=create_auth_headers(user))

    assert week.skip_reason is SkipReason.NO_PHOTO
