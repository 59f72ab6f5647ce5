import type { Unsubscribe } from './device';

/** Combines several subscriptions into one function that ends them all. */
export function combineStops(stops: (Unsubscribe | undefined)[]): Unsubscribe {
  return () => stops.forEach((stop) => stop?.());
}
