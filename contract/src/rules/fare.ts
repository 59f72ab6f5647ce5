import type { FareRates } from './rules';

export interface Fare {
  basePaise: number;
  distancePaise: number;
  timePaise: number;
  /** This amount rounds the sum of the three parts above up to a whole rupee. */
  roundingPaise: number;
  farePaise: number;
}

/**
 * Adds the base, distance and time charges from exact metres and seconds, then rounds up to a
 * rupee.
 */
export function computeFare(rates: FareRates, distanceM: number, durationS: number): Fare {
  // In 3,000ths of a paisa both rates are whole, so no floating-point error can tip a rupee.
  const exact =
    rates.basePaise * 3000 + rates.perKmPaise * distanceM * 3 + rates.perMinPaise * durationS * 50;
  const farePaise = Math.ceil(exact / 300_000) * 100;

  const distancePaise = Math.floor((rates.perKmPaise * distanceM) / 1000);
  const timePaise = Math.round((rates.perMinPaise * durationS) / 60);
  const roundingPaise = farePaise - rates.basePaise - distancePaise - timePaise;
  return { basePaise: rates.basePaise, distancePaise, timePaise, roundingPaise, farePaise };
}
