import { openApp, setAirplaneMode } from './support/device';
import { expect, test } from './support/fixtures';
import { expectPlainBackground, expectTopographicTiles, getSourceCoordinates } from './support/map';
import {
  blockDetailedTiles,
  downloadAroundRoute,
  expectAreaReady,
  openDownloadScreen,
  waitForStall,
} from './support/offlineMaps';
import { createRoute, readDemoTrack } from './support/routes';

const ROUTE_NAME = 'Lac Verdet';
const NO_MAP_NOTICE = 'Zone non téléchargée';

test.beforeEach(async ({ page, account }) => {
  await createRoute(account, { name: ROUTE_NAME, points: await readDemoTrack('lac-verdet') });
  await page.clock.install();
  await openApp(page, account);
});

test('a downloaded area is drawn after a restart with no network', async ({ page }) => {
  await downloadAroundRoute(page, ROUTE_NAME);

  await setAirplaneMode(page, true);
  await page.reload();
  await page.getByRole('button', { name: /^Lac Verdet \d+\sMo/ }).click();

  await expectTopographicTiles(page);
  await expect(page.getByText(NO_MAP_NOTICE)).toBeHidden();
});

test('a deleted area leaves its route over a plain background with a notice', async ({ page }) => {
  await downloadAroundRoute(page, ROUTE_NAME);
  await page.getByRole('button', { name: 'Supprimer la carte' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Supprimer' }).click();
  await expect(page.getByText('Carte supprimée')).toBeVisible();

  await setAirplaneMode(page, true);
  await page.reload();
  await openDownloadScreen(page, ROUTE_NAME);

  await expect(page.getByText(NO_MAP_NOTICE)).toBeVisible();
  await expectPlainBackground(page);
  expect(await getSourceCoordinates(page, 'route')).not.toHaveLength(0);
});

test('an interrupted download resumes after a restart', async ({ page }) => {
  const unblockTiles = await blockDetailedTiles(page);
  await openDownloadScreen(page, ROUTE_NAME);
  await page.getByRole('button', { name: 'Télécharger la carte' }).click();
  await expect(page.getByText('Téléchargement en cours')).toBeVisible();

  await page.reload();
  await unblockTiles();

  await expectAreaReady(page);
});

test('a stalled download fails and completes when retried', async ({ page }) => {
  const unblockTiles = await blockDetailedTiles(page);
  await openDownloadScreen(page, ROUTE_NAME);
  await page.getByRole('button', { name: 'Télécharger la carte' }).click();
  await waitForStall(page);

  await unblockTiles();
  await page.getByRole('button', { name: 'Réessayer' }).click();

  await expectAreaReady(page);
});
