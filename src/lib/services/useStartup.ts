import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';

import { reportError } from '@/lib/errors/reportError';
import { fonts } from '@/lib/theme/fonts';

import type { Services } from './createServices';

/** Keeps the splash screen up until the fonts and the stored session are loaded. */
export function useStartup(services: Services) {
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  const loadApp = useCallback(
    () =>
      Promise.all([loadFonts(fonts), services.loadUserServices()]).then(
        () => setStatus('ready'),
        (error: unknown) => {
          reportError(error);
          setStatus('failed');
        },
      ),
    [services],
  );

  useEffect(() => {
    void loadApp();
  }, [loadApp]);

  useEffect(() => {
    if (status !== 'loading') hideSplashScreen();
  }, [status]);

  return { status, retry: loadApp };
}
