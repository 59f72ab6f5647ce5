import type { Place } from '../schemas/places';
import type { Wait } from '../schemas/taxi-options';
import { distanceM } from './geo';

/** Returns what to ask a quote for, to get this trip again. A quote adds the way back itself. */
export function toQuoteRoute({ stops, wait }: { stops: Place[]; wait: Wait | null }): {
  stops: Place[];
  waitS: number | null;
} {
  const [pickup, dropOff] = [stops[0], stops.at(-1)];
  // A change of stops can leave a trip that waits but no longer goes straight back.
  const returns = pickup && dropOff && distanceM(pickup, dropOff) === 0;
  return returns && wait?.stopIdx === stops.length - 2
    ? { stops: stops.slice(0, -1), waitS: wait.durationS }
    : { stops, waitS: null };
}
