from uuid import UUID

from apiflask import APIBlueprint

from morrow.auth.guard import get_current_session, get_current_user, token_auth
from morrow.clock import get_now
from morrow.portraits.access import ProRequiredError
from morrow.weeks import schemas
from morrow.weeks.deep_dive import build_deep_dive
from morrow.weeks.history import load_week, load_week_page
from morrow.weeks.queries import get_closed_week

blueprint = APIBlueprint("weeks", __name__)


@blueprint.get("/weeks")
@blueprint.auth_required(token_auth)
@blueprint.input(schemas.WeekPageQuery, location="query")
@blueprint.output(schemas.WeekPage)
def list_weeks(query_data: schemas.WeekPageQuery) -> schemas.WeekPage:
    return load_week_page(get_current_session().user_id, query_data.cursor, query_data.limit)


@blueprint.get("/weeks/<uuid:week_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(schemas.Week)
def get_week(week_id: UUID) -> schemas.Week:
    return load_week(get_current_session().user_id, week_id)


@blueprint.get("/weeks/<uuid:week_id>/deep-dive")
@blueprint.auth_required(token_auth)
@blueprint.output(schemas.DeepDive)
def get_deep_dive(week_id: UUID) -> schemas.DeepDive:
    user = get_current_user()
    week = get_closed_week(user.id, week_id)
    if not user.entitlement.grants_pro(get_now()):
        raise ProRequiredError
    return build_deep_dive(week)
