import { CHANGED_BY_CALL, type CallName } from './changed-by-call';
import { refreshKeys } from './query-client';

const listeners = new Set<(refresh: Promise<void>) => void>();

/**
 * Starts refetching what a call changes. It runs after a failure too: a call with no answer may
 * have happened, and a refusal often means that the screen was out of date.
 */
export function refreshAfterCall(name: CallName): void {
  const keys = CHANGED_BY_CALL[name];
  if (!keys?.length) return;
  const refresh = refreshKeys(keys);
  listeners.forEach((listener) => listener(refresh));
}

/** Runs `work`, and then waits for the refreshes that calls started while it ran. */
export async function waitForRefreshes<Result>(work: () => Promise<Result>): Promise<Result> {
  const refreshes: Promise<void>[] = [];
  const collect = (refresh: Promise<void>): void => void refreshes.push(refresh);
  listeners.add(collect);
  const result = await work().finally(() => listeners.delete(collect));
  await Promise.all(refreshes);
  return result;
}
