from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, jsonify, request

from lacet.accounts.authentication import bearer_auth, get_current_session_id, get_current_user
from lacet.enums import Language
from lacet.errors import ErrorCode
from lacet.openapi import JsonObject, describe_json_response
from lacet.routes.changes import list_changes
from lacet.routes.events import open_event_stream
from lacet.routes.schemas import (
    Route,
    RouteChange,
    RouteChanges,
    RouteChangesQuery,
    RouteConflict,
    RouteDeletion,
    RouteWrite,
)
from lacet.routes.serialization import serialize_route
from lacet.routes.service import save_route

blueprint = APIBlueprint("routes", __name__)

CONFLICT_RESPONSES: dict[int | str, JsonObject] = {
    409: describe_json_response(RouteConflict, "A conflict was resolved and committed")
}
STREAM_RESPONSES: dict[int | str, JsonObject] = {
    200: {"description": "Server-sent events", "content": {"text/event-stream": {}}}
}


@blueprint.get("/routes")
@blueprint.auth_required(bearer_auth)
@blueprint.input(RouteChangesQuery, location="query", arg_name="query")
@blueprint.output(RouteChanges)
def get_route_changes(query: RouteChangesQuery) -> Response:
    """List the caller's routes that changed after revision `since`, tombstones included."""
    page = list_changes(get_current_user().id, query.since)
    routes = [serialize_route(route) for route in page.routes]
    return jsonify(routes=routes, cursor=page.cursor, hasMore=page.has_more)


@blueprint.put("/routes/<uuid:route_id>")
@blueprint.auth_required(bearer_auth)
@blueprint.input(RouteWrite, arg_name="write")
@blueprint.output(Route)
@blueprint.doc(responses=CONFLICT_RESPONSES)
def put_route(route_id: UUID, write: RouteWrite) -> Response:
    """Create or update a route."""
    return _save_change(route_id, write)


@blueprint.delete("/routes/<uuid:route_id>")
@blueprint.auth_required(bearer_auth)
@blueprint.input(RouteDeletion, arg_name="deletion")
@blueprint.output(Route)
@blueprint.doc(responses=CONFLICT_RESPONSES)
def delete_route(route_id: UUID, deletion: RouteDeletion) -> Response:
    """Turn a route into a tombstone."""
    return _save_change(route_id, deletion)


@blueprint.get("/routes/stream")
@blueprint.auth_required(bearer_auth)
@blueprint.doc(responses=STREAM_RESPONSES)
def stream_route_events() -> Response:
    """Send a `routes-changed` event whenever the caller should pull."""
    return open_event_stream(get_current_user().id, get_current_session_id())


def _save_change(route_id: UUID, change: RouteChange) -> Response:
    language = Language(request.accept_languages.best_match(list(Language), default=Language.FR))
    result = save_route(get_current_user().id, route_id, change, language)
    route = serialize_route(result.route)
    if not result.has_conflict:
        return jsonify(route)
    message = f"route {route_id} was also changed by another device"
    response = jsonify(code=ErrorCode.ROUTE_CONFLICT, message=message, currentRoute=route)
    response.status_code = HTTPStatus.CONFLICT
    return response
