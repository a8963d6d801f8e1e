"""A local server in place of Apple's and Google's hosts.

It issues access tokens and accepts every push. A store request gets 404.
"""

from collections.abc import Iterator
from contextlib import contextmanager

from flask import Flask, request
from flask.typing import ResponseReturnValue

from dev.harness.loopback import serve_app

ACCESS_TOKEN_LIFETIME_SECONDS = 3600


class PlatformServer:
    def __init__(self) -> None:
        self.url = ""
        # One item per accepted push.
        self.pushed_device_tokens: list[str] = []

    def issue_access_token(self) -> ResponseReturnValue:
        return {"access_token": "local-access-token", "expires_in": ACCESS_TOKEN_LIFETIME_SECONDS}

    def accept_apns_push(self, device_token: str) -> ResponseReturnValue:
        self.pushed_device_tokens.append(device_token)
        return ""

    def accept_fcm_push(self, project_id: str) -> ResponseReturnValue:
        self.pushed_device_tokens.append(request.get_json()["message"]["token"])
        return {"name": f"projects/{project_id}/messages/1"}


@contextmanager
def run_platform_server() -> Iterator[PlatformServer]:
    server = PlatformServer()
    app = Flask(__name__)
    app.post("/token")(server.issue_access_token)
    app.post("/3/device/<device_token>")(server.accept_apns_push)
    app.post("/v1/projects/<project_id>/messages:send")(server.accept_fcm_push)
    with serve_app(app) as server.url:
        yield server
