from apiflask import APIBlueprint, EmptySchema

from morrow.auth import schemas
from morrow.auth.guard import token_auth

blueprint = APIBlueprint("auth", __name__)


@blueprint.post("/auth/code")
@blueprint.input(schemas.CodeRequest)
@blueprint.output(EmptySchema, status_code=204)
def request_sign_in_code(json_data: schemas.CodeRequest) -> str:
    raise NotImplementedError


@blueprint.post("/auth/verify")
@blueprint.input(schemas.CodeVerification)
@blueprint.output(schemas.SessionToken)
def verify_sign_in_code(json_data: schemas.CodeVerification) -> schemas.SessionToken:
    raise NotImplementedError


@blueprint.delete("/auth/session")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_session() -> str:
    raise NotImplementedError
