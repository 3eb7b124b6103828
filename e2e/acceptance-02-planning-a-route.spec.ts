import { computeDestination } from '@test/support/computeDestination';

import { openApp } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton } from './support/getButton';
import { drawRoute, expectWaypointCount, LAKE_LOOP } from './support/planner';

test('three taps 1 km apart measure 2 km, and undo removes the last point', async ({
  page,
  account,
}) => {
  const start = LAKE_LOOP[0];
  const corner = computeDestination(start, 0, 1000);
  const finish = computeDestination(corner, 90, 1000);
  const distance = page.getByRole('group', { name: /^Distance/ });
  await openApp(page, account);
  await getButton(page, 'Nouvel itinéraire').last().click();
  await page.getByRole('switch', { name: 'Suivre les sentiers' }).uncheck();

  await drawRoute(page, [start, corner, finish]);

  await expect(distance).toHaveAccessibleName(/^Distance 2(,0)?\skm$/);

  await getButton(page, 'Annuler').click();

  await expectWaypointCount(page, 2);
  await expect(distance).toHaveAccessibleName(/^Distance 1(,0)?\skm$/);
});
