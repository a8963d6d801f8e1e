"""A local server of `POST /v1/images/edits` that returns the photo it receives."""

import base64
import time
from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from enum import Enum, auto
from http import HTTPStatus
from threading import Event

from flask import Flask, request
from flask.typing import ResponseReturnValue

from dev.loopback import serve_app


class ModelBehavior(Enum):
    RETURN_IMAGE = auto()
    # Sends no response until the server stops.
    HANG = auto()
    RETURN_429 = auto()
    RETURN_NON_IMAGE = auto()


@dataclass(frozen=True)
class ModelCall:
    prompt: str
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
        self.stop_requested = Event()

    def consume_behavior(self) -> ModelBehavior:
        try:
            return self.next_behaviors.popleft()
        except IndexError:
            return self.behavior

    def edit_image(self) -> ResponseReturnValue:
        behavior = self.consume_behavior()
        self.calls.append(ModelCall(request.form["prompt"], behavior, time.monotonic()))
        self.stop_requested.wait(None if behavior is ModelBehavior.HANG else self.delay_seconds)

        if behavior is ModelBehavior.RETURN_429:
            return {"error": {"message": "Rate limit exceeded."}}, HTTPStatus.TOO_MANY_REQUESTS
        content = request.files["image"].read()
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
