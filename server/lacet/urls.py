from flask import request

from lacet.settings import get_settings


def get_public_origin() -> str:
    """Return `public_url`, or else the request's own origin, with no trailing slash."""
    return str(get_settings().public_url or request.host_url).rstrip("/")
