from pathlib import Path
from typing import Annotated, Literal

from flask import current_app
from pydantic import Field, HttpUrl, SecretStr, ValidationError
from pydantic_core import ErrorDetails
from pydantic_settings import SettingsConfigDict

from lacet.accounts.settings import AccountSettings
from lacet.elevation.settings import ElevationSettings
from lacet.media.settings import MediaSettings
from lacet.routes.settings import RouteSettings
from lacet.sharing.settings import SharingSettings
from lacet.snapping.settings import SnappingSettings
from lacet.tiles.settings import TileSettings

ENVIRONMENT_PREFIX = "LACET_"


class SettingsError(Exception):
    """Not a SystemExit, after which gunicorn would restart the worker indefinitely."""


class Settings(
    AccountSettings,
    ElevationSettings,
    MediaSettings,
    RouteSettings,
    SharingSettings,
    SnappingSettings,
    TileSettings,
):
    """Every domain's settings. Field `foo` is read from `LACET_FOO` unless it has an alias."""

    model_config = SettingsConfigDict(
        env_prefix=ENVIRONMENT_PREFIX, env_ignore_empty=True, validate_by_name=True
    )

    database_url: Annotated[
        str, Field(validation_alias="DATABASE_URL", pattern=r"^postgres(ql)?(\+psycopg)?://")
    ]
    redis_url: Annotated[str, Field(validation_alias="REDIS_URL", pattern=r"^rediss?://")]
    redis_key_prefix: str = Field(default="lacet", pattern=r"^[\w:-]+$")
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    public_url: HttpUrl | None = None
    data_directory: Path = Path("var")
    database_pool_size: int = Field(default=10, ge=1)
    trusted_proxy_count: int = Field(default=0, ge=0)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    log_format: Literal["json", "console"] = "json"


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings


def get_variable_name(field_name: str) -> str:
    alias = Settings.model_fields[field_name].validation_alias
    return alias if isinstance(alias, str) else f"{ENVIRONMENT_PREFIX}{field_name.upper()}"


def load_settings() -> Settings:
    """Read the environment, or raise with one line per invalid variable and none of the values."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [_format_problem(details) for details in error.errors()]
        raise SettingsError("\n  ".join(["Invalid settings:", *problems])) from None


def _format_problem(details: ErrorDetails) -> str:
    if not details["loc"]:
        return details["msg"]
    name = str(details["loc"][0])
    variable_name = get_variable_name(name) if name in Settings.model_fields else name
    return f"{variable_name}: {details['msg']}"
