import { openApp } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton } from './support/getButton';
import { updateGpsSettings } from './support/recording';

test('denied location is explained with a settings link, until it is granted', async ({
  page,
  account,
}) => {
  await openApp(page, account);
  await updateGpsSettings(page, { access: 'denied' });

  await page.getByRole('tab', { name: 'Démarrer' }).click();

  await expect(
    page.getByRole('heading', { name: 'Lacet a besoin de votre position' }),
  ).toBeVisible();
  await expect(getButton(page, 'Ouvrir les réglages')).toBeVisible();

  await updateGpsSettings(page, { access: 'granted' });

  await expect(getButton(page, 'Démarrer la sortie')).toBeVisible();
});
