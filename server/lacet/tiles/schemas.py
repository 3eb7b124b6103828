"""The subset of the MapLibre style specification that the base map uses."""

from typing import Literal

from pydantic import Field

from lacet.schemas import Schema


class MapStyleSource(Schema):
    type: Literal["raster"]
    tiles: list[str]
    tile_size: int
    maxzoom: int
    attribution: str


class MapStyleSources(Schema):
    topo: MapStyleSource


class MapStyleLayer(Schema):
    id: str
    type: Literal["raster"]
    source: str


class MapStyleMetadata(Schema):
    average_tile_bytes: int = Field(alias="lacet:averageTileBytes")


class MapStyle(Schema):
    version: Literal[8]
    center: tuple[float, float] = Field(description="[longitude, latitude]")
    zoom: float
    sources: MapStyleSources
    layers: list[MapStyleLayer]
    metadata: MapStyleMetadata
