from apiflask import APIBlueprint, EmptySchema

from morrow.auth.guard import get_current_user, get_token_claims, lock_current_user, token_auth
from morrow.clock import get_now
from morrow.database import db, enable_autocommit
from morrow.users import schemas
from morrow.users.consent import grant_consent, revoke_consent
from morrow.users.deletion import delete_account
from morrow.users.profile import apply_patch, apply_targets, load_profile

blueprint = APIBlueprint("users", __name__)


@blueprint.get("/me")
@blueprint.doc(security=token_auth.name)
@blueprint.output(schemas.User)
def get_me() -> schemas.User:
    # `load_profile` authenticates, so `auth_required` would only add a query.
    claims = get_token_claims()
    enable_autocommit()
    return load_profile(claims, get_now())


@blueprint.patch("/me")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.UserPatch)
@blueprint.output(schemas.User)
def update_me(json_data: schemas.UserPatch) -> schemas.User:
    user = lock_current_user()
    apply_patch(user, json_data)
    db.session.commit()
    return load_profile(get_token_claims(), get_now())


@blueprint.delete("/me")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_me() -> str:
    delete_account(get_current_user())
    db.session.commit()
    return ""


@blueprint.put("/consent")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.ConsentInput)
@blueprint.output(schemas.User)
def set_consent(json_data: schemas.ConsentInput) -> schemas.User:
    now = get_now()
    user = lock_current_user()
    if json_data.ai_portrait_granted:
        grant_consent(user, now)
    else:
        revoke_consent(user, now)
    db.session.commit()
    return load_profile(get_token_claims(), now)


@blueprint.put("/targets")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.HabitTargets)
@blueprint.output(schemas.User)
def set_targets(json_data: schemas.HabitTargets) -> schemas.User:
    user = lock_current_user()
    apply_targets(user, json_data)
    db.session.commit()
    return load_profile(get_token_claims(), get_now())
