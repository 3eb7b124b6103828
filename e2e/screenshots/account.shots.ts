import { STORAGE_FORMAT_VERSION } from '@/lib/storage/formatVersion';

import { createEmailAddress, readEmailCode } from '../support/accounts';
import { openApp, setAirplaneMode } from '../support/device';
import { expect, test } from '../support/fixtures';
import { createRoute, uploadDemoPhoto } from '../support/routes';
import { getCodeField, submitEmail } from '../support/signIn';

test('sign-in', async ({ page, saveScreenshot }) => {
  const email = createEmailAddress();
  await page.goto('/unknown');
  await expect(page.getByText('Vous êtes hors sentier')).toBeVisible();
  await saveScreenshot('not-found');

  await page.getByRole('button', { name: 'Revenir à l’accueil' }).click();
  await expect(page.getByLabel('Votre adresse e-mail')).toBeVisible();
  await saveScreenshot('sign-in');

  await page.getByRole('link', { name: 'Vos données et vos droits' }).click();
  await saveScreenshot('privacy');
  await page.getByText('licence ODbL').scrollIntoViewIfNeeded();
  await saveScreenshot('privacy-rights');
  await page.getByRole('button', { name: 'Retour' }).click();

  await page.getByRole('button', { name: 'Recevoir un code' }).click();
  await saveScreenshot('sign-in-invalid');

  await submitEmail(page, email);
  await getCodeField(page).fill('4815');
  await saveScreenshot('sign-in-code');

  await getCodeField(page).fill((await readEmailCode(email)) === '111111' ? '222222' : '111111');
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('sign-in-code-rejected');
});

// Uses its own page, because the `page` fixture fails a test that logs an error.
test('crash', async ({ browser, saveScreenshot }) => {
  const page = await browser.newPage();
  await page.addInitScript(
    (key) => localStorage.setItem(key, 'invalid JSON'),
    `${STORAGE_FORMAT_VERSION}/device/user`,
  );
  await page.goto('/');
  await expect(page.getByText('Lacet a trébuché')).toBeVisible();
  await saveScreenshot('crash', page);
  await page.close();
});

test('profile', async ({ page, account, saveScreenshot }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  await account.http.patch('/account', { displayName: 'Camille' });
  await createRoute(account, { kind: 'recorded', durationS: 18_720 });
  await openApp(page, account, '/profile');
  await expect(page.getByText('À jour')).toBeVisible();
  await saveScreenshot('profile');

  await pressButton('Apparence');
  await saveScreenshot('profile-appearance');
  await pressButton('Fermer');

  await pressButton('Se déconnecter');
  await saveScreenshot('profile-sign-out');
  await pressButton('Annuler');

  await pressButton('Stockage');
  await expect(page.getByText('Utilisés par Lacet')).toBeVisible();
  await saveScreenshot('profile-storage');
  await pressButton('Retour');

  await pressButton('Supprimer mon compte');
  await saveScreenshot('profile-deletion');
  await setAirplaneMode(page, true);
  await saveScreenshot('profile-deletion-offline');

  await setAirplaneMode(page, false);
  await pressButton('Supprimer mon compte');
  await pressButton('Supprimer définitivement');
  await expect(page.getByText('Votre compte a été supprimé.')).toBeVisible();
  await saveScreenshot('sign-in-account-deleted');
});

test('profile with a photo and a long name', async ({ page, account, saveScreenshot }) => {
  await account.http.patch('/account', {
    displayName: 'Marie-Charlotte de La Roche-Saint-Aubin',
    photoKey: await uploadDemoPhoto(account, 'lac-noir'),
  });
  await openApp(page, account, '/profile');
  await expect(page.getByText('À jour')).toBeVisible();
  await saveScreenshot('profile-long-name');

  await page.getByRole('button', { name: 'Modifier mon profil' }).click();
  await saveScreenshot('profile-edit');

  await page.route('**/account', (route) => route.abort());
  await page.getByRole('button', { name: 'Enregistrer' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('profile-edit-failed');
});
