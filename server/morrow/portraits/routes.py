from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import Response

from morrow.api.files import FILE_SCHEMA
from morrow.auth.guard import token_auth
from morrow.portraits import schemas

blueprint = APIBlueprint("portraits", __name__)


@blueprint.get("/weeks/<uuid:week_id>/portraits")
@blueprint.auth_required(token_auth)
@blueprint.output(schemas.WeekPortraits)
def list_week_portraits(week_id: UUID) -> schemas.WeekPortraits:
    raise NotImplementedError


@blueprint.delete("/weeks/<uuid:week_id>/portraits")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_week_portraits(week_id: UUID) -> str:
    raise NotImplementedError


@blueprint.delete("/portraits")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_all_portraits() -> str:
    raise NotImplementedError


@blueprint.get("/portraits/<uuid:portrait_id>/image")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.ImageQuery, location="query")
@blueprint.output(FILE_SCHEMA, content_type="image/jpeg")
def get_portrait_image(portrait_id: UUID, query_data: schemas.ImageQuery) -> Response:
    raise NotImplementedError


@blueprint.post("/portraits/<uuid:portrait_id>/reports")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.PortraitReportInput)
@blueprint.output(EmptySchema, status_code=204)
def report_portrait(portrait_id: UUID, json_data: schemas.PortraitReportInput) -> str:
    raise NotImplementedError
