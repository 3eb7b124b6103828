import { expect, type Locator, type Page } from '@playwright/test';

import type { Point } from '@/lib/map/mercator';
import type { Coordinate } from '@/lib/routes/types';

import { getButton } from './getButton';
import { getSourceCoordinates, showOnMap, tapMap, waitForMapIdle } from './map';

/** Six points near the trails of the demo region's "Boucle des lacs", clockwise from Valcroze. */
export const LAKE_LOOP = [
  { lat: 45.2089, lon: 6.0998 },
  { lat: 45.2157, lon: 6.0855 },
  { lat: 45.2275, lon: 6.0897 },
  { lat: 45.2315, lon: 6.107 },
  { lat: 45.2221, lon: 6.1207 },
  { lat: 45.2166, lon: 6.1077 },
] as const;

export async function expectWaypointCount(page: Page, waypointCount: number): Promise<void> {
  await expect(getButton(page, new RegExp(`^${waypointCount} points?$`))).toBeVisible();
}

/** Waits until no leg is dashed. */
export async function waitForLegs(page: Page): Promise<void> {
  await expect.poll(() => getSourceCoordinates(page, 'plan-pending')).toEqual([]);
  await waitForMapIdle(page);
}

/** Taps each coordinate in an empty planner. */
export async function drawRoute(
  page: Page,
  coordinates: readonly Coordinate[] = LAKE_LOOP.slice(0, 3),
): Promise<void> {
  await showOnMap(page, coordinates);
  for (const coordinate of coordinates) await tapMap(page, coordinate);
  await expectWaypointCount(page, coordinates.length);
  await waitForLegs(page);
}

/** Saves with the form's other values unchanged, and waits for Route Detail. */
export async function saveRoute(page: Page, name: string): Promise<void> {
  await getButton(page, /^Enregistrer (l’itinéraire|une copie)$/).click();
  await page.getByRole('textbox', { name: 'Nom' }).fill(name);
  await getButton(page, 'Enregistrer').click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

export async function getCenter(locator: Locator): Promise<Point> {
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Presses on `locator` and moves to `destination`, without releasing. */
export async function startDrag(locator: Locator, destination: Point): Promise<void> {
  const { mouse } = locator.page();
  await locator.hover();
  await mouse.down();
  await mouse.move(destination.x, destination.y, { steps: 12 });
}
