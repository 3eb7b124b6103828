from lacet.tiles.schemas import (
    MapStyle,
    MapStyleLayer,
    MapStyleMetadata,
    MapStyleSource,
    MapStyleSources,
)
from lacet.tiles.source import MAX_ZOOM, TILE_SIZE_PX, TileSourceMetadata


def build_style(metadata: TileSourceMetadata, origin: str) -> MapStyle:
    return MapStyle(
        version=8,
        center=(metadata.center_lon, metadata.center_lat),
        zoom=metadata.default_zoom,
        sources=MapStyleSources(
            topo=MapStyleSource(
                type="raster",
                # Offline packs are keyed by this template: changing it orphans them.
                tiles=[origin + "/tiles/{z}/{x}/{y}"],
                tile_size=TILE_SIZE_PX,
                maxzoom=MAX_ZOOM,
                attribution=metadata.attribution,
            )
        ),
        layers=[MapStyleLayer(id="topo", type="raster", source="topo")],
        metadata=MapStyleMetadata(average_tile_bytes=metadata.average_tile_bytes),
    )
