import { useCallback, useState } from 'react';

import type { ConfirmOptions } from '../useConfirm';

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

/** One dialog shows at a time; later requests wait for its answer. */
export function useConfirmQueue() {
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const [currentRequest] = requests;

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
