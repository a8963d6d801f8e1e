from datetime import date
from http import HTTPStatus

from morrow.api.errors import ApiError


class WeekClosedError(ApiError):
    def __init__(self, log_date: date) -> None:
        super().__init__(HTTPStatus.CONFLICT, "week_closed", f"The week of {log_date} is closed.")


class TooManyLogsError(ApiError):
    def __init__(self, log_date: date, habit: str, limit: int) -> None:
        message = f"{log_date} has reached the limit of {limit} {habit} logs."
        super().__init__(HTTPStatus.CONFLICT, "too_many_logs", message)
