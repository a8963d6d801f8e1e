from apiflask import APIBlueprint, EmptySchema

from morrow.api.rate_limits import enforce_rate_limit, limiter
from morrow.crash_reports import schemas
from morrow.crash_reports.service import log_crash_report

CLIENT_RATE_LIMIT = "10/hour"
# Bounds the growth of the log, whatever the number of clients.
TOTAL_RATE_LIMIT = "1000/hour"

blueprint = APIBlueprint("diagnostics", __name__)


@blueprint.post("/crash-reports")
@limiter.limit(CLIENT_RATE_LIMIT)
@blueprint.input(schemas.CrashReportInput)
@blueprint.output(EmptySchema, status_code=204)
def report_crash(json_data: schemas.CrashReportInput) -> str:
    # As a decorator, it would also count the reports that `CLIENT_RATE_LIMIT` rejects.
    enforce_rate_limit(TOTAL_RATE_LIMIT, "crash_reports", "all_clients")
    log_crash_report(json_data)
    return ""
