"""A local server of `POST /v1/images/edits` that returns the photo it receives."""

import base64
import time
from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from enum import Enum, auto
from hashlib import sha256
from http import HTTPStatus
from threading import Event

from flask import Flask, request
from flask.typing import ResponseReturnValue

from dev.harness.loopback import serve_app


class ModelBehavior(Enum):
    RETURN_IMAGE = auto()
    # Returns the image only once `release_requested` is set, or the server stops.
    HANG = auto()
    RETURN_429 = auto()
    RETURN_NON_IMAGE = auto()


@dataclass(frozen=True)
class ModelCall:
    prompt: str
    # The SHA-256 of the received photo, in hexadecimal.
    photo_digest: str
    behavior: ModelBehavior
    # On the clock of `time.monotonic`.
    received_at_seconds: float


class ModelServer:
    """Each call consumes one of `next_behaviors`, or uses `behavior` once they run out."""

    def __init__(self) -> None:
        self.url = ""
        self.delay_seconds = 0.0
        self.behavior = ModelBehavior.RETURN_IMAGE
        self.next_behaviors: deque[ModelBehavior] = deque()
        self.calls: list[ModelCall] = []
        self.retry_after_seconds = 0
        self.release_requested = Event()
        self.stop_requested = Event()

    def consume_behavior(self) -> ModelBehavior:
        try:
            return self.next_behaviors.popleft()
        except IndexError:
            return self.behavior

    def edit_image(self) -> ResponseReturnValue:
        behavior = self.consume_behavior()
        content = request.files["image"].read()
        digest = sha256(content).hexdigest()
        self.calls.append(ModelCall(request.form["prompt"], digest, behavior, time.monotonic()))
        if behavior is ModelBehavior.HANG:
            self.release_requested.wait()
        self.stop_requested.wait(self.delay_seconds)

        if behavior is ModelBehavior.RETURN_429:
            body = {"error": {"message": "Rate limit exceeded."}}
            headers = {"Retry-After": str(self.retry_after_seconds)}
            return body, HTTPStatus.TOO_MANY_REQUESTS, headers
        if behavior is ModelBehavior.RETURN_NON_IMAGE:
            content = b"not an image"
        return {"data": [{"b64_json": base64.b64encode(content).decode()}]}


@contextmanager
def run_model_server() -> Iterator[ModelServer]:
    server = ModelServer()
    app = Flask(__name__)
    app.post("/v1/images/edits")(server.edit_image)
    with serve_app(app) as server.url:
        try:
            yield server
        finally:
            server.stop_requested.set()
            server.release_requested.set()
