import { useMutation } from '@tanstack/react-query';

import { useUserServices } from '@/lib/services/context';

/** `isSyncing` covers only the runs that `syncNow` starts, so polling never shows a spinner. */
export function useManualSync(): { syncNow: () => void; isSyncing: boolean } {
  const { mutate, isPending } = useMutation({ mutationFn: useUserServices().sync.syncNow });

  return { syncNow: () => mutate(), isSyncing: isPending };
}
