import csv
import io
from collections.abc import Iterable
from datetime import UTC

from morrow.logs.habits import HabitType
from morrow.logs.models import HabitLog

CSV_HEADER = ("date", "habit", "value", "unit", "updated_at_utc", "synced_after_close")
UNITS = {HabitType.SLEEP: "h", HabitType.EXERCISE: "min", HabitType.WATER: "ml"}
# Spreadsheets parse this as a time, unlike ISO 8601 with an offset.
TIMESTAMP_FORMAT = "%Y-%m-%d %H:%M:%S"


def build_csv(logs: Iterable[HabitLog]) -> str:
    """Return RFC 4180 text. It is ASCII, and no cell holds text that a user typed."""
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(CSV_HEADER)
    writer.writerows(
        (
            log.date.isoformat(),
            log.type,
            int(log.value) if log.value.is_integer() else log.value,
            UNITS[log.type],
            log.updated_at.astimezone(UTC).strftime(TIMESTAMP_FORMAT),
            "yes" if log.is_late else "no",
        )
        for log in logs
    )
    return output.getvalue()
