import { assert, constantFrom, nat, property } from 'fast-check';
import { expect, it } from 'vitest';
import { computeFare } from './fare';
import { standardRules } from './rules';

const { mini, sedan, suv } = standardRules.fares;

it('rounds a Mini over 8,240 m and 1,690 s up to ₹151', () => {
  expect(computeFare(mini, 8240, 1690).farePaise).toBe(15_100);
});

it.each([
  ['Mini', 170, mini],
  ['Sedan', 230, sedan],
  ['SUV', 320, suv],
])('prices 10 km and 30 min in a %s at ₹%i', (_name, rupees, rates) => {
  expect(computeFare(rates, 10_000, 1800).farePaise).toBe(rupees * 100);
});

it('rounds up for a single extra metre', () => {
  expect(computeFare(mini, 10_001, 1800).farePaise).toBe(17_100);
});

it('keeps the rounding line between nothing and a rupee', () => {
  assert(
    property(
      constantFrom(mini, sedan, suv),
      nat(2_000_000),
      nat(100_000),
      (rates, metres, seconds) => {
        expect(computeFare(rates, metres, seconds).roundingPaise).toSatisfy(
          (paise) => paise >= 0 && paise <= 100,
        );
      },
    ),
    { seed: 1, numRuns: 5000 },
  );
});
