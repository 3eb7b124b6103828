import type { Schema } from '@/lib/api/schema';

import { createAccount, type TestAccount } from './support/accounts';
import { openApp } from './support/device';
import { expect, test } from './support/fixtures';
import { createRoute, readDemoTrack } from './support/routes';
import { signInByEmail } from './support/signIn';

async function searchRouteIds(account: TestAccount, geohash: string): Promise<string[]> {
  const { data } = await account.http.get<Schema<'CommunityPage'>>('/community', {
    params: { geohash },
  });
  return data.routes.map(({ id }) => id);
}

test('deleting the account signs out both devices and removes its routes from search', async ({
  page,
  secondPage,
  account,
}) => {
  const otherAccount = await createAccount();
  const route = await createRoute(account, {
    name: 'Sommet des Vernes',
    visibility: 'public',
    points: await readDemoTrack('sommet-des-vernes'),
  });
  expect(await searchRouteIds(otherAccount, route.startGeohash)).toContain(route.id);
  await openApp(secondPage, account);
  await expect(secondPage.getByText(route.name)).toBeVisible();
  await openApp(page, account, '/profile');

  await page.getByRole('button', { name: 'Supprimer mon compte et mes données' }).click();
  await expect(page.getByRole('heading', { name: 'Supprimer mon compte' })).toBeVisible();
  await page.getByRole('button', { name: 'Supprimer mon compte et mes données' }).click();
  await page.getByRole('button', { name: 'Supprimer définitivement' }).click();

  await test.step('each device is signed out and holds nothing of the account', async () => {
    for (const devicePage of [page, secondPage]) {
      await expect(devicePage.getByText('Votre compte a été supprimé.')).toBeVisible();
      await expect
        .poll(() => devicePage.evaluate(() => JSON.stringify(localStorage)))
        .not.toContain(route.ownerId);
    }
  });
  await test.step('the route is gone from search', async () => {
    expect(await searchRouteIds(otherAccount, route.startGeohash)).not.toContain(route.id);
  });
  await test.step('the address signs up again to an empty account', async () => {
    await signInByEmail(page, account.email);
    await expect(page.getByText('Créez ou importez votre premier itinéraire')).toBeVisible();
  });
});
