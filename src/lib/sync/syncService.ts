import { reportError } from '@/lib/errors/reportError';

import { createSyncEngine, type SyncEngineDependencies } from './syncEngine';
import { startSyncScheduler, type SyncSchedulerDependencies } from './syncScheduler';

export function createSyncService(
  dependencies: SyncEngineDependencies & SyncSchedulerDependencies,
) {
  const engine = createSyncEngine(dependencies);

  return {
    store: engine.store,
    load: engine.load,
    start: () => startSyncScheduler(engine, dependencies),
    close: engine.close,

    /** For the user's own request, so it also retries rejected routes. Never rejects. */
    async syncNow(): Promise<void> {
      await engine.requeueRejectedRoutes().catch(reportError);
      await engine.runSync();
    },
  };
}
