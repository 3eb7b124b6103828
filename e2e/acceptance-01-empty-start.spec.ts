import { openApp } from './support/device';
import { expect, test } from './support/fixtures';

test('a new account shows the empty state and both create actions', async ({ page, account }) => {
  await openApp(page, account);

  await expect(page.getByText('Créez ou importez votre premier itinéraire')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nouvel itinéraire' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Importer un fichier GPX' })).toBeVisible();
});
