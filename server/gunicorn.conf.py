"""`gunicorn`, started in this directory, serves the production app with these settings.

`PORT` selects the port and `WEB_CONCURRENCY` the worker count; gunicorn reads both itself.
"""

from morrow.log_config import LOG_CONFIG

wsgi_app = "morrow.production:app"

# An open socket occupies a greenlet, where a threaded worker would run out of threads.
worker_class = "gevent"
worker_connections = 5000
# Preloading would import psycopg before gevent patches the standard library, so it would block.
preload_app = False
# Open sockets never finish by themselves, and the app reconnects.
graceful_timeout = 10

logconfig_dict = LOG_CONFIG
