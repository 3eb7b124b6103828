import type { Page } from '@playwright/test';

import type { Point } from '@/lib/map/mercator';

import { openApp, setAirplaneMode } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton } from './support/getButton';
import {
  dragOnMap,
  expectPlainBackground,
  expectTopographicTiles,
  getPagePoint,
  showOnMap,
} from './support/map';
import { drawRoute, expectWaypointCount, getCenter, LAKE_LOOP } from './support/planner';
import { createRoute } from './support/routes';
import { renameRoute } from './support/sync';

const SWIPE_STEP_COUNT = 4;

test.use({ hasTouch: true });

/** Moves a finger as soon as it touches the screen. */
async function swipeScreen(page: Page, start: Point, offset: Point) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    const fraction = step / SWIPE_STEP_COUNT;
    const point = { x: start.x + offset.x * fraction, y: start.y + offset.y * fraction };
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a thumb beside a point drags it, without panning the map or adding a point', async ({
  page,
  account,
}) => {
  await openApp(page, account, '/planner');
  await page.getByRole('switch', { name: 'Suivre les sentiers' }).click();
  await drawRoute(page);
  const mapReference = await getPagePoint(page, LAKE_LOOP[0]);
  const { x, y } = await getCenter(getButton(page, 'Point 2'));

  await swipeScreen(page, { x: x - 19, y }, { x: -40, y: 32 });

  await expect
    .poll(() => getCenter(getButton(page, 'Point 2')))
    .toEqual({ x: expect.closeTo(x - 40, 0), y: expect.closeTo(y + 32, 0) });
  expect(await getPagePoint(page, LAKE_LOOP[0])).toEqual(mapReference);
  await expectWaypointCount(page, 3);
});

test('a map opened offline gets its tiles when the network returns', async ({ page, account }) => {
  await openApp(page, account, '/planner');
  await expect(page.getByText('Carte de démonstration')).toBeVisible();
  await setAirplaneMode(page, true);
  await page.reload();
  await expectPlainBackground(page);

  await setAirplaneMode(page, false);

  await expectTopographicTiles(page);
});

test('a thumbnail keeps its tiles after a restart with no network', async ({ page, account }) => {
  await createRoute(account);
  await openApp(page, account);
  const tileImages = page.locator('img[src^="blob:"]');
  await expect(tileImages.first()).toBeVisible();

  await setAirplaneMode(page, true);
  await page.reload();

  await expect(tileImages.first()).toBeVisible();
});

test('a thumbnail keeps its tiles after its route is renamed', async ({ page, account }) => {
  const route = await createRoute(account);
  await openApp(page, account);
  const tileImage = page.locator('img[src^="blob:"]').first();
  await expect(tileImage).toBeVisible();

  await renameRoute(page, route.name, 'Lac Noir');

  await expect(tileImage).toHaveCSS('opacity', '1');
});

test('a map explains a tile outage, and draws its tiles afterwards', async ({ page, account }) => {
  const tileUrlPattern = /\/tiles\/\d+\//;
  await page.route(tileUrlPattern, (route) => route.fulfill({ status: 502 }));
  await openApp(page, account, '/planner');
  const notice = page.getByText('Fond de carte indisponible');
  await expect(notice).toBeVisible();

  await page.unroute(tileUrlPattern);

  await expect(notice).toBeHidden();
  await expectTopographicTiles(page);
});

test('the map reopens where it was left after a restart', async ({ page, account }) => {
  const [village, hamlet] = LAKE_LOOP;
  await openApp(page, account, '/planner');
  await showOnMap(page, LAKE_LOOP);
  await dragOnMap(page, village, hamlet);
  const { x, y } = await getPagePoint(page, village);

  await page.reload();

  expect(await getPagePoint(page, village)).toEqual({
    x: expect.closeTo(x, -1),
    y: expect.closeTo(y, -1),
  });
});
