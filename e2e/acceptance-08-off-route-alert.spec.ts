import { buildStraightTrack } from '@test/builders/trackBuilders';

import { openApp } from './support/device';
import { expect, test } from './support/fixtures';
import { listNotificationTitles, startFirstOuting, updateGpsSettings } from './support/recording';
import { createRoute } from './support/routes';

test('25 s at 80 m from the route raises the alert, which clears on return', async ({
  page,
  account,
}) => {
  const route = await createRoute(account, { points: buildStraightTrack({ distanceM: 5000 }) });
  const alert = page.getByRole('alert').filter({ hasText: 'Vous quittez l’itinéraire' });
  await page.clock.install();
  await openApp(page, account, `/follow?routeId=${route.id}`);
  await startFirstOuting(page);
  await page.clock.fastForward('02:00');

  await updateGpsSettings(page, { deviationM: 80 });
  await page.clock.fastForward('00:25');

  await expect(alert).toContainText(/Le tracé est à 80\sm, à l’(est|ouest)\./);
  expect(await listNotificationTitles(page)).toEqual(['Vous quittez l’itinéraire']);

  await updateGpsSettings(page, { deviationM: 0 });

  await expect(alert).toBeHidden();
  expect(await listNotificationTitles(page)).toEqual([]);
});
