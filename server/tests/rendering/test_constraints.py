import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import IntegrityError

from morrow.clock import get_now
from morrow.database import db
from morrow.portraits.models import Portrait
from morrow.rendering.jobs import create_job
from morrow.rendering.models import RenderJob
from tests.rendering.helpers import (
    build_model_errors,
    reveal_open_week,
)
from tests.weeks.helpers import close_open_week


@pytest.mark.parametrize(
    ("values", "constraint_name"),
    [
        ({"horizon": 2}, "horizon"),
        ({"revision": 3}, "revision"),
        ({"attempt_count": 5, "status": "failed"}, "attempt_count"),
        ({"attempt_count": 4}, "attempt_remains"),
        ({"status": "running"}, "lease"),
    ],
)
def test_invalid_job_is_rejected(user, values, constraint_name):
    close_open_week(user)

    with pytest.raises(IntegrityError, match=f"ck_render_jobs_{constraint_name}"):
        db.session.execute(update(RenderJob).values(values))


def test_only_a_revision_has_figures(user):
    week = close_open_week(user)

    with pytest.raises(IntegrityError, match="ck_render_jobs_revised_figures"):
        db.session.execute(update(RenderJob).values(revised_figures=week.figures))


def test_horizon_has_one_job(user):
    create_job(close_open_week(user), 1, get_now())

    with pytest.raises(IntegrityError, match="uq_render_jobs_week_id_horizon"):
        db.session.flush()


@pytest.mark.parametrize(
    ("values", "constraint_name"),
    [
        ({"horizon": 2}, "ck_portraits_horizon"),
        ({"revision": 3}, "ck_portraits_revision"),
        ({"completeness": 1.1}, "ck_portraits_completeness"),
        ({"variant": "best"}, "uq_portraits_published"),
        ({"storage_key": "shared"}, "uq_portraits_storage_key"),
    ],
)
def test_invalid_portrait_is_rejected(user, values, constraint_name):
    reveal_open_week(user)

    with pytest.raises(IntegrityError, match=constraint_name):
        db.session.execute(update(Portrait).values(values))


def test_job_stages_one_portrait_per_variant(user, model):
    model.side_effects = [None, None, *build_model_errors()]
    reveal_open_week(user)

    with pytest.raises(IntegrityError, match="uq_portraits_render_job_id_variant"):
        db.session.execute(update(Portrait).values(variant="best"))


def test_job_with_staged_portraits_cannot_be_deleted(user, model):
    model.side_effects = [None, *build_model_errors()]
    reveal_open_week(user)

    with pytest.raises(IntegrityError, match="fk_portraits_render_job_id"):
        db.session.execute(delete(RenderJob))
