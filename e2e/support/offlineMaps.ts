import { expect, type Page } from '@playwright/test';

import { API_URL } from './environment';

const DOWNLOAD_TIMEOUT_MS = 60_000;

export async function expectAreaReady(page: Page): Promise<void> {
  await expect(page.getByText(/^Prêtes? pour le terrain$/).filter({ visible: true })).toBeVisible({
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
}

/** From any tab, opens the download screen of the route named `routeName`. */
export async function openDownloadScreen(page: Page, routeName: string): Promise<void> {
  await page.getByRole('tab', { name: 'Cartes' }).click();
  await page.getByRole('button', { name: 'Télécharger autour d’un parcours' }).click();
  await page.getByRole('dialog').getByRole('button', { name: routeName }).click();
}

/** From any tab, downloads the map around a route. Ends on the Cartes tab, with the area ready. */
export async function downloadAroundRoute(page: Page, routeName: string): Promise<void> {
  await openDownloadScreen(page, routeName);
  await page.getByRole('button', { name: 'Télécharger la carte' }).click();
  await page.getByRole('button', { name: 'Terminé' }).click({ timeout: DOWNLOAD_TIMEOUT_MS });
}

/** Stalls downloads at their most detailed level. Resolves to the function that unblocks them. */
export async function blockDetailedTiles(page: Page): Promise<() => Promise<void>> {
  const urlPattern = `${API_URL}/tiles/16/**`;
  await page.route(urlPattern, (route) => route.abort());
  return () => page.unroute(urlPattern);
}

/** Advances `page.clock`, which must be installed, until the active download has failed. */
export async function waitForStall(page: Page): Promise<void> {
  await expect(async () => {
    await page.clock.runFor('00:10');
    await expect(page.getByText('Téléchargement interrompu')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });
}
