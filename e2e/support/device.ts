import type { Page } from '@playwright/test';

import { SESSION_TOKEN_KEY } from '@/lib/auth/session';
import { STORAGE_FORMAT_VERSION } from '@/lib/storage/formatVersion';

import { createDeviceSession, type TestAccount } from './accounts';
import type { DeviceSettings } from '../../dev/preview/device/deviceSettings';
import { TOKEN_KEY_PREFIX } from '../../dev/preview/device/storageKeys';

/** Stores a new session of `account` in the page's storage, then opens the app at `url`. */
export async function openApp(page: Page, account: Pick<TestAccount, 'email'>, url = '/') {
  const { token, user } = await createDeviceSession(account.email);
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html' }), { times: 1 });
  await page.goto('/blank');
  await page.evaluate((items) => void Object.assign(localStorage, items), {
    [TOKEN_KEY_PREFIX + SESSION_TOKEN_KEY]: token,
    [`${STORAGE_FORMAT_VERSION}/device/user`]: JSON.stringify(user),
  });
  await page.goto(url);
}

export async function updateDeviceSettings(page: Page, changes: Partial<DeviceSettings>) {
  await page.evaluate((state) => void window.previewDevice.deviceSettings.setState(state), changes);
}

export async function setAirplaneMode(page: Page, isAirplaneModeOn: boolean) {
  await updateDeviceSettings(page, { isAirplaneModeOn });
}
