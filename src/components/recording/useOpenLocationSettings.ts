import { reportError } from '@/lib/errors/reportError';
import { useServices } from '@/lib/services/context';
import type { LocationAccess } from '@/platform/location';

/** Returns a function that opens the system page on which `access` can be changed. */
export function useOpenLocationSettings(): (access: LocationAccess) => void {
  const { systemSettings } = useServices().platform;

  return function openLocationSettings(access) {
    if (access === 'servicesOff') systemSettings.openLocationSettings().catch(reportError);
    else systemSettings.openAppSettings().catch(reportError);
  };
}
