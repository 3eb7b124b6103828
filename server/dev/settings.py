import os
from pathlib import Path

from lacet.settings import Settings, load_settings

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
REPOSITORY_DEV_DIRECTORY = SERVER_DIRECTORY.parent / "dev"
DEMO_REGION_DIRECTORY = REPOSITORY_DEV_DIRECTORY / "demo-region"
DEMO_EXTRACT_PATH = DEMO_REGION_DIRECTORY / "region.osm.pbf"
DEMO_RASTER_PATH = DEMO_REGION_DIRECTORY / "elevation.tif"

DEV_VARIABLE_DEFAULTS = {
    "DATABASE_URL": "postgresql+psycopg:///lacet",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "LACET_SECRET_KEY": "development-only-secret-key-0123456789",
    "LACET_DATA_DIRECTORY": str(SERVER_DIRECTORY / "var" / "dev"),
    "LACET_SMTP_HOST": "localhost",
    "LACET_EMAIL_SENDER": "Lacet <bonjour@example.com>",
    "LACET_EMAIL_CODE_ADDRESS_RATE_LIMIT": "1000/minute",
    "LACET_EMAIL_CODE_IP_RATE_LIMIT": "1000/minute",
    "LACET_SIGN_IN_IP_RATE_LIMIT": "1000/minute",
    "LACET_LOG_FORMAT": "console",
    "LACET_LOG_LEVEL": "WARNING",
}


def get_dev_variable(name: str) -> str:
    return os.environ.get(name) or DEV_VARIABLE_DEFAULTS[name]


def load_dev_settings() -> Settings:
    os.environ.update({name: get_dev_variable(name) for name in DEV_VARIABLE_DEFAULTS})
    return load_settings()
