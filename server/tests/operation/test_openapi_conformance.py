"""Schemathesis checks the responses against the committed openapi.json."""

import json
from typing import Any

import hypothesis
import pytest
import schemathesis
from apiflask import APIFlask
from flask.testing import FlaskClient
from hypothesis.strategies import SearchStrategy, one_of
from schemathesis import BaseSchema, Case, GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.write_openapi import OPENAPI_PATH
from lacet.jobs import get_celery_app
from tests.builders import Headers
from tests.devices import create_device
from tests.routes.builders import build_route

EXAMPLE_COUNT = 20
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

DOCUMENT = json.loads(OPENAPI_PATH.read_text())
# The event stream's response never ends.
OPERATIONS = [
    (method, path)
    for path, operations in DOCUMENT["paths"].items()
    for method in operations
    if path != "/routes/stream"
]


@pytest.fixture
def schema(app: APIFlask) -> BaseSchema:
    celery_app = get_celery_app(app)
    celery_app.conf.task_always_eager = True
    celery_app.loader.import_default_modules()
    schema = schemathesis.openapi.from_dict(DOCUMENT)
    schema.app = app
    return schema


def validate_case(case: Case[Any], headers: Headers) -> int:
    # Schemathesis's WSGI transport accepts compressed responses but does not decompress them.
    request_headers = {**headers, "Accept-Encoding": "identity"}
    return case.call_and_validate(headers=request_headers, checks=CHECKS).status_code


def validate_generated_cases(cases: SearchStrategy[Case[Any]], headers: Headers) -> set[int]:
    statuses = set()

    @hypothesis.given(cases)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    def record_status(case: Case[Any]) -> None:
        statuses.add(validate_case(case, headers))

    record_status()
    return statuses


def satisfy_route_constraints(case: Case[Any]) -> Case[Any]:
    """Replace the fields whose constraints JSON Schema cannot express."""
    assert isinstance(case.body, dict)
    case.body.update(bbox=[0, 0, 1, 1], waypoints=[], photoKeys=[], fileKey=None)
    return case


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_valid_and_invalid_requests_get_documented_responses(
    schema: BaseSchema, auth_headers: Headers, method: str, path: str
) -> None:
    cases = one_of([schema[path][method].as_strategy(mode) for mode in GenerationMode])

    assert max(validate_generated_cases(cases, auth_headers)) < 500


def test_generated_routes_are_stored_and_listed(schema: BaseSchema, auth_headers: Headers) -> None:
    cases = schema["/routes/{route_id}"]["PUT"].as_strategy().map(satisfy_route_constraints)

    assert 200 in validate_generated_cases(cases, auth_headers)
    assert validate_case(schema["/routes"]["GET"].Case(), auth_headers) == 200


def test_responses_about_existing_route_are_documented(
    schema: BaseSchema, client: FlaskClient
) -> None:
    device = create_device(client)
    route = device.create_route(visibility="public")
    route_parameters = {"route_id": route["id"]}
    cases = [
        schema["/community"]["GET"].Case(query={"geohash": route["startGeohash"]}),
        schema["/community/{route_id}"]["GET"].Case(path_parameters=route_parameters),
        schema["/shared/{token}"]["GET"].Case(path_parameters={"token": route["shareToken"]}),
        schema["/routes/{route_id}"]["PUT"].Case(
            path_parameters=route_parameters, body=build_route()
        ),
    ]

    assert [validate_case(case, device.headers) for case in cases] == [200, 200, 200, 409]
