import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { ServicesContext, UserServicesContext } from '@/lib/services/context';

import { createTestContext, type TestContext } from './createTestContext';

/** Renders one component, signed in, without the router and without starting the services. */
export async function renderWithProviders(element: ReactElement, context?: TestContext) {
  const testContext = context ?? (await createTestContext());
  const { SafeAreaProvider } = testContext.platform;
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });

  render(
    <ServicesContext value={testContext}>
      <UserServicesContext value={testContext}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider>
            <OverlayProvider>{element}</OverlayProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </UserServicesContext>
    </ServicesContext>,
  );
  return testContext;
}
