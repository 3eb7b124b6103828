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
    # Per client address, since a link needs no account. A picture is rendered at each request.
    share_link_rate_limit: RateLimit = "600/minute"
    share_picture_rate_limit: RateLimit = "60/minute"
