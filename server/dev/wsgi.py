"""The development entry point of gunicorn and of the `flask` command."""

from dev.app import create_dev_app
from dev.settings import load_dev_settings
from lacet.logs import configure_logging

settings = load_dev_settings()
configure_logging(settings)
app = create_dev_app(settings)
