// End trip works with no signal: the tap is kept on the phone, and sent after the pings before it.
import { create } from 'zustand';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { refreshQueries } from '@/api/query-client';
import { setTaxiTrip } from '@/api/taxi';
import { device } from '@/device/current';
import { flushPings } from './send-pings';

const PENDING_END_KEY = 'tracking.pendingEnd';

interface PendingEnd {
  tripId: string;
  at: string;
}

/** The End that the server has yet to take. Undefined until it has been read from the phone. */
export const usePendingEnd = create<PendingEnd | null | undefined>(() => undefined);

let sending: Promise<void> | undefined;

export async function readPendingEnd(): Promise<PendingEnd | null> {
  if (usePendingEnd.getState() === undefined) {
    const stored = await device().storage.getItem(PENDING_END_KEY);
    usePendingEnd.setState((known) => known ?? JSON.parse(stored ?? 'null'), true);
  }
  return usePendingEnd.getState() ?? null;
}

export async function setPendingEnd(end: PendingEnd | null): Promise<void> {
  usePendingEnd.setState(end, true);
  const { storage, crashReports } = device();
  const saved = end
    ? storage.setItem(PENDING_END_KEY, JSON.stringify(end))
    : storage.removeItem(PENDING_END_KEY);
  // On a phone with no room left, End must still go out from memory.
  await saved.catch((error: unknown) => crashReports.capture(error));
}

/** Sends the queued pings and then any End, since the meter counts only the pings that it has. */
export async function sendBacklog(): Promise<void> {
  const end = await readPendingEnd();
  await flushPings();
  if (!end) return;
  sending ??= sendEnd(end).finally(() => (sending = undefined));
  await sending;
}

/** For when nobody is waiting: whatever fails to go now goes with the next ping. */
export function tryToSendBacklog(): Promise<void> {
  return sendBacklog().catch(() => undefined);
}

async function sendEnd({ tripId, at }: PendingEnd): Promise<void> {
  try {
    setTaxiTrip(await api.endTaxiTrip({ id: tripId, at }));
  } catch (error) {
    // This one would be refused for ever.
    if (!isRefusal(error, 'not_found')) throw error;
  }
  await setPendingEnd(null);
  void refreshQueries();
}
