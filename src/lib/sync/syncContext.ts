import type { ApiClient } from '@/lib/api/client';
import type { MediaLibrary } from '@/lib/media/mediaLibrary';
import type { RouteRepository } from '@/lib/routes/routeRepository';

export interface SyncContext {
  api: Pick<ApiClient, 'http'>;
  repository: RouteRepository;
  media: Pick<MediaLibrary, 'uploadFile'>;
  createId: () => string;
  /** Aborted at sign-out. */
  signal: AbortSignal;
}
