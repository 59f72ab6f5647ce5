import { METRES_PER_DEGREE } from '@humraah/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { MeterPing } from './clean-trace';
import { readMeter } from './meter';

function pingAt(second: number, northM: number, eastM = 0): MeterPing {
  return {
    lat: 12.9 + northM / METRES_PER_DEGREE,
    lon: 77.6 + eastM / METRES_PER_DEGREE,
    atMs: second * 1000,
    accuracyM: 5,
    mocked: false,
  };
}

/** Drives ten kilometres north in thirty minutes, with a ping every five seconds. */
const trip = Array.from({ length: 361 }, (_, idx) => pingAt(idx * 5, (10_000 * idx) / 360));

function thrownEast(pings: MeterPing[], eastM: number, isThrown: (idx: number) => boolean) {
  return pings.map((ping, idx) =>
    isThrown(idx) ? { ...ping, lon: ping.lon + eastM / METRES_PER_DEGREE } : ping,
  );
}

function meteredKm(pings: MeterPing[]) {
  const hops = readMeter(pings, 1_800_000);
  return hops && hops.reduce((sumM, hop) => sumM + hop.distanceM, 0) / 1000;
}

describe('the meter', () => {
  it('measures a clean trace', () => {
    expect(meteredKm(trip)).toBeCloseTo(10, 3);
  });

  it('measures the same in any order, with any pings repeated', () => {
    const twice = [...trip, ...trip];
    const shuffled = fc.shuffledSubarray(twice, { minLength: twice.length });

    fc.assert(
      fc.property(shuffled, (pings) => void expect(meteredKm(pings)).toBe(meteredKm(trip))),
      { seed: 1, numRuns: 20 },
    );
  });

  it('counts both ways of a trip out and back', () => {
    const outAndBack = trip.map((_, idx) =>
      pingAt(idx * 5, 5000 - (Math.abs(idx - 180) * 5000) / 180),
    );

    expect(meteredKm(outAndBack)).toBeCloseTo(10, 1);
  });

  it('adds nothing while a parked car’s position wanders', () => {
    const parked = Array.from({ length: 120 }, (_, idx) =>
      pingAt(idx * 5, 15 * Math.sin(idx * 2), 15 * Math.cos(idx * 2)),
    );

    expect(meteredKm(parked)).toBe(0);
  });

  it.each([
    ['a fix worse than 50 m', { accuracyM: 51 }],
    ['a mocked fix', { mocked: true }],
  ])('leaves out %s', (_name, flaw) => {
    expect(meteredKm([...trip, { ...pingAt(1805, 10_100), ...flaw }])).toBeCloseTo(10, 3);
  });

  it('marks a silence of over a minute as a gap', () => {
    const hops = readMeter([...trip.slice(0, 100), ...trip.slice(112)], 1_800_000);

    expect(hops?.filter((hop) => hop.isGap)).toHaveLength(1);
  });
});

describe('a jump', () => {
  it.each([
    ['the first ping', (idx: number) => idx === 0],
    ['the first three pings', (idx: number) => idx < 3],
    ['the last ping', (idx: number) => idx === 360],
    ['one ping on the way', (idx: number) => idx === 100],
    ['a minute of pings', (idx: number) => idx >= 100 && idx < 112],
    ['every fifth ping', (idx: number) => idx % 5 === 1],
  ])('is not billed when %s lands 50 km off', (_name, isThrown) => {
    expect(meteredKm(thrownEast(trip, 50_000, isThrown))).toBeCloseTo(9.96, 1);
  });

  it('is not billed when it is near enough to drive to, but not there and back', () => {
    expect(meteredKm(thrownEast(trip, 200, (idx) => idx === 100))).toBeCloseTo(10, 2);
  });

  it('is not billed when it is the first fix after a tunnel', () => {
    const afterTunnel = thrownEast(trip.slice(160), 3000, (idx) => idx === 0);

    expect(meteredKm([...trip.slice(0, 100), ...afterTunnel])).toBeCloseTo(10, 2);
  });

  it('is not billed between the pickup and a late first ping', () => {
    const hops = readMeter(trip.slice(20), 1_800_000, pingAt(0, 0, 50_000));

    expect(hops).toEqual(readMeter(trip.slice(20), 1_800_000));
  });

  it('is not billed when the trace carries on from where it landed', () => {
    expect(meteredKm(thrownEast(trip, 5000, (idx) => idx > 180))).toBeCloseTo(10, 1);
  });
});

describe('a trace tells nothing', () => {
  it('with a single ping', () => {
    expect(meteredKm(trip.slice(0, 1))).toBeNull();
  });

  it('when the phone fell silent at the kerb', () => {
    expect(meteredKm([pingAt(0, 0), pingAt(5, 3), pingAt(10, 1)])).toBeNull();
  });
});
