import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@/lib/geo/distance';
import type { Bbox, Coordinate } from '@/lib/routes/types';
import type { MapCamera } from '@/platform/map';

import {
  getRectCenter,
  projectBboxToWorld,
  projectToWorld,
  unprojectFromWorld,
  type Point,
  type Rect,
  type Size,
} from './mercator';

export const MIN_MAP_ZOOM = 3;
export const MAX_MAP_ZOOM = 17;
/** Beyond this zoom, the most detailed tiles are enlarged. */
const MAX_FIT_ZOOM = 15;
const WORLD_SIZE_AT_ZOOM_0_PT = 512;
/** Leaves room for a marker on the edge of a fitted bbox. */
const FIT_MARGIN_PT = 18;
/** Stops a tall sheet from zooming a fitted bbox out to nothing. */
const MIN_UNOBSCURED_SIZE_PT = 96;

/** Distances in points from the view's edges to a part that no control or sheet covers. */
interface MapInsets {
  top: number;
  bottom: number;
  horizontal: number;
}

export interface MapFrame extends Size {
  insets: MapInsets;
  /** A narrower, taller part between corner buttons, used when a bbox fits it better. */
  columnInsets?: MapInsets;
}

function getWorldSizePt(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0_PT * 2 ** zoom;
}

function getUnobscuredRect({ width, height, insets }: MapFrame): Rect {
  return {
    x: insets.horizontal,
    y: insets.top,
    width: Math.max(width - 2 * insets.horizontal, MIN_UNOBSCURED_SIZE_PT),
    height: Math.max(height - insets.top - insets.bottom, MIN_UNOBSCURED_SIZE_PT),
  };
}

/** Vertical distance from the centre of the view to the centre of its unobscured part. */
function getUnobscuredOffsetY(frame: MapFrame): number {
  return getRectCenter(getUnobscuredRect(frame)).y - frame.height / 2;
}

export function getMetersPerPoint({ center, zoom }: MapCamera): number {
  const parallelLengthM = 360 * METERS_PER_DEGREE * Math.cos(center.lat * RADIANS_PER_DEGREE);
  return parallelLengthM / getWorldSizePt(zoom);
}

/** The coordinate drawn `offset` points away from `coordinate` at `zoom`. */
export function offsetCoordinate(coordinate: Coordinate, offset: Point, zoom: number): Coordinate {
  const { x, y } = projectToWorld(coordinate);
  const worldSizePt = getWorldSizePt(zoom);
  return unprojectFromWorld({ x: x + offset.x / worldSizePt, y: y + offset.y / worldSizePt });
}

/** Position in points from the top left corner of a view of `size`. */
export function projectToView(coordinate: Coordinate, camera: MapCamera, size: Size): Point {
  const point = projectToWorld(coordinate);
  const center = projectToWorld(camera.center);
  const worldSizePt = getWorldSizePt(camera.zoom);
  return {
    x: size.width / 2 + (point.x - center.x) * worldSizePt,
    y: size.height / 2 + (point.y - center.y) * worldSizePt,
  };
}

export function getUnobscuredCenter({ center, zoom }: MapCamera, frame: MapFrame): Coordinate {
  return offsetCoordinate(center, { x: 0, y: getUnobscuredOffsetY(frame) }, zoom);
}

/** The camera that draws `center` in the middle of the frame's unobscured part. */
export function getCenteredCamera({ center, zoom }: MapCamera, frame: MapFrame): MapCamera {
  return {
    center: offsetCoordinate(center, { x: 0, y: -getUnobscuredOffsetY(frame) }, zoom),
    zoom,
  };
}

function fitWithinInsets(bbox: Bbox, frame: MapFrame): MapCamera {
  const worldRect = projectBboxToWorld(bbox);
  const { width, height } = getUnobscuredRect(frame);
  const worldSizePt = Math.min(
    (width - 2 * FIT_MARGIN_PT) / worldRect.width,
    (height - 2 * FIT_MARGIN_PT) / worldRect.height,
  );
  const exactZoom = Math.log2(worldSizePt / WORLD_SIZE_AT_ZOOM_0_PT);
  const zoom = Math.max(MIN_MAP_ZOOM, Math.min(exactZoom, MAX_FIT_ZOOM));
  return getCenteredCamera({ center: unprojectFromWorld(getRectCenter(worldRect)), zoom }, frame);
}

/** The closest camera that draws all of `bbox` clear of controls and sheets. */
export function getFittedCamera(bbox: Bbox, frame: MapFrame): MapCamera {
  const camera = fitWithinInsets(bbox, frame);
  if (!frame.columnInsets) return camera;
  const columnCamera = fitWithinInsets(bbox, { ...frame, insets: frame.columnInsets });
  return columnCamera.zoom > camera.zoom ? columnCamera : camera;
}

export function getVisibleBbox({ center, zoom }: MapCamera, { width, height }: Size): Bbox {
  const southWest = offsetCoordinate(center, { x: -width / 2, y: height / 2 }, zoom);
  const northEast = offsetCoordinate(center, { x: width / 2, y: -height / 2 }, zoom);
  return [southWest.lat, southWest.lon, northEast.lat, northEast.lon];
}
