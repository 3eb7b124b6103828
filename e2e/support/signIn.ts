import { expect, type Page } from '@playwright/test';

import { readEmailCode } from './accounts';

export const getCodeField = (page: Page) => page.getByLabel(/Code à 6/);

/** Starts on the sign-in screen and ends on the code screen. */
export async function submitEmail(page: Page, email: string) {
  await page.getByLabel('Votre adresse e-mail').fill(email);
  await page.getByRole('button', { name: 'Recevoir un code' }).click();
  await expect(getCodeField(page)).toBeFocused();
}

export async function signInByEmail(page: Page, email: string) {
  await submitEmail(page, email);
  await getCodeField(page).fill(await readEmailCode(email));
}
