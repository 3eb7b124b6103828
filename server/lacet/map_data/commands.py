"""`flask map-data`. The importers load when a command runs, to keep them out of web workers."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import click
from flask.cli import AppGroup

from lacet.map_data.regions import MapDataError, list_regions, remove_region

map_data_cli = AppGroup("map-data", help="Manage trails, places and elevation data.")


@map_data_cli.command("import-osm")
@click.argument("region")
@click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def run_osm_import(region: str, path: Path) -> None:
    """Replace the trails and places of REGION with those of the OSM extract at PATH."""
    from lacet.map_data.osm_import import import_osm_extract

    click.echo(f"Reading {path}")
    with _report_errors():
        summary = import_osm_extract(region, path, report_progress=click.echo)
    click.echo(
        f"Imported {region}: {summary.cell_count:,} trail cells, {summary.place_count:,} places"
    )


@map_data_cli.command("import-elevation")
@click.argument("region")
@click.argument("path")
def run_elevation_import(region: str, path: str) -> None:
    """Use the GDAL raster or VRT at PATH, which must stay in place, for REGION."""
    from lacet.map_data.elevation_import import import_elevation_raster

    click.echo(f"Reading {path}")
    with _report_errors():
        raster = import_elevation_raster(region, path)
    click.echo(
        f"Imported {region}: {raster.resolution_m:.0f} m resolution, latitude {raster.south:.3f}"
        f" to {raster.north:.3f}, longitude {raster.west:.3f} to {raster.east:.3f}"
    )


@map_data_cli.command("list")
def print_regions() -> None:
    """List the imported regions."""
    for region in list_regions():
        click.echo(region)


@map_data_cli.command("remove")
@click.argument("region")
def run_region_removal(region: str) -> None:
    """Remove the trails, places and raster registration of REGION."""
    with _report_errors():
        remove_region(region)
    click.echo(f"Removed {region}")


@contextmanager
def _report_errors() -> Iterator[None]:
    try:
        yield
    except MapDataError as error:
        raise click.ClickException(str(error)) from error
