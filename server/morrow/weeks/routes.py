from uuid import UUID

from apiflask import APIBlueprint

from morrow.auth.guard import token_auth
from morrow.weeks import schemas

blueprint = APIBlueprint("weeks", __name__)


@blueprint.get("/weeks")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.WeekPageQuery, location="query")
@blueprint.output(schemas.WeekPage)
def list_weeks(query_data: schemas.WeekPageQuery) -> schemas.WeekPage:
    raise NotImplementedError


@blueprint.get("/weeks/<uuid:week_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(schemas.Week)
def get_week(week_id: UUID) -> schemas.Week:
    raise NotImplementedError


@blueprint.get("/weeks/<uuid:week_id>/deep-dive")
@blueprint.auth_required(token_auth)
@blueprint.output(schemas.DeepDive)
def get_deep_dive(week_id: UUID) -> schemas.DeepDive:
    raise NotImplementedError
