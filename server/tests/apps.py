from contextvars import Context
from typing import Any, Protocol

from apiflask import APIFlask
from flask import has_app_context
from flask.testing import FlaskClient
from sqlalchemy import QueuePool
from werkzeug.test import TestResponse

from lacet.database import db


class AppFactory(Protocol):
    def __call__(self, **setting_overrides: object) -> APIFlask: ...


class IsolatedClient(FlaskClient):
    """Runs each request outside the test's app context, so with its own database session."""

    def open(self, *args: Any, **kwargs: Any) -> TestResponse:  # noqa: ANN401  # As in FlaskClient.
        response = Context().run(super().open, *args, **kwargs)
        if has_app_context():
            db.session.expire_all()
        return response


def count_checked_out_connections() -> int:
    assert isinstance(db.engine.pool, QueuePool)
    return db.engine.pool.checkedout()
