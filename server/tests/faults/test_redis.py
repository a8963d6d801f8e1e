from sqlalchemy import update

from dev.harness.model_server import ModelBehavior
from morrow.rendering.models import RenderJob
from morrow.rendering.recovery import DELIVERY_GRACE_PERIOD, count_broker_messages
from tests.faults.accounts import REVEALED_ONCE, insert_due_account
from tests.faults.backing_services import (
    execute_statement,
    start_close,
    start_overdue_beat,
    wait_for_model_calls,
)


def test_emptied_redis_loses_no_queued_job(app, stack, model, redis):
    accounts = [insert_due_account(app, stack) for _ in range(3)]
    model.next_behaviors.append(ModelBehavior.HANG)
    start_close(stack, concurrency=1)
    wait_for_model_calls(stack, 1)
    assert count_broker_messages() == 2

    redis.flushdb()
    model.release_requested.set()
    execute_statement(update(RenderJob).values(run_at=RenderJob.run_at - DELIVERY_GRACE_PERIOD))
    start_overdue_beat(stack)

    assert [account.wait_for_outcome() for account in accounts] == [REVEALED_ONCE] * 3
    assert len(model.calls) == 9
