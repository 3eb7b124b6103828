from pathlib import Path

import pytest
from click.testing import Result
from flask import current_app

from lacet.places.service import search_places
from tests.map_data.builders import build_node, build_way, write_extract, write_raster

pytestmark = pytest.mark.usefixtures("app")


@pytest.fixture
def extract_path(tmp_path: Path) -> Path:
    return write_extract(
        tmp_path / "region.osm.pbf",
        [build_way((10, 0), (90, 0)), build_node(place="village", name="Merlet")],
    )


def run_command(*arguments: str | Path) -> Result:
    return current_app.test_cli_runner().invoke(args=["map-data", *map(str, arguments)])


def test_import_osm_reports_progress_and_totals(extract_path: Path) -> None:
    result = run_command("import-osm", "alps", extract_path)

    assert "1 ways read" in result.output
    assert "Imported alps: 1 trail cells, 1 places" in result.output


def test_import_osm_of_a_truncated_file_fails_and_keeps_the_region(extract_path: Path) -> None:
    run_command("import-osm", "alps", extract_path)
    extract_path.write_bytes(extract_path.read_bytes()[:-10])

    result = run_command("import-osm", "alps", extract_path)

    assert f"Error: cannot read {extract_path}" in result.stderr
    assert len(search_places("Merlet", None)) == 1


def test_import_osm_of_an_empty_extract_fails_and_keeps_the_region(extract_path: Path) -> None:
    run_command("import-osm", "alps", extract_path)

    result = run_command("import-osm", "alps", write_extract(extract_path, []))

    assert "contains no routable way and no place" in result.stderr
    assert len(search_places("Merlet", None)) == 1


def test_import_elevation_rejects_a_raster_without_projection(tmp_path: Path) -> None:
    raster_path = write_raster(tmp_path / "dem.tif", [[900]], crs=None)

    result = run_command("import-elevation", "alps", raster_path)

    assert "has no coordinate reference system" in result.stderr


def test_import_elevation_rejects_a_file_that_is_not_a_raster(extract_path: Path) -> None:
    result = run_command("import-elevation", "alps", extract_path)

    assert "Error: cannot use the raster" in result.stderr


def test_remove_deletes_only_the_named_region(extract_path: Path, tmp_path: Path) -> None:
    run_command("import-osm", "alps", extract_path)
    run_command("import-elevation", "alps", write_raster(tmp_path / "dem.tif", [[900]]))
    run_command("import-osm", "jura", extract_path)

    run_command("remove", "alps")

    assert run_command("list").output == "jura\n"


def test_remove_rejects_an_unknown_region() -> None:
    assert "region 'alps' does not exist" in run_command("remove", "alps").stderr
