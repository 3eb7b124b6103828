import { openApp } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton } from './support/getButton';
import { finishOuting, startFirstOuting } from './support/recording';
import { getSheetHandle } from './support/sheet';

test.beforeEach(async ({ page, account }) => {
  await page.clock.install();
  await openApp(page, account, '/start');
  await startFirstOuting(page);
  await page.clock.fastForward('15:00');
  await expect(page.getByRole('group', { name: /^Distance 1,\d/ })).toBeVisible();
});

test('an outing is resumed with its track after a restart', async ({ page }) => {
  await getButton(page, 'Réduire').click();
  await page.goto('/');

  await getButton(page.getByRole('dialog'), 'Reprendre').click();

  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect(page.getByRole('group', { name: /^Distance 1,\d/ })).toBeVisible();
});

test('an unsaved summary comes back after a restart', async ({ page }) => {
  await finishOuting(page);
  await getButton(page, 'Réduire').click();

  await page.goto('/');

  await expect(getButton(page, 'Enregistrer la sortie')).toBeVisible();
});

test('a tap on the handle reveals the splits of the summary', async ({ page }) => {
  await finishOuting(page);

  await getSheetHandle(page).click();

  await expect(page.getByRole('group', { name: /^Jusqu’à/ }).last()).toBeInViewport({ ratio: 1 });
});
