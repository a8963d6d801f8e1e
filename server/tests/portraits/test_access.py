import pytest

from tests.rendering.helpers import (
    build_model_errors,
    expire_pro,
    get_error,
    list_portraits,
    reveal_open_week,
    upgrade_to_pro,
)


def test_free_reveal_lists_the_one_year_triptych(user, api):
    week = reveal_open_week(user)

    assert [item["variant"] for item in api.get_portraits(week)["items"]] == [
        "prediction",
        "worst",
        "best",
    ]
    assert api.list_horizon_statuses(week) == ["ready", "locked", "locked"]


def test_listing_marks_logged_days(user, api):
    week = reveal_open_week(user, sleep=[8, 8], water=[250])

    assert api.get_portraits(week)["loggedDays"] == [True] * 2 + [False] * 5


def test_week_names_its_prediction(pro_user, pro_api):
    week = reveal_open_week(pro_user)

    [prediction] = list_portraits(horizon=1, variant="prediction")
    assert pro_api.get_week(week)["predictionId"] == str(prediction.id)


def test_lapse_lists_only_the_one_year_prediction(pro_user, pro_api):
    week = reveal_open_week(pro_user)

    expire_pro(pro_user)

    items = pro_api.get_portraits(week)["items"]
    assert [(item["horizon"], item["variant"]) for item in items] == [(1, "prediction")]


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_locked_images_are_forbidden(pro_user, pro_api, size):
    portrait_ids = pro_api.list_portrait_ids(reveal_open_week(pro_user))

    expire_pro(pro_user)

    responses = [pro_api.get_image(portrait_id, size=size) for portrait_id in portrait_ids[1:]]
    assert [get_error(response) for response in responses] == [(403, "pro_required")] * 8


def test_free_reveal_keeps_its_triptych_after_a_lapse(user, api, task_queue):
    week = reveal_open_week(user)
    upgrade_to_pro(user)
    task_queue.run_all_tasks()

    expire_pro(user)

    responses = [api.get_image(portrait_id) for portrait_id in api.list_portrait_ids(week)]
    assert [response.status_code for response in responses] == [200] * 3


def test_image_of_another_user_is_not_found(user, pro_api):
    reveal_open_week(user)

    assert get_error(pro_api.get_image(list_portraits()[0].id)) == (404, "not_found")


def test_listing_of_another_user_is_not_found(user, pro_api):
    assert pro_api.get_portraits(reveal_open_week(user))["code"] == "not_found"


def test_staged_portrait_is_not_served(user, api, model):
    model.side_effects = [None, *build_model_errors()]
    week = reveal_open_week(user)

    assert api.get_image(list_portraits()[0].id).status_code == 404
    assert (api.list_portrait_ids(week), api.get_week(week)["predictionId"]) == ([], None)
