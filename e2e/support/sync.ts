import type { Locator, Page } from '@playwright/test';

import { API_URL } from './environment';

/** The longest that a saved route may take to reach another device. */
export const PROPAGATION_TIMEOUT_MS = 10_000;

export const STREAM_STATES = ['up', 'blocked'] as const;

/** Call it before opening the app. */
export async function setStreamState(
  pages: Page[],
  state: (typeof STREAM_STATES)[number],
): Promise<void> {
  if (state === 'up') return;
  for (const page of pages) await page.route(`${API_URL}/routes/stream`, (route) => route.abort());
}

export function getRouteCard(page: Page, routeName: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(routeName, { exact: true }) });
}

/** Starts and ends on My Routes. */
export async function renameRoute(page: Page, routeName: string, newName: string): Promise<void> {
  await getRouteCard(page, routeName).click();
  await page.getByRole('button', { name: 'Plus d’options' }).click();
  await page.getByRole('button', { name: 'Modifier le nom et les détails' }).click();
  await page.getByRole('textbox', { name: 'Nom' }).fill(newName);
  await page.getByRole('dialog').getByRole('button', { name: 'Enregistrer' }).click();
  await page.getByRole('button', { name: 'Retour' }).click();
}
