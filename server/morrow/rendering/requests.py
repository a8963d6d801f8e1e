"""Renders that the user asks for: Retry, and a missing triptych."""

from datetime import datetime
from http import HTTPStatus

from morrow.api.errors import ApiError
from morrow.portraits.access import ProRequiredError, is_horizon_complete
from morrow.portraits.queries import list_published_portraits
from morrow.portraits.rules import Horizon
from morrow.rendering.jobs import ensure_job, find_job
from morrow.rendering.scheduling import find_skip_reason
from morrow.users.models import User
from morrow.weeks.models import Week, WeekStatus


def require_consent_and_photo(user: User) -> None:
    skip_reason = find_skip_reason(user)
    if skip_reason is not None:
        message = f"Rendering needs consent and a baseline photo: {skip_reason}."
        raise ApiError(HTTPStatus.CONFLICT, skip_reason, message)


def is_render_needed(week: Week, horizon: Horizon, *, is_pro: bool) -> bool:
    job = find_job(week, horizon)
    if job is not None and not job.is_revision:
        return True
    return not is_horizon_complete(week, horizon, list_published_portraits(week), is_pro=is_pro)


def schedule_requested_render(user: User, week: Week, horizon: Horizon, now: datetime) -> None:
    """Queue `horizon`, unless it is complete or being rendered already."""
    is_pro = user.entitlement.grants_pro(now)
    if horizon is not Horizon.ONE_YEAR and not is_pro:
        raise ProRequiredError
    require_consent_and_photo(user)
    if week.status is WeekStatus.SKIPPED:
        raise ApiError(HTTPStatus.CONFLICT, "week_skipped", "A skipped week is never rendered.")

    if week.status is not WeekStatus.READY:
        # The later horizons are queued when the reveal finishes.
        ensure_job(week, Horizon.ONE_YEAR, now)
    elif is_render_needed(week, horizon, is_pro=is_pro):
        ensure_job(week, horizon, now)
