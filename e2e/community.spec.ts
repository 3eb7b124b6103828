import { buildCoordinate, buildStraightTrack } from '@test/builders/trackBuilders';

import { createAccount, createEmailAddress } from './support/accounts';
import { openApp } from './support/device';
import { expect, test } from './support/fixtures';
import { showOnMap } from './support/map';
import { createRoute } from './support/routes';
import { expandSheet } from './support/sheet';
import { signInByEmail } from './support/signIn';
import { getRouteCard } from './support/sync';

test('a link opens signed out, is shown again after sign-in, and can be followed', async ({
  page,
  account,
}) => {
  const route = await createRoute(account, { visibility: 'link' });
  await page.goto(`/s/${route.shareToken}`);
  await expect(page.getByLabel('Carte du parcours').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1080,
  );

  await page.getByRole('button', { name: 'Se connecter' }).click();
  await signInByEmail(page, createEmailAddress());
  await page.getByRole('button', { name: 'Suivre' }).click();

  await expect(page.getByRole('button', { name: 'Démarrer la sortie' })).toBeVisible();
});

test('a link stays open when the session is revoked', async ({ page, account }) => {
  const route = await createRoute(await createAccount(), { visibility: 'link' });
  await openApp(page, account, `/s/${route.shareToken}`);
  await expect(page.getByRole('heading', { name: route.name })).toBeVisible();

  await account.http.delete('/account');

  await expect(page.getByRole('button', { name: 'Se connecter' })).toBeVisible();
});

test('the list of a searched area loads its second page on scroll', async ({ page, account }) => {
  // Far from the demo region, where other tests search.
  const buildStart = (index: number) => buildCoordinate({ northM: 200_000 + index * 300 });
  for (let index = 1; index <= 52; index++) {
    const points = buildStraightTrack({ start: buildStart(index) });
    await createRoute(account, { name: `Balade ${index}`, visibility: 'public', points });
  }
  // A busy browser runs no idle callback during a scroll, so the list must not depend on one.
  await page.addInitScript(() => {
    window.requestIdleCallback = () => 0;
  });
  await openApp(page, account, '/community');
  await expect(getRouteCard(page, 'Chalets de l’Alpe')).toBeAttached();

  await showOnMap(page, [buildStart(0)]);
  await page.getByRole('button', { name: 'Rechercher dans cette zone' }).click();
  await expandSheet(page);
  await getRouteCard(page, 'Balade 2').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getRouteCard(page, 'Balade 52').count()).toBe(1);
  }).toPass({ intervals: [200], timeout: 60_000 });
  // Lets the test run again on the same database.
  await page.close();
  await account.http.delete('/account');
});

test('dragging the distance slider filters the list', async ({ page, account }) => {
  await openApp(page, account, '/community');
  await expect(getRouteCard(page, 'Chalets de l’Alpe')).toBeAttached();

  await page.getByRole('button', { name: 'Distance' }).click();
  const thumb = await page.getByLabel('min', { exact: true }).boundingBox();
  if (!thumb) throw new Error('The minimum thumb has no bounding box');
  await page.mouse.move(thumb.x + thumb.width * 0.75, thumb.y + thumb.height / 2);
  await page.mouse.down();
  await page.mouse.move(172, thumb.y, { steps: 6 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Appliquer' }).click();

  await expect(page.getByRole('button', { name: /15\skm et plus/ })).toBeVisible();
  await expect(getRouteCard(page, 'Col des Chamois par le lac Noir')).toBeVisible();
  await expect(getRouteCard(page, 'Chalets de l’Alpe')).toHaveCount(0);
});
