import { openApp, setAirplaneMode } from '../support/device';
import { expect, test } from '../support/fixtures';
import { waitForMapIdle } from '../support/map';
import { createRoute } from '../support/routes';

test('3D view', async ({ page, account, saveScreenshot }) => {
  const route = await createRoute(account);
  await openApp(page, account, `/terrain?routeId=${route.id}`);
  const playButton = page.getByRole('button', { name: 'Survoler le parcours' });
  await waitForMapIdle(page);
  await saveScreenshot('terrain');

  await playButton.click();
  await expect(page.getByLabel(/^Distance (0,[3-9]|[1-9])/)).toBeVisible();
  await page.getByRole('button', { name: 'Mettre le survol en pause' }).click();
  await saveScreenshot('terrain-flight');

  await setAirplaneMode(page, true);
  await expect(page.getByText('La 3D nécessite une connexion')).toBeVisible();
  await saveScreenshot('terrain-offline');
});
