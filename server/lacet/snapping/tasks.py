from celery import shared_task

from lacet.map_data.task_rpc import SNAP_LEG_TASK, reply_to_caller
from lacet.snapping.schemas import SnapRequest
from lacet.snapping.service import snap_leg


@shared_task(name=SNAP_LEG_TASK)
def handle_snap_request(reply_key: str, request_json: str) -> None:
    reply_to_caller(reply_key, lambda: snap_leg(SnapRequest.model_validate_json(request_json)))
