from typing import Annotated

import limits
from pydantic import AfterValidator


def _validate_rate_limit(value: str) -> str:
    try:
        limits.parse_many(value)
    except ValueError as error:
        raise ValueError('must be a rate limit such as "5/minute;20/day"') from error
    return value


RateLimit = Annotated[str, AfterValidator(_validate_rate_limit)]
"""One or more limits in the notation of the `limits` package."""
