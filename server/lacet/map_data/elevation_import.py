from pathlib import Path

from rasterio.errors import RasterioIOError
from sqlalchemy import delete, func, select, update

from lacet.database import db
from lacet.elevation.models import ElevationRaster
from lacet.elevation.raster import Raster
from lacet.elevation.service import round_elevations, sample_elevations
from lacet.map_data.regions import MapDataError, update_map_data
from lacet.places.models import IndexedPlace

PLACES_PER_BATCH = 5_000
# Places are sampled along bands of latitude, so that neighbours share raster blocks.
BANDS_PER_DEGREE = 10


def import_elevation_raster(region: str, path: str | Path) -> ElevationRaster:
    """Register the raster, which is not copied: `path` must stay readable by the workers."""
    # A GDAL path such as /vsis3/bucket/dem.tif is not a file, and is kept as it is.
    path = str(Path(path).resolve() if Path(path).exists() else path)
    try:
        raster = Raster(path)
    except (RasterioIOError, ValueError) as error:
        raise MapDataError(f"cannot use the raster: {error}") from error

    west, south, east, north = raster.compute_bounds()
    row = ElevationRaster(
        region=region,
        path=path,
        resolution_m=raster.estimate_resolution_m(),
        west=west,
        south=south,
        east=east,
        north=north,
    )
    with update_map_data():
        db.session.execute(delete(ElevationRaster).where(ElevationRaster.region == region))
        db.session.add(row)
        fill_place_elevations()
    return row


def fill_place_elevations() -> None:
    """Give the terrain's elevation to each place that has none."""
    places = db.session.execute(
        select(IndexedPlace.region, IndexedPlace.source_id, IndexedPlace.lat, IndexedPlace.lon)
        .where(IndexedPlace.elevation_m.is_(None))
        .order_by(func.floor(IndexedPlace.lat * BANDS_PER_DEGREE), IndexedPlace.lon)
        .execution_options(yield_per=PLACES_PER_BATCH)
    )
    for batch in places.partitions():
        elevations_m = round_elevations(sample_elevations([(row.lon, row.lat) for row in batch]))
        changes = [
            {"region": row.region, "source_id": row.source_id, "elevation_m": round(elevation_m)}
            for row, elevation_m in zip(batch, elevations_m, strict=True)
            if elevation_m is not None
        ]
        if changes:
            db.session.execute(update(IndexedPlace), changes)
