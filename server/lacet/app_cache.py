from collections.abc import Callable
from functools import wraps
from typing import TypeVar

from flask import current_app

T = TypeVar("T")


def cache_per_app(create_value: Callable[[], T]) -> Callable[[], T]:
    """Like `functools.cache`, with one value per Flask app: for clients built from settings."""
    key = f"{create_value.__module__}.{create_value.__qualname__}"

    @wraps(create_value)
    def get_value() -> T:
        if key not in current_app.extensions:
            current_app.extensions[key] = create_value()
        value: T = current_app.extensions[key]
        return value

    return get_value
