import io

import pytest

from morrow.database import db
from morrow.weeks.models import SkipReason, WeekStatus
from tests.factories import build_jpeg
from tests.rendering.helpers import (
    build_model_errors,
    list_jobs,
    list_portrait_files,
    list_portraits,
    reveal_open_week,
)
from tests.weeks.helpers import close_open_week


def revoke_consent(api):
    assert api.client.put("/consent", json={"aiPortraitGranted": False}).status_code == 200


def delete_photo(api):
    assert api.client.delete("/photo").status_code == 204


def delete_account(api):
    assert api.client.delete("/me").status_code == 204


@pytest.mark.parametrize("cancel", [revoke_consent, delete_photo, delete_account])
def test_cancelling_during_a_call_stops_calls_and_leaves_no_file(
    user, api, model, task_queue, media_directory, cancel
):
    close_open_week(user)
    model.side_effects = [None, lambda: cancel(api)]

    task_queue.run_all_tasks()

    assert len(model.summaries) == 2
    assert list_portrait_files(media_directory) == list_portraits() == list_jobs() == []


@pytest.mark.parametrize(
    ("cancel", "reason"),
    [(revoke_consent, SkipReason.NO_CONSENT), (delete_photo, SkipReason.NO_PHOTO)],
)
def test_cancelling_skips_a_queued_week(user, api, model, task_queue, cancel, reason):
    week = close_open_week(user)

    cancel(api)
    task_queue.run_all_tasks()

    assert (week.status, week.skip_reason, model.summaries) == (WeekStatus.SKIPPED, reason, [])


def test_revoking_skips_a_delayed_week(user, api, model):
    model.side_effects = build_model_errors()
    week = reveal_open_week(user)

    revoke_consent(api)

    assert week.status is WeekStatus.SKIPPED


def test_revoking_keeps_revealed_portraits(pro_user, pro_api, task_queue):
    week = close_open_week(pro_user)
    task_queue.run_next_task()

    revoke_consent(pro_api)
    task_queue.run_all_tasks()

    assert pro_api.list_horizon_statuses(week) == ["ready", "missing", "missing"]


def test_job_checks_consent_itself(user, model, task_queue):
    week = close_open_week(user)
    user.consent.ai_portrait_granted = False
    db.session.commit()

    task_queue.run_all_tasks()

    assert (week.status, model.summaries) == (WeekStatus.SKIPPED, [])


def test_triptych_restarts_when_the_photo_is_replaced(user, api, model, task_queue):
    close_open_week(user)
    upload = {"photo": (io.BytesIO(build_jpeg()), "photo.jpg")}
    first_photo_id = user.photo.id
    model.side_effects = [None, lambda: api.client.put("/photo", data=upload)]

    task_queue.run_all_tasks()
    db.session.expire_all()

    assert user.photo.id != first_photo_id
    assert [portrait.photo_id for portrait in list_portraits()] == [user.photo.id] * 3
