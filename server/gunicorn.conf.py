"""`gunicorn`, started in this directory, serves the production app with these settings.

`PORT` selects the port and `WEB_CONCURRENCY` the worker count; gunicorn reads both itself.
"""

from gunicorn.http.message import Request
from gunicorn.workers.base import Worker

from morrow.log_config import LOG_CONFIG

# Draining up to this size lets a client finish an oversized photo upload and read its 413.
MAX_DRAINED_BODY_BYTES = 16 * 1024 * 1024

wsgi_app = "morrow.production:app"

# An open socket occupies a greenlet, where a threaded worker would run out of threads.
worker_class = "gevent"
worker_connections = 5000
# Preloading would import psycopg before gevent patches the standard library, so it would block.
preload_app = False
# Open sockets never finish by themselves, and the app reconnects.
graceful_timeout = 10

logconfig_dict = LOG_CONFIG


def pre_request(worker: Worker, request: Request) -> None:
    """Disable keep-alive for a body that is chunked or over `MAX_DRAINED_BODY_BYTES`.

    To reuse a connection, gunicorn drains a rejected body without bound and without yielding.
    """
    headers = dict(request.headers)
    declared_bytes = int(headers.get("CONTENT-LENGTH", 0))
    if "TRANSFER-ENCODING" in headers or declared_bytes > MAX_DRAINED_BODY_BYTES:
        request.force_close()
