from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from morrow.api.files import FILE_SCHEMA
from morrow.auth.guard import token_auth
from morrow.logs import schemas

blueprint = APIBlueprint("logs", __name__)


@blueprint.get("/logs")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.DateRangeQuery, location="query")
@blueprint.output(schemas.HabitLogList)
def list_logs(query_data: schemas.DateRangeQuery) -> schemas.HabitLogList:
    raise NotImplementedError


@blueprint.get("/logs/export")
@blueprint.auth_required(token_auth)
@blueprint.output(FILE_SCHEMA, content_type="text/csv")
def export_logs() -> Response:
    raise NotImplementedError


@blueprint.post("/logs")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.HabitLogInput)
@blueprint.output(schemas.HabitLog)
def create_log(json_data: schemas.HabitLogInput) -> schemas.HabitLog:
    raise NotImplementedError


@blueprint.put("/logs/<uuid:log_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.HabitLogInput)
@blueprint.output(schemas.HabitLog)
def update_log(log_id: UUID, json_data: schemas.HabitLogInput) -> schemas.HabitLog:
    raise NotImplementedError


@blueprint.delete("/logs/<uuid:log_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.HabitLogInput)
@blueprint.output(schemas.HabitLog)
def delete_log(log_id: UUID, json_data: schemas.HabitLogInput) -> schemas.HabitLog:
    raise NotImplementedError
