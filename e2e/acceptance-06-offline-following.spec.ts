import { computeDistanceM } from '@/lib/geo/distance';

import { openApp, setAirplaneMode } from './support/device';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { expectTopographicTiles, getSourceCoordinates } from './support/map';
import { downloadAroundRoute } from './support/offlineMaps';
import { startFirstOuting } from './support/recording';
import { createRoute } from './support/routes';

test('a downloaded route is followed on its map with no network', async ({
  page,
  context,
  account,
}) => {
  await createRoute(account);
  await page.clock.install();
  await openApp(page, account);
  await downloadAroundRoute(page, 'Boucle des lacs');

  await setAirplaneMode(page, true);
  await context.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await page.getByRole('tab', { name: 'Parcours' }).click();
  await page.getByRole('button', { name: 'Boucle des lacs' }).click();
  await page.getByRole('button', { name: 'Suivre' }).click();
  await expect(page.getByText('Prêt à partir')).toBeVisible();
  await expect(
    page.getByText('Carte disponible hors ligne').filter({ visible: true }),
  ).toBeVisible();
  await startFirstOuting(page);
  const [start] = await getSourceCoordinates(page, 'position');
  await page.clock.fastForward('15:00');

  await expect(page.getByRole('group', { name: /^Restant 10,\d\skm$/ })).toBeVisible();
  await expectTopographicTiles(page);
  const [position] = await getSourceCoordinates(page, 'position');
  expect(start && position && computeDistanceM(start, position)).toBeGreaterThan(300);
});
