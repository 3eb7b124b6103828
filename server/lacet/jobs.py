"""The Celery application. Each domain declares its tasks with `shared_task` in `tasks.py`."""

import ssl

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

from lacet.redis_client import REDIS_TIMEOUT_S
from lacet.settings import Settings

MAINTENANCE_QUEUE = "maintenance"
# A request awaits these tasks, so they must not queue behind a purge.
MAP_DATA_QUEUE = "map"

TASK_PACKAGES = [
    "lacet.accounts",
    "lacet.elevation",
    "lacet.media",
    "lacet.routes",
    "lacet.snapping",
]

# In UTC.
SCHEDULE_BY_TASK_NAME = {
    "lacet.accounts.tasks.purge_deleted_accounts_task": crontab(minute=5),
    "lacet.accounts.tasks.purge_expired_credentials_task": crontab(minute=35),
    "lacet.routes.tasks.purge_deleted_routes_task": crontab(hour=2, minute=15),
    "lacet.media.tasks.purge_unattached_media_task": crontab(hour=3, minute=15),
}


def init_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    is_tls_enabled = settings.redis_url.startswith("rediss://")
    celery_app = Celery("lacet", task_cls=AppContextTask, set_as_current=False)
    celery_app.conf.update(
        beat_schedule={
            name: {"task": name, "schedule": schedule}
            for name, schedule in SCHEDULE_BY_TASK_NAME.items()
        },
        broker_url=settings.redis_url,
        # By default, Celery does not verify the certificate of a rediss:// server.
        broker_use_ssl={"ssl_cert_reqs": ssl.CERT_REQUIRED} if is_tls_enabled else None,
        # A worker reconnects indefinitely, while a request that publishes a task fails at once.
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "socket_connect_timeout": REDIS_TIMEOUT_S,
            "socket_timeout": REDIS_TIMEOUT_S,
            "max_retries": 0,
        },
        task_default_queue=MAINTENANCE_QUEUE,
        task_ignore_result=True,
        task_queues={name: {"routing_key": name} for name in (MAINTENANCE_QUEUE, MAP_DATA_QUEUE)},
        task_publish_retry_policy={"max_retries": 1, "interval_start": 0},
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_hijack_root_logger=False,
    )
    celery_app.autodiscover_tasks(TASK_PACKAGES)
    celery_app.set_default()
    app.extensions["celery"] = celery_app


def get_celery_app(app: Flask) -> Celery:
    celery_app: Celery = app.extensions["celery"]
    return celery_app
