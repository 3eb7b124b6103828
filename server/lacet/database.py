from datetime import datetime
from enum import StrEnum

from flask import Flask, current_app, g
from sqlalchemy import URL, DateTime, Engine, Enum, MetaData, Text, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase, Session, registry

from lacet.settings import Settings

CONNECT_TIMEOUT_S = 3
POOL_TIMEOUT_S = 10
TCP_USER_TIMEOUT_MS = 10_000


class Database:
    @property
    def engine(self) -> Engine:
        engine: Engine = current_app.extensions["database_engine"]
        return engine

    @property
    def session(self) -> Session:
        """The app context's session. Whatever is uncommitted when the context ends is discarded."""
        if "database_session" not in g:
            g.database_session = Session(self.engine, expire_on_commit=False)
        session: Session = g.database_session
        return session


db = Database()


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def init_database(app: Flask, settings: Settings) -> None:
    app.extensions["database_engine"] = create_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_S,
        pool_pre_ping=True,
        # Statement parameters hold addresses and coordinates, and exceptions are logged.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_S,
            "tcp_user_timeout": TCP_USER_TIMEOUT_MS,
            # The planner overestimates community searches, and JIT would cost ten times the scan.
            "options": "-c timezone=UTC -c jit=off",
        },
    )
    app.teardown_appcontext(_close_session)


def _close_session(_error: BaseException | None) -> None:
    if session := g.pop("database_session", None):
        session.close()
