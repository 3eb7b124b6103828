import { expect, type JSHandle, type Page } from '@playwright/test';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';

import { computeBbox } from '@/lib/geo/bbox';
import type { Point } from '@/lib/map/mercator';
import { STYLE_PATH } from '@/lib/map/tileSourceApi';
import type { Coordinate } from '@/lib/routes/types';
import { listGeometryCoordinates } from '@test/support/listGeometryCoordinates';

import type { MapContainer } from '../../dev/preview/map/createMapLibreMap';

/** Bounds on `measureDetailShare`. Tiles need not fill the view, part of which is under a sheet. */
const MIN_TOPOGRAPHIC_DETAIL_SHARE = 0.4;
const MAX_PLAIN_DETAIL_SHARE = 0.1;
const DRAG_STEP_COUNT = 8;

/** Waits for the visible map: screens lower in the stack keep theirs mounted. */
async function getMap(page: Page): Promise<JSHandle<MapLibreMap>> {
  const container = page.getByTestId('map').filter({ visible: true }).last();
  await expect
    .poll(() => container.evaluate((element: MapContainer) => element.maplibreMap !== undefined))
    .toBe(true);
  return container.evaluateHandle((element: Required<MapContainer>) => element.maplibreMap);
}

/** A new device shows a plain map, and replaces it when the tile source arrives. */
async function waitForStyleResponses(page: Page): Promise<void> {
  const requests = (await page.requests()).filter((request) => request.url().endsWith(STYLE_PATH));
  await Promise.all(requests.map((request) => request.response()));
}

/** Waits until tiles are drawn and the camera is the same on two consecutive checks. */
export async function waitForMapIdle(page: Page): Promise<void> {
  await getMap(page);
  await waitForStyleResponses(page);
  let previousBounds: string | null = null;
  await expect
    .poll(
      async () => {
        const bounds = await (
          await getMap(page)
        ).evaluate((map) => (map.loaded() && !map.isMoving() ? map.getBounds().toString() : null));
        const isIdle = bounds !== null && bounds === previousBounds;
        previousBounds = bounds;
        return isIdle;
      },
      { intervals: [100], message: 'the map should become idle' },
    )
    .toBe(true);
}

export async function getPagePoint(page: Page, coordinate: Coordinate): Promise<Point> {
  await waitForMapIdle(page);
  return (await getMap(page)).evaluate((map, { lat, lon }) => {
    const { left, top } = map.getContainer().getBoundingClientRect();
    const { x, y } = map.project([lon, lat]);
    return { x: left + x, y: top + y };
  }, coordinate);
}

export async function tapMap(page: Page, coordinate: Coordinate): Promise<void> {
  const { x, y } = await getPagePoint(page, coordinate);
  await page.mouse.click(x, y);
}

/** Drags the marker at `start`, or pans the map if there is none. */
export async function dragOnMap(page: Page, start: Coordinate, end: Coordinate): Promise<void> {
  const startPoint = await getPagePoint(page, start);
  const endPoint = await getPagePoint(page, end);
  await page.mouse.move(startPoint.x, startPoint.y);
  await page.mouse.down();
  await page.mouse.move(endPoint.x, endPoint.y, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}

/** Pans and zooms, as the user would, until `coordinates` lie between the controls and the sheet. */
export async function showOnMap(page: Page, coordinates: readonly Coordinate[]): Promise<void> {
  await waitForMapIdle(page);
  await (
    await getMap(page)
  ).evaluate((map, [south, west, north, east]) => {
    const height = map.getContainer().clientHeight;
    const padding = { top: height * 0.21, bottom: height * 0.55, left: 48, right: 48 };
    const userGestureEventData = { originalEvent: new Event('wheel') };
    map.fitBounds(
      [west, south, east, north],
      { padding, maxZoom: 15, duration: 0 },
      userGestureEventData,
    );
  }, computeBbox(coordinates));
  await waitForMapIdle(page);
}

/** Empty when no GeoJSON source has this id. */
export async function getSourceCoordinates(page: Page, sourceId: string): Promise<Coordinate[]> {
  const geometry = await (
    await getMap(page)
  ).evaluate((map, id) => map.getSource<GeoJSONSource>(id)?.getData(), sourceId);
  return geometry ? listGeometryCoordinates(geometry) : [];
}

/** The share of the map's rendered pixels that have neither of its 2 most frequent colours. */
async function measureDetailShare(page: Page): Promise<number> {
  return (await getMap(page)).evaluate((map) => {
    const { clientWidth: width, clientHeight: height } = map.getContainer();
    const context = new OffscreenCanvas(width, height).getContext('2d');
    if (!context) throw new Error('The 2d canvas context is unavailable');
    // WebGL's drawing buffer is readable only in the task that rendered it.
    map.redraw();
    context.drawImage(map.getCanvas(), 0, 0, width, height);
    const pixels = new Uint32Array(context.getImageData(0, 0, width, height).data.buffer);
    const pixelCounts = new Map<number, number>();
    for (const color of pixels) pixelCounts.set(color, (pixelCounts.get(color) ?? 0) + 1);
    const [firstCount = 0, secondCount = 0] = [...pixelCounts.values()].sort(
      (first, second) => second - first,
    );
    return 1 - (firstCount + secondCount) / pixels.length;
  });
}

/** Fails on the placeholder tile and on the plain background alike. */
export async function expectTopographicTiles(page: Page): Promise<void> {
  await expect
    .poll(() => measureDetailShare(page), { message: 'topographic tiles should be drawn' })
    .toBeGreaterThan(MIN_TOPOGRAPHIC_DETAIL_SHARE);
}

export async function expectPlainBackground(page: Page): Promise<void> {
  await waitForMapIdle(page);
  expect(await measureDetailShare(page)).toBeLessThan(MAX_PLAIN_DETAIL_SHARE);
}
