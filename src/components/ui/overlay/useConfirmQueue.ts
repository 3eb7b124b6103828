import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/lib/services/context';

import type { ConfirmOptions } from '../useConfirm';

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

/** One dialog shows at a time; later requests wait for its answer. */
export function useConfirmQueue() {
  const { session } = useServices();
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const [currentRequest] = requests;

  // A question must not outlive the session that asked it.
  useEffect(
    () =>
      session.store.subscribe((state, previousState) => {
        if (state.status === previousState.status) return;
        for (const request of requests) request.resolve(false);
        setRequests([]);
      }),
    [requests, session],
  );

  const confirm = useCallback(
    (options: ConfirmOptions) =>
      new Promise<boolean>((resolve) => {
        setRequests((queue) => [...queue, { options, resolve }]);
      }),
    [],
  );

  function answerRequest(isConfirmed: boolean) {
    setRequests((queue) => queue.filter((request) => request !== currentRequest));
    currentRequest?.resolve(isConfirmed);
  }

  return { confirm, currentOptions: currentRequest?.options, answerRequest };
}
