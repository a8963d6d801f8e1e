import pytest

from tests.rendering.helpers import (
    get_error,
    list_jobs,
    reveal_open_week,
    upgrade_to_pro,
)


def test_missing_triptych_of_older_week_renders_on_request(user, api, task_queue):
    older_week = reveal_open_week(user)
    reveal_open_week(user)
    upgrade_to_pro(user)

    api.request_render(older_week, 10)
    task_queue.run_all_tasks()

    assert api.list_horizon_statuses(older_week) == ["ready", "missing", "ready"]


def test_complete_triptych_is_not_rendered_again(user, api):
    response = api.request_render(reveal_open_week(user))

    assert (response.status_code, list_jobs()) == (204, [])


def test_later_horizon_requires_pro(user, api):
    assert get_error(api.request_render(reveal_open_week(user), 5)) == (403, "pro_required")


def test_request_requires_consent(user, api):
    week = reveal_open_week(user)
    user.consent.ai_portrait_granted = False

    assert get_error(api.request_render(week)) == (409, "no_consent")


def test_skipped_week_is_not_rendered_on_request(user, api):
    user.consent.ai_portrait_granted = False
    week = reveal_open_week(user)
    user.consent.ai_portrait_granted = True

    assert get_error(api.request_render(week)) == (409, "week_skipped")


def test_open_week_is_not_found(user, api):
    assert api.request_render(user.current_week).status_code == 404


def test_week_of_another_user_is_not_found(pro_user, api):
    assert api.request_render(reveal_open_week(pro_user)).status_code == 404


@pytest.mark.parametrize("horizon", [2, "5", None])
def test_invalid_horizon_is_rejected(pro_user, pro_api, horizon):
    assert pro_api.request_render(reveal_open_week(pro_user), horizon).status_code == 422


def test_requests_are_rate_limited_per_user(user, api, pro_user, pro_api, settings, monkeypatch):
    monkeypatch.setattr(settings, "render_request_rate_limit", "1/day")
    week = reveal_open_week(user)
    api.request_render(week)

    assert api.request_render(week).status_code == 429
    assert pro_api.request_render(reveal_open_week(pro_user)).status_code == 204
