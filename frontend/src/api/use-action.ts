import { hashKey, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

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
 * Until then, a second `mutate` with the same input does nothing.
 */
export function useAction<Input = void, Reply = unknown>(
  call: (input: Input) => Promise<Reply>,
  { onSuccess, onError = showFailure }: ActionOptions<Input, Reply> = {},
): UseMutationResult<Reply, Error, Input> {
  // `isPending` reaches a button one render late, which on a slow phone leaves time for a second tap.
  const inputsUnderWay = useRef(new Set<string>());
  const mutation = useMutation<Reply, Error, Input>({
    mutationFn: (input) =>
      waitForRefreshes(async () => {
        if (!isOnline()) throw new NoAnswer('offline');
        const reply = await call(input);
        await onSuccess?.(reply, input);
        return reply;
      }).finally(() => inputsUnderWay.current.delete(hashKey([input]))),
    onError: (error, input) => onError(error, input),
  });

  const { mutate } = mutation;
  const mutateOnce = useCallback<typeof mutate>(
    (...args) => {
      const key = hashKey([args[0]]);
      if (inputsUnderWay.current.has(key)) return;
      inputsUnderWay.current.add(key);
      mutate(...args);
    },
    [mutate],
  );
  return { ...mutation, mutate: mutateOnce };
}
