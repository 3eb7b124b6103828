"""The development entry point of `celery worker`."""

from dev.wsgi import app
from lacet.jobs import get_celery_app

celery_app = get_celery_app(app)
