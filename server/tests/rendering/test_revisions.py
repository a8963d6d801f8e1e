from datetime import timedelta
from uuid import uuid4

import pytest

from morrow.clock import get_now
from morrow.database import db
from tests.factories import insert_log
from tests.rendering.helpers import (
    build_model_errors,
    get_error,
    list_portrait_files,
    list_portraits,
    register_device,
    reveal_open_week,
)


@pytest.fixture
def week(pro_user, task_queue):
    week = reveal_open_week(pro_user, sleep=[8])
    task_queue.messages.clear()
    return week


def build_log(week, day_index=1, habit="sleep", value=6):
    return {
        "id": str(uuid4()),
        "date": (week.start_date + timedelta(days=day_index)).isoformat(),
        "type": habit,
        "value": value,
        "updatedAt": get_now().isoformat(),
    }


def get_revision_state(api, week):
    body = api.get_portraits(week)
    return body["revisionStatus"], body["remainingRevisionCount"]


def test_revision_replaces_all_nine_portraits(week, pro_api, task_queue, media_directory):
    pro_api.request_revision(week, [build_log(week)])
    task_queue.run_all_tasks()

    assert [portrait.revision for portrait in list_portraits()] == [1] * 9
    assert len(list_portrait_files(media_directory)) == 2 * 9


def test_revision_renders_the_updated_summary(week, pro_api, model, task_queue):
    model.summaries.clear()

    pro_api.request_revision(week, [build_log(week)])
    task_queue.run_all_tasks()

    assert {summary.avg_sleep_h for summary in model.summaries} == {7}


def test_figures_take_effect_when_the_one_year_job_finishes(week, pro_api, task_queue):
    pro_api.request_revision(week, [build_log(week)])
    assert (week.logged_count, week.revision) == (1, 0)

    task_queue.run_next_task()
    db.session.expire_all()

    assert (week.logged_count, week.revision) == (2, 1)


def test_previous_triptych_shows_until_the_new_one_is_complete(week, pro_api, model, task_queue):
    previous_ids = pro_api.list_portrait_ids(week)
    listed_ids = []
    model.side_effects = [None, None, lambda: listed_ids.extend(pro_api.list_portrait_ids(week))]

    pro_api.request_revision(week)
    task_queue.run_all_tasks()

    assert listed_ids == previous_ids


def test_failed_revision_is_not_counted(week, pro_api, model, task_queue):
    model.side_effects = build_model_errors()

    pro_api.request_revision(week, [build_log(week)])
    task_queue.run_all_tasks()

    assert get_revision_state(pro_api, week) == ("failed", 2)
    assert (week.status, week.logged_count) == ("ready", 1)


def test_repeated_request_resumes_a_failed_revision(week, pro_api, model, task_queue):
    logs = [build_log(week)]
    model.side_effects = [None, *build_model_errors()]
    pro_api.request_revision(week, logs)
    task_queue.run_all_tasks()
    model.summaries.clear()

    pro_api.request_revision(week, logs)
    task_queue.run_all_tasks()

    assert (len(model.summaries), week.revision) == (8, 1)


def test_new_entries_restart_a_failed_revision(week, pro_api, model, task_queue):
    model.side_effects = [None, *build_model_errors()]
    pro_api.request_revision(week)
    task_queue.run_all_tasks()

    pro_api.request_revision(week, [build_log(week)])
    task_queue.run_all_tasks()

    assert {portrait.completeness for portrait in list_portraits()} == {2 / 21}


def test_second_revision_supersedes_queued_later_horizons(week, pro_api, task_queue):
    pro_api.request_revision(week)
    task_queue.run_next_task()

    pro_api.request_revision(week)
    task_queue.run_all_tasks()

    assert [portrait.revision for portrait in list_portraits()] == [2] * 9


def test_third_revision_is_refused(week, pro_api, task_queue):
    for _ in range(2):
        pro_api.request_revision(week)
        task_queue.run_all_tasks()

    assert get_error(pro_api.request_revision(week)) == (409, "revision_exhausted")
    assert get_revision_state(pro_api, week) == ("exhausted", 0)


def test_one_revision_runs_at_a_time(week, pro_api):
    pro_api.request_revision(week)

    assert get_error(pro_api.request_revision(week)) == (409, "revision_rendering")


def test_older_week_cannot_be_revised(week, pro_user, pro_api):
    reveal_open_week(pro_user)

    assert get_error(pro_api.request_revision(week)) == (409, "revision_unavailable")


def test_revision_requires_pro(user, api):
    assert get_error(api.request_revision(reveal_open_week(user))) == (403, "pro_required")


def test_revision_sends_no_push(week, pro_user, pro_api, services, task_queue):
    register_device(pro_user)

    pro_api.request_revision(week)
    task_queue.run_all_tasks()

    assert services.push_sender.messages == []


@pytest.mark.parametrize("day_index", [-1, 7])
def test_entry_outside_the_week_is_rejected(week, pro_api, day_index):
    response = pro_api.request_revision(week, [build_log(week, day_index)])

    assert list(response.json["fields"]) == ["logs.0.date"]


def test_entry_for_a_filled_habit_day_is_rejected(week, pro_api):
    response = pro_api.request_revision(week, [build_log(week), build_log(week, day_index=0)])

    assert list(response.json["fields"]) == ["logs.1.date"]


def test_two_entries_for_one_habit_day_are_rejected(week, pro_api):
    logs = [build_log(week, habit="water"), build_log(week, habit="water")]

    assert list(pro_api.request_revision(week, logs).json["fields"]) == ["logs.1.date"]


def test_entry_with_the_id_of_another_log_is_rejected(week, pro_user, pro_api):
    log = build_log(week) | {"id": str(insert_log(pro_user).id)}

    assert list(pro_api.request_revision(week, [log]).json["fields"]) == ["logs.0.id"]


def test_error_index_counts_entries_that_are_already_stored(
    week, pro_user, pro_api, model, task_queue
):
    stored_log = build_log(week)
    model.side_effects = build_model_errors()
    pro_api.request_revision(week, [stored_log])
    task_queue.run_all_tasks()
    invalid_log = build_log(week, day_index=2) | {"id": str(insert_log(pro_user).id)}

    response = pro_api.request_revision(week, [stored_log, invalid_log])

    assert list(response.json["fields"]) == ["logs.1.id"]
