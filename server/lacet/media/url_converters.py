from flask.blueprints import BlueprintSetupState
from werkzeug.routing import BaseConverter


class IdentifierConverter(BaseConverter):
    """A media key or a share token. Excludes NUL, which PostgreSQL refuses in a query."""

    regex = r"[^/\x00]+"
    part_isolating = True


def register_identifier_converter(state: BlueprintSetupState) -> None:
    state.app.url_map.converters["identifier"] = IdentifierConverter
