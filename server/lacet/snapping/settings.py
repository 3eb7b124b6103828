from pydantic import Field
from pydantic_settings import BaseSettings

from lacet.setting_types import RateLimit


class SnappingSettings(BaseSettings):
    # Changing a route's sport snaps all its legs at once.
    snap_rate_limit: RateLimit = "600/minute"
    # Applies to elevation tasks too. Keep it under the app's 15 s request timeout.
    map_task_timeout_s: float = Field(default=5, gt=0)
