import { useMutation } from '@tanstack/react-query';

import { useErrorMessage } from '@/lib/i18n/useErrorMessage';

import { useToast } from './useToast';

/** Wraps what a button does: a failure shows a toast, and presses during a run are ignored. */
export function useAction<Input = void>(action: (input: Input) => Promise<unknown>) {
  const { showError } = useToast();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => action(input),
    onError: (error) => showError(getErrorMessage(error)),
  });

  function run(input: Input) {
    if (!isPending) mutate(input);
  }

  return { run, isPending };
}
