"""Listeners and HTTP servers on a free loopback port."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread

from flask import Flask
from werkzeug.serving import WSGIRequestHandler, make_server

LOOPBACK_ADDRESS = "127.0.0.1"
SHUTDOWN_POLL_INTERVAL_SECONDS = 0.05


def open_listener() -> socket.socket:
    """Return a socket that completes connections and answers only if the caller accepts them."""
    return socket.create_server((LOOPBACK_ADDRESS, 0))


def get_port(listener: socket.socket) -> int:
    port: int = listener.getsockname()[1]
    return port


def build_origin(port: int) -> str:
    return f"http://{LOOPBACK_ADDRESS}:{port}"


class QuietRequestHandler(WSGIRequestHandler):
    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Write no access log."""


@contextmanager
def serve_app(app: Flask) -> Iterator[str]:
    """Serve `app` with one thread per connection, and yield its origin."""
    server = make_server(
        LOOPBACK_ADDRESS, 0, app, threaded=True, request_handler=QuietRequestHandler
    )
    thread = Thread(target=server.serve_forever, args=[SHUTDOWN_POLL_INTERVAL_SECONDS])
    thread.start()
    try:
        yield build_origin(server.port)
    finally:
        server.shutdown()
        thread.join()
