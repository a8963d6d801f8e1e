from pathlib import Path

from apiflask import APIFlask
from flask import Response
from flask_migrate import Migrate
from sqlalchemy import make_url

from morrow.api import health
from morrow.api.bodies import receive_body
from morrow.api.errors import build_error_response
from morrow.api.openapi import configure_openapi
from morrow.api.rate_limits import configure_rate_limits
from morrow.auth import routes as auth_routes
from morrow.billing import routes as billing_routes
from morrow.crash_reports import routes as crash_report_routes
from morrow.database import db
from morrow.logs import routes as log_routes
from morrow.media.storage import MediaStorage
from morrow.pages import routes as page_routes
from morrow.photos import routes as photo_routes
from morrow.portraits import routes as portrait_routes
from morrow.push import routes as push_routes
from morrow.realtime import configure_realtime
from morrow.rendering import routes as rendering_routes
from morrow.services import Services
from morrow.settings import Settings
from morrow.task_queue import create_celery_app
from morrow.users import routes as user_routes
from morrow.weeks import routes as week_routes

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_BODY_BYTES = 64 * 1024

BLUEPRINTS = [
    auth_routes.blueprint,
    user_routes.blueprint,
    photo_routes.blueprint,
    log_routes.blueprint,
    week_routes.blueprint,
    portrait_routes.blueprint,
    rendering_routes.blueprint,
    push_routes.blueprint,
    billing_routes.blueprint,
    crash_report_routes.blueprint,
    page_routes.blueprint,
    health.blueprint,
]


def configure_database(app: APIFlask, settings: Settings) -> None:
    url = make_url(settings.database_url).set(drivername="postgresql+psycopg")
    app.config["SQLALCHEMY_DATABASE_URI"] = url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": settings.database_pool_size,
        "pool_pre_ping": True,
        # Keeps email addresses and tokens out of logged exceptions.
        "hide_parameters": True,
        "connect_args": {"options": "-c timezone=UTC"},
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def forbid_http_caching(response: Response) -> Response:
    """A phone's HTTP cache would keep portraits and logs after their deletion or a sign-out."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def create_app(settings: Settings, services: Services) -> APIFlask:
    app = APIFlask("morrow", title="Morrow API", version="1.0.0", docs_path=None)
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
    app.extensions["settings"] = settings
    app.extensions["services"] = services
    app.extensions["media_storage"] = MediaStorage(settings.media_url)
    app.extensions["celery"] = create_celery_app(app, settings)
    app.error_processor(build_error_response)
    app.after_request(forbid_http_caching)

    configure_database(app, settings)
    configure_openapi(app)
    configure_rate_limits(app, settings)
    app.before_request(receive_body)
    configure_realtime(app, settings)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app
