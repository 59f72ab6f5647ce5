import { expect, it } from 'vitest';
import { formatRupees, parseRupees } from './rupees';

it.each([
  [0, '₹0'],
  [125_000, '₹1,250'],
  [8240, '₹82.40'],
  [12_500_005, '₹1,25,000.05'],
  [-3000, '−₹30'],
])('shows %i paise as %s', (paise, shown) => {
  expect(formatRupees(paise)).toBe(shown);
});

it.each([
  ['500', 50_000],
  [' ₹ 1,250 ', 125_000],
  ['Rs. 99.5', 9950],
  ['500 rs', 50_000],
  ['500 Rupees', 50_000],
  ['500₹', 50_000],
  ['500 रुपये', 50_000],
  ['\u202a500\u202c', 50_000],
  ['500/-', 50_000],
  ['Rs 500/- only', 50_000],
  ['500 रूपये', 50_000],
  ['ರೂ. 500', 50_000],
  ['Re 1', 100],
  ['1,00,000', 10_000_000],
  ['५००', 50_000],
])('reads %j as %i paise', (typed, paise) => {
  expect(parseRupees(typed)).toBe(paise);
});

it.each(['', 'five', '-50', '50,5', '1.234', '1e3'])('does not guess at %j', (typed) => {
  expect(parseRupees(typed)).toBeNull();
});
