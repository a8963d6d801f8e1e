from datetime import timedelta

import pytest

from morrow.clock import get_now
from morrow.database import db
from morrow.rendering.tasks import run_render_job
from morrow.weeks.closing import close_due_weeks
from morrow.weeks.models import SkipReason, WeekStatus
from tests.factories import insert_user, insert_user_with_photo
from tests.rendering.helpers import (
    build_model_errors,
    list_portrait_files,
    list_portraits,
    list_render_messages,
    register_device,
    reveal_open_week,
    run_twice_concurrently,
)
from tests.weeks.helpers import close_open_week


def test_finished_job_makes_week_ready(user, task_queue):
    week = close_open_week(user)

    task_queue.run_all_tasks()

    assert week.status is WeekStatus.READY


def test_week_is_rendering_during_model_call(user, api, model, task_queue):
    week = close_open_week(user)
    statuses = []
    model.side_effects = [lambda: statuses.append(api.get_week(week)["status"])]

    task_queue.run_all_tasks()

    assert statuses == ["rendering"]


def test_prediction_is_rendered_first(user, model):
    reveal_open_week(user)

    assert [summary.variant for summary in model.summaries] == ["prediction", "worst", "best"]


@pytest.mark.parametrize(
    ("user_options", "call_count"), [({}, 3), ({"free_reveals_used": 2}, 1), ({"is_pro": True}, 9)]
)
def test_only_visible_portraits_are_rendered(app, model, task_queue, user_options, call_count):
    close_open_week(insert_user_with_photo(**user_options))

    task_queue.run_all_tasks()

    assert len(model.summaries) == len(list_portraits(render_job_id=None)) == call_count


def test_summary_has_the_frozen_figures(app, model):
    user = insert_user_with_photo(now=get_now() - timedelta(weeks=2))
    reveal_open_week(user)

    reveal_open_week(user, sleep=[7, 8, 6], exercise=[105], water=[2000, 3000])

    summary = model.summaries[-3]
    assert (summary.avg_sleep_h, summary.exercise_min_total, summary.avg_water_ml) == (7, 105, 2500)
    assert (summary.days_logged, summary.completeness, summary.score) == (3, 6 / 21, -0.125)


def test_worst_and_best_fix_every_ratio(user, model):
    reveal_open_week(user, sleep=[7])

    assert [
        {summary.score, summary.sleep_ratio, summary.exercise_ratio, summary.water_ratio}
        for summary in model.summaries[1:]
    ] == [{-1}, {1}]


def test_no_connection_is_held_during_model_call(user, model, task_queue):
    close_open_week(user)
    connection_counts = []
    model.side_effects = [lambda: connection_counts.append(db.engine.pool.checkedout())] * 3

    task_queue.run_all_tasks()

    assert connection_counts == [0, 0, 0]


def test_week_without_consent_is_skipped(app, model):
    week = reveal_open_week(insert_user())

    assert (week.status, week.skip_reason) == (WeekStatus.SKIPPED, SkipReason.NO_CONSENT)
    assert model.summaries == []


def test_week_without_photo_is_skipped(user):
    db.session.delete(user.photo)

    assert reveal_open_week(user).skip_reason is SkipReason.NO_PHOTO


def test_skipped_week_emits_updated(app, events):
    user = insert_user()

    week = close_open_week(user)

    assert events == [(user.id, "week:updated", {"weekId": str(week.id)})]


def test_close_emits_updated_before_rendering(user, events):
    week = close_open_week(user)

    assert events == [(user.id, "week:updated", {"weekId": str(week.id)})]


def test_reveal_emits_ready_and_later_horizons_emit_updated(pro_user, events):
    reveal_open_week(pro_user)

    _, *render_events = events
    assert [name for _, name, _ in render_events] == ["week:ready", "week:updated", "week:updated"]


def test_first_two_reveals_are_free(user):
    weeks = [reveal_open_week(user) for _ in range(3)]

    assert [week.is_free_reveal for week in weeks] == [True, True, False]
    assert user.entitlement.free_reveals_used == 2


def test_pro_reveal_consumes_no_free_reveal(pro_user):
    reveal_open_week(pro_user)

    assert pro_user.entitlement.free_reveals_used == 0


def test_earliest_overlapping_weeks_get_the_free_reveals(user, model, task_queue):
    weeks = [close_open_week(user) for _ in range(3)]
    task_queue.messages.reverse()

    task_queue.run_all_tasks()

    assert [week.is_free_reveal for week in weeks] == [True, True, False]
    assert len(model.summaries) == 3 + 3 + 1


def test_retried_week_yields_no_third_free_reveal(user, api, model, task_queue, media_directory):
    model.side_effects = [None, None, *build_model_errors()]
    delayed_week = reveal_open_week(user)
    reveal_open_week(user)
    reveal_open_week(user)

    api.request_render(delayed_week)
    task_queue.run_all_tasks()

    assert (delayed_week.status, delayed_week.is_free_reveal) == (WeekStatus.READY, False)
    assert len(list_portrait_files(media_directory)) == 2 * (3 + 3 + 1)


def test_pro_reveal_sends_one_push(pro_user, services, task_queue):
    register_device(pro_user)
    close_open_week(pro_user)

    task_queue.run_all_tasks()

    assert len(services.push_sender.messages) == 1


def test_only_newest_week_is_pushed_after_outage(app, services, task_queue):
    user = insert_user_with_photo(now=get_now() - timedelta(weeks=3))
    register_device(user)
    weeks = close_due_weeks(user.id, get_now())
    db.session.commit()

    task_queue.run_all_tasks()

    assert [message.week_id for message in services.push_sender.messages] == [weeks[-1].id]


def test_concurrent_double_delivery_reveals_once(user, model, services, task_queue):
    register_device(user)
    close_open_week(user)
    [message] = list_render_messages(task_queue)

    run_twice_concurrently(lambda: run_render_job(*message["args"]))
    task_queue.run_all_tasks()

    assert len(model.summaries) == len(list_portraits()) == 3
    assert len(services.push_sender.messages) == user.entitlement.free_reveals_used == 1
