"""Reads the routable ways of an OSM extract and splits them into edges at their junctions."""

from collections.abc import Iterable, Iterator
from itertools import groupby, islice
from pathlib import Path
from typing import NamedTuple

import numpy as np
import osmium
from numpy.typing import NDArray

from lacet.geo.distance import METERS_PER_DEGREE
from lacet.snapping.edges import EDGE_DTYPE, UNITS_PER_DEGREE, Edges
from lacet.snapping.profiles import WayProfile, build_way_profile

WAYS_PER_BATCH = 20_000


class Way(NamedTuple):
    profile: WayProfile
    points: list[tuple[int, int]]


def read_ways(processor: osmium.FileProcessor) -> Iterator[Way]:
    processor.with_filter(osmium.filter.EntityFilter(osmium.osm.WAY))
    processor.with_filter(osmium.filter.KeyFilter("highway"))
    for way in processor:
        profile = build_way_profile({tag.k: tag.v for tag in way.tags})
        if profile is not None and isinstance(way, osmium.osm.Way):
            yield from (Way(profile, points) for points in _split_at_missing_nodes(way))


def split_ways(ways: Iterable[Way], work_directory: Path) -> Iterator[Edges]:
    """Yield batches of edges. Only one batch is in memory; the others wait in `work_directory`."""
    keys_path = work_directory / "point_keys.bin"
    batch_paths = []
    with keys_path.open("wb") as keys_file:
        for batch_index, batch in enumerate(_pack_batches(iter(ways))):
            batch_paths.append(work_directory / f"ways_{batch_index}.npz")
            np.savez(batch_paths[-1], records=batch.records, points=batch.points)
            keys_file.write(batch.point_keys.tobytes())
    if not batch_paths:
        return

    sorted_keys = np.memmap(keys_path, np.int64, mode="r+")
    sorted_keys.sort()
    for batch_path in batch_paths:
        with np.load(batch_path) as arrays:
            batch = Edges(arrays["records"], arrays["points"])
        first_indexes = np.searchsorted(sorted_keys, batch.point_keys, side="left")
        use_counts = np.searchsorted(sorted_keys, batch.point_keys, side="right") - first_indexes
        yield _split_at_junctions(batch, is_junction=use_counts > 1)


def _split_at_missing_nodes(way: osmium.osm.Way) -> Iterator[list[tuple[int, int]]]:
    """A clipped extract lacks the nodes outside its bounds."""
    locations = [node.location for node in way.nodes]
    for is_valid, run in groupby(locations, key=osmium.osm.Location.valid):
        points = [point for point, _ in groupby((location.x, location.y) for location in run)]
        if is_valid and len(points) > 1:
            yield points


def _pack_batches(ways: Iterator[Way]) -> Iterator[Edges]:
    """Pack each way as one edge, of length 0 until it is split."""
    while batch := list(islice(ways, WAYS_PER_BATCH)):
        yield Edges(
            np.array([(len(way.points), 0, *way.profile) for way in batch], EDGE_DTYPE),
            np.array([point for way in batch for point in way.points], np.int32),
        )


def _split_at_junctions(ways: Edges, is_junction: NDArray[np.bool_]) -> Edges:
    is_cut = is_junction.copy()
    is_cut[ways.first_point_indexes] = False
    is_cut[ways.last_point_indexes] = False
    first_indexes = np.union1d(ways.first_point_indexes, np.flatnonzero(is_cut))
    last_indexes = np.union1d(ways.last_point_indexes, np.flatnonzero(is_cut))

    distances_m = _compute_cumulative_distances_m(ways.points)
    records = ways.records[np.searchsorted(ways.last_point_indexes, last_indexes)]
    records["point_count"] = last_indexes - first_indexes + 1
    records["length_m"] = distances_m[last_indexes] - distances_m[first_indexes]
    # A cut point ends one edge and starts the next.
    return Edges(records, np.repeat(ways.points, 1 + is_cut, axis=0))


def _compute_cumulative_distances_m(points: NDArray[np.int32]) -> NDArray[np.float64]:
    lons, lats = points.T / UNITS_PER_DEGREE
    steps_degrees = np.hypot(np.diff(lons) * np.cos(np.radians(lats[1:])), np.diff(lats))
    return np.cumulative_sum(steps_degrees * METERS_PER_DEGREE, include_initial=True)
