from typing import Annotated

import limits
from pydantic import AfterValidator


def _validate_rate_limit(value: str) -> str:
    limits.parse_many(value)
    return value


RateLimit = Annotated[str, AfterValidator(_validate_rate_limit)]
"""One or more limits in the notation of the `limits` package, such as "5/minute;20/day"."""
