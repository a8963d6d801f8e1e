from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import Response

from morrow.api.errors import NotFoundError
from morrow.api.files import FILE_SCHEMA
from morrow.auth.guard import get_current_session, get_current_user, lock_current_user, token_auth
from morrow.clock import get_now
from morrow.database import db
from morrow.media.storage import get_media_storage
from morrow.portraits import schemas
from morrow.portraits.access import get_visible_portrait
from morrow.portraits.deletion import delete_portraits
from morrow.portraits.listing import build_week_portraits
from morrow.portraits.reports import store_report
from morrow.weeks.queries import get_closed_week

blueprint = APIBlueprint("portraits", __name__)


@blueprint.get("/weeks/<uuid:week_id>/portraits")
@blueprint.auth_required(token_auth)
@blueprint.output(schemas.WeekPortraits)
def list_week_portraits(week_id: UUID) -> schemas.WeekPortraits:
    user = get_current_user()
    return build_week_portraits(user, get_closed_week(user.id, week_id), get_now())


@blueprint.delete("/weeks/<uuid:week_id>/portraits")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_week_portraits(week_id: UUID) -> str:
    user = lock_current_user()
    delete_portraits(user, get_closed_week(user.id, week_id).id)
    db.session.commit()
    return ""


@blueprint.delete("/portraits")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_all_portraits() -> str:
    delete_portraits(lock_current_user())
    db.session.commit()
    return ""


@blueprint.get("/portraits/<uuid:portrait_id>/image")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.ImageQuery, location="query")
@blueprint.output(FILE_SCHEMA, content_type="image/jpeg")
def get_portrait_image(portrait_id: UUID, query_data: schemas.ImageQuery) -> Response:
    portrait = get_visible_portrait(get_current_session().user_id, portrait_id, get_now())
    try:
        jpeg = get_media_storage().read_file(portrait.build_file_key(query_data.size))
    except FileNotFoundError as error:
        # The portrait was deleted or replaced after its row was read.
        raise NotFoundError("Portrait") from error
    return Response(jpeg, mimetype="image/jpeg")


@blueprint.post("/portraits/<uuid:portrait_id>/reports")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.PortraitReportInput)
@blueprint.output(EmptySchema, status_code=204)
def report_portrait(portrait_id: UUID, json_data: schemas.PortraitReportInput) -> str:
    user = lock_current_user()
    now = get_now()
    portrait = get_visible_portrait(user.id, portrait_id, now)
    store_report(user.id, portrait.id, json_data.reason, now)
    db.session.commit()
    return ""
