from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_settings import BaseSettings

from lacet.setting_types import RateLimit

S3_URL_PREFIX = "s3://"


def _validate_media_url(url: str) -> str:
    if "://" in url and not url.startswith(S3_URL_PREFIX):
        raise ValueError("must be a directory path or s3://<bucket>/<prefix>")
    return url


class MediaSettings(BaseSettings):
    # Defaults to <data_directory>/media.
    media_url: Annotated[str, AfterValidator(_validate_media_url)] | None = None
    media_quota_bytes: int = Field(default=2 * 1024**3, ge=0)
    media_upload_rate_limit: RateLimit = "1000/hour"
