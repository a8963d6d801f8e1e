from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial
from uuid import uuid4

import httpx

from dev.harness.model_server import ModelBehavior
from dev.harness.polling import TIMEOUT_SECONDS, wait_until
from morrow.clock import get_now
from morrow.logs.models import HabitLog
from morrow.weeks.tasks import close_all_due_weeks
from tests.factories import create_auth_headers, insert_user
from tests.faults.accounts import REVEALED_ONCE
from tests.faults.backing_services import (
    count_lock_waiters,
    count_rows,
    hold_user_lock,
    start_close,
    terminate_connections,
    wait_for_model_calls,
)


def terminate_waiting_transaction():
    wait_until(lambda: count_lock_waiters() == 1)
    terminate_connections()


def test_close_whose_connection_dropped_is_repeated_by_the_next_scan(stack, account):
    with hold_user_lock(account.user):
        start_close(stack)
        terminate_waiting_transaction()
    close_all_due_weeks.delay()

    assert account.wait_for_outcome() == REVEALED_ONCE


def test_connection_dropped_during_a_model_call_repeats_no_call(stack, model, account):
    model.next_behaviors.append(ModelBehavior.HANG)
    start_close(stack)
    wait_for_model_calls(stack, 1)

    terminate_connections()
    model.release_requested.set()

    assert account.wait_for_outcome() == REVEALED_ONCE
    assert len(model.calls) == 3


def test_connection_dropped_while_storing_a_portrait_is_retried(stack, model, account):
    model.next_behaviors.append(ModelBehavior.HANG)
    # With one connection, the termination cannot also interrupt the recording of the failure.
    start_close(stack, concurrency=1)
    wait_for_model_calls(stack, 1)

    with hold_user_lock(account.user):
        model.release_requested.set()
        terminate_waiting_transaction()

    assert account.wait_for_outcome() == REVEALED_ONCE


def test_log_whose_connection_dropped_is_stored_by_its_retry(stack):
    user = insert_user()
    body = {
        "id": str(uuid4()),
        "date": (user.current_week.start_date + timedelta(weeks=1)).isoformat(),
        "type": "water",
        "value": 250,
        "updatedAt": get_now().isoformat(),
    }
    post_log = partial(
        httpx.post,
        f"{stack.start_api().origin}/logs",
        json=body,
        headers=create_auth_headers(user),
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    )

    with ThreadPoolExecutor() as executor, hold_user_lock(user):
        interrupted_request = executor.submit(post_log)
        terminate_waiting_transaction()

    assert [interrupted_request.result().status_code, post_log().status_code] == [500, 200]
    assert count_rows(HabitLog) == 1
