import time

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate is false after {TIMEOUT_SECONDS} seconds"
        time.sleep(POLL_INTERVAL_SECONDS)
