"""Runs the dev server on empty storage, for the end-to-end tests: `python -m dev.e2e_server`."""

import os
import sys
from tempfile import TemporaryDirectory
from urllib.parse import urlsplit

from redis import Redis
from sqlalchemy import make_url

from dev.__main__ import connect_to_backing_services, run_dev_server
from dev.databases import drop_database
from dev.settings import DATA_DIRECTORY, DevSettings

DATABASE_NAME = "morrow_e2e"
REDIS_INDEX = 13
LOG_PATH = DATA_DIRECTORY / "e2e.log"


def redirect_log() -> None:
    """Keep the tracebacks of the failures that tests inject out of the test report."""
    print(f"Logging to {LOG_PATH}", file=sys.stderr, flush=True)
    DATA_DIRECTORY.mkdir(exist_ok=True)
    with LOG_PATH.open("w") as log_file:
        os.dup2(log_file.fileno(), sys.stderr.fileno())


def delete_stored_data(settings: DevSettings) -> None:
    drop_database(settings.database_url)
    Redis.from_url(settings.redis_url).flushdb()


def run_e2e_server() -> None:
    """Use the servers at DATABASE_URL and REDIS_URL, with DATABASE_NAME and REDIS_INDEX."""
    defaults = DevSettings()
    database_url = make_url(defaults.database_url).set(database=DATABASE_NAME)
    redis_url = urlsplit(defaults.redis_url)._replace(path=f"/{REDIS_INDEX}")
    with TemporaryDirectory(prefix="morrow-e2e-") as media_directory:
        os.environ.update(
            DATABASE_URL=database_url.render_as_string(hide_password=False),
            REDIS_URL=redis_url.geturl(),
            MEDIA_URL=media_directory,
        )
        settings = DevSettings()
        connect_to_backing_services(settings)
        # A run that was killed leaves its data behind.
        delete_stored_data(settings)
        redirect_log()
        try:
            run_dev_server()
        finally:
            delete_stored_data(settings)


if __name__ == "__main__":
    run_e2e_server()
