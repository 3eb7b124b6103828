import { openApp } from './support/device';
import { expect, test } from './support/fixtures';
import { pickGpxFile } from './support/gpx';
import { listRoutes } from './support/routes';

test('a corrupt file shows its error and adds nothing', async ({ page, account }) => {
  await openApp(page, account);

  await pickGpxFile(page, { name: 'corrupt.gpx', content: '<gpx><trk><trkseg><trkpt lat="45.2' });

  await expect(page.getByText('Ce fichier GPX n’est pas valide')).toBeVisible();
  await page.getByRole('button', { name: 'Retour' }).click();
  await expect(page.getByText('Créez ou importez votre premier itinéraire')).toBeVisible();
  expect(await listRoutes(account)).toEqual([]);
});
