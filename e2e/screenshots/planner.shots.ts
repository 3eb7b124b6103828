import { openApp, setAirplaneMode } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { getPagePoint, tapMap, waitForMapIdle } from '../support/map';
import { drawRoute, LAKE_LOOP, startDrag, waitForLegs } from '../support/planner';
import { createRoute, LONG_ROUTE_NAME } from '../support/routes';

test('planner', async ({ page, account, saveScreenshot }) => {
  await account.http.patch('/account', { displayName: 'Camille' });
  await openApp(page, account, '/planner');
  await waitForMapIdle(page);
  await saveScreenshot('planner-empty');

  await drawRoute(page, LAKE_LOOP);
  await getButton(page, 'Boucler').click();
  await waitForLegs(page);
  await saveScreenshot('planner');

  await getButton(page, '7 points').click();
  await saveScreenshot('planner-points');
  await getButton(page, 'Fermer').click();

  await getButton(page, 'Enregistrer l’itinéraire').click();
  await page.getByRole('textbox', { name: 'Nom' }).fill('Boucle des lacs');
  await saveScreenshot('planner-save');
  await page.getByRole('textbox', { name: 'Nom' }).fill(`${LONG_ROUTE_NAME} Bis`);
  await page.getByRole('radio', { name: 'Public' }).click();
  await saveScreenshot('planner-save-invalid');
  await getButton(page, 'Fermer').click();

  await getButton(page, /^Sport/).click();
  await saveScreenshot('planner-sport');
  await getButton(page, 'Fermer').click();

  await getButton(page, 'Point 3').click();
  await saveScreenshot('planner-selected');

  await startDrag(getButton(page, 'Point 3'), await getPagePoint(page, { lat: 45.23, lon: 6.082 }));
  await saveScreenshot('planner-dragging');
});

test('planner on an activity', async ({ page, account, saveScreenshot }) => {
  const route = await createRoute(account, { kind: 'recorded', durationS: 18_000 });
  await openApp(page, account);
  await page.getByText(route.name).click();
  await getButton(page, 'Modifier').click();
  await expect(getButton(page, 'Enregistrer une copie')).toBeVisible();
  await waitForMapIdle(page);
  await saveScreenshot('planner-copy');

  await setAirplaneMode(page, true);
  await tapMap(page, { lat: 45.211, lon: 6.118 });
  await saveScreenshot('planner-offline');

  await setAirplaneMode(page, false);
  await expect(getButton(page, /n’a pas pu suivre les sentiers/)).toBeVisible();
  await saveScreenshot('planner-retry');

  await getButton(page, 'Quitter le tracé').click();
  await saveScreenshot('planner-leave');
});

test('place search', async ({ page, account, saveScreenshot }) => {
  await openApp(page, account, '/planner');
  await waitForMapIdle(page);
  await getButton(page, 'Rechercher un lieu').click();
  await saveScreenshot('place-search');

  await page.getByRole('textbox').fill('sagnes');
  const refuge = getButton(page, /^Refuge des Sagnes/);
  await expect(refuge).toBeVisible();
  await saveScreenshot('place-search-results');

  await refuge.click();
  await waitForMapIdle(page);
  await saveScreenshot('place-search-selected');

  await setAirplaneMode(page, true);
  await getButton(page, 'Rechercher un lieu').click();
  await saveScreenshot('place-search-offline');
});
