"""psycopg's bulk protocols, which SQLAlchemy does not expose, in the session's transaction."""

from collections.abc import Iterable, Sequence
from typing import LiteralString, cast

import psycopg
from psycopg.rows import TupleRow

from lacet.database import db


def copy_rows(copy_statement: LiteralString, rows: Iterable[Sequence[object]]) -> int:
    """Stream `rows` to a `COPY ... FROM STDIN` and return their count."""
    with _get_driver_connection().cursor() as cursor:
        with cursor.copy(copy_statement) as copy:
            for row in rows:
                copy.write_row(row)
        return cursor.rowcount


def fetch_binary_rows(query: LiteralString, parameters: Sequence[object]) -> list[TupleRow]:
    """Fetch in binary format, where `bytea` values need no hexadecimal encoding."""
    return _get_driver_connection().execute(query, parameters, binary=True).fetchall()


def _get_driver_connection() -> psycopg.Connection:
    return cast(psycopg.Connection, db.session.connection().connection.driver_connection)
