"""Settings that every entry point needs, read from environment variables of the same name.

The settings of an external service are declared beside its production adapter.
"""

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    """Base class whose validation errors name a setting without printing any value."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class Settings(EnvironmentSettings):
    database_url: str
    redis_url: str
    media_url: str
    secret_key: SecretStr = Field(min_length=32)

    operator_name: str
    operator_email: str
    image_model_provider: str

    database_pool_size: int = Field(default=10, ge=1)
    trusted_proxy_count: int = Field(default=0, ge=0)
    # Redis pub/sub ignores the database index, so each environment needs its own channel.
    socket_channel: str = "morrow"
    render_backoff_seconds: float = Field(default=30, gt=0)
    # A model call that lasts longer counts as a lost worker, so it must exceed the model timeout.
    render_lease_seconds: float = Field(default=600, gt=0)

    request_rate_limit: str = "600/minute"
    render_request_rate_limit: str = "60/day"
    sign_in_email_rate_limit: str = "5/hour"
    sign_in_address_rate_limit: str = "30/hour"
