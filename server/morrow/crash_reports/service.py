"""Crash reports go to the server log and nowhere else."""

import json
import logging
import re

from morrow.crash_reports.schemas import CrashReportInput
from morrow.log_redaction import PLACEHOLDER, redact_text

logger = logging.getLogger(__name__)

# The ID of a user, week, portrait or app container would link a report to a person.
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)


def log_crash_report(report: CrashReportInput) -> None:
    """Log the report as one line of JSON, so that its text cannot forge other log records."""
    fields = {
        name: redact_text(UUID_PATTERN.sub(PLACEHOLDER, value))
        for name, value in report.model_dump().items()
    }
    logger.error("App crash: %s", json.dumps(fields))
