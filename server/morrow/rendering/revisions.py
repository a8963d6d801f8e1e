"""A Pro user renders the latest revealed week again, with its late logs."""

from datetime import datetime
from http import HTTPStatus

from sqlalchemy import select

from morrow.api.errors import ApiError, InvalidFieldsError
from morrow.database import db
from morrow.logs.models import HabitLog
from morrow.logs.schemas import HabitLogInput
from morrow.logs.writing import insert_late_logs
from morrow.portraits.access import ProRequiredError
from morrow.portraits.rules import Horizon
from morrow.portraits.schemas import RevisionStatus
from morrow.rendering.jobs import create_job, discard_job, find_job, retry_job
from morrow.rendering.models import RenderJob
from morrow.rendering.requests import require_consent_and_photo
from morrow.rendering.scheduling import find_latest_revealed_week
from morrow.users.models import User
from morrow.weeks.calendar import compute_end_date
from morrow.weeks.freezing import build_figures
from morrow.weeks.models import MAX_REVISION_COUNT, Week

REFUSAL_MESSAGES = {
    RevisionStatus.UNAVAILABLE: "Only the latest revealed week can be revised.",
    RevisionStatus.RENDERING: "A revision of this week is already rendering.",
    RevisionStatus.EXHAUSTED: f"A week allows at most {MAX_REVISION_COUNT} revisions.",
}


def compute_revision_status(
    user: User, week: Week, one_year_job: RenderJob | None, *, is_pro: bool
) -> RevisionStatus:
    if not is_pro or find_latest_revealed_week(user) is not week:
        return RevisionStatus.UNAVAILABLE
    if one_year_job is not None and one_year_job.is_revision:
        return RevisionStatus.RENDERING if one_year_job.is_active else RevisionStatus.FAILED
    if week.revision == MAX_REVISION_COUNT:
        return RevisionStatus.EXHAUSTED
    return RevisionStatus.AVAILABLE


def validate_revision_logs(week: Week, logs: list[HabitLogInput]) -> None:
    """Each of `logs` must fill an empty habit-day of `week`, or be stored already."""
    end_date = compute_end_date(week.start_date)
    query = select(HabitLog).where(
        HabitLog.user_id == week.user_id,
        HabitLog.date.between(week.start_date, end_date),
        ~HabitLog.is_deleted,
    )
    stored_logs = db.session.scalars(query).all()
    stored_entries = {(log.id, log.date, log.type, log.value) for log in stored_logs}
    filled_habit_days = {(log.date, log.type) for log in stored_logs}

    for index, log in enumerate(logs):
        if (log.id, log.date, log.type, log.value) in stored_entries:
            continue
        field_name = f"logs.{index}.date"
        if not week.start_date <= log.date <= end_date:
            raise InvalidFieldsError({field_name: f"date must be {week.start_date} to {end_date}"})
        if (log.date, log.type) in filled_habit_days:
            raise InvalidFieldsError({field_name: f"{log.date} already has a {log.type} log"})
        filled_habit_days.add((log.date, log.type))


def schedule_revision(user: User, week: Week, logs: list[HabitLogInput], now: datetime) -> None:
    if not user.entitlement.grants_pro(now):
        raise ProRequiredError
    job = find_job(week, Horizon.ONE_YEAR)
    status = compute_revision_status(user, week, job, is_pro=True)
    if status in REFUSAL_MESSAGES:
        raise ApiError(HTTPStatus.CONFLICT, f"revision_{status}", REFUSAL_MESSAGES[status])
    require_consent_and_photo(user)

    validate_revision_logs(week, logs)
    insert_late_logs(user, logs, now)
    figures = build_figures(user, week)
    if job is not None and job.revised_figures == figures:
        retry_job(job, now)
        return
    if job is not None:
        discard_job(job)
    create_job(week, Horizon.ONE_YEAR, now, revised_figures=figures)
