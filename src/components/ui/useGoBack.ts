import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Goes to the home screen when a deep link left no history to go back to. */
export function useGoBack(): () => void {
  const router = useRouter();

  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [router]);
}
