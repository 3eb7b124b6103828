from pydantic_settings import BaseSettings

from lacet.setting_types import RateLimit


class ElevationSettings(BaseSettings):
    elevation_rate_limit: RateLimit = "600/minute"
