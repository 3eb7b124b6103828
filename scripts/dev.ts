import { existsSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';

import concurrently from 'concurrently';

import { runCommand } from './commands';
import { copyMapWorker } from './copyMapWorker';
import { buildApiCommand, PREPARE_COMMAND, WORKER_COMMAND } from './serverCommands';
import testAccounts from '../dev/test-accounts.json';

const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const POLL_INTERVAL_MS = 500;
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', BROWSER: 'none' };

async function waitUntilReachable(url: string): Promise<void> {
  const checkIsReachable = () =>
    fetch(url).then(
      (response) => response.ok,
      () => false,
    );
  while (!(await checkIsReachable())) await delay(POLL_INTERVAL_MS);
}

async function printAddressesWhenReady(): Promise<void> {
  await waitUntilReachable(`http://localhost:${API_PORT}/health`);
  await waitUntilReachable(`http://localhost:${PREVIEW_PORT}`);
  console.log(`
Lacet is running.
  Preview      http://localhost:${PREVIEW_PORT}
  API          http://localhost:${API_PORT}
  Metro        http://localhost:${METRO_PORT} (for a development build on a phone)
  Test logins  ${testAccounts.map(({ email }) => email).join(', ')}
  Code         000000 (the code for any other address is printed here)
`);
}

// Only a warning: Poetry installs into the active virtual environment when there is one.
if (!existsSync('server/.venv')) {
  console.warn('server/.venv is missing. If the next step fails, run `poetry -C server install`.');
}
if (existsSync('.env')) process.loadEnvFile('.env');
runCommand(PREPARE_COMMAND);
copyMapWorker();

concurrently(
  [
    { name: 'api', command: `${buildApiCommand(`0.0.0.0:${API_PORT}`)} --reload` },
    { name: 'worker', command: WORKER_COMMAND },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: EXPO_ENVIRONMENT,
    },
    {
      name: 'preview',
      command: `expo start dev/preview --port ${PREVIEW_PORT}`,
      env: EXPO_ENVIRONMENT,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
).result.then(
  () => process.exit(0),
  () => process.exit(1),
);
void printAddressesWhenReady();
