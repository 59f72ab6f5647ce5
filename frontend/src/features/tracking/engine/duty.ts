import type { Duty } from '@humraah/contract';
import { QueryObserver, queryOptions } from '@tanstack/react-query';
import { create } from 'zustand';

import { api } from '@/api/api';
import { meQuery } from '@/api/me';
import { notPersisted, queryClient } from '@/api/query-client';
import { device } from '@/device/current';
import type { Unsubscribe } from '@/device/device';

const DUTY_KEY = 'tracking.duty';
const ASK_EVERY_MS = 60_000;

export const OFF_DUTY: Duty = { isOnDuty: false, tripId: null };

/** The server's last word on whether to send pings. Null until it is restored or fetched. */
export const useDuty = create<Duty | null>(() => null);

let askedAtMs = 0;

const dutyQuery = queryOptions({
  queryKey: ['duty'],
  async queryFn({ signal }) {
    askedAtMs = Date.now();
    const duty = await api.getDuty({}, { signal });
    await setDuty(duty);
    return duty;
  },
  // A background task must not be left waiting for the signal to return.
  networkMode: 'always',
  meta: notPersisted.meta,
});

export function useIsOnDuty(): boolean {
  return useDuty((duty) => duty?.isOnDuty ?? false);
}

/** Needs no screen, signal or token. */
export async function readDuty(): Promise<Duty> {
  const known = useDuty.getState();
  if (known) return known;
  const stored = await device().storage.getItem(DUTY_KEY);
  const duty: Duty = useDuty.getState() ?? (stored ? JSON.parse(stored) : OFF_DUTY);
  useDuty.setState(duty, true);
  return duty;
}

export function setDuty(duty: Duty): Promise<void> {
  useDuty.setState(duty, true);
  const { storage } = device();
  return duty.isOnDuty
    ? storage.setItem(DUTY_KEY, JSON.stringify(duty))
    : storage.removeItem(DUTY_KEY);
}

/** Keeps the duty as fresh as anything on screen, for a user who could be driving. */
export function watchDuty(): Unsubscribe {
  const me = new QueryObserver(queryClient, { ...meQuery, enabled: false });
  const duty = new QueryObserver(queryClient, { ...dutyQuery, enabled: false });
  const followMe = (): void => {
    const status = me.getCurrentResult().data?.verificationStatus ?? 'none';
    duty.setOptions({ ...dutyQuery, enabled: status !== 'none' });
  };
  const stops = [me.subscribe(followMe), duty.subscribe(() => undefined)];
  followMe();
  return () => stops.forEach((stop) => stop());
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
