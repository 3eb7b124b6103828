import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { readEmailCode } from './support/accounts';
import { openApp } from './support/device';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { getButton } from './support/getButton';
import { drawRoute, saveRoute } from './support/planner';
import { listRoutes } from './support/routes';
import {
  getRouteCard,
  PROPAGATION_TIMEOUT_MS,
  setStreamState,
  STREAM_STATES,
} from './support/sync';

const EMPTY_LIBRARY_TITLE = 'Créez ou importez votre premier itinéraire';

async function runDocumentedScript(blockIndex: number, variables: Record<string, string>) {
  const blocks = [...(await readFile('docs/sync.md', 'utf8')).matchAll(/```bash\n(.*?)```/gs)];
  const env = { ...process.env, API_URL, ...variables };
  await promisify(execFile)('bash', ['-ec', blocks[blockIndex]?.[1] ?? 'false'], { env });
}

for (const streamState of STREAM_STATES) {
  test(`a saved route is synced and reaches a second device, with the stream ${streamState}`, async ({
    page,
    secondPage,
    account,
  }) => {
    await setStreamState([page, secondPage], streamState);
    await openApp(secondPage, account);
    await expect(secondPage.getByText(EMPTY_LIBRARY_TITLE)).toBeVisible();
    await openApp(page, account);

    await page.getByRole('button', { name: 'Nouvel itinéraire' }).click();
    await drawRoute(page);
    await saveRoute(page, 'Ridge loop');
    await getButton(page, 'Retour').click();

    await expect(getRouteCard(page, 'Ridge loop')).toContainText('Synchronisé');
    await expect(getRouteCard(secondPage, 'Ridge loop')).toBeVisible({
      timeout: PROPAGATION_TIMEOUT_MS,
    });
    expect(await listRoutes(account)).toMatchObject([
      { name: 'Ridge loop', sport: 'hike', visibility: 'private' },
    ]);
  });
}

test('a route saved with the documented HTTP example appears live', async ({ page, account }) => {
  await openApp(page, account);
  await expect(page.getByText(EMPTY_LIBRARY_TITLE)).toBeVisible();

  await runDocumentedScript(0, { EMAIL: account.email });
  await runDocumentedScript(1, { EMAIL: account.email, CODE: await readEmailCode(account.email) });

  await expect(getRouteCard(page, 'Depuis mon ordinateur')).toBeVisible({
    timeout: PROPAGATION_TIMEOUT_MS,
  });
});
