from pydantic import Field
from pydantic_settings import BaseSettings

from lacet.setting_types import RateLimit


class MediaSettings(BaseSettings):
    # A directory or an fsspec URL such as s3://bucket/prefix. Defaults to <data_directory>/media.
    media_url: str | None = None
    media_quota_bytes: int = Field(default=2 * 1024**3, ge=0)
    media_upload_rate_limit: RateLimit = "1000/hour"
