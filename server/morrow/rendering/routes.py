from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from morrow.auth.guard import token_auth
from morrow.rendering import schemas

blueprint = APIBlueprint("rendering", __name__)


@blueprint.post("/weeks/<uuid:week_id>/renders")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.RenderRequest)
@blueprint.output(EmptySchema, status_code=204)
def request_render(week_id: UUID, json_data: schemas.RenderRequest) -> str:
    raise NotImplementedError


@blueprint.post("/weeks/<uuid:week_id>/revisions")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.RevisionRequest)
@blueprint.output(EmptySchema, status_code=204)
def request_revision(week_id: UUID, json_data: schemas.RevisionRequest) -> str:
    raise NotImplementedError
