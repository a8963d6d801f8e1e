from uuid import UUID

from apiflask import APIBlueprint
from flask import Response
from sqlalchemy import Select, select

from morrow.api.errors import InvalidFieldsError
from morrow.api.files import FILE_SCHEMA
from morrow.auth.guard import get_current_session, get_locked_user, require_locked_user, token_auth
from morrow.clock import get_now
from morrow.database import db
from morrow.logs import schemas
from morrow.logs.export import build_csv
from morrow.logs.models import HabitLog
from morrow.logs.upserting import upsert_log
from morrow.logs.writing import write_log

blueprint = APIBlueprint("logs", __name__)


@blueprint.get("/logs")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.DateRangeQuery, location="query")
@blueprint.output(schemas.HabitLogList)
def list_logs(query_data: schemas.DateRangeQuery) -> schemas.HabitLogList:
    query = select_own_logs(include_deleted=query_data.include_deleted).where(
        HabitLog.date.between(query_data.from_date, query_data.to_date)
    )
    return schemas.HabitLogList.model_validate({"items": db.session.scalars(query).all()})


@blueprint.get("/logs/export")
@blueprint.auth_required(token_auth)
@blueprint.output(FILE_SCHEMA, content_type="text/csv")
def export_logs() -> Response:
    logs = db.session.scalars(select_own_logs(include_deleted=False))
    headers = {"Content-Disposition": "attachment; filename=morrow-logs.csv"}
    return Response(build_csv(logs), mimetype="text/csv", headers=headers)


@blueprint.post("/logs")
@blueprint.doc(security=token_auth.name)
@require_locked_user
@blueprint.input(schemas.HabitLogInput)
@blueprint.output(schemas.HabitLog)
def create_log(json_data: schemas.HabitLogInput) -> schemas.HabitLog:
    """Store an entry and return its winning version. Repeating the request changes nothing."""
    return commit_write(json_data.id, json_data, is_deleted=False)


@blueprint.put("/logs/<uuid:log_id>")
@blueprint.doc(security=token_auth.name)
@require_locked_user
@blueprint.input(schemas.HabitLogInput)
@blueprint.output(schemas.HabitLog)
def update_log(log_id: UUID, json_data: schemas.HabitLogInput) -> schemas.HabitLog:
    """Replace or restore an entry unless a later version is stored; return the winner."""
    return commit_write(log_id, json_data, is_deleted=False)


@blueprint.delete("/logs/<uuid:log_id>")
@blueprint.doc(security=token_auth.name)
@require_locked_user
@blueprint.input(schemas.HabitLogInput)
@blueprint.output(schemas.HabitLog)
def delete_log(log_id: UUID, json_data: schemas.HabitLogInput) -> schemas.HabitLog:
    """Store a tombstone unless a later version is stored; return the winner."""
    return commit_write(log_id, json_data, is_deleted=True)


def select_own_logs(*, include_deleted: bool) -> Select[HabitLog]:
    query = (
        select(HabitLog)
        .where(HabitLog.user_id == get_current_session().user_id)
        .order_by(HabitLog.date, HabitLog.type, HabitLog.created_at, HabitLog.id)
    )
    return query if include_deleted else query.where(~HabitLog.is_deleted)


def commit_write(log_id: UUID, log: schemas.HabitLogInput, *, is_deleted: bool) -> schemas.HabitLog:
    if log.id != log_id:
        raise InvalidFieldsError({"id": f"id must equal the ID in the path, {log_id}"})
    user = get_locked_user()
    now = get_now()
    winner = upsert_log(user.id, log, now, is_deleted=is_deleted)
    if winner is None:
        winner = schemas.HabitLog.model_validate(write_log(user, log, now, is_deleted=is_deleted))
    db.session.commit()
    return winner
