from tests.rendering.helpers import list_portrait_files, list_portraits, reveal_open_week
from tests.weeks.helpers import close_open_week


def test_deletion_removes_rows_and_files(pro_user, pro_api, task_queue, media_directory):
    week = reveal_open_week(pro_user)

    pro_api.delete_portraits(week)
    task_queue.run_all_tasks()

    assert list_portraits() == list_portrait_files(media_directory) == []
    assert pro_api.get_portraits(week)["isDeleted"]


def test_deleting_a_week_keeps_other_weeks(user, api):
    kept_week = reveal_open_week(user)

    api.delete_portraits(reveal_open_week(user))

    assert {portrait.week_id for portrait in list_portraits()} == {kept_week.id}


def test_deleting_all_keeps_portraits_of_other_users(user, api, pro_user):
    reveal_open_week(user)
    reveal_open_week(user)
    other_week = reveal_open_week(pro_user)

    api.client.delete("/portraits")

    assert {portrait.week_id for portrait in list_portraits()} == {other_week.id}


def test_week_of_another_user_cannot_be_deleted(user, pro_api):
    response = pro_api.delete_portraits(reveal_open_week(user))

    assert (response.status_code, len(list_portraits())) == (404, 3)


def test_running_job_does_not_restore_portraits(
    pro_user, pro_api, model, task_queue, media_directory
):
    week = close_open_week(pro_user)
    model.side_effects = [None] * 4 + [lambda: pro_api.delete_portraits(week)]

    task_queue.run_all_tasks()

    assert list_portraits() == list_portrait_files(media_directory) == []


def test_deletion_during_the_reveal_leaves_it_to_retry(user, api, model, task_queue):
    week = close_open_week(user)
    model.side_effects = [None, lambda: api.client.delete("/portraits")]

    task_queue.run_all_tasks()

    assert (list_portraits(), api.get_week(week)["isDelayed"]) == ([], True)


def test_deleted_triptych_renders_on_request_without_a_free_reveal(user, api, task_queue):
    week = reveal_open_week(user)
    api.delete_portraits(week)

    api.request_render(week)
    task_queue.run_all_tasks()

    assert (len(api.list_portrait_ids(week)), user.entitlement.free_reveals_used) == (3, 1)
