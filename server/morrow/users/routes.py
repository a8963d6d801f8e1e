from apiflask import APIBlueprint, EmptySchema

from morrow.auth.guard import token_auth
from morrow.users import schemas

blueprint = APIBlueprint("users", __name__)


@blueprint.get("/me")
@blueprint.auth_required(token_auth)
@blueprint.output(schemas.User)
def get_me() -> schemas.User:
    raise NotImplementedError


@blueprint.patch("/me")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.UserPatch)
@blueprint.output(schemas.User)
def update_me(json_data: schemas.UserPatch) -> schemas.User:
    raise NotImplementedError


@blueprint.delete("/me")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_me() -> str:
    raise NotImplementedError


@blueprint.put("/consent")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.ConsentInput)
@blueprint.output(schemas.User)
def set_consent(json_data: schemas.ConsentInput) -> schemas.User:
    raise NotImplementedError


@blueprint.put("/targets")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.HabitTargets)
@blueprint.output(schemas.User)
def set_targets(json_data: schemas.HabitTargets) -> schemas.User:
    raise NotImplementedError
