import { useMutation } from '@tanstack/react-query';

import { useErrorToast } from './useErrorToast';

/** Wraps what a button does: a failure shows a toast, and presses during a run are ignored. */
export function useAction<Input = void>(action: (input: Input) => Promise<unknown>) {
  const showErrorToast = useErrorToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => action(input),
    onError: showErrorToast,
  });

  function run(input: Input) {
    if (!isPending) mutate(input);
  }

  return { run, isPending };
}
