from datetime import timedelta

from sqlalchemy import update

from dev.harness.model_server import ModelBehavior
from dev.harness.polling import wait_until
from morrow.clock import get_now
from morrow.rendering.models import RenderJob
from tests.faults.accounts import REVEALED_ONCE, Outcome, insert_due_account
from tests.faults.backing_services import (
    count_lock_waiters,
    execute_statement,
    hold_user_lock,
    start_close,
    start_overdue_beat,
    wait_for_model_calls,
)


def test_killed_worker_repeats_only_its_unfinished_portrait(stack, model, account):
    model.next_behaviors.extend([ModelBehavior.RETURN_IMAGE, ModelBehavior.HANG])
    worker = start_close(stack)
    wait_for_model_calls(stack, 2)

    worker.kill()
    worker.wait()
    execute_statement(update(RenderJob).values(lease_expires_at=get_now()))
    start_overdue_beat(stack)
    stack.start_worker()

    assert account.wait_for_outcome() == REVEALED_ONCE
    assert len(model.calls) == 4


def test_two_schedulers_reveal_a_week_once(stack, model, account):
    # The lock keeps the week due until both scans have selected it.
    with hold_user_lock(account.user):
        for name in ("first-beat", "second-beat"):
            start_overdue_beat(stack, name)
            stack.start_worker()
        wait_until(lambda: count_lock_waiters() >= 2)

    assert account.wait_for_outcome() == REVEALED_ONCE
    assert len(model.calls) == 3


def test_outage_across_two_sundays_reveals_both_weeks_with_one_push(app, stack):
    account = insert_due_account(app, stack, due_week_count=2)

    start_overdue_beat(stack, downtime=timedelta(weeks=2))
    stack.start_worker()

    assert account.wait_for_outcome() == Outcome(
        week_statuses=["ready", "ready"],
        logged_counts=[2, 2],
        portrait_count=6,
        free_reveal_count=2,
        push_count=1,
    )
