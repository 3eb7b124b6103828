from flask import request
from werkzeug.routing import BaseConverter

from lacet.settings import get_settings


class IdentifierConverter(BaseConverter):
    """A media key or a share token. Excludes NUL, which PostgreSQL refuses in a query."""

    regex = r"[^/\x00]+"
    part_isolating = True


def get_public_origin() -> str:
    """Return `public_url`, or else the request's own origin, with no trailing slash."""
    return str(get_settings().public_url or request.host_url).rstrip("/")
