import { buildNextWrite } from '@test/builders/routeBuilders';

import { openApp, setAirplaneMode } from './support/device';
import { expect, test } from './support/fixtures';
import { createRoute } from './support/routes';
import {
  getRouteCard,
  PROPAGATION_TIMEOUT_MS,
  renameRoute,
  setStreamState,
  STREAM_STATES,
} from './support/sync';

for (const streamState of STREAM_STATES) {
  test(`an offline rename is pending, then synced, with the stream ${streamState}`, async ({
    page,
    secondPage,
    account,
  }) => {
    await createRoute(account, { name: 'Ridge loop' });
    await setStreamState([page, secondPage], streamState);
    for (const devicePage of [secondPage, page]) {
      await openApp(devicePage, account);
      await expect(getRouteCard(devicePage, 'Ridge loop')).toBeVisible();
    }

    await setAirplaneMode(page, true);
    await renameRoute(page, 'Ridge loop', 'Tour des crêtes');

    await expect(getRouteCard(page, 'Tour des crêtes')).toContainText('En attente');
    await expect(page.getByText('Hors ligne · 1 modification en attente')).toBeVisible();

    await setAirplaneMode(page, false);

    await expect(getRouteCard(page, 'Tour des crêtes')).toContainText('Synchronisé');
    await expect(getRouteCard(secondPage, 'Tour des crêtes')).toBeVisible({
      timeout: PROPAGATION_TIMEOUT_MS,
    });
  });
}

test('an offline rename that loses a conflict is kept as a copy', async ({ page, account }) => {
  const route = await createRoute(account, { name: 'Ridge loop' });
  await openApp(page, account);
  await expect(getRouteCard(page, 'Ridge loop')).toBeVisible();
  await setAirplaneMode(page, true);
  await renameRoute(page, 'Ridge loop', 'Par le col');
  await account.http.put(`/routes/${route.id}`, buildNextWrite(route, { name: 'Par le lac' }));

  await setAirplaneMode(page, false);

  await expect(getRouteCard(page, 'Par le lac')).toContainText('Synchronisé');
  await expect(getRouteCard(page, 'Par le col (copie en conflit)')).toContainText('Conflit');
});
