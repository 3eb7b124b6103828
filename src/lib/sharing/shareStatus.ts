import type { RouteRecord } from '@/lib/routes/routeRecord';

type ShareStatus =
  | { type: 'private' }
  /** Private on this device, while the server still honours the link. */
  | { type: 'revoking' }
  /** The server has not confirmed the visibility, so a link would not match it yet. */
  | { type: 'publishing' }
  | { type: 'shared'; path: string };

export function getShareStatus({
  visibility,
  shareToken,
  hasPendingVisibility,
}: RouteRecord): ShareStatus {
  if (visibility === 'private') return { type: shareToken === null ? 'private' : 'revoking' };
  if (hasPendingVisibility || shareToken === null) return { type: 'publishing' };
  return { type: 'shared', path: `/s/${shareToken}` };
}
