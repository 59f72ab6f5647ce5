// End trip works with no signal: the tap is kept on the phone, and sent after the pings before it.
import type { TaxiTrip } from '@humraah/contract';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { setTaxiTrip } from '@/api/taxi';
import { accountStorage } from '@/store/storage';
import type { PendingEnd } from '@/store/stored-shapes';
import { createStoredValue, useStoredValue } from '@/store/stored-value';
import { sendMissedPickups } from './missed-pickups';
import { sendReachedStops } from './reached-stops';
import { flushPings } from './send-pings';

export const pendingEnd = createStoredValue(accountStorage, 'tracking.pendingEnd', null);

let sending: Promise<void> | undefined;

export function usePendingEnd(): PendingEnd | null {
  return useStoredValue(pendingEnd);
}

/** Sends the queued pings and stops before any End, since the meter counts only what it has. */
export async function sendBacklog(): Promise<void> {
  const end = pendingEnd.get();
  await sendMissedPickups();
  await flushPings();
  await sendReachedStops();
  if (!end) return;
  sending ??= sendEnd(end).finally(() => (sending = undefined));
  await sending;
}

/** This never rejects, because whatever fails to go now is sent with the next ping. */
export function tryToSendBacklog(): Promise<void> {
  return sendBacklog().catch(() => undefined);
}

async function sendEnd(end: PendingEnd): Promise<void> {
  try {
    setTaxiTrip(await endOnServer(end));
  } catch (error) {
    // An End for an unknown trip would be refused for ever, so it is dropped.
    if (!isRefusal(error, 'not_found')) throw error;
  }
  await pendingEnd.reset();
}

async function endOnServer({ tripId: id, at, tollsPaise }: PendingEnd): Promise<TaxiTrip> {
  try {
    return await api.endTaxiTrip({ id, at, tollsPaise });
  } catch (error) {
    if (!isRefusal(error, 'tolls_too_high', 'no_tolls_on_trip')) throw error;
    // The rider shortened the route, and this phone never heard of the lower limit.
    const { maxTollsPaise } = await api.getTaxiTrip({ id });
    return api.endTaxiTrip({ id, at, tollsPaise: maxTollsPaise });
  }
}
