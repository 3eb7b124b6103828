import type { Page } from '@playwright/test';

/** Presses the import button of My Routes and answers the file picker. */
export async function pickGpxFile(page: Page, file: string | { name: string; content: string }) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Importer un fichier GPX' }).click();
  await (
    await fileChooser
  ).setFiles(
    typeof file === 'string'
      ? file
      : { name: file.name, mimeType: 'application/gpx+xml', buffer: Buffer.from(file.content) },
  );
}
