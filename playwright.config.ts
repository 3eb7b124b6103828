import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  isDevelopmentTarget,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';
import { buildApiCommand, PREPARE_COMMAND, WORKER_COMMAND } from './scripts/serverCommands';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const SCREENSHOT_FILES = '**/*.shots.ts';

function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  return CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find(existsSync);
}

/** A separate database on the same PostgreSQL server, which each run drops and creates again. */
function buildDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql+psycopg:///lacet');
  url.pathname = '/lacet_e2e';
  return url.href;
}

const webServer = [
  {
    name: 'api',
    command: `${PREPARE_COMMAND} --reset && concurrently --kill-others "${buildApiCommand(`127.0.0.1:${API_PORT}`)}" "${WORKER_COMMAND}"`,
    url: `${API_URL}/health`,
    timeout: 300_000,
    env: {
      DATABASE_URL: buildDatabaseUrl(),
      LACET_DATA_DIRECTORY: path.resolve('server/var/e2e'),
      LACET_REDIS_KEY_PREFIX: 'lacet-e2e',
    } as Record<string, string>,
  },
  {
    name: 'preview',
    command: `tsx scripts/exportPreview.ts && sirv dev/preview/dist --single --quiet --port ${PREVIEW_PORT}`,
    url: PREVIEW_URL,
    timeout: 900_000,
    env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: API_URL },
  },
];

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Without a GPU, Chromium draws the map in software.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  webServer: isDevelopmentTarget ? [] : webServer,
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'fr-FR',
    timezoneId: 'Europe/Paris',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // Phones do not hint fonts, and hinting changes the width of text.
      args: ['--font-render-hinting=none'],
    },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'light', testMatch: SCREENSHOT_FILES, use: { deviceScaleFactor: 2 } },
    { name: 'dark', testMatch: SCREENSHOT_FILES, use: { colorScheme: 'dark' } },
    { name: 'small', testMatch: SCREENSHOT_FILES, use: { viewport: { width: 360, height: 640 } } },
  ],
});
