import 'maplibre-gl/dist/maplibre-gl.css';

import { Asset } from 'expo-asset';
import { Map as MapLibreMap, type RasterTileSource } from 'maplibre-gl';

import { reportError } from '@/lib/errors/reportError';
import type { MapViewProps } from '@/platform/map';

import { transformTileRequest } from './tileProtocol';
import { deviceSettings } from '../device/deviceSettings';

/** End-to-end tests reach the map through its container. */
export type MapContainer = HTMLElement & { maplibreMap?: MapLibreMap };

export function createMapLibreMap(
  container: HTMLElement,
  props: Omit<MapViewProps, 'ref'>,
): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: props.mapStyle,
    center: props.initialCamera.center,
    zoom: props.initialCamera.zoom,
    minZoom: props.minZoom,
    maxZoom: props.maxZoom,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    transformRequest: transformTileRequest,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('error', (event) => {
    // Missing tiles are expected offline, where the app shows its own notice.
    if (!('tile' in event)) reportError(event.error);
  });
  // MapLibre Native reloads failed tiles when the network returns; maplibre-gl does not.
  const unsubscribe = deviceSettings.subscribe(({ isAirplaneModeOn }, previous) => {
    if (isAirplaneModeOn || !previous.isAirplaneModeOn) return;
    for (const [id, source] of Object.entries(props.mapStyle.sources)) {
      if (source.type === 'raster')
        map.getSource<RasterTileSource>(id)?.setTiles(source.tiles ?? []);
    }
  });
  map.on('remove', unsubscribe);
  return map;
}

/** Resolves once sources and layers can be added. */
export async function loadStyleAndImages(
  map: MapLibreMap,
  images: MapViewProps['images'],
  signal: AbortSignal,
): Promise<void> {
  await map.once('style.load');
  for (const [name, assetModule] of Object.entries(images)) {
    const image = new Image();
    image.src = Asset.fromModule(assetModule).uri;
    await image.decode();
    if (!signal.aborted) map.addImage(name, image);
  }
}
