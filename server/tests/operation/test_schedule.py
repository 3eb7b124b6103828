from apiflask import APIFlask

from lacet.jobs import get_celery_app


def test_every_purge_task_is_scheduled_and_runs(app: APIFlask) -> None:
    celery_app = get_celery_app(app)
    celery_app.loader.import_default_modules()
    purge_task_names = [name for name in celery_app.tasks if ".purge_" in name]

    states = {
        entry["task"]: celery_app.tasks[entry["task"]].apply().state
        for entry in celery_app.conf.beat_schedule.values()
    }

    assert len(states) == 4
    assert states == dict.fromkeys(purge_task_names, "SUCCESS")
