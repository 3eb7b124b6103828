from celery import shared_task

from lacet.elevation.schemas import ElevationRequest, Elevations
from lacet.elevation.service import round_elevations, sample_elevations
from lacet.map_data.task_rpc import SAMPLE_ELEVATIONS_TASK, reply_to_caller


@shared_task(name=SAMPLE_ELEVATIONS_TASK)
def handle_elevation_request(reply_key: str, request_json: str) -> None:
    request = ElevationRequest.model_validate_json(request_json)
    lon_lats = [(point.lon, point.lat) for point in request.points]
    reply_to_caller(
        reply_key, lambda: Elevations(elevations=round_elevations(sample_elevations(lon_lats)))
    )
