from typing import Annotated, Literal, Self

from joserfc.errors import JoseError
from joserfc.jwk import ECKey
from pydantic import Field, NameEmail, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode

from lacet.setting_types import RateLimit


class AccountSettings(BaseSettings):
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_timeout_s: float = Field(default=5, gt=0)
    email_sender: NameEmail

    email_code_address_rate_limit: RateLimit = "5/15 minutes;20/day"
    email_code_ip_rate_limit: RateLimit = "30/hour"
    sign_in_ip_rate_limit: RateLimit = "30/minute;300/hour"

    google_client_ids: Annotated[list[str], NoDecode] = []
    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None

    @field_validator("google_client_ids", mode="before")
    @classmethod
    def _split_client_ids(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @field_validator("apple_private_key")
    @classmethod
    def _validate_apple_private_key(cls, value: SecretStr | None) -> SecretStr | None:
        if value is not None:
            try:
                ECKey.import_key(value.get_secret_value())
            except (JoseError, ValueError) as error:
                raise ValueError("must be an EC private key in PEM format") from error
        return value

    @model_validator(mode="after")
    def _validate_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("LACET_SMTP_USERNAME and LACET_SMTP_PASSWORD must be set together")
        apple_credentials = (self.apple_team_id, self.apple_key_id, self.apple_private_key)
        if self.apple_client_id is not None and None in apple_credentials:
            raise ValueError(
                "LACET_APPLE_CLIENT_ID requires LACET_APPLE_TEAM_ID, LACET_APPLE_KEY_ID"
                " and LACET_APPLE_PRIVATE_KEY"
            )
        return self
