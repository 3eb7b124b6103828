import { useRouter } from 'expo-router';

import { useUserServices } from '@/lib/services/context';

/** Returns a function that opens the screen of the outing's current state. */
export function useOpenOuting(): () => void {
  const router = useRouter();
  const { store } = useUserServices().recorder;

  return () =>
    router.navigate(
      store.getState().outing?.recording.state === 'stopped' ? '/summary' : '/follow',
    );
}
