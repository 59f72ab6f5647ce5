import type { Duty } from '@humraah/contract';
import { QueryObserver, queryOptions } from '@tanstack/react-query';

import { api } from '@/api/api';
import { meQuery } from '@/api/me';
import { notPersisted, queryClient } from '@/api/query-client';
import { combineStops } from '@/device/combine-stops';
import type { Unsubscribe } from '@/device/device';
import { accountStorage } from '@/store/storage';
import { createStoredValue, useStoredValue } from '@/store/stored-value';

const ASK_EVERY_MS = 60_000;

const OFF_DUTY: Duty = { isOnDuty: false, tripId: null };

/** Holds the server's latest answer on whether this phone should send pings. */
export const storedDuty = createStoredValue(accountStorage, 'tracking.duty', OFF_DUTY);

let askedAtMs = 0;

const dutyQuery = queryOptions({
  queryKey: ['duty'],
  async queryFn({ signal }) {
    askedAtMs = Date.now();
    const duty = await api.getDuty({}, { signal });
    await storedDuty.set(duty);
    return duty;
  },
  // A background task must not be left waiting for the signal to return.
  networkMode: 'always',
  meta: notPersisted.meta,
});

export function useDuty(): Duty {
  return useStoredValue(storedDuty);
}

export function useIsOnDuty(): boolean {
  return useDuty().isOnDuty;
}

export function forgetDutyFetch(): void {
  askedAtMs = 0;
}

/** Keeps the duty query active, like a query on screen, for a user who could be driving. */
export function watchDuty(): Unsubscribe {
  const me = new QueryObserver(queryClient, { ...meQuery, enabled: false });
  const duty = new QueryObserver(queryClient, { ...dutyQuery, enabled: false });
  const followMe = (): void => {
    const status = me.getCurrentResult().data?.verificationStatus ?? 'none';
    duty.setOptions({ ...dutyQuery, enabled: status !== 'none' });
  };
  const stops = [me.subscribe(followMe), duty.subscribe(() => undefined)];
  followMe();
  return combineStops(stops);
}

/**
 * With the app closed no event says that a trip has ended, so the phone asks once a minute. The
 * reply also corrects the server's time, should someone have changed the phone's clock.
 */
export async function refreshOldDuty(): Promise<void> {
  if (Math.abs(Date.now() - askedAtMs) < ASK_EVERY_MS) return;
  // To a clock that was set back, the last answer would look fresh.
  await queryClient.invalidateQueries({ queryKey: dutyQuery.queryKey, refetchType: 'none' });
  await queryClient.prefetchQuery(dutyQuery);
}
