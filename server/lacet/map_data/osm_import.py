from collections.abc import Callable, Iterable, Iterator
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple, TypeVar

import osmium

from lacet.map_data.elevation_import import fill_place_elevations
from lacet.map_data.osm_places import read_places
from lacet.map_data.osm_ways import read_ways, split_ways
from lacet.map_data.regions import MapDataError, update_map_data
from lacet.places.indexing import replace_places
from lacet.snapping.storage import replace_edges

T = TypeVar("T")
ReportProgress = Callable[[str], None]

PROGRESS_INTERVAL = 100_000


class ImportSummary(NamedTuple):
    cell_count: int
    place_count: int


def import_osm_extract(
    region: str, path: Path, report_progress: ReportProgress = lambda _message: None
) -> ImportSummary:
    """Replace the trails and places of `region` with those of the extract at `path`."""
    with update_map_data(), TemporaryDirectory() as work_directory:
        ways = _count_items(_read_extract(path, read_ways), "ways read", report_progress)
        batches = split_ways(ways, Path(work_directory))
        cell_count = replace_edges(
            region, _count_items(batches, "edges written", report_progress, get_size=len)
        )

        places = _count_items(_read_extract(path, read_places), "places read", report_progress)
        place_count = replace_places(region, places)
        if cell_count == place_count == 0:
            raise MapDataError(f"{path} contains no routable way and no place")

        report_progress("Sampling the elevation of places")
        fill_place_elevations()
    return ImportSummary(cell_count, place_count)


def _read_extract(
    path: Path, read_items: Callable[[osmium.FileProcessor], Iterator[T]]
) -> Iterator[T]:
    """Make one pass over the extract, with its node locations in a temporary file."""
    with TemporaryDirectory() as work_directory:
        node_index = f"sparse_file_array,{work_directory}/nodes.bin"
        try:
            yield from read_items(osmium.FileProcessor(path).with_locations(node_index))
        except RuntimeError as error:
            # osmium raises no narrower type for a truncated or unknown file.
            raise MapDataError(f"cannot read {path}: {error}") from error


def _count_items(
    items: Iterable[T],
    label: str,
    report_progress: ReportProgress,
    get_size: Callable[[T], int] = lambda _item: 1,
) -> Iterator[T]:
    count = reported_count = 0
    for item in items:
        yield item
        count += get_size(item)
        if count - reported_count >= PROGRESS_INTERVAL:
            report_progress(f"{count:,} {label}…")
            reported_count = count
    report_progress(f"{count:,} {label}")
