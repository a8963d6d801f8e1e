"""Runs the production entry on loopback, with a throwaway database and local external services.

with run_production_stack(redis_url) as stack:
    api = stack.start_api()
    worker = stack.start_worker(concurrency=4)
    with stack.app.app_context():
        ...  # Insert rows and publish tasks.
"""

import os
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import httpx
from flask import Flask
from flask_migrate import upgrade
from redis import Redis
from sqlalchemy import make_url

from dev.app import create_dev_services
from dev.databases import create_database_if_missing, drop_database
from dev.harness.loopback import build_origin, get_port, open_listener
from dev.harness.model_server import ModelServer, run_model_server
from dev.harness.platform_server import PlatformServer, run_platform_server
from dev.harness.production_environment import build_service_environment
from dev.harness.smtp_server import SmtpServer, run_smtp_server
from dev.processes import stop_processes
from dev.retoucher import RetouchingImageModel
from dev.settings import SERVER_DIRECTORY, DevSettings
from morrow.app import create_app
from morrow.database import db
from morrow.settings import Settings

CELERY_ARGUMENTS = ["-m", "celery", "--app=morrow.production:celery_app"]
BOOT_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ApiServer:
    process: subprocess.Popen[bytes]
    origin: str


@dataclass
class ProductionStack:
    directory: Path
    # A change applies to the processes that start after it.
    environment: dict[str, str]
    model_server: ModelServer
    platform_server: PlatformServer
    smtp_server: SmtpServer
    processes: list[subprocess.Popen[bytes]]

    @cached_property
    def settings(self) -> Settings:
        values = {name.lower(): value for name, value in self.environment.items()}
        return Settings.model_validate(
            {name: values[name] for name in Settings.model_fields if name in values}
        )

    @cached_property
    def app(self) -> Flask:
        """An app in this process on the stack's database, Redis and media, with dev services."""
        return create_app(self.settings, create_dev_services(RetouchingImageModel()))

    @property
    def log_path(self) -> Path:
        """The file that receives the output of every process."""
        return self.directory / "processes.log"

    def start_python(
        self, arguments: Sequence[str], pass_fds: Sequence[int] = ()
    ) -> subprocess.Popen[bytes]:
        # libpq reads its connection defaults from PG* variables. Nothing else is inherited.
        inherited = {name: value for name, value in os.environ.items() if name.startswith("PG")}
        with self.log_path.open("ab") as log_file:
            process = subprocess.Popen(
                [sys.executable, *arguments],
                cwd=SERVER_DIRECTORY,
                env=inherited | self.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                pass_fds=pass_fds,
            )
        self.processes.append(process)
        return process

    def start_api(self, *gunicorn_arguments: str) -> ApiServer:
        """Start gunicorn with gunicorn.conf.py, and return once it answers."""
        with open_listener() as listener:
            origin = build_origin(get_port(listener))
            options = ["--no-control-socket", f"--bind=fd://{listener.fileno()}"]
            process = self.start_python(
                ["-m", "gunicorn", *options, *gunicorn_arguments], [listener.fileno()]
            )
        # The request waits in the backlog until a worker has booted.
        httpx.get(f"{origin}/health", timeout=BOOT_TIMEOUT_SECONDS, trust_env=False)
        return ApiServer(process, origin)

    def start_worker(self, concurrency: int = 4, *worker_arguments: str) -> subprocess.Popen[bytes]:
        options = ["--pool=threads", f"--concurrency={concurrency}", "--without-mingle"]
        hostname = f"--hostname={uuid4().hex[:8]}@localhost"
        return self.start_python(
            [*CELERY_ARGUMENTS, "worker", *options, hostname, *worker_arguments]
        )

    def start_beat(self, schedule_path: Path) -> subprocess.Popen[bytes]:
        return self.start_python([*CELERY_ARGUMENTS, "beat", f"--schedule={schedule_path}"])


@contextmanager
def create_throwaway_database(name: str) -> Iterator[str]:
    """Yield the URL of a new database on the PostgreSQL server of `DATABASE_URL`."""
    url = make_url(DevSettings().database_url).set(database=name)
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


@contextmanager
def run_local_services(overrides: Mapping[str, str]) -> Iterator[ProductionStack]:
    """Yield a stack without processes on the `DATABASE_URL` and `REDIS_URL` in `overrides`.

    The exit stops every started process.
    """
    with ExitStack() as cleanup:
        directory = Path(cleanup.enter_context(TemporaryDirectory(prefix="morrow_stack_")))
        platform_server = cleanup.enter_context(run_platform_server())
        smtp_server = cleanup.enter_context(run_smtp_server())
        processes: list[subprocess.Popen[bytes]] = []
        cleanup.callback(stop_processes, processes)
        # Stops before the processes do, since a worker waits for its running model calls.
        model_server = cleanup.enter_context(run_model_server())

        environment = build_service_environment(
            directory,
            model_url=model_server.url,
            platform_url=platform_server.url,
            smtp_port=smtp_server.port,
        )
        environment |= overrides
        stack = ProductionStack(
            directory, environment, model_server, platform_server, smtp_server, processes
        )
        stack.log_path.touch()
        yield stack


@contextmanager
def run_production_stack(
    redis_url: str, overrides: Mapping[str, str] | None = None
) -> Iterator[ProductionStack]:
    """Yield a migrated stack without processes. Empties the Redis index at `redis_url`.

    `overrides` holds further environment variables. The exit stops every started process, and
    prints their output if the body raised.
    """
    name = f"morrow_stack_{uuid4().hex[:8]}"
    with ExitStack() as cleanup:
        redis = cleanup.enter_context(Redis.from_url(redis_url))
        redis.flushdb()
        cleanup.callback(redis.flushdb)
        database_url = cleanup.enter_context(create_throwaway_database(name))
        environment = {"DATABASE_URL": database_url, "REDIS_URL": redis_url, "SOCKET_CHANNEL": name}
        stack = cleanup.enter_context(run_local_services({**environment, **(overrides or {})}))
        with stack.app.app_context():
            upgrade()
            cleanup.callback(db.engine.dispose)
        try:
            yield stack
        except Exception:
            print(stack.log_path.read_text(), file=sys.stderr)
            raise
