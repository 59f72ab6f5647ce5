import type { QueryKey } from '@tanstack/react-query';

import type { Unsubscribe } from '@/device/device';
import { CHANGED_BY_NOTIFICATION } from './changed-by-notification';
import { receiveMessage } from './chat';
import { CARPOOL_KEYS, INBOX_KEYS, PAYMENT_KEYS, TAXI_KEYS } from './key-groups';
import { refreshKeys, refreshQueries } from './query-client';
import { commuteKeys, driverKeys, rideCheckKeys, staffKeys, trackingKeys } from './query-keys';
import { onSocketEvent } from './socket';

/** One change often sends several events. Those that come this close together share one refetch. */
const GATHER_MS = 30;

/** Refetches what each socket event says has changed, until the returned function is called. */
export function keepQueriesLive(): Unsubscribe {
  let gathered: QueryKey[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshSoon(keys: QueryKey[]): void {
    gathered.push(...keys);
    clearTimeout(timer);
    timer = setTimeout(() => {
      void refreshKeys(gathered);
      gathered = [];
    }, GATHER_MS);
  }

  const stops = [
    // Any event may have been missed while the socket was down.
    onSocketEvent('connect', () => void refreshQueries()),
    onSocketEvent('trip:status', ({ kind, tripId }) => {
      refreshSoon(kind === 'taxi' ? TAXI_KEYS : CARPOOL_KEYS);
      // A booking can move its host's next stop, and the event does not name the booking's ride.
      const { directions } = trackingKeys;
      refreshSoon([kind === 'booking' ? directions : [...directions, tripId]]);
    }),
    onSocketEvent('payment:status', () => refreshSoon(PAYMENT_KEYS)),
    onSocketEvent('commute:changed', () => refreshSoon([commuteKeys.list])),
    onSocketEvent('duty:moved', () => refreshSoon([trackingKeys.duty, driverKeys.state])),
    onSocketEvent('alert:changed', () => refreshSoon([staffKeys.alerts])),
    onSocketEvent('ride-check:closed', () => refreshSoon([rideCheckKeys.open])),
    onSocketEvent('chat:message', receiveMessage),
    onSocketEvent('notification', ({ kind }) => {
      refreshSoon(INBOX_KEYS);
      // A newer server may send a kind that this version of the app does not know.
      if (kind in CHANGED_BY_NOTIFICATION) refreshSoon(CHANGED_BY_NOTIFICATION[kind]);
    }),
  ];
  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(timer);
  };
}
