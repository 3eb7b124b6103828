import type { Page } from '@playwright/test';

import { createEmailAddress } from './support/accounts';
import { openApp, setAirplaneMode } from './support/device';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { createRoute } from './support/routes';
import { signInByEmail } from './support/signIn';

async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Profil' }).click();
  await page.getByRole('button', { name: 'Se déconnecter' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Se déconnecter' }).click();
}

test('signs in by email code, and opens signed in without the network', async ({ page }) => {
  const title = page.getByRole('heading', { name: 'Mes parcours' });
  await page.goto('/');
  await signInByEmail(page, createEmailAddress());
  await expect(title).toBeVisible();

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await expect(title).toBeVisible();
});

test('signs in with Google, then out', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continuer avec Google' }).click();

  await signOut(page);

  await expect(page.getByLabel('Votre adresse e-mail')).toBeVisible();
});

test('revokes an offline sign-out when the network returns', async ({ page, account }) => {
  await openApp(page, account);
  await setAirplaneMode(page, true);
  await signOut(page);
  await expect(page.getByLabel('Votre adresse e-mail')).toBeVisible();
  const revocation = page.waitForResponse((response) => response.request().method() === 'DELETE');

  await setAirplaneMode(page, false);

  expect((await revocation).status()).toBe(204);
});

test('erases a signed-out account that was deleted elsewhere', async ({ page, account }) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  const route = await createRoute(account, { name: 'Lac Noir' });
  await openApp(page, account);
  await expect(page.getByText(route.name)).toBeVisible();
  await Promise.all([page.waitForResponse('**/auth/sessions/current'), signOut(page)]);
  expect(await readStorage()).toContain(route.name);
  await account.http.delete('/account');

  await page.reload();

  await expect.poll(readStorage).not.toContain(route.ownerId);
});

test.describe('on a phone set to English', () => {
  test.use({ locale: 'en-GB' });

  test('opens in French, and keeps English once it is chosen', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('button', { name: 'English' }).click();
    await expect(page.getByRole('button', { name: 'Get a code' })).toBeVisible();

    await page.reload();

    await expect(page.getByRole('button', { name: 'Get a code' })).toBeVisible();
  });
});

test('syncs units chosen offline to a second device', async ({ page, secondPage, account }) => {
  await openApp(page, account, '/profile');
  await page.getByRole('button', { name: 'Unités' }).click();
  await setAirplaneMode(page, true);
  await page.getByRole('radio', { name: 'Miles, pieds' }).click();

  await setAirplaneMode(page, false);
  await expect.poll(async () => (await account.http.get('/account')).data.units).toBe('imperial');
  await openApp(secondPage, account, '/profile');

  await expect(secondPage.getByText('Miles, pieds')).toBeVisible();
});

test('closes a sheet on a tap outside it', async ({ page, account }) => {
  await openApp(page, account, '/profile');
  await page.getByRole('button', { name: 'Langue' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.mouse.click(195, 100);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('saves a display name and a photo', async ({ page, account }) => {
  await openApp(page, account, '/profile');
  await page.getByRole('button', { name: 'Modifier mon profil' }).click();
  await page.getByLabel('Prénom ou pseudo').fill('Camille');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Ajouter une photo' }).click();
  await (await fileChooser).setFiles('dev/demo-region/photos/lac-noir.jpg');
  await expect(page.getByRole('button', { name: 'Changer de photo' })).toBeVisible();

  await page.getByRole('button', { name: 'Enregistrer' }).click();

  await expect(page.getByText('Camille')).toBeVisible();
  expect((await account.http.get('/account')).data.photoKey).toEqual(expect.any(String));
});
