import { readFile } from 'node:fs/promises';

import { parseGpx } from '@/lib/gpx/parseGpx';

import { openApp } from './support/device';
import { expect, test } from './support/fixtures';
import { pickGpxFile } from './support/gpx';
import { createRoute, listRoutes } from './support/routes';

const GPX_PATH = 'dev/demo-region/routes/lac-verdet.gpx';

test('an imported file reaches the server with its original', async ({ page, account }) => {
  await openApp(page, account);

  await pickGpxFile(page, GPX_PATH);
  await page.getByRole('button', { name: 'Ajouter à mes parcours' }).click();

  await expect.poll(() => listRoutes(account)).toMatchObject([{ name: 'Lac Verdet' }]);
  const [route] = await listRoutes(account);
  const original = await account.http.get(`/media/${route?.fileKey}`);
  expect(original.data).toBe(await readFile(GPX_PATH, 'utf8'));
});

test('an exported file holds the name and the points of the route', async ({ page, account }) => {
  const { id, name, points } = await createRoute(account, { name: 'Crêt & lac <été>' });
  await openApp(page, account, `/routes/${id}`);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Exporter' }).click();

  const exportPath = await (await download).path();
  expect(await parseGpx(await readFile(exportPath))).toMatchObject({ name, points });
});
