from functools import partial

from apiflask import APIBlueprint, EmptySchema

from morrow.auth import schemas
from morrow.auth.codes import limit_code_requests_per_client, mail_code, redeem_code
from morrow.auth.guard import lock_current_session, token_auth
from morrow.auth.tokens import issue_token
from morrow.clock import get_now
from morrow.database import db, run_after_commit
from morrow.realtime import disconnect_auth_session
from morrow.users.registration import sign_in_user

blueprint = APIBlueprint("auth", __name__, template_folder="templates")


@blueprint.post("/auth/code")
@limit_code_requests_per_client
@blueprint.input(schemas.CodeRequest)
@blueprint.output(EmptySchema, status_code=204)
def request_sign_in_code(json_data: schemas.CodeRequest) -> str:
    mail_code(json_data.email, get_now())
    db.session.commit()
    return ""


@blueprint.post("/auth/verify")
@blueprint.input(schemas.CodeVerification)
@blueprint.output(schemas.SessionToken)
def verify_sign_in_code(json_data: schemas.CodeVerification) -> schemas.SessionToken:
    now = get_now()
    rejection = redeem_code(json_data.email, json_data.code, now)
    if rejection is not None:
        db.session.commit()
        raise rejection
    token = issue_token(sign_in_user(json_data.email, json_data.timezone, now), now)
    db.session.commit()
    return schemas.SessionToken(token=token)


@blueprint.delete("/auth/session")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_session() -> str:
    auth_session = lock_current_session()
    run_after_commit(partial(disconnect_auth_session, auth_session.id))
    db.session.delete(auth_session)
    db.session.commit()
    return ""
