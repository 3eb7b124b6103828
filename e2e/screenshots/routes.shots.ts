import { openApp, setAirplaneMode } from '../support/device';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { pickGpxFile } from '../support/gpx';
import { waitForMapIdle } from '../support/map';
import { createRoute, LONG_ROUTE_NAME, readDemoTrack, uploadDemoPhoto } from '../support/routes';

const DESCRIPTION =
  'Montée en forêt jusqu’aux chalets de Pralong, puis long balcon entre les deux lacs.';

test('route list', async ({ page, saveScreenshot }) => {
  await openApp(page, { email: 'camille@example.com' });
  await expect(page.locator('img').nth(8)).toBeAttached();
  await saveScreenshot('routes-list');

  await page.getByRole('button', { name: 'Rechercher un parcours' }).click();
  await page.getByRole('textbox', { name: 'Rechercher un parcours' }).fill('everest');
  await saveScreenshot('routes-no-match');
});

test('empty and loading route list', async ({ page, account, saveScreenshot }) => {
  await page.route('**/routes?since=*', () => undefined);
  await openApp(page, account);
  await expect(page.getByRole('heading', { name: 'Mes parcours' })).toBeVisible();
  await saveScreenshot('routes-loading');

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('Créez ou importez votre premier itinéraire')).toBeVisible();
  await saveScreenshot('routes-empty');
});

test('route detail and its sheets', async ({ page, account, saveScreenshot }) => {
  await account.http.patch('/account', { displayName: 'Camille' });
  const photoKeys = [await uploadDemoPhoto(account, 'lac-noir')];
  const route = await createRoute(account, { description: DESCRIPTION, photoKeys });
  await openApp(page, account, `/routes/${route.id}`);
  await waitForMapIdle(page);
  await saveScreenshot('route-detail');

  await page.getByRole('button', { name: 'Partager' }).click();
  await page.getByRole('radio', { name: /Avec le lien/ }).click();
  await expect(page.getByRole('button', { name: 'Envoyer le lien' })).toBeEnabled();
  await saveScreenshot('share');

  await setAirplaneMode(page, true);
  await page.getByRole('radio', { name: /Privé/ }).click();
  await expect(page.getByText(/reste partagé/)).toBeVisible();
  await saveScreenshot('share-offline');

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Plus d’options' }).click();
  await saveScreenshot('route-menu');

  await page.getByRole('button', { name: 'Supprimer le parcours' }).click();
  await saveScreenshot('route-delete');
});

test('long name and no elevation', async ({ page, account, saveScreenshot }) => {
  const points = (await readDemoTrack('lac-verdet')).map(({ lat, lon }) => ({ lat, lon }));
  const route = await createRoute(account, { name: LONG_ROUTE_NAME, points });
  await openApp(page, account);
  await expect(page.locator('img').first()).toBeAttached();
  await saveScreenshot('routes-long-name');

  await page.getByText(LONG_ROUTE_NAME).click();
  await waitForMapIdle(page);
  await saveScreenshot('route-detail-long-name');

  await page.goto(`/routes/${route.ownerId}`);
  await expect(page.getByText('Parcours indisponible')).toBeVisible();
  await saveScreenshot('route-unavailable');
});

test('alpine route', async ({ page, account, saveScreenshot }) => {
  const points = await readDemoTrack('sommet-des-vernes');
  const waypoints = points
    .map(({ lat, lon }, index) => ({ index, lat, lon, snapped: true, hasAlpineSection: true }))
    .slice(-1);
  const route = await createRoute(account, {
    name: 'Sommet des Vernes',
    visibility: 'link',
    points,
    waypoints,
  });
  await openApp(page, account, `/routes/${route.id}`);
  await waitForMapIdle(page);
  await saveScreenshot('route-detail-alpine');

  await page.goto(`${API_URL}/s/${route.shareToken}`);
  await page.getByText('Passage alpin').scrollIntoViewIfNeeded();
  await saveScreenshot('share-page');
});

test('import', async ({ page, account, saveScreenshot }) => {
  await openApp(page, account);
  await pickGpxFile(page, { name: 'corrupt.gpx', content: '<gpx><trk>' });
  await expect(page.getByText('Ce fichier GPX n’est pas valide')).toBeVisible();
  await saveScreenshot('import-invalid');

  await page.getByRole('button', { name: 'Retour' }).click();
  await pickGpxFile(page, 'dev/demo-region/routes/refuge-de-l-etoile.gpx');
  await waitForMapIdle(page);
  await saveScreenshot('import-preview');
});
