"""Prepares the database, then runs the API, a worker and beat: `python -m dev`."""

import sys

import psycopg
from flask_migrate import upgrade
from redis import Redis, RedisError
from sqlalchemy.exc import ArgumentError

from dev.app import create_dev_services
from dev.databases import create_database_if_missing
from dev.processes import run_processes
from dev.retoucher import RetouchingImageModel
from dev.seed import DEMO_PLANS, seed_demo_accounts
from dev.settings import DATA_DIRECTORY, DevSettings
from morrow.app import create_app
from morrow.clock import get_now

REDIS_TIMEOUT_SECONDS = 5


def connect_to_backing_services(settings: DevSettings) -> None:
    """Exit with one line that names the setting if Redis or PostgreSQL is unreachable."""
    try:
        Redis.from_url(settings.redis_url, socket_connect_timeout=REDIS_TIMEOUT_SECONDS).ping()
    except (RedisError, ValueError) as error:
        sys.exit(f"Cannot reach Redis at REDIS_URL: {error}")
    try:
        create_database_if_missing(settings.database_url)
    except (psycopg.Error, ArgumentError) as error:
        sys.exit(f"Cannot reach PostgreSQL at DATABASE_URL: {str(error).splitlines()[0]}")


def build_commands(settings: DevSettings) -> dict[str, list[str]]:
    celery = [sys.executable, "-m", "celery", "--quiet", "--app=dev.entry.celery_app"]
    gunicorn = [sys.executable, "-m", "gunicorn", "dev.entry:app"]
    return {
        # Listens on every interface, so that a phone on the same network can connect.
        "API": [
            *gunicorn,
            f"--bind=0.0.0.0:{settings.port}",
            "--graceful-timeout=1",
            # Every instance would claim the same socket path.
            "--no-control-socket",
        ],
        "worker": [*celery, "worker", "--pool=threads", "--concurrency=4"],
        "beat": [*celery, "beat", f"--schedule={DATA_DIRECTORY}/beat-{settings.port}"],
    }


def run_dev_server() -> None:
    settings = DevSettings()
    connect_to_backing_services(settings)
    DATA_DIRECTORY.mkdir(exist_ok=True)
    # Seeding makes dozens of model calls, so it never uses the model at IMAGE_MODEL_URL.
    with create_app(settings, create_dev_services(RetouchingImageModel())).app_context():
        upgrade()
        seed_demo_accounts(get_now())

    print(f"Demo accounts: {', '.join(DEMO_PLANS)}")
    print(f"Sign-in codes and controls: http://localhost:{settings.port}/dev", flush=True)
    exited_name = run_processes(build_commands(settings))
    if exited_name is not None:
        sys.exit(f"The {exited_name} process exited, so the dev server stopped.")


if __name__ == "__main__":
    run_dev_server()
