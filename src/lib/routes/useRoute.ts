import { useStore } from 'zustand';

import { useUserServices } from '@/lib/services/context';

import type { RouteRecord } from './routeRecord';

/** Becomes undefined when the route is deleted, here or on another device. */
export function useRoute(routeId: string | null | undefined): RouteRecord | undefined {
  const { routes } = useUserServices();
  return useStore(routes.store, () => (routeId ? routes.getRoute(routeId) : undefined));
}
