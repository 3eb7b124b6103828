"""The production entry point of gunicorn and of the `flask` command."""

from lacet.logs import configure_logging
from lacet.production import create_production_app
from lacet.settings import load_settings

settings = load_settings()
app = create_production_app(settings)
# Last, because JSON logs would omit the message of a start-up error.
configure_logging(settings)
