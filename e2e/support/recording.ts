import { expect, type Page } from '@playwright/test';

import { getButton } from './getButton';
import type { GpsSettings } from '../../dev/preview/location/gpsStore';

export async function updateGpsSettings(page: Page, changes: Partial<GpsSettings>): Promise<void> {
  await page.evaluate((state) => void window.previewGps.setState(state), changes);
}

export function hasBackgroundLocation(page: Page): Promise<boolean> {
  return page.evaluate(() => window.previewGps.getState().hasBackgroundUpdates);
}

export function listNotificationTitles(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    window.previewNotifications.getState().notifications.map(({ title }) => title),
  );
}

/** From the ready state, on a device that has not started an outing yet. */
export async function startFirstOuting(page: Page): Promise<void> {
  await expect(page.getByText('GPS prêt').filter({ visible: true })).toBeVisible();
  await getButton(page, 'Démarrer la sortie').click();
  await getButton(page, 'Continuer').click();
  await expect(page.getByText(/^Enregistrement · ±/)).toBeVisible();
}

export async function finishOuting(page: Page): Promise<void> {
  await getButton(page, 'Terminer').click();
  await getButton(page.getByRole('alertdialog'), 'Terminer').click();
  await expect(page.getByText('Sortie terminée')).toBeVisible();
}
