import pytest

from dev.harness.model_server import ModelBehavior
from tests.faults.accounts import DELAYED, REVEALED_ONCE
from tests.faults.backing_services import start_close


def test_model_that_hangs_delays_the_week(stack, model, account):
    stack.environment["IMAGE_MODEL_TIMEOUT_SECONDS"] = "0.5"
    model.behavior = ModelBehavior.HANG

    start_close(stack)

    assert account.wait_for_outcome() == DELAYED


def test_429_is_retried_after_its_retry_after(stack, model, account):
    model.next_behaviors.append(ModelBehavior.RETURN_429)
    model.retry_after_seconds = 1

    start_close(stack)

    assert account.wait_for_outcome() == REVEALED_ONCE
    rejected_call, retried_call, *_ = model.calls
    assert retried_call.received_at_seconds >= rejected_call.received_at_seconds + 1


@pytest.mark.parametrize("behavior", [ModelBehavior.RETURN_429, ModelBehavior.RETURN_NON_IMAGE])
def test_failing_model_delays_the_week_until_retry(stack, model, account, behavior):
    model.behavior = behavior
    start_close(stack)
    assert account.wait_for_outcome() == DELAYED

    model.behavior = ModelBehavior.RETURN_IMAGE
    account.request_retry()

    assert account.wait_for_outcome() == REVEALED_ONCE
