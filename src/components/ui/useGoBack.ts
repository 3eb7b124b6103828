import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useSession } from '@/lib/auth/useSession';

/** The router ignores a navigation to a guarded screen, so the target depends on the session. */
export function useGoHome(): () => void {
  const router = useRouter();
  const homePath = useSession().status === 'signedIn' ? '/' : '/sign-in';

  return useCallback(() => router.replace(homePath), [homePath, router]);
}

/** Goes to the home screen when a deep link left no history to go back to. */
export function useGoBack(): () => void {
  const router = useRouter();
  const goHome = useGoHome();

  return useCallback(() => (router.canGoBack() ? router.back() : goHome()), [goHome, router]);
}
