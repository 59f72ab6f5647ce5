import { istMoment } from '@humraah/contract';
import { describe, expect, it } from 'vitest';
import { cityDelaySPerKm, paceSPerKm } from './traffic';

const [FRIDAY, SUNDAY] = ['2027-03-12', '2027-03-14'];
const centralBengaluru = { lat: 12.97, lon: 77.6 };
const yelahanka = { lat: 13.1, lon: 77.59 };
const tharDesert = { lat: 27, lon: 71 };

describe('the delay in cities', () => {
  it('is nothing at half past three in the night, Indian time', () => {
    expect(cityDelaySPerKm(istMoment(FRIDAY, 3, 30))).toBe(0);
  });

  it('is lighter on a Sunday morning than on a working day', () => {
    expect(cityDelaySPerKm(istMoment(SUNDAY, 9))).toBeLessThan(
      cityDelaySPerKm(istMoment(FRIDAY, 9)),
    );
  });

  it('never jumps from one minute of the week to the next', () => {
    const delayAt = (minute: number) => cityDelaySPerKm(istMoment(FRIDAY, 0, minute));

    const jumps = Array.from({ length: 7 * 24 * 60 }, (_, minute) =>
      Math.abs(delayAt(minute + 1) - delayAt(minute)),
    );

    expect(Math.max(...jumps)).toBeLessThan(1);
  });
});

describe('the pace past a point', () => {
  it('takes the whole delay in the middle of a city', () => {
    expect(paceSPerKm(centralBengaluru, 120, 100)).toBe(220);
  });

  it('takes a part of the delay on its outskirts', () => {
    expect(paceSPerKm(yelahanka, 120, 100)).toBeCloseTo(140, -1);
  });

  it('takes none of it in the country', () => {
    expect(paceSPerKm(tharDesert, 60, 100)).toBe(60);
  });

  it('is held to 38 km/h in a city with no traffic', () => {
    expect(3600 / paceSPerKm(centralBengaluru, 60, 0)).toBeCloseTo(38);
  });
});
