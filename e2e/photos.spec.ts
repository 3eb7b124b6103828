import type { Page } from '@playwright/test';

import { openApp, setAirplaneMode } from './support/device';
import { expect, test } from './support/fixtures';
import { pickDemoPhotos } from './support/photos';
import { createRoute } from './support/routes';

async function expectPhotoLoaded(page: Page, name: string) {
  const image = page.getByRole('button', { name }).locator('img');
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
}

test('photos added offline show at once, then reach a second device', async ({
  page,
  secondPage,
  account,
}) => {
  const route = await createRoute(account);
  await openApp(page, account, `/routes/${route.id}`);
  await expect(page.getByRole('heading', { name: route.name })).toBeVisible();
  await setAirplaneMode(page, true);
  await page.getByLabel('Agrandir ou réduire le panneau').click();

  await pickDemoPhotos(page, 2);
  await expectPhotoLoaded(page, 'Photo 2 sur 2');
  await setAirplaneMode(page, false);

  await openApp(secondPage, account, `/routes/${route.id}`);
  await expectPhotoLoaded(secondPage, 'Photo 2 sur 2');
});
