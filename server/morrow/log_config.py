"""The logging of every production process: gunicorn, Celery workers and beat."""

from logging.config import dictConfig
from typing import Any

from morrow.log_redaction import RedactingFormatter

# At INFO these log client addresses, or URLs that contain device and purchase tokens.
QUIET_LOGGER_NAMES = ["gunicorn.access", "flask-limiter", "httpx"]

LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "()": RedactingFormatter,
            "fmt": "%(asctime)s %(levelname)s pid:%(process)d %(name)s: %(message)s",
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"level": "INFO", "handlers": ["stderr"]},
    "loggers": {
        "gunicorn.error": {"level": "INFO", "handlers": [], "propagate": True},
        # Logs a line per plugin whenever a process imports Alembic.
        "alembic.runtime.plugins": {"level": "WARNING"},
        **{name: {"level": "WARNING", "handlers": []} for name in QUIET_LOGGER_NAMES},
    },
}


def configure_logging(**_signal_arguments: object) -> None:
    """Apply `LOG_CONFIG`. As a receiver of Celery's `setup_logging`, it replaces Celery's own."""
    dictConfig(LOG_CONFIG)
