from apiflask import APIBlueprint
from flask import Response

from lacet.accounts.authentication import bearer_auth, get_current_user
from lacet.errors import ErrorCode, ServiceError
from lacet.geo.distance import compute_distance_m
from lacet.map_data.task_rpc import SNAP_LEG_TASK, call_task
from lacet.rate_limits import enforce_rate_limit
from lacet.settings import get_settings
from lacet.snapping.limits import MAX_LEG_DISTANCE_M
from lacet.snapping.schemas import SnappedLeg, SnapRequest

blueprint = APIBlueprint("snapping", __name__)


@blueprint.post("/snap")
@blueprint.auth_required(bearer_auth)
@blueprint.input(SnapRequest, arg_name="body")
@blueprint.output(SnappedLeg)
def snap_leg(body: SnapRequest) -> Response:
    """Join two positions along trails."""
    rate_limit = get_settings().snap_rate_limit
    enforce_rate_limit("snap", get_current_user().id, rate_limit, fail_open=False)
    distance_m = compute_distance_m(body.start, body.end)
    if distance_m > MAX_LEG_DISTANCE_M:
        raise ServiceError(
            ErrorCode.SNAP_LEG_TOO_LONG,
            f"start and end must be at most {MAX_LEG_DISTANCE_M} m apart, got {distance_m:.0f} m",
        )
    return call_task(SNAP_LEG_TASK, body)
