import { expect, it } from 'vitest';
import { formatPlate, normalisePlate } from './plate';

it.each([
  ['MH 12 AB 1234', 'MH12AB1234'],
  ['mh-12-ab-1234', 'MH12AB1234'],
  ['DL 3C AB 1234', 'DL03CAB1234'],
  ['DL03CAB1234', 'DL03CAB1234'],
  ['KA 01 A 0001', 'KA01A0001'],
  ['KA011234', 'KA011234'],
  ['ka 1 a 1', 'KA01A0001'],
  ['22 BH 1234 AB', '22BH1234AB'],
])('reads %s as %s', (typed, plate) => {
  expect(normalisePlate(typed)).toBe(plate);
});

it.each(['', '1234', 'KA 12', 'KA1234', 'KA 01 AB 0000', 'KA 01 ABCD 1234', 'my car'])(
  'refuses %j',
  (typed) => {
    expect(normalisePlate(typed)).toBeNull();
  },
);

it.each([
  ['MH12AB1234', 'MH 12 AB 1234'],
  ['KA011234', 'KA 01 1234'],
  ['DL03CAB1234', 'DL 3C AB 1234'],
  ['22BH1234AB', '22 BH 1234 AB'],
])('shows %s as it is painted, %s', (plate, painted) => {
  expect(formatPlate(plate)).toBe(painted);
});
