from apiflask import APIBlueprint, EmptySchema

from morrow.auth.guard import lock_current_session, token_auth
from morrow.database import db
from morrow.push import schemas
from morrow.push.service import store_device

blueprint = APIBlueprint("push", __name__)


@blueprint.post("/devices")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.DeviceInput)
@blueprint.output(EmptySchema, status_code=204)
def register_device(json_data: schemas.DeviceInput) -> str:
    auth_session = lock_current_session()
    store_device(auth_session.user_id, auth_session.id, json_data)
    db.session.commit()
    return ""
