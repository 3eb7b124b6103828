import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { createAccount, type TestAccount } from './accounts';
import { isDevelopmentTarget } from './environment';

interface Fixtures {
  /** A new, empty account. */
  account: TestAccount;
  /** A page with its own storage, as on another phone. */
  secondPage: Page;
  /** Writes build/screenshots/<project>/<name>.png. */
  saveScreenshot: (name: string, page?: Page) => Promise<void>;
}

const MAX_FRAME_COUNT = 6;
const SAFE_AREA_INSETS = { notched: { top: 47, bottom: 34 }, small: { top: 24, bottom: 0 } };

/** Returns the list that collects the context's uncaught exceptions and console errors. */
async function prepareContext(context: BrowserContext): Promise<string[]> {
  const errors: string[] = [];
  context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
  context.on('console', (message) => {
    // Chromium logs each failed request, which offline tests cause on purpose.
    const isFailedRequest = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isFailedRequest) errors.push(message.text());
  });
  // Metro's hot reload would restart the app when a file is saved during the test.
  if (isDevelopmentTarget) await context.routeWebSocket(/\/(hot|message)/, () => undefined);
  return errors;
}

/** Waits for images, then for two identical frames, so that no animation is caught halfway. */
async function writeStableScreenshot(page: Page, path: string) {
  await page.waitForFunction(() => {
    // A lazy image in a hidden screen would never complete.
    for (const image of document.images) image.loading = 'eager';
    return [...document.images].every((image) => image.complete);
  });
  let previousFrame = await page.screenshot();
  for (let frameIndex = 1; frameIndex < MAX_FRAME_COUNT; frameIndex++) {
    const frame = await page.screenshot({ path });
    if (frame.equals(previousFrame)) return;
    previousFrame = frame;
  }
}

export const test = base.extend<Fixtures>({
  context: async ({ context }, provide) => {
    const errors = await prepareContext(context);
    await provide(context);
    expect(errors).toEqual([]);
  },
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const errors = await prepareContext(context);
    await provide(await context.newPage());
    await context.close();
    expect(errors).toEqual([]);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  account: async ({}, provide) => {
    await provide(await createAccount());
  },
  saveScreenshot: async ({ page, context }, provide, { project }) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: project.name === 'small' ? SAFE_AREA_INSETS.small : SAFE_AREA_INSETS.notched,
    });
    await provide((name, targetPage = page) =>
      writeStableScreenshot(targetPage, `build/screenshots/${project.name}/${name}.png`),
    );
  },
});

export { expect };
