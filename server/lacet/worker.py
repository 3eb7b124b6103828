"""The production entry point of `celery worker` and `celery beat`."""

from lacet.jobs import get_celery_app
from lacet.wsgi import app

celery_app = get_celery_app(app)
