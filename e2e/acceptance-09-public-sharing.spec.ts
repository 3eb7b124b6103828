import { createAccount } from './support/accounts';
import { searchAroundPlace, shareRoute } from './support/community';
import { openApp } from './support/device';
import { expect, test } from './support/fixtures';
import { createRoute, listRoutes, readDemoTrack } from './support/routes';
import { getRouteCard } from './support/sync';

test('a second account finds a public route near its start town and copies it', async ({
  page,
  secondPage,
  account,
}) => {
  const author = await createAccount('Dominique');
  const route = await createRoute(author, {
    name: 'Tour des chalets',
    points: await readDemoTrack('chalets-de-l-alpe'),
  });
  await openApp(page, author, `/routes/${route.id}`);
  await shareRoute(page, 'Public');

  await openApp(secondPage, account);
  await secondPage.getByRole('tab', { name: 'Communauté' }).click();
  await searchAroundPlace(secondPage, 'Valcroze');
  await getRouteCard(secondPage, route.name).filter({ hasText: 'Dominique' }).click();
  await secondPage.getByRole('button', { name: 'Copier dans mes parcours' }).click();

  await expect
    .poll(() => listRoutes(account))
    .toMatchObject([{ name: route.name, visibility: 'private', sourceRouteId: route.id }]);
  await secondPage.getByRole('button', { name: 'Ouvrir ma copie' }).click();
  await expect(secondPage.getByText('Copie d’un autre parcours')).toBeVisible();
  // Keeps the route out of other tests' search results.
  await author.http.delete('/account');
});
