import time
from collections.abc import Callable

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def wait_until(predicate: Callable[[], object], description: str = "the predicate") -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {TIMEOUT_SECONDS} seconds for {description}.")
        time.sleep(POLL_INTERVAL_SECONDS)
