import { computeDistanceM } from '@/lib/geo/distance';
import { projectOnSegment } from '@/lib/geo/projection';
import { fetchSnappedLeg } from '@/lib/planner/snapApi';
import type { Coordinate } from '@/lib/routes/types';

import type { TestAccount } from './support/accounts';
import { openApp, setAirplaneMode } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton } from './support/getButton';
import { getPagePoint, getSourceCoordinates, showOnMap } from './support/map';
import {
  drawRoute,
  expectWaypointCount,
  getCenter,
  LAKE_LOOP,
  saveRoute,
  startDrag,
  waitForLegs,
} from './support/planner';
import { listRoutes } from './support/routes';

function computeDeviationM(point: Coordinate, track: Coordinate[]): number {
  return Math.min(
    ...track.map(
      (start, index) => projectOnSegment(point, start, track[index + 1] ?? start).distanceM,
    ),
  );
}

/** The line along trails that the server gives for `waypoints`. */
async function fetchTrailLine(
  account: TestAccount,
  waypoints: Coordinate[],
): Promise<Coordinate[]> {
  const legs = await Promise.all(
    waypoints
      .slice(1)
      .map((end, index) =>
        fetchSnappedLeg(account, { start: waypoints[index] ?? end, end, sport: 'hike' }),
      ),
  );
  return legs.flatMap(({ points }) => points);
}

test('draws, drags, inserts, reorders, undoes and saves a snapped loop', async ({
  page,
  account,
}) => {
  const [first, second, third, fourth, fifth, sixth] = LAKE_LOOP;
  await openApp(page, account, '/planner');

  await test.step('draw five points, two of them out of order', async () => {
    await drawRoute(page, [first, second, third, sixth, fourth]);
    await showOnMap(page, LAKE_LOOP);
  });

  await test.step('drag the last point, with its leg following', async () => {
    await startDrag(getButton(page, 'Point 5'), await getPagePoint(page, fifth));
    await expect.poll(() => getSourceCoordinates(page, 'plan-drag')).toHaveLength(2);
    await page.mouse.up();
    await waitForLegs(page);
    await expectWaypointCount(page, 5);
  });

  await test.step('reorder in the side list', async () => {
    await getButton(page, '5 points').click();
    const finishRow = getButton(page, /^Arrivée/);
    const previousFinishText = await finishRow.innerText();
    await startDrag(
      page.getByTestId('reorder-handle:4'),
      await getCenter(page.getByTestId('reorder-handle:5')),
    );
    await page.mouse.up();
    await expect(finishRow).not.toHaveText(previousFinishText, { useInnerText: true });
    await getButton(page, 'Fermer').click();
  });

  await test.step('drag a midpoint handle to insert a point', async () => {
    await startDrag(
      getButton(page, 'Insérer un point après le point 3'),
      await getPagePoint(page, fourth),
    );
    await page.mouse.up();
    await expectWaypointCount(page, 6);
    await waitForLegs(page);
  });

  await test.step('undo an out-and-back, then close the loop', async () => {
    await getButton(page, 'Aller-retour').click();
    await expectWaypointCount(page, 11);
    await getButton(page, 'Annuler').click();
    await getButton(page, 'Boucler').click();
    await expectWaypointCount(page, 7);
  });

  await saveRoute(page, 'Boucle des lacs');

  await expect.poll(() => listRoutes(account)).toHaveLength(1);
  const { points = [], waypoints = [] } = (await listRoutes(account))[0] ?? {};
  const trail = await fetchTrailLine(account, waypoints);
  const visitOrder = waypoints.map((waypoint) =>
    LAKE_LOOP.findIndex((tap) => computeDistanceM(tap, waypoint) < 50),
  );
  expect(visitOrder).toEqual([0, 1, 2, 3, 4, 5, 0]);
  expect(waypoints.filter(({ snapped }) => snapped)).toHaveLength(6);
  expect(Math.max(...points.map((point) => computeDeviationM(point, trail)))).toBeLessThan(2);
});

test('restores the draft after the app restarts', async ({ page, account }) => {
  await openApp(page, account, '/planner');
  await drawRoute(page);
  const line = await getSourceCoordinates(page, 'plan');

  await page.goto('/');
  await page.getByRole('button', { name: /Reprendre/ }).click();

  await expectWaypointCount(page, 3);
  await expect.poll(() => getSourceCoordinates(page, 'plan')).toEqual(line);
});

test('fills the elevations of a route drawn offline before uploading it', async ({
  page,
  account,
}) => {
  await openApp(page, account, '/planner');
  await expectWaypointCount(page, 0);
  await setAirplaneMode(page, true);
  await drawRoute(page);
  await expect(page.getByRole('group', { name: 'Montée —' })).toBeVisible();
  await saveRoute(page, 'Tout droit');

  await setAirplaneMode(page, false);

  await expect.poll(async () => (await listRoutes(account))[0]?.climbM).toBeGreaterThan(500);
});

test('snaps the legs drawn offline once the network returns', async ({ page, account }) => {
  await openApp(page, account, '/planner');
  await expectWaypointCount(page, 0);
  await setAirplaneMode(page, true);
  await drawRoute(page);
  await setAirplaneMode(page, false);

  await getButton(page, /2 tronçons n’ont pas pu suivre les sentiers/).click();
  await saveRoute(page, 'Par les sentiers');

  await expect
    .poll(async () => (await listRoutes(account))[0]?.waypoints.map(({ snapped }) => snapped))
    .toEqual([false, true, true]);
});

test('moves a marker along the line while the profile is scrubbed', async ({ page, account }) => {
  await openApp(page, account, '/planner');
  await drawRoute(page);
  const profile = page.getByRole('img', { name: /^Profil/ });
  const { x, y } = await getCenter(profile);

  await startDrag(profile, { x: x + 60, y });

  await expect.poll(() => getSourceCoordinates(page, 'scrub')).toHaveLength(1);
  const line = await getSourceCoordinates(page, 'plan');
  const markers = await getSourceCoordinates(page, 'scrub');
  expect(markers.map((marker) => Math.round(computeDeviationM(marker, line)))).toEqual([0]);
});
