from collections.abc import Iterable, Sequence
from typing import LiteralString, cast

import psycopg

from lacet.database import db


def copy_rows(copy_statement: LiteralString, rows: Iterable[Sequence[object]]) -> int:
    """Stream `rows` to a `COPY ... FROM STDIN` in the session's transaction; return their count."""
    connection = cast(psycopg.Connection, db.session.connection().connection.driver_connection)
    with connection.cursor() as cursor:
        with cursor.copy(copy_statement) as copy:
            for row in rows:
                copy.write_row(row)
        return cursor.rowcount
