import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { NoAnswer } from './api-error';
import { isOnline } from './connection';
import { showFailure } from './describe-failure';
import { refreshQueries } from './query-client';

interface ActionOptions<Input, Reply> {
  onSuccess?: (reply: Reply, input: Input) => unknown;
  /** Takes the place of the toast. Call `showFailure` for what you leave unhandled. */
  onError?: (error: Error, input: Input) => unknown;
}

/**
 * Something the user does that changes the server. It fails at once when offline, shows its
 * failure, and stays pending until the screen's queries show its result.
 */
export function useAction<Input = void, Reply = unknown>(
  call: (input: Input) => Promise<Reply>,
  { onSuccess, onError = showFailure }: ActionOptions<Input, Reply> = {},
): UseMutationResult<Reply, Error, Input> {
  return useMutation({
    mutationFn: async (input) => {
      if (!isOnline()) throw new NoAnswer('offline');
      return call(input);
    },
    onSuccess: async (reply, input) => {
      await onSuccess?.(reply, input);
      await refreshQueries();
    },
    onError: (error, input) => {
      // A refusal often means that the screen is out of date.
      void refreshQueries();
      return onError(error, input);
    },
  });
}
