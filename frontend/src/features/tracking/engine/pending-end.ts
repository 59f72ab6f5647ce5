// End trip works with no signal: the tap is kept on the phone, and sent after the pings before it.
import type { TaxiTrip } from '@humraah/contract';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { setTaxiTrip } from '@/api/taxi';
import { accountStorage } from '@/store/storage';
import type { PendingEnd } from '@/store/stored-shapes';
import { createStoredValue, useStoredValue } from '@/store/stored-value';

export const pendingEnd = createStoredValue(accountStorage, 'tracking.pendingEnd', null);

let sending: Promise<void> | undefined;

export function usePendingEnd(): PendingEnd | null {
  return useStoredValue(pendingEnd);
}

/** Callers that overlap share one request. */
export function sendEndOnce(end: PendingEnd): Promise<void> {
  sending ??= sendEnd(end).finally(() => (sending = undefined));
  return sending;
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
