import { useNow } from './use-now';

/** Counts down by the server's clock, with fractions, and goes below zero once `moment` is past. */
export function useSecondsUntil(moment: string): number {
  return (Date.parse(moment) - useNow(1000).getTime()) / 1000;
}
