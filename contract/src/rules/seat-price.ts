import type { Rules } from './rules';

export interface SeatPriceRange {
  minPaise: number;
  maxPaise: number;
}

export function seatPriceRange({ carpool }: Rules, distanceM: number): SeatPriceRange {
  return {
    minPaise: Math.ceil((carpool.minPricePerKmPaise * distanceM) / 1000),
    maxPaise: Math.floor((carpool.maxPricePerKmPaise * distanceM) / 1000),
  };
}

/** Returns the operator's share of one booking. It rounds down, in the host's favour. */
export function commissionPaise(percent: number, amountPaise: number): number {
  return Math.floor((amountPaise * percent) / 100);
}
