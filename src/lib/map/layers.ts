import { mapColors } from '@/lib/theme/tokens';
import type { MapLayer } from '@/platform/map';

import { getMetersPerPoint, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from './camera';
import { LAYER_SLOTS } from './mapStyle';

/** A planned route, or a recorded track. */
export type TrackVariant = 'route' | 'track';
/** `pending` is a leg that awaits snapping. */
export type LineVariant = TrackVariant | 'pending';

export const IMAGE_NAMES = { chevron: 'chevron', headingCone: 'heading-cone' } as const;
/** The bundled images have 3 pixels per point. */
const IMAGE_SCALE = 1 / 3;
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

export function buildLineLayers(
  id: string,
  variant: LineVariant,
  hasChevrons: boolean,
): MapLayer[] {
  const isPending = variant === 'pending';
  const casing: MapLayer = {
    id: `${id}-casing`,
    type: 'line',
    beforeId: LAYER_SLOTS.casing,
    layout: ROUND_LINE,
    paint: { 'line-color': mapColors.casing, 'line-width': isPending ? 6.5 : 8.5 },
  };
  const beforeId = LAYER_SLOTS[isPending ? 'route' : variant];
  const line: MapLayer = {
    id: `${id}-${variant}-line`,
    type: 'line',
    beforeId,
    layout: ROUND_LINE,
    paint: isPending
      ? { 'line-color': mapColors.route, 'line-width': 3.5, 'line-dasharray': [1.5, 2] }
      : { 'line-color': mapColors[variant], 'line-width': 5.5 },
  };
  const chevrons: MapLayer = {
    id: `${id}-${variant}-chevrons`,
    type: 'symbol',
    beforeId,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 48,
      'icon-image': IMAGE_NAMES.chevron,
      'icon-size': IMAGE_SCALE,
      'icon-rotation-alignment': 'map',
    },
  };
  return hasChevrons && !isPending ? [casing, line, chevrons] : [casing, line];
}

export function buildDotLayer(id: string, color: string, radiusPt: number): MapLayer {
  return {
    id: `${id}-dot`,
    type: 'circle',
    beforeId: LAYER_SLOTS.point,
    paint: {
      'circle-color': color,
      'circle-radius': radiusPt,
      'circle-stroke-color': mapColors.casing,
      'circle-stroke-width': 3,
    },
  };
}

interface PositionLayerOptions {
  lat: number;
  accuracyM: number;
  headingDeg: number | null;
}

export function buildPositionLayers(
  id: string,
  { lat, accuracyM, headingDeg }: PositionLayerOptions,
): MapLayer[] {
  const getRadiusPt = (zoom: number) =>
    accuracyM / getMetersPerPoint({ center: { lat, lon: 0 }, zoom });
  const accuracy: MapLayer = {
    id: `${id}-accuracy`,
    type: 'circle',
    beforeId: LAYER_SLOTS.point,
    paint: {
      'circle-color': mapColors.track,
      'circle-opacity': 0.14,
      // A base of 2 doubles the radius with each zoom level, which keeps it constant in metres.
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        MIN_MAP_ZOOM,
        getRadiusPt(MIN_MAP_ZOOM),
        MAX_MAP_ZOOM,
        getRadiusPt(MAX_MAP_ZOOM),
      ],
    },
  };
  const heading: MapLayer = {
    id: `${id}-heading`,
    type: 'symbol',
    beforeId: LAYER_SLOTS.point,
    layout: {
      visibility: headingDeg === null ? 'none' : 'visible',
      'icon-image': IMAGE_NAMES.headingCone,
      'icon-size': IMAGE_SCALE,
      'icon-rotate': headingDeg ?? 0,
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  };
  return [accuracy, heading, buildDotLayer(id, mapColors.track, 8)];
}

/** For the geometry of `buildMaskGeometry`: dims the map around an area and outlines the area. */
export function buildMaskLayers(id: string): MapLayer[] {
  return [
    {
      id: `${id}-fill`,
      type: 'fill',
      beforeId: LAYER_SLOTS.area,
      paint: { 'fill-color': mapColors.control, 'fill-opacity': 0.5 },
    },
    {
      id: `${id}-outline`,
      type: 'line',
      beforeId: LAYER_SLOTS.area,
      layout: ROUND_LINE,
      paint: { 'line-color': mapColors.casing, 'line-width': 2.5 },
    },
  ];
}
