import { standardRules } from '@humraah/contract';
import { expect, it } from 'vitest';
import { estimateDistanceM, toBill } from './bill';

/** A Mini costs ₹170 for 10 km and 30 minutes. */
const quoted = {
  rates: standardRules.fares.mini,
  distanceM: 10_000,
  durationS: 1800,
};

function billFor(km: number, minutes: number) {
  const metered = { trackedDistanceM: km * 1000, trackedDurationS: minutes * 60 };
  const trip = { id: 'trip', finalFarePaise: null, ...quoted, ...metered };
  return toBill(standardRules, { ...trip, distanceSource: 'meter' }, []);
}

it.each([
  [12, 44, 20_400],
  [8, 16, 13_600],
])('has no note at exactly 20%% from the quote: %i km in %i minutes', (km, minutes, farePaise) => {
  expect(billFor(km, minutes)).toMatchObject({ farePaise, difference: null });
});

it('explains a fare more than 20% above the quote', () => {
  expect(billFor(12, 45)?.difference).toEqual({
    distanceM: 2000,
    distancePaise: 2000,
    durationS: 900,
    timePaise: 1500,
  });
});

it('explains a fare more than 20% below the quote', () => {
  expect(billFor(8, 15)?.difference).toEqual({
    distanceM: -2000,
    distancePaise: -2000,
    durationS: -900,
    timePaise: -1500,
  });
});

it.each([
  [0, 0],
  [15, 5000],
  [30, 10_000],
  [90, 10_000],
])('estimates an untracked trip of %i minutes at %i m', (minutes, distanceM) => {
  expect(estimateDistanceM(quoted, minutes * 60)).toBe(distanceM);
});
