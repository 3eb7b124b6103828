import { reportError } from '@/lib/errors/reportError';

import type { UserService } from './types';

/** Loads and starts `services` in order, and closes them in reverse order. */
export function combineUserServices(services: UserService[]): Required<UserService> {
  return {
    async load() {
      for (const service of services) await service.load();
    },
    start() {
      const cleanups = services.map((service) => service.start?.());
      return () => {
        for (const cleanup of cleanups) cleanup?.();
      };
    },
    // One failing service must not leave the others running or their data behind.
    async close() {
      for (const service of services.toReversed()) await service.close?.().catch(reportError);
    },
    async erase() {
      for (const service of services) await service.erase?.().catch(reportError);
    },
  };
}
