import type { Page } from '@playwright/test';

import { openApp, setAirplaneMode } from './support/device';
import { expect, test } from './support/fixtures';
import { DEMO_PHOTO_NAMES, pickDemoPhotos } from './support/photos';
import { createRoute, uploadDemoPhoto } from './support/routes';
import { expandSheet } from './support/sheet';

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
  await expandSheet(page);

  await pickDemoPhotos(page, 2);
  await expectPhotoLoaded(page, 'Photo 2 sur 2');
  await setAirplaneMode(page, false);

  await openApp(secondPage, account, `/routes/${route.id}`);
  await expectPhotoLoaded(secondPage, 'Photo 2 sur 2');
});

test.describe('the viewer', () => {
  test.beforeEach(async ({ page, account }) => {
    const photoKeys = await Promise.all(
      DEMO_PHOTO_NAMES.slice(0, 2).map((name) => uploadDemoPhoto(account, name)),
    );
    const route = await createRoute(account, { photoKeys });
    await openApp(page, account, `/routes/${route.id}`);
    await expandSheet(page);
    await page.getByRole('button', { name: 'Photo 1 sur 2' }).click();
    await expect(page.getByRole('dialog').locator('img').first()).toBeVisible();
  });

  test('follows a swipe to the next photo', async ({ page }) => {
    await page.mouse.move(340, 400);
    await page.mouse.down();
    await page.mouse.move(40, 400, { steps: 8 });
    await page.mouse.up();

    await expect(page.getByText('Photo 2 sur 2')).toBeVisible();
  });

  test('enlarges a photo with a pinch', async ({ page, context }) => {
    const image = page.getByRole('dialog').locator('img').first();
    const getWidth = () => image.evaluate((element) => element.getBoundingClientRect().width);
    const initialWidth = await getWidth();

    const devTools = await context.newCDPSession(page);
    await devTools.send('Input.synthesizePinchGesture', {
      x: 195,
      y: 420,
      scaleFactor: 3,
      gestureSourceType: 'touch',
    });

    await expect.poll(getWidth).toBeGreaterThan(initialWidth);
  });
});
