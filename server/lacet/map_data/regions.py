"""A region is the name under which an OSM extract, an elevation raster or both are imported."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import delete, func, select, union

from lacet.database import db
from lacet.elevation.models import ElevationRaster
from lacet.places.models import IndexedPlace
from lacet.snapping.models import TrailCell

REGION_MODELS = (TrailCell, IndexedPlace, ElevationRaster)


class MapDataError(Exception):
    """The operator's input is unusable. Nothing was changed."""


@contextmanager
def update_map_data() -> Iterator[None]:
    """Run one update at a time, in one transaction: readers keep the old data until it commits."""
    try:
        db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("map_data"))))
        yield
        db.session.commit()
    finally:
        db.session.rollback()


def list_regions() -> list[str]:
    return sorted(db.session.scalars(union(*(select(model.region) for model in REGION_MODELS))))


def remove_region(region: str) -> None:
    with update_map_data():
        if region not in list_regions():
            raise MapDataError(f"region {region!r} does not exist")
        for model in REGION_MODELS:
            db.session.execute(delete(model).where(model.region == region))
