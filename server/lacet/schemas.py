"""Base classes and field types of the API's Pydantic schemas."""

import re
from typing import Annotated, TypeVar

from pydantic import (
    BaseModel,
    ConfigDict,
    Field,
    GetJsonSchemaHandler,
    GetPydanticSchema,
    field_validator,
)
from pydantic.alias_generators import to_camel
from pydantic.json_schema import JsonSchemaValue
from pydantic_core import CoreSchema

T = TypeVar("T")

# PostgreSQL can store neither NUL nor an unpaired surrogate, and JSON can express both.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


class NumericSchema(BaseModel):
    """For schemas with no text, such as track points, which are validated by the thousand."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
    )


class Schema(NumericSchema):
    @field_validator("*")
    @classmethod
    def _reject_unstorable_text(cls, value: object) -> object:
        for item in value if isinstance(value, list) else [value]:
            if isinstance(item, str) and UNSTORABLE_CHARACTER_PATTERN.search(item):
                raise ValueError("text must contain no NUL character or unpaired surrogate")
        return value


def _remove_null_variant(schema: CoreSchema, handler: GetJsonSchemaHandler) -> JsonSchemaValue:
    variants: list[JsonSchemaValue] = handler(schema)["anyOf"]
    value_variant, _null_variant = variants
    return value_variant


Omittable = Annotated[
    T | None,
    GetPydanticSchema(get_pydantic_json_schema=_remove_null_variant),
    Field(exclude_if=lambda value: value is None),
]
"""`ele: Omittable[float] = None` is None in Python where it is absent, never null, in JSON."""
