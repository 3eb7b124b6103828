from celery import shared_task

from lacet.media.purge import purge_unattached_media


@shared_task
def purge_unattached_media_task() -> None:
    purge_unattached_media()
