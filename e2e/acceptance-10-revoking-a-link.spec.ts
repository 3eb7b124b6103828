import type { Page } from '@playwright/test';

import { createAccount } from './support/accounts';
import { shareRoute } from './support/community';
import { openApp } from './support/device';
import { expect, test } from './support/fixtures';
import { createRoute, listRoutes } from './support/routes';

/** Returns the URL that ends the message handed to the system's share sheet. */
async function sendLink(page: Page): Promise<URL> {
  await page.getByRole('button', { name: 'Envoyer le lien' }).click();
  const handle = await page.waitForFunction(
    () => window.previewDevice.systemActivity.getState().sharedText,
  );
  const message = String(await handle.jsonValue());
  return new URL(message.slice(message.indexOf('http')));
}

test('the link of a route made private is unavailable in the app and on the web', async ({
  page,
  secondPage,
  account,
}) => {
  const author = await createAccount('Dominique');
  const route = await createRoute(author);
  await openApp(page, author, `/routes/${route.id}`);
  await shareRoute(page, 'Avec le lien');
  const link = await sendLink(page);
  await openApp(secondPage, account, link.pathname);
  await expect(secondPage.getByRole('heading', { name: route.name })).toBeVisible();
  await secondPage.goto(link.href);
  await expect(secondPage.getByRole('heading', { name: route.name })).toBeVisible();

  await page.getByRole('radio', { name: 'Privé' }).click();
  await expect.poll(() => listRoutes(author)).toMatchObject([{ shareToken: null }]);

  // A bare path resolves to the app, and the full URL to the server's page.
  for (const url of [link.pathname, link.href]) {
    await secondPage.goto(url);
    await expect(secondPage.getByRole('heading', { name: 'Parcours indisponible' })).toBeVisible();
  }
});
