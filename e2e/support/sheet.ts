import type { Locator, Page } from '@playwright/test';

export function getSheetHandle(page: Page): Locator {
  return page.getByLabel('Agrandir ou réduire le panneau').filter({ visible: true });
}

export async function expandSheet(page: Page): Promise<void> {
  const handle = getSheetHandle(page);
  await handle.hover();
  const { x, width } = await handle.evaluate((element) => element.getBoundingClientRect());
  await page.mouse.down();
  await page.mouse.move(x + width / 2, 100, { steps: 8 });
  await page.mouse.up();
}
