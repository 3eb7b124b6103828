import {
  LngLatBounds,
  Map as MapLibreMap,
  type CameraOptions,
  type StyleSpecification,
} from 'maplibre-gl';

import { getMetersPerPoint } from '@/lib/map/camera';
import { MAX_TILE_ZOOM, TILE_SIZE_PT } from '@/lib/map/tiles';
import { mapColors } from '@/lib/theme/tokens';
import type { TerrainCamera, TerrainScene } from '@/platform/terrain';

import { transformTileRequest } from '../map/tileProtocol';
import { previewConfig } from '../previewConfig';

/** With maplibre-gl's default field of view, the camera is 1.5 view heights from its target. */
const RANGE_IN_VIEW_HEIGHTS = 1.5;
const HAZE_COLOR = '#BFDBF3';
const DEMO_REGION_BOUNDS: [west: number, south: number, east: number, north: number] = [
  6.03, 45.155, 6.19, 45.27,
];
const LINE_LAYER = { type: 'line', source: 'route', layout: { 'line-join': 'round' } } as const;

function buildTerrainStyle({ segments, lineColor }: TerrainScene): StyleSpecification {
  const { apiUrl } = previewConfig;
  const coordinates = segments.map((segment) => segment.map(({ lat, lon }) => [lon, lat]));
  const isInDemoRegion = segments
    .flat()
    .some((point) => new LngLatBounds(DEMO_REGION_BOUNDS).contains(point));

  return {
    version: 8,
    sources: {
      topo: {
        type: 'raster',
        tiles: [`${apiUrl}/tiles/{z}/{x}/{y}`],
        tileSize: TILE_SIZE_PT,
        maxzoom: MAX_TILE_ZOOM,
        // Past the demo region's edge, the haze shows instead of placeholder tiles.
        ...(isInDemoRegion && { bounds: DEMO_REGION_BOUNDS }),
      },
      terrain: {
        type: 'raster-dem',
        encoding: 'terrarium',
        tiles: [`${apiUrl}/dev/terrain/{z}/{x}/{y}.png`],
        tileSize: 256,
        maxzoom: 12,
      },
      route: { type: 'geojson', data: { type: 'MultiLineString', coordinates } },
    },
    terrain: { source: 'terrain' },
    sky: { 'sky-color': '#5E9DDA', 'horizon-color': HAZE_COLOR, 'fog-color': HAZE_COLOR },
    layers: [
      { id: 'haze', type: 'background', paint: { 'background-color': HAZE_COLOR } },
      { id: 'topo', type: 'raster', source: 'topo' },
      { ...LINE_LAYER, id: 'casing', paint: { 'line-color': mapColors.casing, 'line-width': 8 } },
      { ...LINE_LAYER, id: 'route', paint: { 'line-color': lineColor, 'line-width': 5 } },
    ],
  };
}

export function convertCamera(camera: TerrainCamera, container: HTMLElement): CameraOptions {
  const metersPerPoint = camera.rangeM / (RANGE_IN_VIEW_HEIGHTS * container.clientHeight);

  return {
    center: [camera.target.lon, camera.target.lat],
    zoom: Math.log2(getMetersPerPoint({ center: camera.target, zoom: 0 }) / metersPerPoint),
    bearing: camera.headingDeg,
    pitch: camera.tiltDeg,
  };
}

export function createTerrainMap(
  container: HTMLElement,
  scene: TerrainScene,
  camera: TerrainCamera,
): MapLibreMap {
  return new MapLibreMap({
    ...convertCamera(camera, container),
    container,
    style: buildTerrainStyle(scene),
    maxPitch: 85,
    attributionControl: false,
    transformRequest: transformTileRequest,
  });
}
