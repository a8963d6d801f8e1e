from enum import StrEnum
from functools import partial

from morrow.database import run_after_commit
from morrow.realtime import emit_to_user
from morrow.weeks.models import Week


class WeekEvent(StrEnum):
    READY = "week:ready"
    # The reveal failed and no automatic retry remains.
    FAILED = "week:failed"
    UPDATED = "week:updated"


def schedule_week_event(week: Week, event: WeekEvent) -> None:
    run_after_commit(partial(emit_to_user, week.user_id, event, {"weekId": str(week.id)}))
