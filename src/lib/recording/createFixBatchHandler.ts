import type { Services } from '@/lib/services/createServices';
import type { FixBatchHandler } from '@/platform/location';

/** Routes background fixes to the signed-in user's recorder, loading it from disk when headless. */
export function createFixBatchHandler(
  services: Pick<Services, 'platform' | 'loadUserServices'>,
): FixBatchHandler {
  return async function handleFixes(fixes) {
    const userServices = await services.loadUserServices();
    if (userServices) await userServices.recorder.handleFixes(fixes);
    else await services.platform.location.stopBackgroundUpdates();
  };
}
