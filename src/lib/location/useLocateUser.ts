import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { reportError } from '@/lib/errors/reportError';
import type { Coordinate } from '@/lib/routes/types';
import { useServices } from '@/lib/services/context';
import type { LocationAdapter } from '@/platform/location';

/** Indoors, Android can wait for a fix indefinitely. */
const FIX_TIMEOUT_MS = 15_000;

type LocateResult =
  | { status: 'located'; coordinate: Coordinate }
  /** `message` is user text that says what to do. */
  | { status: 'failed'; message: string };

/** One position on demand. Asks for the permission if needed, and never rejects. */
export function useLocateUser(): { locateUser: () => Promise<LocateResult>; isLocating: boolean } {
  const { location } = useServices().platform;
  const { t } = useTranslation('recording');
  const [isLocating, setIsLocating] = useState(false);

  async function locateUser(): Promise<LocateResult> {
    setIsLocating(true);
    try {
      const access = await location.requestAccess();
      if (access === 'servicesOff') return { status: 'failed', message: t('locate.servicesOff') };
      if (access === 'denied' || access === 'undetermined')
        return { status: 'failed', message: t('locate.denied') };
      const fix = await getFixWithinTimeout(location);
      if (fix) return { status: 'located', coordinate: { lat: fix.lat, lon: fix.lon } };
    } catch (error) {
      reportError(error);
    } finally {
      setIsLocating(false);
    }
    return { status: 'failed', message: t('locate.unavailable') };
  }

  return { locateUser, isLocating };
}

function getFixWithinTimeout(location: LocationAdapter): Promise<Coordinate | null> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    location
      .getCurrentFix()
      .finally(() => clearTimeout(timeout))
      .then(resolve, reject);
  });
}
