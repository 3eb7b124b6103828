import type { Page } from '@playwright/test';

import { buildStraightTrack } from '@test/builders/trackBuilders';

import { openApp, setAirplaneMode, updateDeviceSettings } from '../support/device';
import { expect, test } from '../support/fixtures';
import { waitForMapIdle } from '../support/map';
import {
  blockDetailedTiles,
  downloadAroundRoute,
  openDownloadScreen,
  waitForStall,
} from '../support/offlineMaps';
import { createRoute, LONG_ROUTE_NAME, readDemoTrack } from '../support/routes';

async function startDownload(page: Page, routeName: string) {
  await openDownloadScreen(page, routeName);
  await page.getByRole('button', { name: 'Télécharger la carte' }).click();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[2-9]\d$/);
}

test('areas', async ({ page, account, saveScreenshot }) => {
  await createRoute(account);
  await createRoute(account, {
    name: 'Refuge de l’Étoile',
    points: await readDemoTrack('refuge-de-l-etoile'),
  });
  await createRoute(account, { name: LONG_ROUTE_NAME, points: await readDemoTrack('lac-verdet') });
  await page.clock.install();
  await openApp(page, account, '/maps');
  await page.getByRole('button', { name: 'Télécharger autour d’un parcours' }).click();
  await expect(page.getByRole('button', { name: 'Boucle des lacs' })).toBeVisible();
  await saveScreenshot('offline-route-chooser');
  await page.getByRole('dialog').getByRole('button', { name: 'Fermer' }).click();

  await downloadAroundRoute(page, 'Boucle des lacs');
  await blockDetailedTiles(page);
  await startDownload(page, 'Refuge de l’Étoile');
  await waitForStall(page);
  await saveScreenshot('offline-download-failed');
  await page.getByRole('button', { name: 'Retour' }).click();

  await startDownload(page, LONG_ROUTE_NAME);
  await waitForMapIdle(page);
  await saveScreenshot('offline-download-progress');
  await page.getByRole('button', { name: 'Retour' }).click();
  await saveScreenshot('offline-maps');

  await page.getByRole('button', { name: /^Boucle des lacs/ }).click();
  await waitForMapIdle(page);
  await saveScreenshot('offline-area');
});

test('estimate', async ({ page, account, saveScreenshot }) => {
  const route = await createRoute(account);
  await openApp(page, account, '/maps');
  await openDownloadScreen(page, route.name);
  await waitForMapIdle(page);
  await saveScreenshot('offline-estimate');

  await updateDeviceSettings(page, { freeBytes: 150e6 });
  await setAirplaneMode(page, true);
  await page.reload();
  await waitForMapIdle(page);
  await saveScreenshot('offline-estimate-no-network-low-storage');
});

test('refusal', async ({ page, account, saveScreenshot }) => {
  const points = buildStraightTrack({ distanceM: 120_000, bearingDeg: 45 });
  const route = await createRoute(account, { name: 'Traversée des Alpes', points });
  await openApp(page, account, '/maps');
  await openDownloadScreen(page, route.name);
  await waitForMapIdle(page);
  await saveScreenshot('offline-estimate-refused');
});

test('empty', async ({ page, account, saveScreenshot }) => {
  await openApp(page, account, '/maps');
  await expect(page.getByText('Emportez la carte')).toBeVisible();
  await saveScreenshot('offline-maps-empty');

  await page.getByRole('button', { name: 'Télécharger autour d’un parcours' }).click();
  await saveScreenshot('offline-route-chooser-empty');
});
