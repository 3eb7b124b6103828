from celery import shared_task

from lacet.routes.purge import purge_deleted_routes


@shared_task
def purge_deleted_routes_task() -> None:
    purge_deleted_routes()
