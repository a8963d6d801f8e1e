"""Steps and queries that the rendering and portrait tests share."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier

from sqlalchemy import select

from dev.rendering import run_queued_jobs
from morrow.auth.models import AuthSession
from morrow.billing.models import Plan
from morrow.clock import get_now
from morrow.database import db
from morrow.portraits.models import Portrait
from morrow.push.models import Device, DevicePlatform
from morrow.rendering.image_model import RetryableModelError
from morrow.rendering.models import MAX_ATTEMPT_COUNT, RenderJob
from morrow.rendering.scheduling import schedule_upgrade_renders
from tests.factories import create_auth_headers
from tests.weeks.helpers import close_open_week


class UserClient:
    """Sends requests with the token of `user`."""

    def __init__(self, app, user):
        self.client = app.test_client()
        self.client.environ_base["HTTP_AUTHORIZATION"] = create_auth_headers(user)["Authorization"]

    def get_week(self, week):
        return self.client.get(f"/weeks/{week.id}").json

    def get_portraits(self, week):
        return self.client.get(f"/weeks/{week.id}/portraits").json

    def list_portrait_ids(self, week):
        return [item["id"] for item in self.get_portraits(week)["items"]]

    def list_horizon_statuses(self, week):
        return [state["status"] for state in self.get_portraits(week)["horizons"]]

    def get_image(self, portrait_id, **query):
        return self.client.get(f"/portraits/{portrait_id}/image", query_string=query)

    def request_render(self, week, horizon=1):
        return self.client.post(f"/weeks/{week.id}/renders", json={"horizon": horizon})

    def request_revision(self, week, logs=()):
        return self.client.post(f"/weeks/{week.id}/revisions", json={"logs": list(logs)})

    def delete_portraits(self, week):
        return self.client.delete(f"/weeks/{week.id}/portraits")


def reveal_open_week(user, **daily_values):
    week = close_open_week(user, **daily_values)
    run_queued_jobs(user.id, get_now())
    return week


def build_model_errors(error_count=MAX_ATTEMPT_COUNT):
    return [RetryableModelError("HTTP 503") for _ in range(error_count)]


def register_device(user):
    auth_session = AuthSession(user_id=user.id, expires_at=get_now() + timedelta(days=1))
    db.session.add(auth_session)
    db.session.flush()
    db.session.add(
        Device(
            token=auth_session.id.hex,
            user_id=user.id,
            auth_session_id=auth_session.id,
            platform=DevicePlatform.IOS,
            is_sandbox=False,
        )
    )
    db.session.commit()


def upgrade_to_pro(user):
    user.entitlement.plan = Plan.LIFETIME
    user.entitlement.expires_at = None
    schedule_upgrade_renders(user, get_now())
    db.session.commit()


def expire_pro(user):
    user.entitlement.plan = Plan.MONTHLY
    user.entitlement.expires_at = get_now() - timedelta(days=1)
    db.session.commit()


def list_portraits(**filters):
    query = select(Portrait).filter_by(**filters).order_by(Portrait.horizon, Portrait.variant)
    return db.session.scalars(query).all()


def list_jobs():
    return db.session.scalars(select(RenderJob).order_by(RenderJob.horizon)).all()


def list_portrait_files(media_directory):
    return list(media_directory.glob("users/*/portraits/*/*"))


def list_render_messages(task_queue):
    return [message for message in task_queue.messages if "run_render_job" in message["name"]]


def run_twice_concurrently(function):
    barrier = Barrier(2)

    def run_at_barrier():
        barrier.wait()
        return function()

    with ThreadPoolExecutor(2) as executor:
        futures = [executor.submit(run_at_barrier) for _ in range(2)]
    return [future.result() for future in futures]


def get_error(response):
    return response.status_code, response.json["code"]
