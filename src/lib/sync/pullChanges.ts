import { hasLocalChanges } from '@/lib/routes/routeRecord';

import { storeServerRoutes } from './storeServerRoutes';
import { fetchRouteChanges } from './syncApi';
import type { SyncContext } from './syncContext';

/** Stores every page after `startCursor`, and calls `saveCursor` once each page is durable. */
export async function pullChanges(
  context: SyncContext,
  startCursor: number,
  saveCursor: (cursor: number) => Promise<void>,
): Promise<void> {
  const { repository } = context;
  let cursor = startCursor;
  let hasMore = true;

  while (hasMore) {
    const page = await fetchRouteChanges(context, cursor);
    await repository.runExclusively(() => {
      // A route with local changes gets its current version from the response to its upload.
      const changedRoutes = page.routes.filter((route) => {
        const record = repository.getRecord(route.id);
        return !record || (!hasLocalChanges(record) && record.revision !== route.revision);
      });
      return storeServerRoutes(context, changedRoutes);
    });
    if (page.cursor !== cursor) await saveCursor(page.cursor);
    ({ cursor, hasMore } = page);
  }
}
