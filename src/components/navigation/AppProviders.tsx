import { QueryClientProvider } from '@tanstack/react-query';
import { useDeferredValue, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { ServicesContext, UserServicesContext } from '@/lib/services/context';
import type { Services } from '@/lib/services/createServices';
import { useRunningServices } from '@/lib/services/useRunningServices';
import { useStartup } from '@/lib/services/useStartup';
import { ThemeProvider } from '@/lib/theme/ThemeProvider';

import { CrashScreen } from './CrashScreen';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps) {
  const startup = useStartup(services);
  const appearance = useStore(services.preferences.store, (state) => state.appearance);
  const userServices = useStore(services.userScope, (state) => state.userServices);
  // At sign-out, an open sheet renders once more before it unmounts.
  const previousUserServices = useDeferredValue(userServices);
  useRunningServices(services, userServices);

  if (startup.status === 'loading') return null;
  if (startup.status === 'failed') return <CrashScreen retry={startup.retry} />;
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <UserServicesContext value={userServices ?? previousUserServices}>
          <QueryClientProvider client={services.queryClient}>
            <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
          </QueryClientProvider>
        </UserServicesContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
