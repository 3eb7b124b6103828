import type { Page } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { searchAroundPlace } from '../support/community';
import { openApp, setAirplaneMode } from '../support/device';
import { expect, test } from '../support/fixtures';
import { showOnMap, waitForMapIdle } from '../support/map';
import { createRoute, LONG_ROUTE_NAME, readDemoTrack, uploadDemoPhoto } from '../support/routes';
import { expandSheet } from '../support/sheet';
import { getRouteCard } from '../support/sync';

const SEARCH_URL = /\/community\?/;

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first().click();

async function createLinkRoute(name: string, displayName: string) {
  const author = await createAccount(displayName);
  const photoNames = ['lac-noir', 'pic-de-l-arvette-en-automne', 'lac-verdet-le-soir'];
  return createRoute(author, {
    name,
    visibility: 'link',
    description:
      'La grande classique au départ de Valcroze, par les chalets de Pralong, le lac des Sagnes puis le lac Noir. Partez tôt pour avoir les reflets.',
    photoKeys: await Promise.all(photoNames.map((photoName) => uploadDemoPhoto(author, photoName))),
  });
}

test('search and selection', async ({ page, account, saveScreenshot }) => {
  await openApp(page, account, '/community');
  await searchAroundPlace(page, 'Valcroze');
  await expect(getRouteCard(page, 'Boucle des lacs').first()).toBeAttached();
  await waitForMapIdle(page);
  await saveScreenshot('community');

  await showOnMap(page, (await readDemoTrack()).slice(0, 2));
  await saveScreenshot('community-map-moved');

  await page
    .getByRole('button', { name: /^Départs de/ })
    .and(page.locator('[aria-selected=true]'))
    .click();
  await waitForMapIdle(page);
  await saveScreenshot('community-trailhead');

  await pressButton(page, 'Tout afficher');
  await expandSheet(page);
  await saveScreenshot('community-list');

  await getRouteCard(page, 'Boucle des lacs').first().click();
  await expect(page.getByRole('button', { name: 'Copier dans mes parcours' })).toBeVisible();
  await waitForMapIdle(page);
  await saveScreenshot('community-route');
});

test('filters and states', async ({ page, account, saveScreenshot }) => {
  await page.route(SEARCH_URL, () => undefined);
  await openApp(page, account, '/community');
  await waitForMapIdle(page);
  await saveScreenshot('community-loading');

  await page.route(SEARCH_URL, (route) => route.abort());
  await pressButton(page, 'Sport');
  await saveScreenshot('community-sport-filter');

  await page.getByRole('radio', { name: 'Randonnée' }).click();
  await expect(page.getByText('Recherche impossible')).toBeVisible();
  await saveScreenshot('community-error');

  await page.unrouteAll();
  await pressButton(page, 'Dénivelé');
  await page.getByRole('radio', { name: /^800/ }).click();
  await saveScreenshot('community-climb-filter');

  await pressButton(page, 'Appliquer');
  await expect(getRouteCard(page, 'Boucle des lacs').first()).toBeVisible();
  await waitForMapIdle(page);
  await setAirplaneMode(page, true);
  await saveScreenshot('community-offline-results');

  await pressButton(page, 'Distance');
  await page.getByRole('radio', { name: /^Jusqu’à/ }).click();
  await pressButton(page, 'Appliquer');
  await saveScreenshot('community-offline');

  await setAirplaneMode(page, false);
  await pressButton(page, /^Sport/);
  await page.getByRole('radio', { name: 'Vélo' }).click();
  await expect(page.getByText('Aucun parcours ne correspond')).toBeVisible();
  await saveScreenshot('community-no-match');

  await pressButton(page, 'Effacer les filtres');
  await showOnMap(page, [{ lat: 46.5, lon: 3 }]);
  await pressButton(page, 'Rechercher dans cette zone');
  await expect(page.getByText('Aucun parcours par ici')).toBeVisible();
  await saveScreenshot('community-empty');
});

test('link, signed in', async ({ page, account, saveScreenshot }) => {
  const route = await createLinkRoute('Boucle des lacs', 'Dominique');
  await openApp(page, account, `/s/${route.shareToken}`);
  await waitForMapIdle(page);
  await expandSheet(page);
  await saveScreenshot('shared-route');

  const longRoute = await createLinkRoute(
    LONG_ROUTE_NAME,
    'Marie-Charlotte de la Roche-Saint-Aubin',
  );
  await page.goto(`/s/${longRoute.shareToken}`);
  await waitForMapIdle(page);
  await pressButton(page, 'Copier dans mes parcours');
  await saveScreenshot('shared-route-copied');
});

test('link, signed out', async ({ page, saveScreenshot }) => {
  const route = await createLinkRoute('Boucle des lacs', 'Dominique');
  await page.goto(`/s/${route.shareToken}`);
  await expect(page.getByLabel('Carte du parcours').locator('img')).toBeVisible();
  await saveScreenshot('shared-route-guest');

  await page.getByRole('button', { name: 'Exporter' }).scrollIntoViewIfNeeded();
  await saveScreenshot('shared-route-guest-end');

  await pressButton(page, 'Se connecter');
  await saveScreenshot('shared-route-sign-in');

  await page.goto('/s/revoked');
  await expect(page.getByText('Parcours indisponible')).toBeVisible();
  await saveScreenshot('shared-route-unavailable');

  await setAirplaneMode(page, true);
  await page.goto(`/s/${route.shareToken}`);
  await expect(page.getByText('Ce parcours nécessite une connexion')).toBeVisible();
  await saveScreenshot('shared-route-offline');
});
