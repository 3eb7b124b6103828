import { openApp } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton } from './support/getButton';
import { finishOuting, hasBackgroundLocation, startFirstOuting } from './support/recording';
import { listRoutes } from './support/routes';

const WALK_S = 120;
const PAUSE_S = 60;
/** The first and last samples are up to one sampling interval inside the activity. */
const SAMPLING_MARGIN_S = 5;

test('a saved activity excludes its pause, and background location ends', async ({
  page,
  account,
}) => {
  await page.clock.install();
  await openApp(page, account, '/start');
  await startFirstOuting(page);
  await page.clock.fastForward(WALK_S * 1000);
  await getButton(page, 'Pause').click();
  await expect(page.getByText('Sortie en pause')).toBeVisible();
  await page.clock.fastForward(PAUSE_S * 1000);
  await getButton(page, 'Reprendre').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await page.clock.fastForward(WALK_S * 1000);
  expect(await hasBackgroundLocation(page)).toBe(true);

  await finishOuting(page);
  await getButton(page, 'Enregistrer la sortie').click();

  await expect(page).toHaveURL(/\/routes\//);
  expect(await hasBackgroundLocation(page)).toBe(false);
  await expect.poll(() => listRoutes(account)).toMatchObject([{ kind: 'recorded' }]);
  const { points = [], durationS } = (await listRoutes(account))[0] ?? {};
  const startToFinishS =
    (Date.parse(points.at(-1)?.t ?? '') - Date.parse(points[0]?.t ?? '')) / 1000;
  expect(durationS).toBeGreaterThanOrEqual(2 * WALK_S);
  expect(durationS).toBeLessThanOrEqual(startToFinishS - PAUSE_S + SAMPLING_MARGIN_S);
  expect(points.filter((point) => point.isSegmentStart)).toHaveLength(1);
});
