import type { Page } from '@playwright/test';

import { openApp, setAirplaneMode } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { waitForMapIdle } from '../support/map';
import { downloadAroundRoute } from '../support/offlineMaps';
import { finishOuting, startFirstOuting, updateGpsSettings } from '../support/recording';
import { createRoute, LONG_ROUTE_NAME, readDemoTrack } from '../support/routes';
import { expandSheet } from '../support/sheet';

/** Ends standing still, so that the map can settle. */
async function simulateWalk(page: Page, duration: string) {
  await updateGpsSettings(page, { speedKmh: 2.3 });
  await page.clock.fastForward(duration);
  await updateGpsSettings(page, { speedKmh: 0 });
  await waitForMapIdle(page);
}

test('following', async ({ page, account, saveScreenshot }) => {
  const route = await createRoute(account);
  await page.clock.install();
  await openApp(page, account);
  await downloadAroundRoute(page, route.name);
  await page.getByRole('tab', { name: 'Parcours' }).click();
  await page.getByRole('button', { name: route.name }).click();
  await page.getByRole('button', { name: 'Suivre' }).click();
  await expect(page.getByText('GPS prêt')).toBeVisible();
  await waitForMapIdle(page);
  await saveScreenshot('recording-ready');

  await startFirstOuting(page);
  await simulateWalk(page, '01:24:00');
  await saveScreenshot('recording-following');

  await updateGpsSettings(page, { deviationM: 120 });
  await simulateWalk(page, '00:25');
  await saveScreenshot('recording-off-route');

  await getButton(page, 'SOS').click();
  await saveScreenshot('recording-sos');
  await getButton(page.getByRole('dialog'), 'Fermer').click();

  await updateGpsSettings(page, { deviationM: 0 });
  await simulateWalk(page, '03:43:00');
  await saveScreenshot('recording-arrived');

  await finishOuting(page);
  await waitForMapIdle(page);
  await saveScreenshot('summary');

  await expandSheet(page);
  await page
    .getByRole('group', { name: /^Jusqu’à 11,\d/ })
    .last()
    .scrollIntoViewIfNeeded();
  await saveScreenshot('summary-splits');
});

test('without a route', async ({ page, account, saveScreenshot }) => {
  await createRoute(account);
  await createRoute(account, { name: LONG_ROUTE_NAME, points: await readDemoTrack('lac-verdet') });
  await page.clock.install();
  await openApp(page, account, '/start');
  await expect(page.getByText('GPS prêt')).toBeVisible();
  await waitForMapIdle(page);
  await saveScreenshot('recording-start-tab');

  await getButton(page, 'Suivre un itinéraire').click();
  await saveScreenshot('recording-route-picker');
  await getButton(page.getByRole('dialog'), 'Fermer').click();

  await getButton(page, 'Démarrer la sortie').click();
  await saveScreenshot('recording-permissions');
  await getButton(page, 'Continuer').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await simulateWalk(page, '42:00');
  await updateGpsSettings(page, { accuracyM: 65 });
  await expect(page.getByText('Signal GPS faible')).toBeVisible();
  await saveScreenshot('recording-weak-signal');

  await updateGpsSettings(page, { accuracyM: 5 });
  await getButton(page, 'Pause').click();
  await saveScreenshot('recording-paused');

  await getButton(page, 'Reprendre').click();
  await getButton(page, 'Réduire').click();
  await saveScreenshot('recording-bar');

  await page.goto('/');
  await expect(page.getByRole('dialog')).toBeVisible();
  await saveScreenshot('recording-recovery');
});

test('blocked states', async ({ page, account, saveScreenshot }) => {
  const route = await createRoute(account, { name: LONG_ROUTE_NAME });
  await openApp(page, account, '/start');
  for (const [access, title] of [
    ['denied', 'Lacet a besoin'],
    ['approximate', 'trop approximative'],
    ['servicesOff', 'désactivée'],
  ] as const) {
    await updateGpsSettings(page, { access });
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await saveScreenshot(`recording-access-${access}`);
  }

  await updateGpsSettings(page, { access: 'granted', hasSignal: false });
  await setAirplaneMode(page, true);
  await page.goto(`/follow?routeId=${route.id}`);
  await waitForMapIdle(page);
  await saveScreenshot('recording-ready-offline-searching');

  await getButton(page, 'Démarrer la sortie').click();
  await getButton(page, 'Continuer').click();
  await finishOuting(page);
  await saveScreenshot('summary-too-short');
});
