"""`python -m dev.prepare [--reset]`"""

import shutil

import click
from redis import Redis, RedisError
from sqlalchemy.exc import DBAPIError

from dev.app import create_dev_app
from dev.databases import (
    create_database_if_missing,
    delete_redis_keys,
    drop_database,
    migrate_database,
)
from dev.seed import import_demo_region, seed_accounts
from dev.settings import load_dev_settings
from lacet.database import parse_database_url
from lacet.redis_client import REDIS_TIMEOUT_S
from lacet.settings import Settings


@click.command()
@click.option("--reset", is_flag=True, help="First delete the database, Redis keys and media.")
def prepare_services(reset: bool) -> None:
    """Check PostgreSQL and Redis, then create, migrate and seed the development database."""
    settings = load_dev_settings()
    _check_redis(settings.redis_url)
    try:
        if reset:
            _delete_data(settings)
        create_database_if_missing(settings.database_url)
    except DBAPIError as error:
        url = parse_database_url(settings.database_url)
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(f"Cannot use PostgreSQL at {url} (DATABASE_URL): {reason}") from None

    migrate_database(settings.database_url)
    with create_dev_app(settings).app_context():
        import_demo_region()
        seed_accounts()


def _check_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url, socket_timeout=REDIS_TIMEOUT_S) as redis:
            redis.ping()
    except RedisError as error:
        raise SystemExit(f"Cannot reach Redis (REDIS_URL): {error}") from None


def _delete_data(settings: Settings) -> None:
    drop_database(settings.database_url)
    delete_redis_keys(settings.redis_url, settings.redis_key_prefix)
    media_directory = settings.data_directory / "media"
    if media_directory.exists():
        shutil.rmtree(media_directory)


if __name__ == "__main__":
    prepare_services()
