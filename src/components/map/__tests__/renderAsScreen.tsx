import { act, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { AppProviders } from '@/components/navigation/AppProviders';
import { createTestContext, type TestContext } from '@test/support/createTestContext';

/** Renders `element` as the only screen of a signed-in app. */
export async function renderAsScreen(element: ReactElement, context?: TestContext) {
  const testContext = context ?? (await createTestContext());
  const elementStore = createStore(() => ({ element }));
  const Screen = () => useStore(elementStore).element;
  const routeContext = Object.assign(() => ({ default: Screen }), {
    id: 'component',
    resolve: (id: string) => id,
    keys: () => ['./index.tsx'],
  });

  render(
    <AppProviders services={testContext}>
      <ExpoRoot context={routeContext} location="/" />
    </AppProviders>,
  );
  await act(() => testContext.loadUserServices());

  return {
    ...testContext,
    rerender: (nextElement: ReactElement) =>
      act(() => elementStore.setState({ element: nextElement })),
  };
}
