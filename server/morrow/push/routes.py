from apiflask import APIBlueprint, EmptySchema

from morrow.auth.guard import token_auth
from morrow.push import schemas

blueprint = APIBlueprint("push", __name__)


@blueprint.post("/devices")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.DeviceInput)
@blueprint.output(EmptySchema, status_code=204)
def register_device(json_data: schemas.DeviceInput) -> str:
    raise NotImplementedError
