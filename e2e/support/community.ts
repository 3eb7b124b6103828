import { expect, type Page } from '@playwright/test';

/** Starts on the Community tab. */
export async function searchAroundPlace(page: Page, placeName: string) {
  await page.getByRole('button', { name: 'Rechercher un lieu' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').fill(placeName);
  await dialog.getByText(placeName, { exact: true }).click();
}

/** Starts on Route Detail and leaves the share sheet open. */
export async function shareRoute(page: Page, visibilityLabel: 'Avec le lien' | 'Public') {
  await page.getByRole('button', { name: 'Partager' }).click();
  await page.getByRole('radio', { name: visibilityLabel }).click();
  await expect(page.getByRole('button', { name: 'Envoyer le lien' })).toBeEnabled();
}
