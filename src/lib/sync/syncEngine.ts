import { createStore } from 'zustand/vanilla';

import { ApiError, hasErrorCode } from '@/lib/api/errors';
import { createTaskQueue } from '@/lib/async/createTaskQueue';
import { reportError } from '@/lib/errors/reportError';
import type { RouteLibrary } from '@/lib/routes/routeLibrary';
import type { UserStorage } from '@/lib/storage/userStorage';

import { pullChanges } from './pullChanges';
import { pushRoute } from './pushRoute';
import type { SyncContext } from './syncContext';

const CURSOR_KEY = 'sync/cursor';
const LAST_PULLED_AT_KEY = 'sync/lastPulledAtMs';

type SyncFailure = 'server' | 'storage';

interface SyncEngineState {
  isSyncing: boolean;
  /** Null until a first pull has reached the last page. */
  lastPulledAtMs: number | null;
  /** Why the last run failed, or null when it succeeded. */
  failure: SyncFailure | null;
}

export interface SyncEngineDependencies extends Pick<SyncContext, 'api' | 'media' | 'createId'> {
  storage: UserStorage;
  routes: Pick<RouteLibrary, 'repository'>;
}

export type SyncEngine = ReturnType<typeof createSyncEngine>;

export function createSyncEngine({
  api,
  media,
  createId,
  storage,
  routes,
}: SyncEngineDependencies) {
  const { repository } = routes;
  const abortController = new AbortController();
  const context: SyncContext = { api, media, createId, repository, signal: abortController.signal };
  const store = createStore<SyncEngineState>(() => ({
    isSyncing: false,
    lastPulledAtMs: null,
    failure: null,
  }));
  const enqueueTask = createTaskQueue();
  const failureCountByRouteId = new Map<string, number>();
  let queuedRun: Promise<void> | null = null;

  async function pullRoutes(): Promise<void> {
    const startCursor = (await storage.records.read<number>(CURSOR_KEY)) ?? 0;
    await pullChanges(context, startCursor, (cursor) => storage.records.write(CURSOR_KEY, cursor));
    const lastPulledAtMs = Date.now();
    await storage.records.write(LAST_PULLED_AT_KEY, lastPulledAtMs);
    store.setState({ lastPulledAtMs });
  }

  const getFailureCount = (routeId: string) => failureCountByRouteId.get(routeId) ?? 0;

  /** Routes that failed go last, so that one that always times out never blocks the others. */
  function listPendingRouteIds(): string[] {
    return repository.store
      .getState()
      .unsyncedRecords.filter((record) => record.syncState === 'pending')
      .map((record) => record.id)
      .sort((first, second) => getFailureCount(first) - getFailureCount(second));
  }

  /** Returns the errors of the run. */
  async function pullThenPush(): Promise<unknown[]> {
    const errors: unknown[] = [];
    const recordError = (error: unknown) => errors.push(error);
    const canReachServer = () =>
      !hasErrorCode(
        errors.at(-1),
        'network_error',
        'rate_limited',
        'unauthorized',
        'account_deleted',
      );
    let hasConflict = false;

    // Edits still upload after a pull that a full disk interrupted.
    await pullRoutes().catch(recordError);
    for (const routeId of listPendingRouteIds()) {
      if (!canReachServer()) break;
      try {
        const result = await pushRoute(context, routeId);
        hasConflict ||= result.hasConflict;
        failureCountByRouteId.delete(routeId);
      } catch (error) {
        recordError(error);
        failureCountByRouteId.set(routeId, getFailureCount(routeId) + 1);
      }
    }
    // A conflict copy is a new route, which only a pull brings.
    if (hasConflict && canReachServer()) await pullRoutes().catch(recordError);
    return errors;
  }

  async function executeRun(): Promise<void> {
    queuedRun = null;
    if (context.signal.aborted) return;
    store.setState({ isSyncing: true });
    const errors = await pullThenPush();
    const storageErrors = errors.filter((error) => !(error instanceof ApiError));
    storageErrors.forEach(reportError);
    const failure = storageErrors.length > 0 ? 'storage' : 'server';
    store.setState({ isSyncing: false, failure: errors.length > 0 ? failure : null });
  }

  return {
    store,

    async load(): Promise<void> {
      store.setState({ lastPulledAtMs: await storage.records.read<number>(LAST_PULLED_AT_KEY) });
    },

    /** Never rejects. Calls made during a run share the one run that follows it. */
    runSync(): Promise<void> {
      queuedRun ??= enqueueTask(executeRun);
      return queuedRun;
    },

    requeueRejectedRoutes(): Promise<void> {
      return repository.runExclusively(() =>
        repository.saveEntries(
          repository.store
            .getState()
            .unsyncedRecords.filter((record) => record.syncState === 'local')
            .map((record) => ({
              record: { ...record, syncState: 'pending', rejectionCode: null },
            })),
        ),
      );
    },

    close(): Promise<void> {
      abortController.abort();
      return enqueueTask(() => Promise.resolve());
    },
  };
}
