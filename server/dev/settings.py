"""Defaults with which the dev server runs on the local PostgreSQL and Redis."""

from pathlib import Path

from pydantic import Field, SecretStr

from morrow.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
DATA_DIRECTORY = SERVER_DIRECTORY / ".data"
RELAXED_RATE_LIMIT = "10000/minute"


class DevSettings(Settings):
    port: int = Field(default=8000, ge=1, le=65535)

    database_url: str = "postgresql:///morrow"
    redis_url: str = "redis://localhost:6379/0"
    media_url: str = str(DATA_DIRECTORY / "media")
    secret_key: SecretStr = SecretStr("dev-secret-key-that-protects-nothing")

    operator_name: str = "Morrow development server"
    operator_email: str = "privacy@example.com"
    image_model_provider: str = "the development server"

    socket_channel: str = ""
    render_backoff_seconds: float = Field(default=1, gt=0)

    request_rate_limit: str = RELAXED_RATE_LIMIT
    sign_in_email_rate_limit: str = RELAXED_RATE_LIMIT
    sign_in_address_rate_limit: str = RELAXED_RATE_LIMIT

    def model_post_init(self, context: object) -> None:
        """Derive the default `socket_channel` from `port`, which differs between instances."""
        self.socket_channel = self.socket_channel or f"morrow-dev-{self.port}"
