from typing import Annotated

from pydantic import Field
from pydantic_settings import BaseSettings

from lacet.setting_types import RateLimit

CertificateFingerprint = Annotated[str, Field(pattern=r"^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]


class SharingSettings(BaseSettings):
    # "<team id>.<bundle id>"
    ios_app_id: str | None = None
    android_package: str | None = None
    android_certificate_fingerprints: list[CertificateFingerprint] = []
    # Per client address: a picture is rendered at each request, and needs no account.
    share_picture_rate_limit: RateLimit = "60/minute"
