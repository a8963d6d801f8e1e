from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from morrow.clock import get_now
from morrow.database import db
from morrow.push.delivery import MAX_ATTEMPT_COUNT
from morrow.push.models import Device, DevicePlatform, PendingPush
from morrow.push.sender import (
    PermanentPushError,
    PlatformPushSender,
    RetryablePushError,
    UnregisteredTokenError,
)
from morrow.push.service import schedule_reveal_push
from morrow.push.tasks import send_due_pushes
from morrow.weeks.models import WeekStatus
from tests.factories import create_auth_headers, insert_user, insert_user_with_photo
from tests.weeks.helpers import close_open_week


@pytest.fixture
def user(app):
    return insert_user_with_photo()


@pytest.fixture
def send_push(services):
    services.push_sender.send_push = Mock()
    return services.push_sender.send_push


def register_device(client, headers, token="token-a"):
    body = {"token": token, "platform": "ios", "isSandbox": False}
    return client.post("/devices", json=body, headers=headers)


def list_registered_tokens():
    return db.session.scalars(select(Device.token)).all()


def list_sent_tokens(send_push):
    return [call.args[0].token for call in send_push.call_args_list]


def commit_push(user):
    schedule_reveal_push(user.current_week)
    db.session.commit()


def run_retries(time_machine):
    time_machine.move_to(get_now() + timedelta(hours=1))
    send_due_pushes()


def test_repeated_registration_stores_one_device(client, user):
    headers = create_auth_headers(user)
    register_device(client, headers)

    response = register_device(client, headers)

    assert (response.status_code, list_registered_tokens()) == (204, ["token-a"])


def test_new_token_replaces_the_previous_token_of_the_session(client, user):
    headers = create_auth_headers(user)
    register_device(client, headers, "token-a")

    register_device(client, headers, "token-b")

    assert list_registered_tokens() == ["token-b"]


def test_token_with_a_path_separator_is_refused(client, user):
    assert register_device(client, create_auth_headers(user), "../token").status_code == 422


def test_sign_out_unregisters_the_device(client, user):
    headers = create_auth_headers(user)
    register_device(client, headers)

    client.delete("/auth/session", headers=headers)

    assert list_registered_tokens() == []


def test_device_that_changed_account_gets_no_push_of_the_previous(client, user, send_push):
    register_device(client, create_auth_headers(user))
    commit_push(user)

    register_device(client, create_auth_headers(insert_user()))
    commit_push(user)
    send_due_pushes()

    send_push.assert_not_called()


def test_push_reaches_each_device_of_the_user_only(client, user, send_push, task_queue):
    register_device(client, create_auth_headers(user), "token-a")
    register_device(client, create_auth_headers(user), "token-b")
    register_device(client, create_auth_headers(insert_user()), "token-c")

    commit_push(user)
    task_queue.run_all_tasks()

    assert sorted(list_sent_tokens(send_push)) == ["token-a", "token-b"]


def test_ready_week_sends_a_push_that_names_it(client, user, services, task_queue):
    register_device(client, create_auth_headers(user))

    week = close_open_week(user)
    task_queue.run_all_tasks()

    assert [message.week_id for message in services.push_sender.messages] == [week.id]


def test_push_failure_leaves_the_week_ready(client, user, send_push, task_queue):
    register_device(client, create_auth_headers(user))
    send_push.side_effect = PermanentPushError

    week = close_open_week(user)
    task_queue.run_all_tasks()

    assert (send_push.call_count, week.status) == (1, WeekStatus.READY)


def test_rollback_sends_no_push(client, user, send_push):
    register_device(client, create_auth_headers(user))
    schedule_reveal_push(user.current_week)

    db.session.rollback()
    send_due_pushes()

    send_push.assert_not_called()


def test_task_delivered_during_a_send_does_not_repeat_it(client, user, send_push):
    register_device(client, create_auth_headers(user))
    commit_push(user)
    send_push.side_effect = lambda device, message: send_due_pushes()

    send_due_pushes()

    assert send_push.call_count == 1


def test_only_the_failed_device_is_retried(client, user, send_push, time_machine):
    register_device(client, create_auth_headers(user), "token-a")
    register_device(client, create_auth_headers(user), "token-b")
    send_push.side_effect = [RetryablePushError, None, None]
    commit_push(user)
    send_due_pushes()

    run_retries(time_machine)

    failed_token, _, retried_token = list_sent_tokens(send_push)
    assert retried_token == failed_token


@pytest.mark.parametrize(
    ("error", "expected_call_count"),
    [(RetryablePushError, MAX_ATTEMPT_COUNT), (PermanentPushError, 1)],
)
def test_failing_push_is_dropped(client, user, send_push, time_machine, error, expected_call_count):
    register_device(client, create_auth_headers(user))
    send_push.side_effect = error
    commit_push(user)

    for _ in range(MAX_ATTEMPT_COUNT + 1):
        run_retries(time_machine)

    assert send_push.call_count == expected_call_count
    assert db.session.scalar(select(PendingPush)) is None


@pytest.mark.parametrize(
    ("error", "expected_tokens"), [(UnregisteredTokenError, []), (PermanentPushError, ["token-a"])]
)
def test_only_an_unregistered_token_is_deleted(client, user, send_push, error, expected_tokens):
    register_device(client, create_auth_headers(user))
    send_push.side_effect = error
    commit_push(user)

    send_due_pushes()

    assert list_registered_tokens() == expected_tokens


@pytest.mark.parametrize("platform", DevicePlatform)
def test_platform_selects_the_sender(platform):
    senders = {"ios": Mock(), "android": Mock()}

    PlatformPushSender(**senders).send_push(Device(platform=platform), Mock())

    assert [name for name, sender in senders.items() if sender.send_push.called] == [platform]
