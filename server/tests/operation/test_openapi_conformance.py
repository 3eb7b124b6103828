"""Schemathesis sends valid and invalid requests derived from the committed openapi.json."""

import json
from typing import Any

import hypothesis
import pytest
import schemathesis
from apiflask import APIFlask
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.write_openapi import OPENAPI_PATH
from lacet.jobs import get_celery_app
from tests.builders import Headers

EXAMPLE_COUNT = 15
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


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_responses_conform_to_openapi(
    app: APIFlask, auth_headers: Headers, method: str, path: str
) -> None:
    celery_app = get_celery_app(app)
    celery_app.conf.task_always_eager = True
    celery_app.loader.import_default_modules()
    schema = schemathesis.openapi.from_dict(DOCUMENT)
    schema.app = app
    strategies = [schema[path][method].as_strategy(mode) for mode in schemathesis.GenerationMode]

    @hypothesis.given(hypothesis.strategies.one_of(strategies))
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    def validate_case(case: schemathesis.Case[Any]) -> None:
        case.call_and_validate(headers=auth_headers, checks=CHECKS)

    validate_case()
