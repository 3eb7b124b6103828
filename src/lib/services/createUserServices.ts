import { createAccount } from '@/lib/account/createAccount';
import { createSearchPlaceService } from '@/lib/community/searchPlace';
import { createBasemap } from '@/lib/map/basemap';
import { createMapPosition } from '@/lib/map/mapPosition';
import { imageCache } from '@/lib/media/imageCache';
import { createMediaLibrary } from '@/lib/media/mediaLibrary';
import { createOfflineAreas } from '@/lib/offline/offlineAreas';
import { createPlannerDraftService } from '@/lib/planner/plannerDraftService';
import { createRecorder } from '@/lib/recording/createRecorder';
import { createRouteLibrary } from '@/lib/routes/routeLibrary';
import { createSyncService } from '@/lib/sync/syncService';

import { combineUserServices } from './combineUserServices';
import type { UserContext } from './types';

export type UserServices = ReturnType<typeof createUserServices>;

export function createUserServices(context: UserContext) {
  const routes = createRouteLibrary(context);
  const media = createMediaLibrary({ ...context, routes });
  // Listed in load order: a service comes after those that it depends on.
  const services = {
    routes,
    media,
    imageCache,
    sync: createSyncService({ ...context, routes, media }),
    account: createAccount(context),
    basemap: createBasemap(context),
    mapPosition: createMapPosition(context),
    searchPlace: createSearchPlaceService(context),
    offlineAreas: createOfflineAreas(context),
    plannerDraft: createPlannerDraftService(context),
    recorder: createRecorder(context),
  };

  return {
    ...services,
    storage: context.storage,
    lifecycle: combineUserServices(Object.values(services)),
  };
}
