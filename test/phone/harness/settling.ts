// These functions wait for work that the app does out of sight.
import { dehydrate } from '@tanstack/react-query';

import { persistOptionsFor } from '../../../frontend/src/api/persisted-cache';
import { queryClient } from '../../../frontend/src/api/query-client';
import { isSocketConnected } from '../../../frontend/src/api/socket';
import { eventually } from './gestures';
import { hasCallsUnderWay } from './network';
import { phone } from './phone';

/**
 * The app refetches everything once its socket connects. Wait for this before counting its calls,
 * or before changing something that the open screen must not know about.
 */
export function untilIdle() {
  return eventually(() => {
    if (!isSocketConnected()) throw new Error('The socket has not connected.');
    expectNothingLoading();
  });
}

/**
 * Waits until this text, and all else that the app has loaded, is on the phone. The app writes its
 * cache once a second, so wait for this before relaunching with no signal.
 */
export function untilStored(text: string) {
  return eventually(() => {
    const stored = [...phone.storage.values()].join();
    if (!stored.includes(text)) throw new Error(`Nothing on the phone holds ${text}`);
    expectNothingLoading();
    const { dehydrateOptions } = persistOptionsFor(String(phone.storage.get('session.userId')));
    const { queries } = dehydrate(queryClient, dehydrateOptions);
    const unwritten = queries.filter(({ state }) => !stored.includes(JSON.stringify(state.data)));
    expect(unwritten.map(({ queryKey }) => queryKey)).toEqual([]);
  });
}

function expectNothingLoading() {
  if (queryClient.isFetching() > 0 || hasCallsUnderWay()) throw new Error('A call is under way.');
}
