import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useErrorToast } from './useErrorToast';

/** Wraps what a button does: a failure shows a toast, and presses during a run are ignored. */
export function useAction<Input = void>(action: (input: Input) => Promise<unknown>) {
  const showErrorToast = useErrorToast();
  // `isPending` changes only at the next render, which a double tap can precede.
  const isRunningRef = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => action(input),
    onError: showErrorToast,
    onSettled() {
      isRunningRef.current = false;
    },
  });

  function run(input: Input) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(input);
  }

  return { run, isPending };
}
