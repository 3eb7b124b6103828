"""Small OSM extracts and rasters. Positions are (east, north) in metres from ORIGIN."""

from collections.abc import Iterable
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

import numpy as np
import osmium
import rasterio
from numpy.typing import ArrayLike
from osmium.osm import mutable
from rasterio.transform import from_bounds

from lacet.map_data.osm_import import import_osm_extract
from lacet.snapping.projection import LocalProjection
from tests.geo.builders import ORIGIN

Offset = tuple[float, float]

PROJECTION = LocalProjection(ORIGIN)
NO_DATA = -32768


class OsmNode(NamedTuple):
    offset: Offset
    tags: dict[str, str]


class OsmWay(NamedTuple):
    offsets: tuple[Offset, ...]
    tags: dict[str, str]


def build_way(*offsets: Offset, **tags: str) -> OsmWay:
    return OsmWay(offsets, {"highway": "path", **tags})


def build_node(**tags: str) -> OsmNode:
    return OsmNode((0, 0), tags)


def write_extract(
    path: Path, entities: Iterable[OsmNode | OsmWay], missing_offsets: Iterable[Offset] = ()
) -> Path:
    """Ways share a node where they have the same offset."""
    nodes = [entity for entity in entities if isinstance(entity, OsmNode)]
    ways = [entity for entity in entities if isinstance(entity, OsmWay)]
    nodes += [OsmNode(offset, {}) for offset in {offset for way in ways for offset in way.offsets}]
    node_ids = {node.offset: node_id for node_id, node in enumerate(nodes, start=1)}

    with osmium.SimpleWriter(path, overwrite=True) as writer:
        for node_id, node in enumerate(nodes, start=1):
            if node.offset not in missing_offsets:
                lon, lat = PROJECTION.unproject_points(node.offset).tolist()
                writer.add_node(mutable.Node(id=node_id, location=(lon, lat), tags=node.tags))
        for way_id, way in enumerate(ways, start=1):
            way_node_ids = [node_ids[offset] for offset in way.offsets]
            writer.add_way(mutable.Way(id=way_id, nodes=way_node_ids, tags=way.tags))
    return path


def import_entities(*entities: OsmNode | OsmWay, region: str = "test") -> None:
    with TemporaryDirectory() as directory:
        import_osm_extract(region, write_extract(Path(directory, "region.osm.pbf"), entities))


def write_raster(
    path: Path,
    elevations_m: ArrayLike,
    bounds: tuple[float, float, float, float] | None = None,
    crs: str | None = "EPSG:4326",
) -> Path:
    """Rows go from north to south. The default bounds are 1 km each way around ORIGIN."""
    values = np.asarray(elevations_m, np.float32)
    height, width = values.shape
    default_bounds = PROJECTION.unproject_points([(-1000, -1000), (1000, 1000)]).ravel()
    with rasterio.open(
        path,
        "w",
        width=width,
        height=height,
        count=1,
        dtype=values.dtype,
        nodata=NO_DATA,
        crs=crs,
        transform=from_bounds(*(bounds or default_bounds), width, height),
    ) as dataset:
        dataset.write(values, 1)
    return path
