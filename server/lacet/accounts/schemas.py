from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, EmailStr, Field, StringConstraints, field_validator

from lacet.accounts.email.codes import CODE_LENGTH
from lacet.accounts.models import SocialProvider
from lacet.enums import Language, Units
from lacet.media.schemas import MediaKey
from lacet.schemas import Omittable, Schema

MAX_DISPLAY_NAME_LENGTH = 40


def _normalize_email(email: str) -> str:
    # A mail header decodes "=?…?=", which would deliver the code to a different address.
    if "=?" in email:
        raise ValueError("email must not contain an RFC 2047 encoded word")
    return email.lower()


Email = Annotated[EmailStr, AfterValidator(_normalize_email)]
DisplayName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)
]


class User(Schema):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    email: str | None
    display_name: str | None
    photo_key: str | None
    units: Units
    created_at: datetime


class Session(Schema):
    token: str
    user: User


class AccountUpdate(Schema):
    """An omitted field is left unchanged. A null `photoKey` removes the photo."""

    display_name: Omittable[DisplayName] = None
    photo_key: MediaKey | None = None
    units: Omittable[Units] = None


class EmailCodeRequest(Schema):
    email: Email
    language: Language


class EmailSignIn(Schema):
    email: Email
    code: str = Field(pattern=rf"^[0-9]{{{CODE_LENGTH}}}$")


class Nonce(Schema):
    nonce: str


class SocialSignIn(Schema):
    provider: SocialProvider
    id_token: str = Field(min_length=1, max_length=8192)
    nonce: str = Field(min_length=1, max_length=128)
    authorization_code: Omittable[Annotated[str, Field(max_length=1024)]] = None
    display_name: Omittable[str] = None

    @field_validator("display_name")
    @classmethod
    def _truncate_display_name(cls, value: str | None) -> str | None:
        """The provider supplies this name, so its length must not make the sign-in fail."""
        return (value or "").strip()[:MAX_DISPLAY_NAME_LENGTH] or None
