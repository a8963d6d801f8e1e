from apiflask import APIBlueprint, EmptySchema

from morrow.crash_reports import schemas

blueprint = APIBlueprint("diagnostics", __name__)


@blueprint.post("/crash-reports")
@blueprint.input(schemas.CrashReportInput)
@blueprint.output(EmptySchema, status_code=204)
def report_crash(json_data: schemas.CrashReportInput) -> str:
    raise NotImplementedError
