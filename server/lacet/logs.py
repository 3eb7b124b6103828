"""Structured logs that hold no token, code, address or coordinates."""

import logging
import sys
import time
import traceback
from typing import TextIO

import structlog
from flask import Flask, Response, g, request
from structlog.dev import ConsoleRenderer, plain_traceback
from structlog.typing import ExcInfo, Processor

from lacet.settings import Settings

logger = structlog.stdlib.get_logger(__name__)


def configure_logging(settings: Settings, stream: TextIO = sys.stderr) -> None:
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler(stream)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors,
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                *_create_renderers(settings),
            ],
        )
    )
    # Below WARNING, libraries log URLs and task results, which hold keys and coordinates.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("lacet").setLevel(settings.log_level)
    logging.getLogger("celery.app.trace").addFilter(_redact_celery_record)
    gunicorn_logger = logging.getLogger("gunicorn.error")
    gunicorn_logger.handlers = [handler]
    gunicorn_logger.addFilter(_redact_gunicorn_record)


def register_request_logging(app: Flask) -> None:
    app.before_request(_record_start_time)
    app.after_request(_log_request)


def get_route_pattern() -> str | None:
    """Return "/s/<token>", for example: the path itself may hold a token or a tile position."""
    return request.url_rule.rule if request.url_rule else None


def _create_renderers(settings: Settings) -> list[Processor]:
    if settings.log_format == "console":
        return [ConsoleRenderer(colors=False, exception_formatter=plain_traceback)]
    return [
        structlog.processors.ExceptionRenderer(_format_exception),
        structlog.processors.JSONRenderer(),
    ]


def _format_exception(exc_info: ExcInfo) -> str:
    """Omit the message, which may quote a row or a request body."""
    exception_type, _, exception_traceback = exc_info
    frames = "".join(traceback.format_tb(exception_traceback))
    return f"{frames}{exception_type.__module__}.{exception_type.__qualname__}"


def _redact_celery_record(record: logging.LogRecord) -> bool:
    """Celery's format for a failed task includes the exception's message."""
    record.msg = str(record.msg).replace(": %(exc)s", "")
    return True


def _redact_gunicorn_record(record: logging.LogRecord) -> bool:
    """These two gunicorn messages continue with the client's address or the request line."""
    for prefix in ("Invalid request", "Error handling request"):
        if str(record.msg).startswith(prefix):
            record.msg, record.args = prefix, None
    return True


def _record_start_time() -> None:
    g.start_time_s = time.perf_counter()


def _log_request(response: Response) -> Response:
    logger.info(
        "request",
        method=request.method,
        route=get_route_pattern(),
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.start_time_s) * 1000, 1),
    )
    return response
