"""Alembic's entry point. Needs only DATABASE_URL, or the `database_url` config attribute."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine

import lacet.app  # noqa: F401  # Importing every domain registers its models on Base.
from lacet.database import Base, parse_database_url

database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
if not database_url:
    raise SystemExit("DATABASE_URL must be set")

engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
