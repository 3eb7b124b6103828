"""Creates and drops the disposable databases and Redis keys of development and tests."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import alembic.command
import alembic.config
from redis import Redis
from sqlalchemy import Connection, NullPool, create_engine, text

from dev.settings import SERVER_DIRECTORY, get_dev_variable
from lacet.database import parse_database_url


@contextmanager
def connect_to_maintenance_database(database_url: str) -> Iterator[Connection]:
    url = parse_database_url(database_url).set(database="postgres")
    engine = create_engine(
        url, poolclass=NullPool, isolation_level="AUTOCOMMIT", connect_args={"connect_timeout": 5}
    )
    with engine.connect() as connection:
        yield connection


def create_database_if_missing(database_url: str) -> None:
    with connect_to_maintenance_database(database_url) as connection:
        name = parse_database_url(database_url).database
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = _quote_database_name(connection, database_url)
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )


def drop_database(database_url: str) -> None:
    with connect_to_maintenance_database(database_url) as connection:
        quoted_name = _quote_database_name(connection, database_url)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


def build_alembic_config(database_url: str) -> alembic.config.Config:
    return alembic.config.Config(
        SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    alembic.command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of DATABASE_URL."""
    name = f"lacet_temporary_{secrets.token_hex(6)}"
    url = parse_database_url(get_dev_variable("DATABASE_URL")).set(database=name)
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


def delete_redis_keys(redis_url: str, key_prefix: str) -> None:
    with Redis.from_url(redis_url) as redis:
        keys = list(redis.scan_iter(f"{key_prefix}:*", count=1000))
        if keys:
            redis.delete(*keys)


def _quote_database_name(connection: Connection, database_url: str) -> str:
    name = str(parse_database_url(database_url).database)
    return connection.dialect.identifier_preparer.quote_identifier(name)
