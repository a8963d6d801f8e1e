from enum import StrEnum
from functools import partial
from uuid import UUID

from morrow.database import run_after_commit
from morrow.realtime import emit_to_user


class WeekEvent(StrEnum):
    READY = "week:ready"
    # The reveal failed and no automatic retry remains.
    FAILED = "week:failed"
    UPDATED = "week:updated"


def schedule_week_event(user_id: UUID, week_id: UUID, event: WeekEvent) -> None:
    run_after_commit(partial(emit_to_user, user_id, event, {"weekId": str(week_id)}))
