"""Configuration from environment variables. `.env.example` documents each one."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

import click
from pydantic import AnyHttpUrl, Field, PositiveFloat, PositiveInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """What the API, the worker and the command line have in common."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    redis_url: str = Field(repr=False)
    media_directory: Path
    database_pool_size: PositiveInt = 10
    worker_concurrency: PositiveInt = 1
    generation_timeout_seconds: PositiveFloat = 300
    heartbeat_timeout_seconds: PositiveFloat = 30
    maintenance_interval_seconds: PositiveFloat = 5


class ApiSettings(Settings):
    public_url: AnyHttpUrl
    secret_key: Annotated[SecretStr, Field(min_length=32)]

    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str

    hourly_codes_per_address: PositiveInt = 5
    # A whole school can share one client address.
    hourly_codes_per_client: PositiveInt = 200

    apple_team_id: str | None = None
    android_certificate_fingerprints: list[str] = []
    app_store_url: AnyHttpUrl | None = None
    play_store_url: AnyHttpUrl | None = None

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path


SettingsType = TypeVar("SettingsType", bound=BaseSettings)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read the environment, or exit with one line that names each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        faults = [
            f"{'_'.join(map(str, item['loc'])).upper()}: {item['msg']}" for item in error.errors()
        ]
        raise click.ClickException("; ".join(faults)) from None
