"""Completes the OpenAPI document that APIFlask derives from the views."""

from typing import Any

from apiflask import APIFlask
from pydantic import BaseModel
from pydantic.json_schema import models_json_schema

from lacet.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorCode

JsonObject = dict[str, Any]

REFERENCE_PREFIX = "#/components/schemas/"


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.spec_processor(_complete_document)  # type: ignore[arg-type]  # It is never given a str.


def describe_json_response(schema: type[BaseModel], description: str) -> JsonObject:
    """Describe an additional response, as a value of `blueprint.doc(responses=...)`."""
    _, definitions = models_json_schema([(schema, "validation")])
    reference = {"$ref": f"{REFERENCE_PREFIX}{schema.__name__}", **definitions}
    return {"description": description, "content": {"application/json": {"schema": reference}}}


def describe_errors(*codes: ErrorCode) -> dict[int | str, JsonObject]:
    """Describe errors for `blueprint.doc(responses=...)`, beyond those that every view gets."""
    statuses = sorted({STATUS_BY_ERROR_CODE[code] for code in codes})
    return {status: describe_json_response(ApiError, "Error") for status in statuses}


def _complete_document(document: JsonObject) -> JsonObject:
    for operations in document["paths"].values():
        for operation in operations.values():
            _complete_operation(operation)
            _declare_uuid_parameters(operation)
    schemas = document["components"].pop("schemas", {})
    # APIFlask registers a nested model once per parent, as "Parent.Child".
    definitions = {_get_schema_name(name): schema for name, schema in schemas.items()}
    _normalize_schemas([document["paths"], schemas], definitions)
    document["components"]["schemas"] = definitions
    return document


def _complete_operation(operation: JsonObject) -> None:
    codes = [ErrorCode.RATE_LIMITED, ErrorCode.INTERNAL_ERROR, ErrorCode.SERVICE_UNAVAILABLE]
    locations = {parameter["in"] for parameter in operation["parameters"]}
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True
        codes += [ErrorCode.BAD_REQUEST, ErrorCode.PAYLOAD_TOO_LARGE, ErrorCode.VALIDATION_FAILED]
    if "query" in locations:
        codes.append(ErrorCode.VALIDATION_FAILED)
    if "path" in locations:
        codes.append(ErrorCode.NOT_FOUND)
    if "security" in operation:
        codes.append(ErrorCode.UNAUTHORIZED)
    for status, response in describe_errors(*codes).items():
        operation["responses"].setdefault(str(status), response)


def _declare_uuid_parameters(operation: JsonObject) -> None:
    """APIFlask describes Flask's `uuid` converter as a plain string."""
    for parameter in operation["parameters"]:
        if parameter["in"] == "path" and parameter["name"].endswith("_id"):
            parameter["schema"]["format"] = "uuid"


def _get_schema_name(reference: str) -> str:
    return reference.rpartition("/")[2].rpartition(".")[2]


def _normalize_schemas(node: object, definitions: JsonObject) -> None:
    """Move inline `$defs` to `definitions`, point references there and drop null defaults."""
    if isinstance(node, list):
        for child in node:
            _normalize_schemas(child, definitions)
    elif isinstance(node, dict):
        _normalize_schemas(list(node.values()), definitions)
        definitions.update(node.pop("$defs", {}))
        if "$ref" in node:
            node["$ref"] = REFERENCE_PREFIX + _get_schema_name(node["$ref"])
        if "default" in node and node["default"] is None:
            del node["default"]
