import { expect, type Page } from '@playwright/test';

/** Starts on the Community tab. */
export async function searchAroundPlace(page: Page, placeName: string) {
  await page.getByRole('button', { name: 'Rechercher un lieu' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').fill(placeName);
  await dialog.getByText(placeName, { exact: true }).click();
}

export async function expandSheet(page: Page) {
  await page.getByLabel('Agrandir ou réduire le panneau').filter({ visible: true }).hover();
  await page.mouse.down();
  await page.mouse.move((page.viewportSize()?.width ?? 0) / 2, 100, { steps: 8 });
  await page.mouse.up();
}

/** Starts on Route Detail and leaves the share sheet open. */
export async function shareRoute(page: Page, visibilityLabel: 'Avec le lien' | 'Public') {
  await page.getByRole('button', { name: 'Partager' }).click();
  await page.getByRole('radio', { name: visibilityLabel }).click();
  await expect(page.getByRole('button', { name: 'Envoyer le lien' })).toBeEnabled();
}
