import type { Page } from '@playwright/test';

export const DEMO_PHOTO_NAMES = [
  'lac-noir',
  'pic-de-l-arvette-en-automne',
  'lac-verdet-le-soir',
  'cretes-depuis-le-dome-de-la-buffe',
];

export async function pickDemoPhotos(page: Page, photoCount: number): Promise<void> {
  await page.getByRole('button', { name: 'Ajouter des photos' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choisir dans la galerie' }).click();
  await (
    await fileChooser
  ).setFiles(
    DEMO_PHOTO_NAMES.slice(0, photoCount).map((name) => `dev/demo-region/photos/${name}.jpg`),
  );
}
