from apiflask import APIBlueprint, EmptySchema

from morrow.api.rate_limits import limiter
from morrow.crash_reports import schemas
from morrow.crash_reports.service import log_crash_report

CLIENT_RATE_LIMIT = "10/hour"
# Bounds the growth of the log, whatever the number of clients.
TOTAL_RATE_LIMIT = "1000/hour"

blueprint = APIBlueprint("diagnostics", __name__)


@blueprint.post("/crash-reports")
@limiter.limit(CLIENT_RATE_LIMIT)
@limiter.limit(TOTAL_RATE_LIMIT, key_func=lambda: "all_clients")
@blueprint.input(schemas.CrashReportInput)
@blueprint.output(EmptySchema, status_code=204)
def report_crash(json_data: schemas.CrashReportInput) -> str:
    log_crash_report(json_data)
    return ""
