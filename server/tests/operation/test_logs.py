import json
import logging
from collections.abc import Iterator
from io import StringIO
from unittest.mock import patch

import pytest
import structlog
from apiflask import APIFlask
from flask.testing import FlaskClient

from lacet.jobs import get_celery_app
from lacet.logs import configure_logging
from lacet.settings import Settings
from tests.accounts.fakes import InMemoryMailer
from tests.accounts.requests import EMAIL, request_email_code, sign_in_by_email
from tests.builders import build_bearer_headers
from tests.responses import get_error

REQUEST_FIELDS = {
    "timestamp",
    "level",
    "logger",
    "event",
    "method",
    "route",
    "status",
    "duration_ms",
}


@pytest.fixture
def log_output(settings: Settings) -> Iterator[StringIO]:
    previous_config = structlog.get_config()
    output = StringIO()
    configure_logging(settings, output)
    yield output
    logging.getLogger().handlers.clear()
    structlog.configure(**previous_config)


def parse_entries(log_output: StringIO) -> list[dict[str, str]]:
    return [json.loads(line) for line in log_output.getvalue().splitlines()]


def test_requests_are_logged_by_route_pattern_only(
    client: FlaskClient, mailer: InMemoryMailer, log_output: StringIO
) -> None:
    headers = build_bearer_headers(sign_in_by_email(client, mailer).token)
    client.get("/places?q=Valcroze&lat=45.20898&lon=6.09975", headers=headers)
    client.get("/tiles/16/33878/23520", headers=headers)

    entries = parse_entries(log_output)

    assert all(entry.keys() == REQUEST_FIELDS for entry in entries)
    assert [entry["route"] for entry in entries] == [
        "/auth/email-codes",
        "/auth/sessions/email",
        "/places",
        "/tiles/<int:z>/<int:x>/<int:y>",
    ]


def test_unhandled_exception_is_reported_without_its_message(
    app: APIFlask, mailer: InMemoryMailer, log_output: StringIO
) -> None:
    app.testing = False

    with patch.object(mailer, "send_message", side_effect=KeyError(EMAIL)):
        response = request_email_code(app.test_client())

    assert get_error(response) == (500, "internal_error")
    assert parse_entries(log_output)[0]["exception"].endswith("builtins.KeyError")
    assert EMAIL not in log_output.getvalue() + response.text


def test_task_failure_is_logged_without_arguments(app: APIFlask, log_output: StringIO) -> None:
    @get_celery_app(app).task(shared=False)
    def raise_error(email: str) -> None:
        raise KeyError(email)

    raise_error.apply((EMAIL,))

    [entry] = parse_entries(log_output)
    assert entry["exception"].endswith("builtins.KeyError")
    assert EMAIL not in log_output.getvalue()
