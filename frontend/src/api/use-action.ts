import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { NoAnswer } from './api-error';
import { isOnline } from './connection';
import { showFailure } from './describe-failure';
import { waitForRefreshes } from './refresh-after-call';

interface ActionOptions<Input, Reply> {
  onSuccess?: (reply: Reply, input: Input) => unknown;
  /** Takes the place of the toast. Call `showFailure` for what you leave unhandled. */
  onError?: (error: Error, input: Input) => unknown;
}

/**
 * Runs something the user does that changes the server. It fails at once when offline, shows its
 * failure, and stays pending until the queries that changed-by-call.ts lists have been refetched.
 */
export function useAction<Input = void, Reply = unknown>(
  call: (input: Input) => Promise<Reply>,
  { onSuccess, onError = showFailure }: ActionOptions<Input, Reply> = {},
): UseMutationResult<Reply, Error, Input> {
  return useMutation({
    mutationFn: (input) =>
      waitForRefreshes(async () => {
        if (!isOnline()) throw new NoAnswer('offline');
        const reply = await call(input);
        await onSuccess?.(reply, input);
        return reply;
      }),
    onError: (error, input) => onError(error, input),
  });
}
