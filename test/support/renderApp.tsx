import { readdirSync } from 'node:fs';
import path from 'node:path';

import { act, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';

import { AppProviders } from '@/components/navigation/AppProviders';
import { i18n } from '@/lib/i18n/i18n';
import { createServices, type Services } from '@/lib/services/createServices';
import { createFakePlatform, TEST_CONFIG } from '@test/fakes/createFakePlatform';

import { createTestContext, type TestContext } from './createTestContext';

const APP_DIRECTORY = path.resolve(__dirname, '../../src/app');

/** The equivalent of Metro's `require.context('./app')`. */
const routeContext = Object.assign(
  (id: string) => jest.requireActual(path.join(APP_DIRECTORY, id)),
  {
    id: APP_DIRECTORY,
    resolve: (id: string) => id,
    keys: () =>
      readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
        .filter((filePath) => /\.tsx?$/.test(filePath))
        .map((filePath) => `./${filePath}`),
  },
);

async function renderServices(services: Services, url: string) {
  await i18n.changeLanguage(services.preferences.store.getState().language);
  // A finite `gcTime` starts a timer that outlives the test.
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  render(
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} location={url} />
    </AppProviders>,
  );
  await act(() => services.loadUserServices());
}

/** Renders the whole app at `url`, signed in. Pass `context` to arrange data beforehand. */
export async function renderApp({
  url = '/',
  context,
}: { url?: string; context?: TestContext } = {}) {
  const testContext = context ?? (await createTestContext());
  await renderServices(testContext, url);
  return testContext;
}

export async function renderSignedOutApp({ url = '/', platform = createFakePlatform() } = {}) {
  const services = createServices(platform, TEST_CONFIG);
  await renderServices(services, url);
  return { ...services, platform, fakeApi: platform.fakeApi };
}
