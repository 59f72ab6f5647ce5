import type { Unsubscribe } from '@/device/device';
import { refreshQueries } from './query-client';
import { onSocketEvent } from './socket';

/** Events are only hints, and any may have been missed before `connect`. HTTP has the truth. */
const HINTS = [
  'connect',
  'trip:status',
  'payment:status',
  'duty:moved',
  'chat:message',
  'notification',
] as const;
/** One change often sends several events together. They share one refetch. */
const GATHER_MS = 30;

export function keepQueriesLive(): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const refreshSoon = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => void refreshQueries(), GATHER_MS);
  };
  const stops = HINTS.map((event) => onSocketEvent(event, refreshSoon));
  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(timer);
  };
}
