from datetime import datetime

from sqlalchemy import ColumnElement, Label, bindparam, func, select
from sqlalchemy.orm import joinedload

from morrow.auth.models import AuthSession
from morrow.auth.tokens import TokenClaims, build_revocation_error
from morrow.billing.schemas import serialize_entitlement
from morrow.context import get_settings
from morrow.database import Base, db
from morrow.photos.models import BaselinePhoto
from morrow.users import schemas
from morrow.users.models import Consent, HabitTargets, User
from morrow.weeks.models import Week, WeekStatus


def build_json_column(
    name: str, model: type[Base], *conditions: ColumnElement[bool]
) -> Label[object]:
    """Return the user's row of `model` as a JSON object, or null."""
    table = Base.metadata.tables[model.__tablename__]
    query = select(func.to_json(table.table_valued())).where(
        table.c.user_id == User.id, *conditions
    )
    return query.label(name)


# Subqueries and not joins: PostgreSQL's search for a join order would dominate the request.
PROFILE_QUERY = (
    select(
        User,
        build_json_column("consent", Consent),
        build_json_column("targets", HabitTargets),
        build_json_column("photo", BaselinePhoto),
        build_json_column("current_week", Week, Week.status == WeekStatus.OPEN),
    )
    .join(AuthSession)
    .where(AuthSession.id == bindparam("auth_session_id"))
    .options(joinedload(User.entitlement))
)


def load_profile(claims: TokenClaims, now: datetime) -> schemas.User:
    """Return the body of `GET /me`. The same query checks that the token is not revoked."""
    row = db.session.execute(PROFILE_QUERY, {"auth_session_id": claims.auth_session_id}).first()
    if row is None:
        raise build_revocation_error(claims)
    user: User = row.User
    return schemas.User(
        id=user.id,
        email=user.email,
        created_at=user.created_at,
        timezone=user.timezone,
        onboarding_done=user.onboarding_done,
        reminder_time=user.reminder_time,
        consent=row.consent,
        photo=row.photo,
        targets=row.targets,
        entitlement=serialize_entitlement(user.entitlement, now),
        current_week=row.current_week,
        image_model_provider=get_settings().image_model_provider,
    )


def apply_patch(user: User, patch: schemas.UserPatch) -> None:
    if patch.timezone is not None:
        user.timezone = patch.timezone
    if patch.onboarding_done is not None:
        user.onboarding_done = patch.onboarding_done
    if "reminder_time" in patch.model_fields_set:
        user.reminder_time = patch.reminder_time


def apply_targets(user: User, targets: schemas.HabitTargets) -> None:
    user.targets.sleep_hours = targets.sleep_hours
    user.targets.exercise_min = targets.exercise_min
    user.targets.water_ml = targets.water_ml
