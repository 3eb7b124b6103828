from apiflask import APIBlueprint
from flask import Response

from lacet.accounts.authentication import bearer_auth, get_current_user
from lacet.elevation.schemas import ElevationRequest, Elevations
from lacet.map_data.task_rpc import SAMPLE_ELEVATIONS_TASK, call_task
from lacet.rate_limits import enforce_rate_limit
from lacet.settings import get_settings

blueprint = APIBlueprint("elevation", __name__)


@blueprint.post("/elevations")
@blueprint.auth_required(bearer_auth)
@blueprint.input(ElevationRequest, arg_name="body")
@blueprint.output(Elevations)
def get_elevations(body: ElevationRequest) -> Response:
    """Get the terrain's elevation at each point."""
    rate_limit = get_settings().elevation_rate_limit
    enforce_rate_limit("elevations", get_current_user().id, rate_limit, fail_open=False)
    return call_task(SAMPLE_ELEVATIONS_TASK, body)
