import { useStore } from 'zustand';

import { useUserServices } from '@/lib/services/context';

import type { RouteRecord } from './routeRecord';

/** Most recently updated first. */
export function useRoutes(): RouteRecord[] {
  return useStore(useUserServices().routes.store, (state) => state.routes);
}
