from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from lacet.database import db
from lacet.redis_client import get_redis
from lacet.schemas import Schema

blueprint = APIBlueprint("health", __name__)


class Health(Schema):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
def check_health() -> Health:
    """Answer 200 if PostgreSQL and Redis respond, and 503 otherwise."""
    db.session.execute(select(1))
    get_redis().ping()
    return Health(status="ok")
