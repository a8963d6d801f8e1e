"""Writes openapi.json. Creating the app opens no connection and calls no service."""

import json
from unittest.mock import Mock

from dev.settings import SERVER_DIRECTORY, DevSettings
from morrow.app import create_app
from morrow.services import Services


def write_openapi() -> None:
    app = create_app(DevSettings(), Mock(spec=Services))
    document = json.dumps(app.spec, indent=2, sort_keys=True)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{document}\n", encoding="utf-8")


if __name__ == "__main__":
    write_openapi()
