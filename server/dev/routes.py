"""Unauthenticated controls of the stand-ins, for developers and end-to-end tests."""

from http import HTTPStatus

from apiflask import APIBlueprint, EmptySchema
from flask import render_template, request
from sqlalchemy import select

from dev import schemas
from dev.billing import set_dev_plan
from dev.state import get_stand_in_state
from morrow.api.errors import ApiError, NotFoundError
from morrow.clock import get_now
from morrow.database import db
from morrow.users.locking import lock_user
from morrow.users.models import User
from morrow.users.registration import find_user_by_email
from morrow.weeks.closing import close_due_weeks

MAX_LISTED_ACCOUNT_COUNT = 50

blueprint = APIBlueprint(
    "dev", __name__, url_prefix="/dev", template_folder="templates", enable_openapi=False
)


@blueprint.before_request
def require_loopback_client() -> None:
    """The API listens on the local network for phones, but sign-in codes must not leak to it."""
    if request.remote_addr != "127.0.0.1":
        message = "The /dev routes answer only on the machine that runs the server."
        raise ApiError(HTTPStatus.FORBIDDEN, "loopback_only", message)


def get_user(email: str) -> User:
    user = find_user_by_email(email)
    if user is None:
        raise NotFoundError("User")
    return user


def lock_user_by_email(email: str) -> User:
    user = lock_user(get_user(email).id)
    if user is None:
        raise NotFoundError("User")
    return user


@blueprint.get("")
def show_dev_page() -> str:
    query = select(User.email).order_by(User.created_at.desc()).limit(MAX_LISTED_ACCOUNT_COUNT)
    codes = get_stand_in_state().get_sign_in_codes()
    return render_template("dev.html", emails=db.session.scalars(query).all(), codes=codes)


@blueprint.get("/sign-in-code")
@blueprint.input(schemas.AccountSelector, location="query")
@blueprint.output(schemas.SignInCode)
def get_sign_in_code(query_data: schemas.AccountSelector) -> schemas.SignInCode:
    code = get_stand_in_state().get_sign_in_codes().get(query_data.email)
    if code is None:
        raise NotFoundError("Sign-in code")
    return schemas.SignInCode(code=code)


@blueprint.post("/close-week")
@blueprint.input(schemas.AccountSelector)
@blueprint.output(EmptySchema, status_code=204)
def close_open_week(json_data: schemas.AccountSelector) -> str:
    user = lock_user_by_email(json_data.email)
    now = get_now()
    user.current_week.ends_at = min(user.current_week.ends_at, now)
    close_due_weeks(user.id, now)
    db.session.commit()
    return ""


@blueprint.put("/entitlement")
@blueprint.input(schemas.PlanInput)
@blueprint.output(EmptySchema, status_code=204)
def set_entitlement(json_data: schemas.PlanInput) -> str:
    set_dev_plan(lock_user_by_email(json_data.email), json_data.plan, get_now())
    db.session.commit()
    return ""


@blueprint.put("/image-model")
@blueprint.input(schemas.FailureCountInput)
@blueprint.output(EmptySchema, status_code=204)
def set_failure_count(json_data: schemas.FailureCountInput) -> str:
    get_stand_in_state().set_failure_count(get_user(json_data.email).id, json_data.failure_count)
    return ""


@blueprint.get("/call-counts")
@blueprint.input(schemas.AccountSelector, location="query")
@blueprint.output(schemas.CallCounts)
def get_call_counts(query_data: schemas.AccountSelector) -> schemas.CallCounts:
    user = get_user(query_data.email)
    state = get_stand_in_state()
    return schemas.CallCounts(
        model_call_count=state.get_model_call_count(user.id),
        push_count=state.get_push_count(user.id),
    )
