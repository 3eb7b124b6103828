from types import TracebackType

import structlog
from apiflask import APIFlask
from flask import Response
from flask_compress import Compress
from werkzeug.middleware.proxy_fix import ProxyFix

from lacet.accounts.views import blueprint as accounts_blueprint
from lacet.adapters import Adapters
from lacet.community.views import blueprint as community_blueprint
from lacet.database import init_database
from lacet.elevation.views import blueprint as elevation_blueprint
from lacet.error_handlers import register_error_handlers
from lacet.health.views import blueprint as health_blueprint
from lacet.jobs import init_celery
from lacet.json_provider import OrjsonProvider
from lacet.logs import get_route_pattern, register_request_logging
from lacet.map_data.commands import map_data_cli
from lacet.media.views import blueprint as media_blueprint
from lacet.openapi import configure_openapi
from lacet.places.views import blueprint as places_blueprint
from lacet.request import ApiRequest
from lacet.routes.views import blueprint as routes_blueprint
from lacet.settings import Settings
from lacet.sharing.association import blueprint as association_blueprint
from lacet.sharing.views import blueprint as sharing_blueprint
from lacet.snapping.views import blueprint as snapping_blueprint
from lacet.tiles.views import blueprint as tiles_blueprint
from lacet.urls import IdentifierConverter

logger = structlog.stdlib.get_logger(__name__)

# A view sets `request.max_content_length` where it needs another limit.
DEFAULT_MAX_BODY_SIZE_BYTES = 6 * 1024 * 1024

BLUEPRINTS = (
    accounts_blueprint,
    association_blueprint,
    community_blueprint,
    elevation_blueprint,
    health_blueprint,
    media_blueprint,
    places_blueprint,
    routes_blueprint,
    sharing_blueprint,
    snapping_blueprint,
    tiles_blueprint,
)

ExceptionInfo = tuple[type, BaseException, TracebackType] | tuple[None, None, None]


class LacetApi(APIFlask):
    """The endpoints alone, with no settings or services: enough to derive the OpenAPI document."""

    json_provider_class = OrjsonProvider
    request_class = ApiRequest

    def __init__(self) -> None:
        super().__init__(
            "lacet",
            title="Lacet API",
            version="1.0.0",
            enable_openapi=False,
            static_folder=None,  # type: ignore[arg-type]  # APIFlask passes it on to Flask.
        )
        configure_openapi(self)
        register_error_handlers(self)
        self.url_map.converters["identifier"] = IdentifierConverter
        for blueprint in BLUEPRINTS:
            self.register_blueprint(blueprint)

    def log_exception(self, exc_info: ExceptionInfo) -> None:
        """Replace Flask's message, which holds the request's path."""
        logger.error("unhandled_exception", route=get_route_pattern(), exc_info=exc_info)


def create_app(settings: Settings, adapters: Adapters) -> APIFlask:
    app = LacetApi()
    app.extensions.update(settings=settings, adapters=adapters)
    app.config.update(MAX_CONTENT_LENGTH=DEFAULT_MAX_BODY_SIZE_BYTES, COMPRESS_STREAMS=False)
    register_request_logging(app)
    init_database(app, settings)
    init_celery(app, settings)
    Compress(app)
    app.cli.add_command(map_data_cli)
    app.after_request(_add_default_headers)
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]  # Flask's way to add middleware.
        app.wsgi_app, x_for=proxy_count, x_proto=min(proxy_count, 1)
    )
    return app


def _add_default_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers.setdefault("X-Content-Type-Options", "nosniff")
    return response
