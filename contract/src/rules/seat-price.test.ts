import { expect, it } from 'vitest';
import { standardRules } from './rules';
import { commissionPaise, seatPriceRange } from './seat-price';

it('allows ₹1 to ₹5 for each kilometre of the route', () => {
  expect(seatPriceRange(standardRules, 148_000)).toEqual({ minPaise: 14_800, maxPaise: 74_000 });
});

it('rounds the commission down', () => {
  expect(commissionPaise(10, 9999)).toBe(999);
});
