import { buildNextWrite } from '@test/builders/routeBuilders';

import { openApp, setAirplaneMode } from '../support/device';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { waitForMapIdle } from '../support/map';
import { DEMO_PHOTO_NAMES, pickDemoPhotos } from '../support/photos';
import { createRoute, LONG_ROUTE_NAME, readDemoTrack } from '../support/routes';
import { expandSheet } from '../support/sheet';
import { getRouteCard, renameRoute } from '../support/sync';

test('sync states', async ({ page, account, saveScreenshot }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  const route = await createRoute(account, {
    name: 'Lac',
    points: await readDemoTrack('lac-verdet'),
  });
  for (const name of ['Lac Verdet', 'Lac Verdet par la forêt']) {
    await account.http.put(`/routes/${route.id}`, buildNextWrite(route, { name }), {
      validateStatus: null,
    });
  }
  const editedRoute = await createRoute(account);
  await openApp(page, account);
  await expect(page.getByText('Conflit', { exact: true })).toBeVisible();
  await saveScreenshot('sync-badges');
  await page.getByRole('tab', { name: 'Profil' }).click();
  await pressButton('Synchronisation');
  await expect(page.getByRole('heading', { name: 'À jour' })).toBeVisible();
  await saveScreenshot('sync');

  await pressButton('Retour');
  await page.getByRole('tab', { name: 'Parcours' }).click();
  await setAirplaneMode(page, true);
  await renameRoute(page, editedRoute.name, LONG_ROUTE_NAME);
  await saveScreenshot('sync-banner-offline');
  await pressButton('Hors ligne · 1 modification');
  await saveScreenshot('sync-offline');

  await page.route(`${API_URL}/routes/${editedRoute.id}`, (request) =>
    request.continue({ postData: '{}' }),
  );
  await setAirplaneMode(page, false);
  await expect(page.getByRole('heading', { name: 'Envoi impossible' })).toBeVisible();
  await saveScreenshot('sync-rejected');
  await pressButton(LONG_ROUTE_NAME);
  await waitForMapIdle(page);
  await saveScreenshot('sync-notice-rejected');

  await pressButton('Retour');
  await getRouteCard(page, 'Lac Verdet (copie en conflit)').click();
  await waitForMapIdle(page);
  await saveScreenshot('sync-notice-conflict');
});

test('first sync', async ({ page, account, saveScreenshot }) => {
  await createRoute(account);
  await page.route(`${API_URL}/routes?since=*`, () => undefined);
  await page.route(`${API_URL}/routes?since=0`, async (request) => {
    const response = await request.fetch();
    await request.fulfill({ response, json: { ...(await response.json()), hasMore: true } });
  });
  await openApp(page, account);
  await expect(page.getByText('1 reçu')).toBeVisible();
  await saveScreenshot('sync-banner-first-sync');
});

test('photos', async ({ page, account, saveScreenshot }) => {
  const route = await createRoute(account);
  await openApp(page, account);
  await getRouteCard(page, route.name).click();
  await expect(page.getByRole('heading', { name: route.name })).toBeVisible();
  await expandSheet(page);

  await pickDemoPhotos(page, DEMO_PHOTO_NAMES.length);
  await page.getByRole('button', { name: '4/10' }).scrollIntoViewIfNeeded();
  await saveScreenshot('photos');

  await page.getByRole('button', { name: 'Photo 2 sur 4' }).click();
  await saveScreenshot('photos-viewer');

  for (const remainingCount of [3, 2]) {
    await page.getByRole('button', { name: 'Retirer la photo' }).click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Retirer' }).click();
    await expect(page.getByText(`Photo 2 sur ${remainingCount}`)).toBeVisible();
  }
  await page.getByRole('button', { name: 'Fermer' }).click();
  await saveScreenshot('photos-two');
});
