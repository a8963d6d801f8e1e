from datetime import UTC, datetime


def get_now() -> datetime:
    """Return the current time. Only routes and tasks call it; other functions take `now`."""
    return datetime.now(UTC)
