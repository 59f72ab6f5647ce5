import type { LinePoint, RouteLine } from '@humraah/contract';

const UNITS_PER_DEG = 100_000;

/**
 * Encodes a line as three small integers for each point, which are quick to parse: the change in
 * latitude, in longitude and in distance since the previous point.
 */
export function toSteps(line: RouteLine): number[] {
  const totals: number[] = [];
  for (const { lat, lon, alongM } of line) {
    totals.push(lat * UNITS_PER_DEG, lon * UNITS_PER_DEG, alongM);
  }
  return totals.map((total, idx) => Math.round(total) - Math.round(totals[idx - 3] ?? 0));
}

export function fromSteps(steps: number[]): RouteLine {
  const line: LinePoint[] = [];
  let [north, east, alongM] = [0, 0, 0];
  for (let idx = 0; idx < steps.length; idx += 3) {
    north += steps[idx] ?? 0;
    east += steps[idx + 1] ?? 0;
    alongM += steps[idx + 2] ?? 0;
    line.push({ lat: north / UNITS_PER_DEG, lon: east / UNITS_PER_DEG, alongM });
  }
  return line;
}
