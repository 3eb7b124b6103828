import { ExpoRoot } from 'expo-router';

import { AppProviders } from '@/components/navigation/AppProviders';
import type { Services } from '@/lib/services/createServices';

const routeContext = require.context('./app');

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
