from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import text

from morrow.database import db
from morrow.media.storage import get_media_storage
from morrow.media.tasks import delete_pending_files
from morrow.rendering.image_model import PermanentModelError, RetryableModelError
from morrow.weeks.models import WeekStatus
from tests.factories import insert_user_with_photo
from tests.media.helpers import fail_after_each_write
from tests.rendering.helpers import (
    build_model_errors,
    list_jobs,
    list_portrait_files,
    list_portraits,
    list_render_messages,
    register_device,
    reveal_open_week,
    run_twice_concurrently,
)
from tests.weeks.helpers import close_open_week


def test_four_failures_delay_the_week(user, api, model, task_queue):
    model.side_effects = build_model_errors(5)
    week = close_open_week(user)

    task_queue.run_all_tasks()

    assert len(model.summaries) == 4
    assert (week.status, api.get_week(week)["isDelayed"]) == (WeekStatus.FAILED, True)


def test_failed_render_does_not_consume_free_reveal(user, model):
    model.side_effects = build_model_errors()

    reveal_open_week(user)

    assert user.entitlement.free_reveals_used == 0


def test_week_is_not_delayed_while_a_retry_remains(user, api, model, task_queue):
    model.side_effects = build_model_errors(1)
    week = close_open_week(user)

    task_queue.run_next_task()

    assert (week.status, api.get_week(week)["isDelayed"]) == (WeekStatus.FAILED, False)
    assert api.list_horizon_statuses(week)[0] == "rendering"


def test_backoff_doubles(user, model, task_queue):
    model.side_effects = build_model_errors()
    close_open_week(user)
    countdowns = []

    while messages := list_render_messages(task_queue):
        countdowns.append(messages[0]["countdown"])
        task_queue.messages = messages
        task_queue.run_next_task()

    assert countdowns == [None, 30, 60, 120]


@pytest.mark.parametrize(("retry_after_seconds", "expected_countdown"), [(5, 30), (90, 90)])
def test_retry_waits_for_the_longer_of_backoff_and_retry_after(
    user, model, task_queue, retry_after_seconds, expected_countdown
):
    model.side_effects = [RetryableModelError("HTTP 429", timedelta(seconds=retry_after_seconds))]
    close_open_week(user)

    task_queue.run_next_task()

    assert list_render_messages(task_queue)[0]["countdown"] == expected_countdown


def test_duplicate_of_failed_attempt_does_not_bypass_backoff(user, model, task_queue):
    model.side_effects = build_model_errors(1)
    close_open_week(user)
    [message] = task_queue.messages
    task_queue.run_next_task()

    task_queue.messages = [message]
    task_queue.run_all_tasks()

    assert len(model.summaries) == 1


def test_failed_is_emitted_once_retries_are_exhausted(user, model, events):
    model.side_effects = build_model_errors()

    week = reveal_open_week(user)

    _, *render_events = events
    assert render_events == [(user.id, "week:failed", {"weekId": str(week.id)})]


def test_permanent_error_is_not_retried(user, api, model):
    model.side_effects = [PermanentModelError("HTTP 400")]

    week = reveal_open_week(user)

    assert (len(model.summaries), api.get_week(week)["isDelayed"]) == (1, True)


def test_retry_repeats_no_finished_portrait(user, api, model, task_queue):
    model.side_effects = [None, *build_model_errors()]
    week = reveal_open_week(user)
    model.summaries.clear()

    api.request_render(week)
    task_queue.run_all_tasks()

    assert [summary.variant for summary in model.summaries] == ["worst", "best"]
    assert week.status is WeekStatus.READY


def test_retry_has_four_new_attempts(user, api, model, task_queue):
    model.side_effects = build_model_errors(4 + 3)
    week = reveal_open_week(user)

    api.request_render(week)
    task_queue.run_all_tasks()

    assert week.status is WeekStatus.READY


@pytest.fixture
def retry_twice_concurrently(app, user, api, model, task_queue):
    """A function that delays the user's week, then sends two Retry requests at once."""

    def send_retries():
        model.side_effects = build_model_errors()
        path = f"/weeks/{reveal_open_week(user).id}/renders"
        task_queue.messages.clear()

        def request_retry():
            with app.app_context():
                return api.client.post(path, json={"horizon": 1}).status_code

        assert run_twice_concurrently(request_retry) == [204, 204]

    return send_retries


def test_concurrent_retries_queue_one_attempt(retry_twice_concurrently, task_queue):
    retry_twice_concurrently()

    assert len(list_render_messages(task_queue)) == 1


def test_concurrent_retries_reveal_once(retry_twice_concurrently, user, services, task_queue):
    register_device(user)
    retry_twice_concurrently()

    task_queue.run_all_tasks()

    assert len(list_portraits()) == 3
    assert len(services.push_sender.messages) == user.entitlement.free_reveals_used == 1


def test_failed_later_horizon_leaves_the_others_ready(pro_user, pro_api, model):
    model.side_effects = [None, None, None, *build_model_errors()]

    week = reveal_open_week(pro_user)

    assert week.status is WeekStatus.READY
    assert pro_api.list_horizon_statuses(week) == ["ready", "delayed", "ready"]


def test_failed_storage_write_is_a_failed_attempt(user, monkeypatch):
    monkeypatch.setattr(get_media_storage(), "write_file", Mock(side_effect=OSError))

    week = reveal_open_week(user)

    assert (week.status, list_jobs()[0].attempt_count) == (WeekStatus.FAILED, 4)


def test_partial_storage_write_leaves_no_file(user, monkeypatch, task_queue, media_directory):
    fail_after_each_write(monkeypatch)
    close_open_week(user)

    task_queue.run_all_tasks()
    delete_pending_files()

    assert list_portrait_files(media_directory) == []


def test_corrupt_week_fails_without_stopping_other_users(user, task_queue):
    corrupt_week_id = close_open_week(user).id
    other_week = close_open_week(insert_user_with_photo(is_pro=True))
    statement = text("UPDATE weeks SET figures = '{}' WHERE id = :id")
    db.session.execute(statement, {"id": corrupt_week_id})
    db.session.commit()

    task_queue.run_all_tasks()

    assert [(job.week_id, job.status) for job in list_jobs()] == [(corrupt_week_id, "failed")]
    assert len(list_portraits(week_id=other_week.id)) == 9


def test_dropped_connection_is_a_failed_attempt_at_most(user, model, task_queue):
    def terminate_connections():
        with db.engine.connect() as connection:
            connection.execute(
                text(
                    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                    " WHERE datname = current_database() AND pid != pg_backend_pid()"
                    " AND usename = current_user"
                )
            )

    week = close_open_week(user)
    model.side_effects = [terminate_connections]

    task_queue.run_all_tasks()

    assert week.status is WeekStatus.READY
