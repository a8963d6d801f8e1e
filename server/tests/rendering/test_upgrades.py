from tests.rendering.helpers import (
    build_model_errors,
    expire_pro,
    list_jobs,
    list_portraits,
    reveal_open_week,
    upgrade_to_pro,
)
from tests.weeks.helpers import close_open_week

FULL_WEEK = {"sleep": [8] * 7, "exercise": [30] * 7, "water": [2000] * 7}


def test_upgrade_renders_nine_at_pro_tier(user, task_queue):
    reveal_open_week(user, **FULL_WEEK)

    upgrade_to_pro(user)
    task_queue.run_all_tasks()

    assert [portrait.tier for portrait in list_portraits()] == ["pro"] * 9


def test_upgrade_is_not_a_revision(user, task_queue):
    week = reveal_open_week(user)

    upgrade_to_pro(user)
    task_queue.run_all_tasks()

    assert week.revision == 0


def test_upgrade_leaves_older_weeks_missing(user, api, task_queue):
    older_week = reveal_open_week(user)
    reveal_open_week(user)

    upgrade_to_pro(user)
    task_queue.run_all_tasks()

    assert api.list_horizon_statuses(older_week) == ["ready", "missing", "missing"]


def test_upgrade_during_the_reveal_renders_nine(user, model, task_queue):
    close_open_week(user, **FULL_WEEK)
    model.side_effects = [None, *build_model_errors(1)]
    task_queue.run_next_task()

    upgrade_to_pro(user)
    task_queue.run_all_tasks()

    assert [portrait.tier for portrait in list_portraits()] == ["pro"] * 9


def test_resubscribing_renders_nothing_again(pro_user):
    reveal_open_week(pro_user)
    expire_pro(pro_user)

    upgrade_to_pro(pro_user)

    assert list_jobs() == []


def test_upgrade_does_not_restore_deleted_portraits(user, api):
    api.delete_portraits(reveal_open_week(user))

    upgrade_to_pro(user)

    assert list_jobs() == []


def test_lapse_cancels_queued_upgrade_and_keeps_portraits(user, api, task_queue):
    week = reveal_open_week(user)
    portrait_ids = api.list_portrait_ids(week)
    upgrade_to_pro(user)

    expire_pro(user)
    task_queue.run_all_tasks()

    assert [str(portrait.id) for portrait in list_portraits()] == portrait_ids
    assert list_jobs() == []
