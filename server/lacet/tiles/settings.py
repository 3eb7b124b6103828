from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings


class TileSettings(BaseSettings):
    # A secret, because the URL can hold the provider's key.
    tile_url_template: SecretStr | None = None
    tile_attribution: str = "© IGN"
    tile_cache_size_mb: int = Field(default=32, ge=0)

    @field_validator("tile_url_template")
    @classmethod
    def _validate_url_template(cls, value: SecretStr | None) -> SecretStr | None:
        if value is None:
            return None
        template = value.get_secret_value()
        has_placeholders = all(placeholder in template for placeholder in ("{z}", "{x}", "{y}"))
        if not (has_placeholders and template.startswith(("http://", "https://"))):
            raise ValueError("must be an HTTP or HTTPS URL containing {z}, {x} and {y}")
        return value
