from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from morrow.api.rate_limits import limiter
from morrow.auth.guard import get_current_session, lock_current_user, token_auth
from morrow.clock import get_now
from morrow.context import get_settings
from morrow.database import db
from morrow.rendering import schemas
from morrow.rendering.requests import schedule_requested_render
from morrow.rendering.revisions import schedule_revision
from morrow.weeks.queries import get_closed_week

blueprint = APIBlueprint("rendering", __name__)

# Deleting and asking again could otherwise call the model without bound.
limit_render_requests = limiter.shared_limit(
    lambda: get_settings().render_request_rate_limit,
    scope="render-requests",
    key_func=lambda: str(get_current_session().user_id),
)


@blueprint.post("/weeks/<uuid:week_id>/renders")
@blueprint.auth_required(token_auth)
@limit_render_requests
@blueprint.input(schemas.RenderRequest)
@blueprint.output(EmptySchema, status_code=204)
def request_render(week_id: UUID, json_data: schemas.RenderRequest) -> str:
    user = lock_current_user()
    schedule_requested_render(user, get_closed_week(user.id, week_id), json_data.horizon, get_now())
    db.session.commit()
    return ""


@blueprint.post("/weeks/<uuid:week_id>/revisions")
@blueprint.auth_required(token_auth)
@limit_render_requests
@blueprint.input(schemas.RevisionRequest)
@blueprint.output(EmptySchema, status_code=204)
def request_revision(week_id: UUID, json_data: schemas.RevisionRequest) -> str:
    user = lock_current_user()
    schedule_revision(user, get_closed_week(user.id, week_id), json_data.logs, get_now())
    db.session.commit()
    return ""
