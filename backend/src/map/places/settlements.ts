import type { PlaceKind, SourcePlace } from './map-place';

const USUAL_REACH_M: Partial<Record<PlaceKind, number>> = {
  city: 6000,
  town: 3000,
  locality: 3500,
  village: 1500,
};

/**
 * Returns 0.6 for a town of ten thousand people or fewer, rising to 1 for a city of ten million.
 */
export function settlementImportance(population: number): number {
  const tenfolds = Math.log10(Math.max(population, 10_000) / 10_000);
  return Math.min(1, 0.6 + (0.4 * tenfolds) / 3);
}

/**
 * Returns how far from its centre people still give a settlement as their address. For Bengaluru
 * this is 28 km.
 */
export function settlementReachM({ kind, population = 0 }: SourcePlace): number {
  return Math.max(USUAL_REACH_M[kind] ?? 0, 8.7 * Math.sqrt(Math.max(population, 0)));
}
