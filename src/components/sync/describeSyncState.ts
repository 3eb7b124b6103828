import type { TFunction } from 'i18next';

import { joinLabels } from '@/lib/format/joinLabels';
import { isLocalMediaKey } from '@/lib/media/mediaLibrary';
import type { RouteRecord } from '@/lib/routes/routeRecord';

/** Says why a route is not synced: what is pending, why it was rejected, or that it conflicts. */
export function describeSyncState(t: TFunction<'sync'>, route: RouteRecord): string {
  if (route.syncState === 'conflict') return t('changes.conflict');
  return route.syncState === 'local'
    ? describeRejection(t, route)
    : describePendingChanges(t, route);
}

function describeRejection(t: TFunction<'sync'>, { rejectionCode }: RouteRecord): string {
  switch (rejectionCode) {
    case 'media_invalid':
    case 'media_not_owned':
    case 'media_quota_exceeded':
    case 'payload_too_large':
      return t(`rejections.${rejectionCode}`);
    default:
      return t('rejections.default');
  }
}

function describePendingChanges(t: TFunction<'sync'>, route: RouteRecord): string {
  if (route.deleted) return t('changes.deleted');
  const isNew = route.revision === null;
  const photoCount = route.photoKeys.filter(isLocalMediaKey).length;
  return joinLabels([
    route.hasPendingContent && t(isNew ? 'changes.created' : 'changes.edited'),
    route.hasPendingVisibility && !isNew && t('changes.visibility'),
    photoCount > 0 && t('changes.photos', { count: photoCount }),
  ]);
}
