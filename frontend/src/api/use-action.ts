import { hashKey, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { device } from '../device/current';
import { isRefusal, NoAnswer } from './api-error';
import { isOnline } from './connection';
import { showFailure } from './describe-failure';
import { refreshQueries } from './query-client';

const TOO_MANY_REQUESTS = 429;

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
  call: (input: Input, options: { idempotencyKey: string }) => Promise<Reply>,
  { onSuccess, onError = showFailure }: ActionOptions<Input, Reply> = {},
): UseMutationResult<Reply, Error, Input> {
  // An attempt that got no answer may have happened, so the same input goes again under its key.
  const [unansweredKeys] = useState(() => new Map<string, string>());

  async function attempt(input: Input): Promise<Reply> {
    if (!isOnline()) throw new NoAnswer('offline');
    const inputHash = hashKey([input]);
    const idempotencyKey = unansweredKeys.get(inputHash) ?? device().randomId();
    unansweredKeys.set(inputHash, idempotencyKey);
    try {
      const reply = await call(input, { idempotencyKey });
      unansweredKeys.delete(inputHash);
      return reply;
    } catch (error) {
      // A repeat can be refused for coming too soon, which says nothing about the first attempt.
      if (isRefusal(error) && error.status !== TOO_MANY_REQUESTS) unansweredKeys.delete(inputHash);
      throw error;
    }
  }

  return useMutation({
    mutationFn: attempt,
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
